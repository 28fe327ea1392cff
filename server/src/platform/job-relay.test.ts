import { serverForThisFile } from "@purser/test";
import { afterEach, expect, test } from "vitest";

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

const runRelayOnce = ({ isBusy }) =>
	runJobRelay(server.system, {
		signal: AbortSignal.timeout(1),
		isServerBusy: () => isBusy,
		onError: expect.unreachable,
	});

afterEach(async () => {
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

test("an idle server relays", async () => {
	await stageJobs(1);
	await runRelayOnce({ isBusy: false });
	expect(await listQueuedJobNumbers()).toEqual([1]);
});

test("a busy server leaves its jobs to the sweep", async () => {
	await stageJobs(1);
	await runRelayOnce({ isBusy: true });
	expect(await listQueuedJobNumbers()).toEqual([]);
	await server.jobs.sweep();
	expect(await listQueuedJobNumbers()).toEqual([1]);
});
