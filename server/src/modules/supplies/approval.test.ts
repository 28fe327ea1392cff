import { serverForThisFile, staffedOrg, statusCounts } from "@purser/test";
import { afterEach, describe, expect, test } from "vitest";

const server = await serverForThisFile();
const { admin, mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
const stockOf = async (item) => (await mei.getSupplyItem({ params: item })).stock;
const approve = (params, more = {}) => daniel.attempt.approveRequest({ params, ...more });
const raceOn = (request, calls) =>
	server.race("select from requests where id = $1 for update", [request.id], calls);

afterEach(async () => {
	const outOfStepWithLedger = await server.sql(`
		select name from supply_items i left join stock_movements m on m.item_id = i.id
		group by i.org_id, i.id
		having (stock, awaiting_pickup) <> (coalesce(sum(delta), 0), coalesce(sum(pickup_delta), 0))`);
	expect(outOfStepWithLedger).toEqual([]);
});

test("stock falls on approval, and the goods wait until the storekeeper hands them over", async () => {
	const paper = await addItem("Paper", 10);
	const request = await ask(mei, [paper, 4]);
	expect(await stockOf(paper)).toBe(10);
	expect((await tomas.attempt.completeRequest({ params: request })).status).toBe(409);

	await approve(request);
	expect(await mei.getSupplyItem({ params: paper })).toMatchObject({ stock: 6, awaitingPickup: 4 });
	expect((await mei.getHome()).readyForPickup).toMatchObject([{ id: request.id }]);
	expect((await tomas.listRequests({ query: { view: "todo" } })).items).toMatchObject([
		{ id: request.id },
	]);
	expect((await mei.attempt.completeRequest({ params: request })).status).toBe(403);

	const { timeline } = await tomas.completeRequest({ params: request });
	expect(timeline.map(({ status, actorName }) => `${status}: ${actorName}`)).toEqual([
		"submitted: Mei Lin",
		"approved: Daniel Okafor",
		"completed: Tomás Ferreira",
	]);
	expect(await mei.getSupplyItem({ params: paper })).toMatchObject({ stock: 6, awaitingPickup: 0 });
	expect((await tomas.listStockMovements({ params: paper })).items).toMatchObject([
		{ kind: "handover", delta: 0, stockAfter: 6 },
		{ kind: "approval", delta: -4, stockAfter: 6, requestNumber: request.number },
		{ kind: "opening", delta: 10, stockAfter: 10 },
	]);
});

test("a request holds 1 to stock of each item, and a reason", async () => {
	const gloves = await addItem("Gloves", 3);
	const submit = async (quantities, reason = "Changeover") =>
		(
			await mei.attempt.createSupplyRequest({
				body: { reason, lines: quantities.map((qty) => ({ itemId: gloves.id, qty })) },
			})
		).body;
	expect((await submit([5])).fields).toEqual({
		"lines.0.qty": "Gloves: 5 requested, only 3 in stock.",
	});
	expect((await submit([0])).fields).toEqual({ "lines.0.qty": "Enter 1 or more." });
	expect(Object.keys((await submit([], " ")).fields)).toEqual(["lines", "reason"]);
});

test("two lines of one item count as their total, however the id is spelled", async () => {
	const gloves = await addItem("Gloves", 3);
	const inCapitals = { id: gloves.id.toUpperCase() };
	await expect(ask(mei, [gloves, 2], [inCapitals, 2])).rejects.toThrow(/4 requested, only 3/);
	const request = await ask(mei, [gloves, 2], [inCapitals, 1]);
	expect(request.lines).toMatchObject([{ qty: 3 }]);
	await approve(await ask(mei, [gloves, 1]));
	expect((await approve(request)).status).toBe(409);
});

test("dropped stock refuses the whole approval by name, and fewer can then be approved", async () => {
	const [paper, gloves, tape] = [
		await addItem("Paper", 9),
		await addItem("Gloves", 3),
		await addItem("Tape", 2),
	];
	const request = await ask(mei, [paper, 4], [gloves, 3], [tape, 2]);
	await approve(await ask(mei, [gloves, 2], [tape, 2]));

	expect(await approve(request)).toMatchObject({
		status: 409,
		body: {
			code: "stock_dropped",
			message: "Stock has dropped. Gloves: 3 requested, 1 left. Tape: 2 requested, 0 left.",
		},
	});
	expect(await stockOf(paper)).toBe(9);
	expect(await mei.getRequest({ params: request })).toMatchObject({
		status: "submitted",
		timeline: { length: 1 },
	});

	await approve(request, {
		body: {
			lines: [
				{ itemId: gloves.id, qty: 1 },
				{ itemId: tape.id, qty: 0 },
			],
		},
	});
	expect((await mei.getRequest({ params: request })).lines).toMatchObject([
		{ qty: 4, approvedQty: 4 },
		{ qty: 3, approvedQty: 1 },
		{ qty: 2, approvedQty: 0 },
	]);
	expect(await Promise.all([paper, gloves, tape].map(stockOf))).toEqual([5, 0, 0]);
});

test("an approver can't approve more, nothing, or something else", async () => {
	const [paper, other] = [await addItem("Paper", 9), await addItem("Other", 9)];
	const request = await ask(mei, [paper, 2]);
	for (const [{ id }, qty] of [
		[paper, 3],
		[paper, 0],
		[other, 1],
	]) {
		expect((await approve(request, { body: { lines: [{ itemId: id, qty }] } })).status).toBe(422);
	}
});

describe("at the same moment", () => {
	test("50 approvals for the last 10 units give 10 approvals and 40 clean refusals", async () => {
		const toner = await addItem("Toner", 10);
		const requests = await Promise.all(Array.from({ length: 50 }, () => ask(mei, [toner, 1])));
		const replies = await Promise.all(requests.map((request) => approve(request)));
		expect(statusCounts(replies)).toEqual({ 200: 10, 409: 40 });
		expect(
			replies.filter(({ body }) => body.message?.endsWith("Toner: 1 requested, 0 left.")),
		).toHaveLength(40);
		expect(await stockOf(toner)).toBe(0);
	});

	test("opposite line orders don't deadlock", async () => {
		const items = await Promise.all(["A", "B", "C", "D"].map((name) => addItem(name, 100)));
		const lines = items.map((item) => [item, 1]);
		const requests = await Promise.all(
			Array.from({ length: 60 }, (_, n) => ask(mei, ...(n % 2 ? lines : lines.toReversed()))),
		);
		expect(statusCounts(await Promise.all(requests.map((request) => approve(request))))).toEqual({
			200: 60,
		});
		expect(await Promise.all(items.map(stockOf))).toEqual([40, 40, 40, 40]);
	});

	test("a double tap, or two approvers, take stock once", async () => {
		const pens = await addItem("Pens", 10);
		const request = await ask(mei, [pens, 3]);
		const replies = await raceOn(request, [
			() => approve(request),
			() => approve(request),
			() => admin.attempt.approveRequest({ params: request }),
		]);
		expect(statusCounts(replies)).toEqual({ 200: 1, 409: 2 });
		expect(await stockOf(pens)).toBe(7);
	});

	test("a retry of an approval still under way gets its answer", async () => {
		const pens = await addItem("Pens", 10);
		const request = await ask(mei, [pens, 3]);
		const tap = () => approve(request, { headers: { "idempotency-key": "tap" } });
		const [first, retry] = await raceOn(request, [tap, tap]);
		expect(retry).toMatchObject({ status: 200, body: first.body });
		expect(await stockOf(pens)).toBe(7);
	});

	test.each(["approve", "cancel"])(
		"approve racing cancel has one effect, %s sent first",
		async (first) => {
			const pens = await addItem("Pens", 10);
			const request = await ask(mei, [pens, 3]);
			const calls = [() => approve(request), () => mei.attempt.cancelRequest({ params: request })];
			expect(
				statusCounts(await raceOn(request, first === "approve" ? calls : calls.toReversed())),
			).toEqual({ 200: 1, 409: 1 });
			const { status, timeline } = await mei.getRequest({ params: request });
			expect(timeline).toHaveLength(2);
			expect(await stockOf(pens)).toBe({ approved: 7, cancelled: 10 }[status]);
		},
	);
});
