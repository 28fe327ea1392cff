import { serverForThisFile } from "@purser/test";
import { afterEach, expect, test, vi } from "vitest";

import { relayStagedJobs, runJobRelay } from "./job-relay";

const server = await serverForThisFile();
const { orgId } = await server.foundOrg();

const stageJobs = (jobCount) =>
	server.sql(
		`insert into staged_jobs (org_id, task, priority, payload, staged_at)
		select $1, 'deliver', 0, json_build_object('to', job_number), to_timestamp(job_number)
		from generate_series(1, $2) job_number`,
		[orgId, jobCount],
	);

async function listQueuedJobNumbers() {
	const jobs = await server.sql("select flags from graphile_worker.jobs order by run_at");
	return jobs.map(({ flags }) => Number(Object.keys(flags)[0]));
}

/** Runs one iteration of the relay, during which the event loop reports `utilization`. */
async function runRelayAt(utilization) {
	vi.spyOn(performance, "eventLoopUtilization").mockReturnValue({ utilization });
	await runJobRelay(server.system, AbortSignal.timeout(1), expect.unreachable);
}

afterEach(async () => {
	vi.restoreAllMocks();
	await server.sql("delete from staged_jobs");
	await server.sql("delete from graphile_worker._private_jobs");
});

test("more jobs than one batch holds are relayed in order", async () => {
	await stageJobs(5003);
	await relayStagedJobs(server.system);
	expect(await listQueuedJobNumbers()).toEqual(
		Array.from({ length: 5003 }, (_, index) => index + 1),
	);
});

test("concurrent relays queue each job once", async () => {
	await stageJobs(500);
	await Promise.all([1, 2, 3].map(() => relayStagedJobs(server.system)));
	expect(await listQueuedJobNumbers()).toHaveLength(500);
});

test("a server with spare time relays", async () => {
	await stageJobs(1);
	await runRelayAt(0.5);
	expect(await listQueuedJobNumbers()).toEqual([1]);
});

test("a saturated server leaves its jobs to the sweep", async () => {
	await stageJobs(1);
	await runRelayAt(1);
	expect(await listQueuedJobNumbers()).toEqual([]);
	await server.jobs.sweep();
	expect(await listQueuedJobNumbers()).toEqual([1]);
});
