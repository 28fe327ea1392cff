import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";

import pg from "pg";

export const devDatabaseUrl =
	process.env.DATABASE_URL ||
	`postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@localhost/purser_dev`;

const urlOfDatabase = (name: string) =>
	Object.assign(new URL(devDatabaseUrl), { pathname: name }).href;

export async function runSql<Row extends object>(url: string, text: string, values?: unknown[]) {
	const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
	await client.connect();
	try {
		return (await client.query<Row>(text, values)).rows;
	} finally {
		await client.end();
	}
}

const onServer = (text: string) => runSql(urlOfDatabase("postgres"), text);

const createDatabase = (name: string) =>
	onServer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);

const noSuchDatabase = "3D000";

export async function ensureDevDatabase(): Promise<void> {
	await runSql(devDatabaseUrl, "select").catch((error: unknown) => {
		if (!(error instanceof pg.DatabaseError && error.code === noSuchDatabase)) throw error;
		return createDatabase(decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1)));
	});
}

/** An empty database on the same server, for one test file or benchmark. */
export async function createThrowawayDatabase() {
	const name = `purser_test_${randomBytes(6).toString("hex")}`;
	await createDatabase(name);
	return {
		name,
		url: urlOfDatabase(name),
		drop: async () => {
			await onServer(`drop database ${name}`);
			await onServer(`drop role if exists ${name}_tenant`);
		},
	};
}
