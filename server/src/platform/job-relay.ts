import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";

import type { System } from "./context";

const intervalMs = 1000;
const batchSize = 5000;

/** Moves every staged job to graphile-worker's queue, in order. Servers may do so concurrently. */
export async function relayStagedJobs({ ownerDb }: System): Promise<void> {
	for (;;) {
		// The recipient becomes the job's flag, because the queue's public view has no payloads.
		const { rows } = await sql<{ jobCount: number }>`
			with taken as (
				delete from staged_jobs where ctid = any (array(
					select ctid from staged_jobs order by staged_at limit ${batchSize} for update skip locked))
				returning *),
			batch as (
				select array_agg(
					(task, payload, null, staged_at, null, null, priority, flags)::graphile_worker.job_spec
				) as specs
				from taken, array_remove(array[payload ->> 'to'], null) flags
				having count(*) > 0)
			select count(*) as job_count from batch, graphile_worker.add_jobs(specs)
		`.execute(ownerDb);
		if (rows[0]?.jobCount !== batchSize) return;
	}
}

interface RelayOptions {
	signal: AbortSignal;
	/** While it is true, jobs would delay API calls, so they are left to the next sweep. */
	isServerBusy: () => boolean;
	onError: (error: unknown) => void;
}

/** Relays each second until `signal` aborts. */
export async function runJobRelay(
	system: System,
	{ signal, isServerBusy, onError }: RelayOptions,
): Promise<void> {
	while (!signal.aborted) {
		// An abort rejects the sleep, and the loop ends after one last relay.
		await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
		if (!isServerBusy()) await relayStagedJobs(system).catch(onError);
	}
}
