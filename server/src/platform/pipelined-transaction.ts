import type pg from "pg";

import { createDb, sendQuery, type Transaction } from "./database";

export type RunTransaction = <Result>(
	work: (db: Transaction) => Promise<Result>,
) => Promise<Result>;

/** Sends everything that is written during the current tick with one system call. */
function batchWrites({ connection: { stream } }: pg.PoolClient) {
	if (stream.writableCorked) return;
	stream.cork();
	process.nextTick(() => stream.uncork());
}

/**
 * Like Kysely's `transaction()`, which waits for each result before it sends the next query. Here
 * BEGIN travels with the first query, and queries started together share one round trip. Any failed
 * query fails the transaction. `pool` must have pg's `pipeline` option set.
 */
export async function runPipelinedTransaction<Result>(
	pool: pg.Pool,
	work: (db: Transaction) => Promise<Result>,
): Promise<Result> {
	const client = await pool.connect();
	let beginning: Promise<unknown> | undefined;
	let lastQuery: Promise<unknown> | undefined;
	let firstError: Error | undefined;
	let isOpen = true;

	async function query(text: string, values: unknown[]) {
		// A late query would run outside the transaction, and so outside its organisation.
		if (!isOpen) throw new Error("A query was started after its transaction had ended.");
		batchWrites(client);
		beginning ??= client.query("begin");
		const sentQuery = Promise.all([beginning, sendQuery(client, text, values)]).catch(
			(error: Error) => {
				// The queries behind a failed one report only that the transaction is aborted.
				throw (firstError ??= error);
			},
		);
		lastQuery = sentQuery;
		const [, result] = await sentQuery;
		return result;
	}
	const kysely = createDb(() => Promise.resolve({ query, release() {} }));
	const db = Object.assign(kysely, { sendQuery: query });

	try {
		const result = await work(db).finally(() => (isOpen = false));
		const { command } = await client.query("commit");
		// PostgreSQL answers ROLLBACK, without an error, if a query failed and `work` didn't notice.
		if (command !== "COMMIT") {
			await lastQuery;
			throw new Error(`COMMIT was answered with ${command}.`);
		}
		return result;
	} catch (error) {
		await client.query("rollback");
		throw error;
	} finally {
		client.release();
	}
}

/**
 * Lets one `statement` share the round trip of the next query, or of the COMMIT. Its error isn't
 * lost: that query or COMMIT throws it.
 */
export function skipResult(sentStatement: Promise<unknown[]>): void {
	sentStatement.catch(() => undefined);
}
