import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

import { runMigrations as migrateJobQueue } from "graphile-worker";
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from "kysely";

import { createPool } from "./database";

const serverRoot = path.dirname(
	createRequire(import.meta.url).resolve("@purser/server/package.json"),
);
const migrationsFolder = path.join(serverRoot, "migrations");

async function getMigrations(): Promise<Record<string, Migration>> {
	const migrations: Record<string, Migration> = {};
	for (const file of await readdir(migrationsFolder)) {
		migrations[path.basename(file, ".sql")] = {
			async up(db) {
				await sql.raw(await readFile(path.join(migrationsFolder, file), "utf8")).execute(db);
			},
		};
	}
	return migrations;
}

/**
 * Brings the database up to date, under an advisory lock in case servers start together. It has a
 * pool of its own, because `callTimeouts` must not apply to a migration or to the wait for one.
 */
export async function migrate(databaseUrl: string, onError: (error: Error) => void): Promise<void> {
	const pool = createPool(databaseUrl, onError);
	const lockClient = await pool.connect();
	try {
		await lockClient.query("select pg_advisory_lock(hashtext('purser migrations'))");
		await migrateJobQueue({ pgPool: pool });
		// Not `createOwnerDb`: it prepares each query, and a migration is several statements.
		const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
		const migrator = new Migrator({ db, provider: { getMigrations } });
		const { error } = await migrator.migrateToLatest();
		if (error) throw new Error("The database could not be migrated.", { cause: error });
		// Dumps hold neither roles nor grants, so these are applied at every start.
		await lockClient.query(await readFile(path.join(serverRoot, "grants.sql"), "utf8"));
	} finally {
		lockClient.release();
		// Closing the connection releases the lock.
		await pool.end();
	}
}
