import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createThrowawayDatabase, runSql } from "@purser/dev/server/database";
import { startDevServer } from "@purser/dev/server/dev-server";
import { loadSample } from "@purser/dev/server/sample";
import { expect, onTestFinished, test } from "vitest";

import { serverForThisFile, signIn } from "../support";
import { run } from "../support/commands";

const original = await serverForThisFile();

/** Each table's isolation, its number of rows, and a digest of all that they hold. */
async function contentsOf(databaseUrl) {
	const tables = await runSql(
		databaseUrl,
		`select relname, relforcerowsecurity from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'`,
	);
	const selects = tables.map(
		({ relname, relforcerowsecurity }) => `
			select '${relname}' as name, ${relforcerowsecurity} as isolated, count(*)::int as rows,
				md5(string_agg(whole::text, '' order by whole::text)) from ${relname} whole`,
	);
	return runSql(databaseUrl, `${selects.join(" union all ")} order by 1`);
}

test("a backup taken and restored as the manual says keeps every row, photo and rule", async () => {
	const { people } = await loadSample(original);
	const folder = await mkdtemp(path.join(tmpdir(), "purser-backup-"));
	const file = path.join(folder, "purser.sql");
	const target = await createThrowawayDatabase();
	onTestFinished(() => Promise.all([target.drop(), rm(folder, { recursive: true })]));

	await run("pg_dump", [
		"--enable-row-security",
		"--no-owner",
		"--no-acl",
		"--file",
		file,
		original.databaseUrl,
	]);
	await run("psql", [
		"--single-transaction",
		"--set",
		"ON_ERROR_STOP=1",
		"--file",
		file,
		target.url,
	]);

	const contents = await contentsOf(original.databaseUrl);
	expect(contents.find(({ name }) => name === "files").rows).toBeGreaterThan(0);
	expect(await contentsOf(target.url)).toEqual(contents);

	const restored = await startDevServer(target.url);
	onTestFinished(() => restored.close());
	const mei = await signIn(restored, people.mei.address);
	const [paper] = (await mei.listSupplyItems({ query: { q: "a4 paper" } })).items;
	const request = await mei.createSupplyRequest({
		body: { reason: "After the restore", lines: [{ itemId: paper.id, qty: 1 }] },
	});
	expect(Number(request.number.slice(4))).toBeGreaterThan(50);

	const { admin: outsider } = await restored.foundOrg();
	expect((await outsider.listSupplyItems()).items).toEqual([]);
	expect((await outsider.attempt.getRequest({ params: request })).status).toBe(404);
});
