import { randomUUID } from "node:crypto";

import { serverForThisFile, staffedOrg } from "@purser/test";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { mei, daniel, tomas, addItem, ask } = await staffedOrg(server);

const openingStock = 12;
const reason = "By chance";
const kinds = ["submit", "approve", "cancel", "handOver", "release", "return", "receive", "count"];
const aimsAt = {
	approve: "submitted",
	cancel: "submitted",
	handOver: "approved",
	release: "approved",
	return: "completed",
};

const anyStep = fc.record({
	kind: fc.constantFrom(...kinds),
	pick: fc.nat(5),
	qty: fc.integer({ min: 1, max: 4 }),
	retried: fc.boolean(),
});
/** The steps of a wave are sent at the same moment. */
const anyWaves = fc.array(fc.array(anyStep, { minLength: 4, maxLength: 8 }), {
	minLength: 3,
	maxLength: 5,
});

/** A step's call, and what its success does to each item's shelf, worked out without the ledger. */
function plan({ kind, pick, qty }, items, requests) {
	const item = items[pick % items.length];
	const fitting = requests.filter(({ status }) => status === aimsAt[kind]);
	const params = fitting[pick % fitting.length] ?? requests[0];
	const body = { reason, lines: [{ itemId: item.id, qty }] };
	const both = (pick % 2 ? items : items.toReversed()).map(({ id }) => ({ itemId: id, qty }));
	const expected = item.stock + item.awaitingPickup;
	const counted = Math.max(0, expected + 4 - 3 * qty);
	return {
		submit: [mei.attempt.createSupplyRequest, { body: { reason, lines: both } }],
		approve: [daniel.attempt.approveRequest, { params }],
		cancel: [mei.attempt.cancelRequest, { params }],
		release: [tomas.attempt.releaseSupplyRequest, { params, body }],
		handOver: [
			tomas.attempt.completeRequest,
			{ params, body },
			params.lines.map((line) => [line.itemId, line.itemId === item.id ? -qty : -line.qty]),
		],
		return: [tomas.attempt.returnSupplies, { params, body }, [[item.id, qty]]],
		receive: [
			tomas.attempt.receiveSupplyDelivery,
			{ body: { lines: both } },
			items.map(({ id }) => [id, qty]),
		],
		count: [
			tomas.attempt.countSupplyItem,
			{ params: item, body: { counted, expected, reason } },
			[[item.id, counted - expected]],
		],
	}[kind];
}

async function expectBooksToBalance(shelves) {
	const books = await server.sql(
		`select id, stock, awaiting_pickup,
			(select json_agg(m order by id) from stock_movements m where item_id = i.id) as ledger,
			(select coalesce(sum(approved_qty), 0)::int from supply_lines join requests r on r.id = request_id
				where item_id = i.id and status = 'approved') as promised,
			(select sum(coalesce(handed_qty, approved_qty) - returned_qty)::int from supply_lines
				where item_id = i.id) as kept
		from supply_items i where id = any ($1)`,
		[Object.keys(shelves)],
	);
	expect(books).toHaveLength(2);
	for (const { id, stock, awaiting_pickup: awaiting, ledger, promised, kept } of books) {
		const total = (column) => ledger.reduce((sum, entry) => sum + entry[column], 0);
		let balance = 0;
		for (const entry of ledger) {
			expect(entry.stock_after).toBe((balance += entry.delta));
			expect(balance).toBeGreaterThanOrEqual(0);
		}
		expect(stock).toBe(balance);
		expect([awaiting, total("pickup_delta")]).toEqual([promised, promised]);
		expect(stock + awaiting).toBe(shelves[id]);
		expect(total("used")).toBe(kept);
	}
}

async function storeroomWithOneRequestAtEachStage() {
	const items = [await addItem("Paper", openingStock), await addItem("Pens", openingStock)];
	const submit = () => ask(mei, ...items.map((item) => [item, 4]));
	const approve = async () => daniel.approveRequest({ params: await submit() });
	const requests = [
		await submit(),
		await approve(),
		await tomas.completeRequest({ params: await approve() }),
	];
	return { items, requests: new Map(requests.map((request) => [request.id, request])) };
}

test("whatever happens in parallel, stock is never negative and always equals its ledger", async () => {
	const succeeded = new Set();
	await fc.assert(
		fc.asyncProperty(anyWaves, async (waves) => {
			const { items, requests } = await storeroomWithOneRequestAtEachStage();
			const shelves = Object.fromEntries(items.map(({ id }) => [id, openingStock - 4]));

			async function take(step, seen) {
				const [call, input, shelfChanges = []] = plan(step, seen, [...requests.values()]);
				const keyed = { ...input, headers: { "idempotency-key": randomUUID() } };
				const replies = await Promise.all(
					step.retried ? [call(keyed), call(keyed)] : [call(keyed)],
				);
				for (const { status, body } of replies) {
					expect([200, 201, 409, 422]).toContain(status);
					expect(body.code, "a deadlock").not.toBe("busy");
				}
				const [done, repeat = done] = replies.filter(({ status }) => status < 300);
				if (!done) return;
				expect(repeat.body).toEqual(done.body);
				succeeded.add(step.kind);
				for (const [id, change] of shelfChanges) shelves[id] += change;
				if (done.body.kind === "supply") requests.set(done.body.id, done.body);
			}

			for (const wave of waves) {
				const seen = await Promise.all(items.map((params) => tomas.getSupplyItem({ params })));
				await Promise.all(wave.map((step) => take(step, seen)));
				await expectBooksToBalance(shelves);
			}
		}),
		{ numRuns: 12, endOnFailure: true },
	);
	expect(succeeded).toEqual(new Set(kinds));
});
