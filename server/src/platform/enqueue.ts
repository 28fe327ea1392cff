import { sql } from "kysely";

import type { OrgContext } from "./context";

/** Adds a job for one of the modules' `tasks`. It runs only if this transaction commits. */
export async function enqueue({ db }: OrgContext, task: string, payload: object): Promise<void> {
	await sql`select enqueue_jobs(${task}, array[${JSON.stringify(payload)}::json], 0)`.execute(db);
}
