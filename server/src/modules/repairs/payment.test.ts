import { serverForThisFile, statusCounts } from "@purser/test";
import { repairOrg } from "@purser/test/support/repair-org";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const balanceOf = async (person) => (await person.getMyAccount()).balance;
const statusesOf = (repair) => repair.timeline.map((entry) => entry.status).join(" ");

test("a payment that fails leaves the repair accepted, and succeeds after a top-up", async () => {
	const { mei, elena, quoted, topUp } = await repairOrg(server);
	const params = await quoted("80");
	await topUp("79.99");
	expect((await mei.attempt.payRepair({ params })).status).toBe(409);
	await mei.acceptQuote({ params });

	expect((await mei.attempt.payRepair({ params })).status).toBe(402);
	expect(await mei.getRequest({ params })).toMatchObject({
		status: "accepted",
		paidRef: null,
		actions: ["pay"],
	});
	expect((await elena.attempt.completeRequest({ params })).status).toBe(409);
	expect(await balanceOf(mei)).toBe("79.99");

	await topUp("0.01");
	const { paidRef } = await mei.payRepair({ params });
	expect((await mei.listMyAccountEntries()).items[0]).toMatchObject({
		reference: paidRef,
		amount: "-80.00",
	});
	expect(statusesOf(await elena.completeRequest({ params }))).toBe(
		"submitted approved quoted accepted paid done",
	);
});

test("of five payments at once, one is taken", async () => {
	const { mei, quoted, topUp } = await repairOrg(server);
	const params = await mei.acceptQuote({ params: await quoted("80") });
	await topUp("500");
	const replies = await server.race(
		"select from requests where id = $1 for update",
		[params.id],
		Array(5).fill(() => mei.attempt.payRepair({ params })),
	);
	expect(statusCounts(replies)).toEqual({ 200: 1, 409: 4 });
	expect(await balanceOf(mei)).toBe("420.00");
});

test("only the requester accepts and pays their own repair, and only a repair", async () => {
	const { mei, daniel, elena, admin, tomas, quoted, ask, addItem } = await repairOrg(server);
	const params = await quoted("80");
	for (const other of [daniel, elena, admin]) {
		expect((await other.attempt.acceptQuote({ params })).status).toBe(403);
	}
	await mei.acceptQuote({ params });
	expect((await admin.attempt.payRepair({ params })).status).toBe(403);
	expect((await tomas.attempt.payRepair({ params })).status).toBe(404);
	const supplies = await ask(mei, [await addItem("Tape", 5), 1]);
	expect((await mei.attempt.payRepair({ params: supplies })).status).toBe(404);
});

test.each(["requester", "organisation"])("a zero quote for the %s skips paid", async (payer) => {
	const { mei, daniel, elena, quoted } = await repairOrg(server);
	const params = await quoted("0", payer);
	await (payer === "requester" ? mei : daniel).acceptQuote({ params });
	expect((await mei.attempt.payRepair({ params })).status).toBe(409);
	expect((await mei.getHome()).todo.count).toBe(0);
	expect(await elena.getHome()).toMatchObject({ repairJobs: 1, todo: { count: 1 } });
	expect(statusesOf(await elena.completeRequest({ params }))).toBe(
		"submitted approved quoted accepted done",
	);
});

test("when the organisation pays, the approver accepts and no account is charged", async () => {
	const { mei, daniel, elena, quoted, topUp } = await repairOrg(server);
	await topUp("100");
	const params = await quoted("80", "organisation");
	expect((await mei.attempt.acceptQuote({ params })).status).toBe(403);
	expect((await daniel.listRequests({ query: { view: "todo" } })).items).toHaveLength(1);

	expect(await daniel.acceptQuote({ params })).toMatchObject({
		status: "paid",
		payer: "organisation",
		quoteTotal: "80.00",
		paidRef: null,
	});
	expect((await mei.attempt.payRepair({ params })).status).toBe(409);
	expect((await elena.completeRequest({ params })).status).toBe("done");
	expect(await balanceOf(mei)).toBe("100.00");
});

test("the organisation's quote falls to the admins when its approver leaves", async () => {
	const { admin, daniel, quoted } = await repairOrg(server);
	const params = await quoted("80", "organisation");
	await admin.deactivateMember({ params: daniel });
	expect((await admin.getHome()).todo.count).toBe(1);
	expect((await admin.acceptQuote({ params })).status).toBe("paid");
});

test("when the requester leaves, only what they would have had to pay is cancelled", async () => {
	const { admin, mei, quoted, topUp } = await repairOrg(server);
	const accepted = async (cost) => mei.acceptQuote({ params: await quoted(cost) });
	await topUp("10");
	const repairs = [
		await quoted("80"),
		await accepted("80"),
		await accepted("0"),
		await mei.payRepair({ params: await accepted("10") }),
		await quoted("80", "organisation"),
	];
	await admin.deactivateMember({ params: mei });
	const after = await Promise.all(repairs.map((params) => admin.getRequest({ params })));
	expect(after.map(({ status }) => status).join(" ")).toBe(
		"cancelled cancelled accepted paid quoted",
	);
});
