import { randomUUID } from "node:crypto";

import { serverForThisFile, staffedOrg } from "@purser/test";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();
const { mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
const ledgerOf = async (params) => (await tomas.listStockMovements({ params })).items;
const receive = (params, body) => tomas.attempt.receiveSupplyItem({ params, body });
const reverse = (params, { id }) =>
	tomas.attempt.reverseStockMovement({ params, body: { movementId: id, reason: "Typo" } });

test("a delivery adds stock, sets the cost and keeps its reference", async () => {
	const paper = await addItem("Paper", 2, { unitCost: "4" });
	await receive(paper, { qty: 3 });
	expect(
		(await receive(paper, { qty: 5, unitCost: "4.5", reference: "PO 17" })).body,
	).toMatchObject({ stock: 10, unitCost: "4.50" });
	expect(await ledgerOf(paper)).toMatchObject([
		{
			kind: "delivery",
			delta: 5,
			stockAfter: 10,
			unitCost: "4.50",
			note: "PO 17",
			actorName: tomas.name,
		},
		{ kind: "delivery", delta: 3, unitCost: "4.00" },
		{ kind: "opening" },
	]);
	for (const qty of [0, -1, 1.5]) expect((await receive(paper, { qty })).status).toBe(422);
	expect((await receive(paper, { qty: 1e9 })).body.code).toBe("too_many");
	await tomas.archiveSupplyItem({ params: paper });
	expect((await receive(paper, { qty: 1 })).body.code).toBe("archived");
});

test("a delivery of several items is booked whole or not at all", async () => {
	const [pens, tape] = [await addItem("Pens", 1), await addItem("Tape", 1)];
	const deliver = (...items) =>
		tomas.attempt.receiveSupplyDelivery({
			body: { lines: items.map(({ id }) => ({ itemId: id, qty: 4 })) },
		});
	expect((await deliver(pens, { id: randomUUID() })).body.fields).toHaveProperty([
		"lines.1.itemId",
	]);
	expect((await deliver(pens, pens)).body.message).toMatch(/listed twice/);
	expect((await deliver(pens, tape)).body.items).toMatchObject([{ stock: 5 }, { stock: 5 }]);
});

describe("a reversing entry", () => {
	test("undoes a delivery and its price once, and leaves both on record", async () => {
		const paper = await addItem("Paper", 500, { unitCost: "4" });
		await receive(paper, { qty: 100, unitCost: "400" });
		const [delivery] = await ledgerOf(paper);
		expect((await reverse(paper, delivery)).body).toMatchObject({ stock: 500, unitCost: "4.00" });
		expect((await reverse(paper, delivery)).body.code).toBe("already_reversed");
		expect(await ledgerOf(paper)).toMatchObject([
			{ kind: "reversal", delta: -100, note: "Typo" },
			{ reversed: true },
			{ reversed: false },
		]);
	});

	test("keeps a price that a later delivery confirmed", async () => {
		const paper = await addItem("Paper", 0, { unitCost: "4" });
		for (const qty of [100, 10]) await receive(paper, { qty, unitCost: "5" });
		expect((await reverse(paper, (await ledgerOf(paper))[1])).body).toMatchObject({
			stock: 10,
			unitCost: "5.00",
		});
	});

	test("is refused for an approval, another item's entry, or goods that are gone", async () => {
		const paper = await addItem("Paper", 5);
		await daniel.approveRequest({ params: await ask(mei, [paper, 1]) });
		const [approval, opening] = await ledgerOf(paper);
		expect((await reverse(paper, approval)).body.code).toBe("not_reversible");
		expect((await reverse(await addItem("Other", 9), opening)).status).toBe(404);
		expect((await reverse(paper, opening)).body.code).toBe("stock_dropped");
	});
});

describe("a count, with stock 10 and 4 awaiting pickup,", () => {
	async function shelf() {
		const item = await addItem("Gloves", 14);
		const request = await daniel.approveRequest({ params: await ask(mei, [item, 4]) });
		const count = (counted, reason = "Stocktake") =>
			tomas.attempt.countSupplyItem({ params: item, body: { counted, expected: 14, reason } });
		return { item, request, count };
	}

	test("changes nothing at 14, and leaves stock 9 at 13", async () => {
		const { item, count } = await shelf();
		expect((await count(14, "")).body).toMatchObject({ stock: 10, awaitingPickup: 4 });
		expect(await ledgerOf(item)).toHaveLength(2);
		expect((await count(13, "")).body.fields).toHaveProperty("reason");
		expect((await count(13)).body).toMatchObject({ stock: 9, awaitingPickup: 4 });
		expect((await ledgerOf(item))[0]).toMatchObject({
			kind: "count",
			delta: -1,
			note: "Stocktake",
		});
	});

	test("is refused below 4, naming the request", async () => {
		const { request, count } = await shelf();
		expect(await count(3)).toMatchObject({
			status: 409,
			body: { code: "below_awaiting_pickup", message: expect.stringContaining(request.number) },
		});
		expect((await count(4)).body.stock).toBe(0);
	});

	test("is refused after a handover, but not after an approval, which moves nothing", async () => {
		const { item, request, count } = await shelf();
		await daniel.approveRequest({ params: await ask(mei, [item, 1]) });
		expect((await count(14)).status).toBe(200);
		await tomas.completeRequest({ params: request });
		expect(await count(14)).toMatchObject({
			status: 409,
			body: { code: "shelf_moved", message: expect.stringMatching(`14 to 10.*${request.number}`) },
		});
	});
});

test("the chart has each day's closing stock, by the organisation's clock", async () => {
	server.clock.travelTo("2031-01-05T00:00Z");
	const { admin } = await server.foundOrg({ timeZone: "Asia/Tokyo" });
	const params = await admin.createSupplyItem({
		body: { name: "Paper", category: "office", unit: "ream", stock: 5 },
	});
	for (const [at, qty] of [
		["2031-03-09T14:50Z", 1],
		["2031-03-09T15:10Z", 10],
	]) {
		server.clock.travelTo(at);
		await admin.receiveSupplyItem({ params, body: { qty } });
	}
	const { days } = await admin.getStockHistory({ params });
	expect(days.map(({ stock }) => stock)).toEqual([...Array(28).fill(5), 6, 16]);
	expect(days.at(-1).day).toBe("2031-03-10");
});
