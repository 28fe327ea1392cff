import { serverForThisFile, staffedOrg } from "@purser/test";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const on = (moment) => server.clock.travelTo(`${moment}+09:00`);

on("2026-02-27T09:00");
const { admin, hire, mei, daniel, tomas, ask, assembly } = await staffedOrg(server, {
	timeZone: "Asia/Tokyo",
});
const finance = await admin.createDepartment({ body: { name: "Finance" } });
const sara = await hire({ name: "Sara Haddad", departmentId: finance.id });

const opening = "Name,Qty,Price\nGloves,60,7.50\nPaper,100,4.00\nRags,30,\nToner,5,60.00\n";
await tomas.importSupplyItems({ body: new File([opening], "store.csv") });
const [gloves, paper, rags, toner] = (await tomas.listSupplyItems()).items;

/** The storekeeper's paper notebook: what left, for whom, and at which price in cents. */
const notebook = [];
const note = (month, person, department, item, qty, cents) =>
	notebook.push({
		month,
		person: person.name,
		department: department?.name ?? null,
		item: item.name,
		qty,
		cents,
	});

const linesOf = (...lines) => lines.map(([item, qty]) => ({ itemId: item.id, qty }));
const approved = async (person, ...lines) =>
	admin.approveRequest({ params: await ask(person, ...lines) });
const collected = async (...asked) => tomas.completeRequest({ params: await approved(...asked) });

// Half past midnight on the first is still February in UTC.
on("2026-03-01T00:30");
const first = await collected(mei, [gloves, 10], [paper, 5], [rags, 6]);
note("2026-03", mei, assembly, gloves, 10, 750);
note("2026-03", mei, assembly, paper, 5, 400);
note("2026-03", mei, assembly, rags, 6, null);

// 12 of Sara's 20 are approved, and count before pickup. Rejected and cancelled requests don't.
on("2026-03-04T10:00");
await admin.approveRequest({
	params: await ask(sara, [paper, 20]),
	body: { lines: linesOf([paper, 12]) },
});
note("2026-03", sara, finance, paper, 12, 400);
await admin.rejectRequest({ params: await ask(sara, [toner, 5]), body: { reason: "Too many" } });
await mei.cancelRequest({ params: await ask(mei, [paper, 9]) });

// Gloves go up in price, and two of the old ones come back at the old price.
on("2026-03-10T10:00");
await tomas.receiveSupplyItem({ params: gloves, body: { qty: 40, unitCost: "8.25" } });
await tomas.returnSupplies({ params: first, body: { lines: linesOf([gloves, 2], [rags, 1]) } });
note("2026-03", mei, assembly, gloves, -2, 750);
note("2026-03", mei, assembly, rags, -1, null);
const short = await approved(mei, [gloves, 8]);
await tomas.completeRequest({
	params: short,
	body: { lines: linesOf([gloves, 7]), reason: "One torn" },
});
note("2026-03", mei, assembly, gloves, 7, 825);
await server.jobs.sweep();

// Toner that nobody collects, and a count that finds paper missing, are nobody's use.
on("2026-03-16T10:00");
await tomas.releaseSupplyRequest({
	params: await approved(sara, [toner, 2]),
	body: { reason: "Not collected" },
});
await tomas.countSupplyItem({ params: paper, body: { expected: 95, counted: 92, reason: "Damp" } });

// Mei moves to Finance and rags get a price. Neither changes what has been.
on("2026-03-20T10:00");
await admin.updateMember({ params: mei, body: { departmentId: finance.id } });
await tomas.updateSupplyItem({ params: rags, body: { unitCost: "0.35" } });
await collected(mei, [rags, 3]);
note("2026-03", mei, finance, rags, 3, 35);

on("2026-03-31T23:50");
await collected(tomas, [paper, 1]);
note("2026-03", tomas, null, paper, 1, 400);

on("2026-04-01T00:10");
await tomas.returnSupplies({ params: first, body: { lines: linesOf([paper, 2]) } });
note("2026-04", mei, assembly, paper, -2, 400);

function addUp(entries) {
	const sum = (of) => entries.reduce((total, entry) => total + of(entry), 0);
	const priced = entries.some(({ cents }) => cents !== null);
	return {
		qty: sum(({ qty }) => qty),
		unpricedQty: sum(({ qty, cents }) => (cents === null ? qty : 0)),
		cost: priced ? (sum(({ qty, cents }) => qty * cents) / 100).toFixed(2) : null,
	};
}

