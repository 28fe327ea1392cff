import { randomUUID } from "node:crypto";

import { serverForThisFile, staffedOrg } from "@purser/test";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { expect, test } from "vitest";

const server = await serverForThisFile();

async function storeroom(details) {
	const org = await staffedOrg(server, details);
	const send = (content, query, headers) =>
		org.tomas.importSupplyItems({ body: new File([content], "items"), query, headers });
	const items = async () => (await org.tomas.listSupplyItems({ query: { limit: 200 } })).items;
	return { ...org, send, items };
}

const sheet = `SKU,Item name,Qty,UoM,Price,Min,Supplier,Category
007,Paper clips,40,box,1.20,10,Acme,Office supplies
,Nitrile gloves,12,,,,Acme,PPE
`;

test("a preview shows the matched columns and each row, and changes nothing", async () => {
	const { send, items } = await storeroom();
	const preview = await send(sheet, {
		dryRun: true,
		defaultUnit: "pair",
		defaultCategory: "production",
	});

	expect(preview).toMatchObject({
		applied: false,
		created: 2,
		updated: 0,
		unchanged: 0,
		errors: [],
	});
	expect(Object.fromEntries(preview.fields.map(({ key, column }) => [key, column]))).toEqual({
		code: 0,
		name: 1,
		quantity: 2,
		unit: 3,
		unitCost: 4,
		reorderLevel: 5,
		category: 7,
		shelf: null,
		barcode: null,
		description: null,
	});
	expect(preview.rows).toEqual([
		{ row: 2, outcome: "created", title: "Paper clips", detail: "40 × box · Office · 1.20 each" },
		{ row: 3, outcome: "created", title: "Nitrile gloves", detail: "12 × pair · Production" },
	]);
	expect(await items()).toEqual([]);
});

test("an import opens stock in the ledger, and a second one changes nothing", async () => {
	const { send, items, tomas } = await storeroom();
	expect(await send(sheet)).toMatchObject({ applied: true, created: 2 });
	const [gloves, clips] = await items();
	expect(clips).toMatchObject({
		code: "007",
		stock: 40,
		unitCost: "1.20",
		reorderLevel: 10,
		icon: "clip",
	});
	expect(gloves).toMatchObject({
		code: "ITM-0001",
		unit: "piece",
		category: "office",
		unitCost: null,
	});
	expect((await tomas.listStockMovements({ params: clips })).items).toMatchObject([
		{ kind: "opening", delta: 40, stockAfter: 40 },
	]);

	expect(await send(sheet, { defaultUnit: "crate" })).toMatchObject({
		created: 0,
		updated: 0,
		unchanged: 2,
	});
	expect(await items()).toEqual([gloves, clips]);
});

test("a matched column can be changed or left out", async () => {
	const { send, items } = await storeroom();
	const foreign = "Artikel;Bestand;Price\nStift;5;9\n";
	expect((await send(foreign)).errors).toEqual([
		{ row: 1, message: expect.stringContaining("Name") },
	]);
	await send(foreign, { columns: "name:0,quantity:1,unitCost:" });
	await send("Heft,3\nTinte,4\n", { columns: "name:0,quantity:1", noHeaders: true });
	expect(await items()).toMatchObject([
		{ name: "Heft", stock: 3 },
		{ name: "Stift", stock: 5, unitCost: null },
		{ name: "Tinte" },
	]);
});

test("one bad row keeps every row out, and each is named with its cause", async () => {
	const { send, items, addItem } = await storeroom();
	await addItem("Tape", 1, { code: "T1", barcode: "111" });
	await addItem("Tape", 1, { code: "T2" });
	const result = await send(
		"Code,Name,Qty,Barcode\nA,Pens,5,\n\nB,Ink,2.5,\na,Pencils,1,\n,Tape,1,\nC,,1,\nD,Glue,1,111\n,pens,1,\nE,Chalk,-1,\n",
	);
	expect(result).toMatchObject({ applied: false, created: 0 });
	expect(result.errors.map(({ row, message }) => `${row} ${message}`)).toEqual([
		"4 Quantity “2.5”: Enter a whole number.",
		"5 Row 2 is the same item. Remove one, or change its code.",
		"6 Several items have this name. Add the item's code.",
		"7 No item has the code C. A new item needs a name.",
		"8 Tape (T1) has this barcode.",
		"9 Row 2 has the same name. Remove one, or give each its own code.",
		"10 Quantity “-1”: Enter 0 or more.",
	]);
	expect(await items()).toHaveLength(2);
});

test("rows match on code, else on name, and an empty cell leaves its value alone", async () => {
	const { send, items, addItem } = await storeroom();
	await addItem("Binder", 1, { code: "B-1", shelf: "A1", unitCost: "2.00" });
	await addItem("Chalk", 1, { code: "C-1" });
	await addItem("Eraser", 1);
	await addItem("Folder", 1, { code: "0042", barcode: "0123" });
	await addItem("Gloves", 1, { code: "G-1" });
	const file =
		"Code,Name,Shelf,Cost,EAN\nb-1,Binder A4,,,\n, CHALK ,A2,,\nE-9,Eraser,,,\n42,Folder,,,123\nG-2,Gloves,,,\n";
	expect(await send(file)).toMatchObject({ created: 1, updated: 3, unchanged: 1 });
	expect(await items()).toMatchObject([
		{ code: "B-1", name: "Binder A4", shelf: "A1", unitCost: "2.00" },
		{ code: "C-1", name: "Chalk", shelf: "A2" },
		{ code: "E-9", name: "Eraser" },
		{ code: "0042", barcode: "0123" },
		{ code: "G-1" },
		{ code: "G-2" },
	]);
	expect(await send(file)).toMatchObject({ unchanged: 5 });
});

