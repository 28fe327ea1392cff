import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

import { runMigrations as migrateJobQueue } from "graphile-worker";
import { type Migration, Migrator, sql } from "kysely";
import type pg from "pg";

import type { OwnerDb } from "./database";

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

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(pool: pg.Pool, db: OwnerDb): Promise<void> {
	const turn = await pool.connect();
	try {
		await turn.query("select pg_advisory_lock(hashtext('purser migrations'))");
		await migrateJobQueue({ pgPool: pool });
		const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
		if (error) throw new Error("The database could not be migrated.", { cause: error });
		// Dumps hold neither roles nor grants, so these are made sure of at every start.
		await turn.query(await readFile(path.join(serverRoot, "grants.sql"), "utf8"));
	} finally {
		// Closing the connection releases the lock.
		turn.release(true);
	}
}