const addUpBy = (by, entries) =>
	[...new Set(entries.map((entry) => entry[by]))]
		.map((name) => ({ name, ...addUp(entries.filter((entry) => entry[by] === name)) }))
		.sort((one, other) => other.cost - one.cost);

const march = { from: "2026-03", to: "2026-03" };
const inMarch = notebook.filter(({ month }) => month === "2026-03");
const listUseBy = async (reader, by, query) =>
	(await reader.listSupplyUse({ query: { ...march, by, ...query } })).items;

test("the month's reports agree with the notebook, before and after use is totalled", async () => {
	expect(addUp(inMarch)).toEqual({ qty: 41, cost: "190.80", unpricedQty: 5 });
	for (const moment of ["before", "after"]) {
		const report = await tomas.getSupplyReport({ query: { from: "2026-02", to: "2026-04" } });
		expect(report.total, moment).toEqual(addUp(notebook));
		expect(report.months).toEqual([
			{ month: "2026-02", qty: 0, cost: "0.00", unpricedQty: 0 },
			{ month: "2026-03", ...addUp(inMarch) },
			{ month: "2026-04", qty: -2, cost: "-8.00", unpricedQty: 0 },
		]);
		for (const by of ["department", "item", "person"]) {
			expect(await listUseBy(tomas, by), `${by}, ${moment}`).toMatchObject(addUpBy(by, inMarch));
		}
		await server.jobs.sweep();
	}
});

test("the stock that is left is what came in, less what the notebook and the count took", async () => {
	const used = (item) => addUp(notebook.filter((entry) => entry.item === item.name)).qty;
	const { items } = await tomas.listSupplyItems();
	expect(items.map(({ stock }) => stock)).toEqual([
		60 + 40 - used(gloves),
		100 - 3 - used(paper),
		30 - used(rags),
		5,
	]);
});

test("an approver sees their own departments and no others", async () => {
	const own = inMarch.filter(({ department }) => department === "Assembly");
	expect(await daniel.getSupplyReport({ query: march })).toMatchObject({
		total: addUp(own),
		ownDepartments: [{ name: "Assembly" }],
	});
	for (const by of ["department", "item", "person"]) {
		expect(await listUseBy(daniel, by)).toMatchObject(addUpBy(by, own));
		expect(await listUseBy(tomas, by, { departmentId: assembly.id })).toEqual(
			await listUseBy(daniel, by),
		);
	}
	const { org } = await daniel.getMe();
	for (const departmentId of [finance.id, org.id]) {
		expect((await daniel.attempt.exportSupplyReport({ query: { departmentId } })).status).toBe(404);
	}
	expect(await listUseBy(await hire({ name: "Noor", roles: ["approver"] }), "item")).toEqual([]);
});

test("an export holds the same figures, with no cost where there was no price", async () => {
	expect(
		String(await daniel.exportSupplyReport({ query: { ...march, by: "item" } }))
			.trim()
			.split("\r\n"),
	).toEqual([
		"Code,Item,Unit,Units used,Total cost (EUR),Unpriced units",
		"ITM-0001,Gloves,piece,15,117.75,0",
		"ITM-0002,Paper,piece,5,20.00,0",
		"ITM-0003,Rags,piece,5,,5",
	]);
	expect(String(await tomas.exportSupplyReport({ query: { to: "2026-04" } }))).toContain(
		"2026-04,-2,-8.00,0",
	);
});

test("a report comes in pages", async () => {
	const query = { ...march, by: "item", limit: 2 };
	const { items, nextCursor } = await tomas.listSupplyUse({ query });
	const rest = await tomas.listSupplyUse({ query: { ...query, cursor: nextCursor } });
	expect([...items, ...rest.items]).toEqual(await listUseBy(tomas, "item"));
	expect(rest.nextCursor).toBeNull();
});

test.each([
	{ from: "2026-04", to: "2026-03" },
	{ from: "2023-03", to: "2026-03" },
	{ from: "March" },
])("the period %o is refused", async (query) => {
	expect((await tomas.attempt.getSupplyReport({ query })).status).toBe(422);
});
