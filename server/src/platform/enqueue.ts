import { type Expression, sql } from "kysely";

import type { OrgContext, System } from "./context";

/** Adds a job for each row of `payloads`, a query with one `json` column. A lower `priority` runs first. */
export const buildEnqueueQuery = (task: string, payloads: Expression<unknown>, priority = 0) => sql`
	insert into staged_jobs (task, priority, payload)
	select ${task}, ${priority}, payload from (${payloads}) job (payload)`;

/** Adds a job for one of the modules' `tasks`. It runs only if this transaction commits. */
export async function enqueue({ db }: OrgContext, task: string, payload: object): Promise<void> {
	await buildEnqueueQuery(task, sql`select ${JSON.stringify(payload)}::json`).execute(db);
}

/** Deletes the jobs whose payload's `to` is one of `addresses`. */
export async function deleteJobsTo(
	{ ownerDb }: System,
	addresses: readonly (string | null)[],
): Promise<void> {
	// Staged jobs first: this waits for a relay in progress, whose jobs the second statement then sees.
	await sql`delete from staged_jobs where payload ->> 'to' = any (${addresses})`.execute(ownerDb);
	await sql`select from graphile_worker.complete_jobs(array(
		select id from graphile_worker.jobs where flags ?| ${addresses}))`.execute(ownerDb);
}
