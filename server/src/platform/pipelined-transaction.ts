import type pg from "pg";

import { createDb, type OwnerDb, sendQuery } from "./database";

export type RunTransaction = <Result>(work: (db: OwnerDb) => Promise<Result>) => Promise<Result>;

/** Sends everything that is written during the current tick with one system call. */
function batchWrites({ connection: { stream } }: pg.PoolClient) {
	if (stream.writableCorked) return;
	stream.cork();
	process.nextTick(() => stream.uncork());
}

/**
 * Like Kysely's `transaction()`, which waits for each result before it sends the next query. Here
 * BEGIN travels with the first query, and queries started together share one round trip. `pool`
 * must have pg's `pipeline` option set.
 */
export async function runPipelinedTransaction<Result>(
	pool: pg.Pool,
	work: (db: OwnerDb) => Promise<Result>,
): Promise<Result> {
	const client = await pool.connect();
	let beginning: Promise<unknown> | undefined;
	let isOpen = true;

	async function query(text: string, values?: unknown[]) {
		// A late query would run outside the transaction, and so outside its organisation.
		if (!isOpen) throw new Error("A query was started after its transaction had ended.");
		batchWrites(client);
		beginning ??= client.query("begin");
		const [, result] = await Promise.all([beginning, sendQuery(client, text, values)]);
		return result;
	}
	const db = createDb(() => Promise.resolve({ query, release() {} }));

	try {
		const result = await work(db).finally(() => (isOpen = false));
		const { command } = await client.query("commit");
		// PostgreSQL answers ROLLBACK, without an error, if a query failed and `work` ignored it.
		if (command !== "COMMIT") throw new Error(`COMMIT was answered with ${command}.`);
		return result;
	} catch (error) {
		await client.query("rollback");
		throw error;
	} finally {
		client.release();
	}
}
