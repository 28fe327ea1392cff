import { type OwnerDb, Refusal } from "../platform";
import { createOwnerDb, createPool } from "../platform/database";
import { migrate } from "../platform/migrate";
import { databaseSettings, parseOrExit } from "../platform/settings";

/** Runs an operator's command against the migrated database at DATABASE_URL. */
export async function withDatabase(command: (ownerDb: OwnerDb) => Promise<void>): Promise<void> {
	const { DATABASE_URL } = parseOrExit(databaseSettings, process.env);
	const pool = createPool(DATABASE_URL, console.error);
	const ownerDb = createOwnerDb(pool);
	try {
		await migrate(DATABASE_URL, console.error);
		await command(ownerDb);
	} catch (error) {
		console.error(error instanceof Refusal ? error.message : error);
		process.exitCode = 1;
	} finally {
		await pool.end();
	}
}
