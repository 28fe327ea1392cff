import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { createThrowawayDatabase, runSql } from "@purser/dev/server/database";
import { startDevServer } from "@purser/dev/server/dev-server";
import { emailOf } from "@purser/dev/server/sample/people";
import { signIn } from "@purser/test";
import { repoRoot } from "@purser/test/support/commands";
import { everyRow } from "@purser/test/support/every-row";
import { beforeAll, describe, expect, test } from "vitest";

const dumpDirectory = path.join(repoRoot, "dev/server/releases");

describe.each(await readdir(dumpDirectory))("a database restored from %s", (dumpName) => {
	let server, rowsBefore, rowsAfter;

	beforeAll(async () => {
		const database = await createThrowawayDatabase();
		const sql = (...query) => runSql(database.url, ...query);
		const readRows = () => everyRow({ sql }, { except: ["kysely_migration"] });

		await sql(gunzipSync(await readFile(path.join(dumpDirectory, dumpName))).toString());
		rowsBefore = await readRows();
		server = await startDevServer(database.url);
		rowsAfter = await readRows();

		return async () => {
			server.http.server.closeAllConnections();
			await server.close();
			await database.drop();
		};
	});

	test("keeps every row through the migrations", () => {
		expect(rowsBefore.requests.length).toBeGreaterThan(0);
		expect(rowsAfter).toMatchObject(rowsBefore);
	});

	test("sends the mail that was queued", async () => {
		await server.jobs.drain();
		expect(server.mailbox.sentTo(emailOf("mei"))[0].subject).toContain("12.34");
	});

	test("answers a repeat of an earlier call without running it again", async () => {
		const admin = await signIn(server, emailOf("alex"));
		const [mei] = (await admin.listMembers({ query: { q: emailOf("mei") } })).items;
		const { balance } = await admin.getStaffAccount({ params: mei });
		await admin.topUpAccount({
			params: mei,
			body: { amount: "12.34" },
			headers: { "idempotency-key": "before-upgrade" },
		});
		expect(await admin.getStaffAccount({ params: mei })).toMatchObject({ balance });
	});

	test("takes and approves a request for a stored item", async () => {
		const mei = await signIn(server, emailOf("mei"));
		const approver = await signIn(server, emailOf("daniel"));
		const [paper] = (await mei.listSupplyItems({ query: { q: "a4 paper" } })).items;
		const body = { reason: "After the upgrade", lines: [{ itemId: paper.id, qty: 1 }] };
		await approver.approveRequest({ params: await mei.createSupplyRequest({ body }) });
		expect((await mei.getSupplyItem({ params: paper })).stock).toBe(paper.stock - 1);
	});
});
