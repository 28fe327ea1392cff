import { Refusal, type RunTransaction } from "../platform";
import { createPool } from "../platform/database";
import { migrate } from "../platform/migrate";
import { runPipelinedTransaction } from "../platform/pipelined-transaction";
import { databaseSettings, parseOrExit } from "../platform/settings";

/** Runs an operator's command against the migrated database at DATABASE_URL. */
export async function withDatabase(
	command: (runTransaction: RunTransaction) => Promise<void>,
): Promise<void> {
	const { DATABASE_URL } = parseOrExit(databaseSettings, process.env);
	const pool = createPool(DATABASE_URL, console.error, { pipeline: true });
	try {
		await migrate(DATABASE_URL, console.error);
		await command((work) => runPipelinedTransaction(pool, work));
	} catch (error) {
		console.error(error instanceof Refusal ? error.message : error);
		process.exitCode = 1;
	} finally {
		await pool.end();
	}
}