test("a made-up code avoids those that the file brings", async () => {
	const { send, items } = await storeroom();
	await send("Code,Name\n,Ink\nitm-0001,Pens\n");
	expect((await items()).map(({ code }) => code)).toEqual(["ITM-0002", "itm-0001"]);
});

test("Monday's export with new prices doesn't undo the week on Friday", async () => {
	const { send, items, addItem, ask, tomas, mei, daniel } = await storeroom();
	const paper = await addItem("Paper", 10, { unitCost: "4.00" });
	const fax = await addItem("Fax rolls", 3);
	const monday = String(await tomas.exportSupplyItems());
	const request = await daniel.approveRequest({ params: await ask(mei, [paper, 4]) });
	await tomas.completeRequest({ params: request });
	await tomas.archiveSupplyItem({ params: fax });

	expect(await send(monday.replace("4.00", "4.50"))).toMatchObject({ created: 0, updated: 1 });
	expect(await items()).toMatchObject([{ name: "Paper", stock: 6, unitCost: "4.50" }]);
});

test("in a stock count, quantity is what is on the shelf, with what awaits pickup", async () => {
	const { send, items, addItem, ask, tomas, mei, daniel } = await storeroom();
	const paper = await addItem("Paper", 14, { code: "P" });
	await daniel.approveRequest({ params: await ask(mei, [paper, 4]) });
	const count = (quantity) => send(`Code,Counted\nP,${quantity}\n`, { stockCount: true });

	expect(await send(await tomas.exportSupplyItems(), { stockCount: true })).toMatchObject({
		unchanged: 1,
	});
	expect(await count("")).toMatchObject({ unchanged: 1 });
	expect((await count(3)).errors).toEqual([
		{ row: 2, message: "A count of 3 is below the 4 awaiting pickup." },
	]);
	expect(await count(13)).toMatchObject({ updated: 1 });
	expect(await items()).toMatchObject([{ stock: 9, awaitingPickup: 4 }]);
	expect((await tomas.listStockMovements({ params: paper })).items[0]).toMatchObject({
		kind: "count",
		delta: -1,
	});
});

const awkward = [
	"=1+1",
	"+44 plug",
	"-20°C pack",
	"@home",
	"'=quoted",
	'="007"',
	"#N/A",
	'Tape 2", a;b',
	"Total",
	"Two  spaces",
	"手袋 🧤",
	"_x0041_",
];

test.each([
	["csv", "EUR", "1234.50"],
	["xlsx", "EUR", "0.07"],
	["csv", "KWD", "1.250"],
	["xlsx", "KWD", "1.250"],
])(
	"a %s export in %s runs no formula and imports back unchanged",
	async (format, currency, unitCost) => {
		const [source, copy] = await Promise.all([storeroom({ currency }), storeroom({ currency })]);
		for (const [index, name] of awkward.entries()) {
			const details = {
				code: `00${index}`,
				barcode: `1234567890123456789${index}`,
				description: `${name}\nline 2`,
			};
			await source.addItem(name, 1000 * index, {
				...details,
				shelf: name,
				unitCost,
				reorderLevel: 0,
			});
		}
		const file = await source.tomas.exportSupplyItems({ query: { format } });

		if (format === "csv") {
			expect(
				Papa.parse(String(file))
					.data.flat()
					.filter((cell) => /^[=+\-@]/.test(cell)),
			).toEqual([]);
		} else {
			expect(strFromU8(unzipSync(file)["xl/worksheets/sheet1.xml"])).not.toContain("<f>");
		}
		expect(await source.send(file, { stockCount: true })).toMatchObject({
			errors: [],
			unchanged: awkward.length,
		});
		await copy.send(file);
		const listed = async ({ items }) =>
			JSON.stringify((await items()).map((item) => ({ ...item, id: "", icon: "" }))).replaceAll(
				"  ",
				" ",
			);
		expect(await listed(copy)).toEqual(await listed(source));
	},
);

test("a file sent twice at once, or retried, creates its items once", async () => {
	const { send, items } = await storeroom();
	const file = "Name,Qty\nInk,1\nPens,2\n";
	const both = await Promise.all([send(file), send(file)]);
	expect(both.map(({ created }) => created).sort()).toEqual([0, 2]);

	const headers = { "idempotency-key": randomUUID() };
	expect(await send("Name\nGlue\n", {}, headers)).toEqual(await send("Name\nGlue\n", {}, headers));
	expect(await items()).toHaveLength(3);
});

test("a running import tells its progress to the one who started it", async () => {
	const { send, tomas, admin, orgId } = await storeroom();
	const rows = Array.from({ length: 2500 }, (_, n) => `C${n},Item ${n}`);
	const { ownerDb } = server.system;
	// An uncommitted item with the last row's code holds the import up in its second batch.
	const blocker = await ownerDb.startTransaction().execute();
	await blocker
		.insertInto("supplyItems")
		.values({ orgId, code: "C2499", name: "x", category: "office", unit: "x" })
		.execute();
	const running = send(["Code,Name", ...rows].join("\n"));
	try {
		await expect
			.poll(() => tomas.getImportProgress(), { timeout: 20_000 })
			.toEqual({ percent: 80 });
		expect(await admin.getImportProgress()).toEqual({ percent: null });
	} finally {
		await blocker.rollback().execute();
	}
	expect(await running).toMatchObject({ created: 2500 });
	expect(await tomas.getImportProgress()).toEqual({ percent: null });
});
