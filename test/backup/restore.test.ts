import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createThrowawayDatabase, runSql } from "@purser/dev/server/database";
import { startDevServer } from "@purser/dev/server/dev-server";
import { loadSample } from "@purser/dev/server/sample";
import { afterAll, expect, test } from "vitest";

import { callerWith, serverForThisFile } from "../support";
import { run } from "../support/commands";
import { everyRow } from "../support/every-row";

/** Runs the two commands of docs/deploying.md. */
async function copyDatabase(sourceUrl, targetUrl) {
	const directory = await mkdtemp(path.join(tmpdir(), "purser-backup-"));
	const fileOption = `--file=${path.join(directory, "purser.sql")}`;
	try {
		await run("pg_dump", [
			"--enable-row-security",
			"--no-owner",
			"--no-acl",
			fileOption,
			sourceUrl,
		]);
		await run("psql", ["--single-transaction", "--set=ON_ERROR_STOP=1", fileOption, targetUrl]);
	} finally {
		await rm(directory, { recursive: true });
	}
}

const original = await serverForThisFile();
const { mei, alex } = (await loadSample(original)).people;
// Leaves one mail in the job queue.
await alex.topUpAccount({ params: mei, body: { amount: "12.34" } });
// Renews her access token, which the restored server must accept.
await mei.getMe();

const target = await createThrowawayDatabase();
afterAll(() => target.drop());
await copyDatabase(original.databaseUrl, target.url);
const restored = {
	...(await startDevServer(target.url)),
	sql: (...query) => runSql(target.url, ...query),
};
afterAll(() => restored.close());
const restoredMei = callerWith(restored, mei.tokens().accessToken);

test("every row survives, including the job queue", async () => {
	const expectedRows = await everyRow(original);
	expect(expectedRows.requests.length).toBeGreaterThan(0);
	expect(await everyRow(restored)).toEqual(expectedRows);
});

test.each([
	["sequence", "select schemaname, sequencename, last_value from pg_sequences order by 1, 2"],
	["policy", "select * from pg_policies order by tablename, policyname"],
	["isolated table", "select relname from pg_class where relforcerowsecurity order by 1"],
	["trigger", "select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal order by 1"],
	["index", "select indexname from pg_indexes order by 1"],
	["constraint", "select conrelid::regclass::text, conname from pg_constraint order by 1, 2"],
])("every %s survives", async (_kind, query) => {
	const expectedRows = await original.sql(query);
	expect(expectedRows.length).toBeGreaterThan(0);
	expect(await restored.sql(query)).toEqual(expectedRows);
});

test("a photo is served with the same bytes", async () => {
	const [photo] = await original.sql(
		"select id, bytes from files where uploader_id = $1 and type = 'image/jpeg'",
		[mei.id],
	);
	expect(await restoredMei.getFile({ params: photo })).toEqual(photo.bytes);
});

test("queued mail is sent", async () => {
	await restored.jobs.drain();
	expect(restored.mailbox.sentTo(mei.address)[0].subject).toContain("12.34");
});

test("a member can search and submit", async () => {
	const [paper] = (await restoredMei.listSupplyItems({ query: { q: "a4 paper" } })).items;
	const body = { reason: "After the restore", lines: [{ itemId: paper.id, qty: 1 }] };
	expect(await restoredMei.createSupplyRequest({ body })).toMatchObject({ status: "submitted" });
});

test("another organisation sees none of the restored records", async () => {
	const { admin: outsider } = await restored.foundOrg();
	const [request] = (await restoredMei.listRequests()).items;
	expect((await outsider.listSupplyItems()).items).toEqual([]);
	expect((await outsider.listMembers()).items).toMatchObject([{ id: outsider.id }]);
	expect((await outsider.attempt.getRequest({ params: request })).status).toBe(404);
});
