import { runSql } from "@purser/dev/server/database";
import pg from "pg";
import { afterAll, afterEach, expect } from "vitest";

import { startTestServer } from "./test-server";

export { callerWith, fetchTokens, joinWith, newAddress, signIn } from "@purser/dev/server/staff";
export { staffedOrg } from "./staffed-org";

/** A server for one test file: `const server = await serverForThisFile()`. */
export async function serverForThisFile() {
	const server = await startTestServer();
	afterEach(() => server.clock.reset());
	afterAll(() => server.close());

	/** Runs SQL as the database's owner, who sees every organisation. */
	const sql = (text, values = []) => runSql(server.databaseUrl, text, values);

	/** Starts the calls while rows are locked, and lets go once every call waits for them. */
	async function race(lockRows, values, calls) {
		const gate = new pg.Client(server.databaseUrl);
		await gate.connect();
		await gate.query("begin");
		await gate.query(lockRows, values);
		const replies = Promise.all(calls.map((call) => call()));
		const waiting = `select from pg_stat_activity
			where datname = current_database() and cardinality(pg_blocking_pids(pid)) > 0`;
		try {
			await expect.poll(() => sql(waiting), { timeout: 20_000 }).toHaveLength(calls.length);
		} finally {
			await gate.end();
		}
		return replies;
	}

	return { ...server, sql, race };
}

/** How many replies had each status, as in `{ 200: 10, 409: 40 }`. */
export function statusCounts(replies) {
	const counts = {};
	for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
	return counts;
}
