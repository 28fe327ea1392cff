import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { admin, assembly, hire, mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
const approved = async (person, ...lines) =>
	daniel.approveRequest({ params: await ask(person, ...lines) });
const only = (item, qty, reason) => ({ lines: [{ itemId: item.id, qty }], reason });
async function figuresOf(params) {
	const { stock, awaitingPickup } = await mei.getSupplyItem({ params });
	return [stock, awaitingPickup];
}

test("only the requester sees the pickup code, and it finds the request while the goods wait", async () => {
	const params = await ask(mei, [await addItem("Paper", 9), 1]);
	expect(params.pickupCode).toBeNull();
	await daniel.approveRequest({ params });
	const { pickupCode } = await mei.getRequest({ params });
	expect(pickupCode).toMatch(/^\w{8}$/);
	for (const other of [daniel, tomas, admin]) {
		expect(JSON.stringify(await other.getRequest({ params }))).not.toContain(pickupCode);
	}

	const find = (code) => tomas.attempt.findSupplyPickup({ body: { code } });
	expect((await find(pickupCode.toLowerCase().replace(/.{4}/, "$& "))).body.id).toBe(params.id);
	expect((await find("00000000")).status).toBe(404);
	const rival = await server.foundOrg();
	expect((await rival.admin.attempt.findSupplyPickup({ body: { code: pickupCode } })).status).toBe(
		404,
	);
	await tomas.completeRequest({ params });
	expect((await find(pickupCode)).body.message).toBe(
		`${params.number} has already been picked up.`,
	);
});

test("the queue lists what was approved, in shelf order", async () => {
	const items = await Promise.all(
		[null, "A10", "C1", "A2"].map((shelf) => addItem("Part", 9, { shelf })),
	);
	const params = await ask(mei, ...items.map((item) => [item, 2]));
	await daniel.approveRequest({ params, body: only(items[2], 0) });
	const holding = async ({ id }) =>
		(await tomas.listSupplyPickups({ query: { itemId: id, q: "mei" } })).items;
	expect(await holding(items[0])).toMatchObject([
		{ id: params.id, lines: [{ shelf: "A2", qty: 2 }, { shelf: "A10" }, { shelf: null }] },
	]);
	expect(await holding(items[2])).toEqual([]);
});

test("the queue is searched by request number in any spelling", async () => {
	const { id, number } = await approved(mei, [await addItem("Paper", 9), 1]);
	const digits = number.replace("SUP-", "");
	for (const q of [number, `sup ${digits}`, digits, String(Number(digits))]) {
		expect((await tomas.listSupplyPickups({ query: { q } })).items, q).toMatchObject([{ id }]);
	}
});

test("the queue is searched by part of the requester's name", async () => {
	const paper = await addItem("Paper", 9);
	const zoe = await hire({ name: "Zoë Brandt", departmentId: assembly.id });
	const { id } = await approved(zoe, [paper, 1]);
	await approved(mei, [paper, 1]);
	expect((await tomas.listSupplyPickups({ query: { q: "zoe" } })).items).toMatchObject([{ id }]);
});

test("Home lists a pickup for its requester, and counts it for the storekeeper", async () => {
	const org = await staffedOrg(server);
	const request = await org.ask(org.mei, [await org.addItem("Paper", 9), 1]);
	await org.daniel.approveRequest({ params: request });

	const requesterHome = await org.mei.getHome();
	expect(requesterHome.readyForPickup).toEqual((await org.mei.listRequests()).items);
	expect(requesterHome).not.toHaveProperty("pickupsWaiting");
	expect(await org.tomas.getHome()).toMatchObject({ readyForPickup: [], pickupsWaiting: 1 });
});

test("handing over fewer needs a reason, and puts the rest back", async () => {
	const gloves = await addItem("Gloves", 10);
	const params = await approved(mei, [gloves, 4]);
	const problemWith = async (body) =>
		(await tomas.attempt.completeRequest({ params, body })).body.fields;
	expect(await problemWith(only(gloves, 3))).toHaveProperty("reason");
	expect(await problemWith(only(gloves, 5, "More"))).toEqual({
		"lines.0.qty": "Gloves: hand over no more than the 4 approved.",
	});
	expect(await problemWith(only(gloves, 0, "None"))).toHaveProperty("lines");

	const { lines, timeline } = await tomas.completeRequest({
		params,
		body: only(gloves, 3, "Needs only 3"),
	});
	expect([lines[0].handedQty, timeline.at(-1).note]).toEqual([3, "Needs only 3"]);
	expect(await figuresOf(gloves)).toEqual([7, 0]);
	const { items } = await tomas.listSupplyPickups({
		query: { view: "collected", q: params.number },
	});
	expect(items).toMatchObject([{ since: timeline.at(-1).at, lines: [{ qty: 3 }] }]);
});

test("releasing puts everything back, once", async () => {
	const gloves = await addItem("Gloves", 10);
	const params = await approved(mei, [gloves, 4]);
	const release = (reason) => tomas.attempt.releaseSupplyRequest({ params, body: { reason } });
	expect((await release(" ")).status).toBe(422);
	expect((await release("Never collected")).body.status).toBe("cancelled");
	expect((await release("Again")).status).toBe(409);
	expect(await figuresOf(gloves)).toEqual([10, 0]);
});

test("what waits for someone who leaves goes back in stock", async () => {
	const gloves = await addItem("Gloves", 10);
	const leaver = await hire({ name: "Jakub", departmentId: assembly.id });
	await Promise.all([
		approved(leaver, [gloves, 4]),
		approved(leaver, [gloves, 1]),
		approved(mei, [gloves, 2]),
	]);
	await admin.deactivateMember({ params: leaver });
	expect(await figuresOf(gloves)).toEqual([8, 2]);
});

test("returns add up to no more than was handed over, and a reversed one can be taken again", async () => {
	const gloves = await addItem("Gloves", 10);
	const params = await approved(mei, [gloves, 4]);
	const giveBack = (qty) => tomas.attempt.returnSupplies({ params, body: only(gloves, qty) });
	expect((await giveBack(1)).status).toBe(409);
	await tomas.completeRequest({ params, body: only(gloves, 3, "Needs only 3") });
	expect((await giveBack(0)).status).toBe(422);
	expect((await giveBack(2)).body.timeline.at(-1).note).toBe("2 × Gloves");
	expect((await giveBack(2)).body.message).toBe("Gloves: no more than 1 can be returned.");
	expect(await figuresOf(gloves)).toEqual([9, 0]);

	const [{ id: movementId }] = (await tomas.listStockMovements({ params: gloves })).items;
	await tomas.reverseStockMovement({
		params: gloves,
		body: { movementId, reason: "Wrong request" },
	});
	expect((await giveBack(3)).body.lines[0].returnedQty).toBe(3);
	expect(await figuresOf(gloves)).toEqual([10, 0]);
});

test("what comes back is credited at the cost and to the department of the approval", async () => {
	const [priced, unpriced] = [
		await addItem("Toner", 9, { unitCost: "60" }),
		await addItem("Rags", 9),
	];
	const mover = await hire({ name: "Sara", departmentId: assembly.id });
	const params = await approved(mover, [priced, 3], [unpriced, 3]);
	await admin.updateMember({ params: mover, body: { departmentId: null } });
	await tomas.completeRequest({ params });
	for (const item of [priced, unpriced]) {
		await tomas.updateSupplyItem({ params: item, body: { unitCost: "99" } });
		await tomas.returnSupplies({ params, body: only(item, 1) });
	}
	const use = await server.sql(
		`select unit_cost, department_id, recipient_id, sum(used)::int as used
		from stock_movements where request_id = $1 group by 1, 2, 3 order by 1`,
		[params.id],
	);
	const booked = { department_id: assembly.id, recipient_id: mover.id, used: 2 };
	expect(use).toEqual([
		{ ...booked, unit_cost: "60.00" },
		{ ...booked, unit_cost: null },
	]);
});

test("an approver sees the cost, and what this person kept in the last 90 days", async () => {
	const pens = await addItem("Pens", 100, { unitCost: "6.30" });
	const collected = async (person, qty) =>
		tomas.completeRequest({ params: await approved(person, [pens, qty]) });
	await collected(mei, 20);
	server.clock.advance({ days: 2 });
	await tomas.returnSupplies({ params: await collected(mei, 5), body: only(pens, 1) });
	await collected(await hire({ name: "Kofi", departmentId: assembly.id }), 9);
	await tomas.releaseSupplyRequest({
		params: await approved(mei, [pens, 7]),
		body: { reason: "Not needed" },
	});
	await approved(mei, [pens, 2]);

	server.clock.advance({ days: 89 });
	const params = await ask(mei, [pens, 1]);
	expect((await daniel.getRequest({ params })).lines).toMatchObject([
		{ stock: 65, unitCost: "6.30", recentQty: 6 },
	]);
	expect(params.lines[0].recentQty).toBeNull();
});
