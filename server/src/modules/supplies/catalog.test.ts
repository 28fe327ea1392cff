import { serverForThisFile, staffedOrg } from "@purser/test";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();

describe("search", async () => {
	const { mei, addItem } = await staffedOrg(server);
	const names = [
		"Café crème",
		"Straßenkreide",
		"Бумага А4",
		"复印纸",
		"Χάρτης",
		"Łącznik",
		"볼펜",
		"قَلَم",
		"İplik",
		"100% cotton",
	];
	for (const name of names) await addItem(name, 1);
	await addItem("Nitrile gloves, M", 1, { code: "PPE_0031", category: "production" });
	const find = async (query) =>
		(await mei.listSupplyItems({ query })).items.map(({ name }) => name);

	test.each([
		["CREME", "Café crème"],
		["cafe\u0301", "Café crème"],
		["strassen", "Straßenkreide"],
		["БУМ", "Бумага А4"],
		["纸", "复印纸"],
		["ΧΑΡΤΗΣ", "Χάρτης"],
		["lacz", "Łącznik"],
		["펜", "볼펜"],
		["قلم", "قَلَم"],
		["iplik", "İplik"],
		["%", "100% cotton"],
		["_", "Nitrile gloves, M"],
		["ppe_003", "Nitrile gloves, M"],
		[" gloves  nitr ", "Nitrile gloves, M"],
	])("%s finds %s", async (q, name) => {
		expect(await find({ q })).toEqual([name]);
	});

	test("categories filter, and pages follow on in name order", async () => {
		expect(await find({ category: "production" })).toEqual(["Nitrile gloves, M"]);
		expect(await find({ q: "\\" })).toEqual([]);
		const { items, nextCursor: cursor } = await mei.listSupplyItems({ query: { limit: 2 } });
		expect(items.map(({ name }) => name)).toEqual(["100% cotton", "Café crème"]);
		expect(await find({ limit: 3, cursor })).toEqual(["İplik", "Łącznik", "Nitrile gloves, M"]);
	});
});

test("codes are unique in any case, and a made-up one skips those taken", async () => {
	const { addItem } = await staffedOrg(server);
	await addItem("Typed", 0, { code: "itm-0001" });
	expect((await addItem("Made up", 0, { code: " " })).code).toBe("ITM-0002");
	await expect(addItem("Again", 0, { code: "ITM-0001" })).rejects.toThrow(
		/409.*Another item has this code/,
	);
});

test("editing changes only what is sent, and never stock", async () => {
	const { tomas, addItem } = await staffedOrg(server);
	const item = await addItem("Pens", 5, { icon: "pen" });
	expect(await tomas.updateSupplyItem({ params: item, body: { name: "Blue pens" } })).toEqual({
		...item,
		name: "Blue pens",
	});
	expect(
		(await tomas.attempt.updateSupplyItem({ params: item, body: { stock: 99 } })).body.fields,
	).toHaveProperty("stock");
});

test("an item is archived only once off open requests, and its history stays", async () => {
	const { mei, tomas, addItem, ask } = await staffedOrg(server);
	const item = await addItem("Fax rolls", 5);
	const request = await ask(mei, [item, 1]);
	expect((await tomas.attempt.archiveSupplyItem({ params: item })).body.message).toContain(
		request.number,
	);
	await mei.cancelRequest({ params: request });
	await tomas.archiveSupplyItem({ params: item });

	expect((await mei.listSupplyItems()).items).toEqual([]);
	await expect(ask(mei, [item, 1])).rejects.toThrow(/422.*not in the catalog/);
	expect((await mei.getRequest({ params: request })).lines[0].name).toBe("Fax rolls");
});

test("an item is found by its code in any case, or its barcode however it is padded", async () => {
	const { mei, tomas, addItem } = await staffedOrg(server);
	const tape = await addItem("Tape", 1, { code: "Größe-7", barcode: "036000291452" });
	const find = async (code) => (await mei.attempt.findSupplyItem({ query: { code } })).body.id;
	for (const code of ["GRÖßE-7", " 036000291452 ", "0036000291452"])
		expect(await find(code)).toBe(tape.id);
	expect(await find("0360002")).toBeUndefined();
	await expect(addItem("Twin", 1, { barcode: "036000291452" })).rejects.toThrow(
		/409.*this barcode/,
	);
	await tomas.archiveSupplyItem({ params: tape });
	expect(await find("Größe-7")).toBeUndefined();
});

test("optional details are exact, and can be cleared", async () => {
	const { tomas, addItem } = await staffedOrg(server);
	const item = await addItem("Pens", 5, { unitCost: "4,5", shelf: "B4", reorderLevel: 0 });
	expect(item).toMatchObject({ unitCost: "4.50", shelf: "B4", reorderLevel: 0 });
	await expect(addItem("Drill", 1, { unitCost: "1.000" })).rejects.toThrow(/422.*unitCost/);
	const body = { unitCost: "", shelf: null, reorderLevel: null };
	expect(await tomas.updateSupplyItem({ params: item, body })).toMatchObject({
		...body,
		unitCost: null,
	});
});

test("an item's photo is every member's to see, until it is taken off", async () => {
	const { mei, tomas, addItem } = await staffedOrg(server);
	const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
		.png()
		.toBuffer();
	const upload = (person) => person.uploadPhoto({ body: new File([bytes], "pens.png") });
	await expect(addItem("Pens", 1, { photoId: (await upload(mei)).id })).rejects.toThrow(/422/);

	const photo = await upload(tomas);
	const item = await addItem("Pens", 1, { photoId: photo.id });
	await tomas.updateSupplyItem({ params: item, body: { name: "Blue pens" } });
	expect((await mei.attempt.getFile({ params: photo })).status).toBe(200);
	await tomas.updateSupplyItem({ params: item, body: { photoId: null } });
	expect((await mei.attempt.getFile({ params: photo })).status).toBe(404);
});
