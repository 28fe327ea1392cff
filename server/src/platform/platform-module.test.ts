import { serverForThisFile } from "@purser/test";
import { expect, test } from "vitest";

import { relayStagedJobs } from "./job-relay";

const server = await serverForThisFile();
const { admin, hire } = await server.foundOrg();

test("an idempotency key is swept after 24 hours", async () => {
	await admin.createDepartment({ body: { name: "Sales" }, headers: { "idempotency-key": "a" } });
	async function sweepAfter(duration) {
		server.clock.advance(duration);
		await server.jobs.sweep();
		return server.sql("select from idempotency_keys");
	}
	expect(await sweepAfter({ hours: 23 })).toHaveLength(1);
	expect(await sweepAfter({ hours: 2 })).toHaveLength(0);
});

test("mail that a killed worker had locked is sent after the next sweep", async () => {
	const mei = await hire({ name: "Mei Lin" });
	await admin.topUpAccount({ params: mei, body: { amount: "5.00" } });
	await relayStagedJobs(server.system);
	await server.sql(`update graphile_worker._private_jobs
		set attempts = 1, locked_by = 'killed', locked_at = now() - interval '1 minute'`);

	await server.jobs.sweep();
	await server.jobs.drain();

	expect(server.mailbox.sentTo(mei.address).at(-1).subject).toContain("5.00");
});
