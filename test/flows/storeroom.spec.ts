import { readFile } from "node:fs/promises";

import { button, expect, field, sheet, staffedOrg, test, text } from "../support/browser";

async function scan(page, label, code) {
	await field(page, label).fill(code);
	await button(page, "Check").click();
}

test("a storekeeper hands over fewer by the requester's code, and takes a return", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
	const [gloves, tape] = [
		await addItem("Gloves", 10, { shelf: "A10" }),
		await addItem("Tape", 10, { shelf: "A2" }),
	];
	await daniel.approveRequest({ params: await ask(mei, [gloves, 4], [tape, 1]) });
	const employee = await openApp(mei);
	await text(employee, "Ready for pickup").click();
	await expect(employee.getByRole("img", { name: "Pickup code" })).toBeVisible();
	const code = await text(employee, /^[A-Z\d]{4} [A-Z\d]{4}$/).textContent();

	const page = await openApp(tomas);
	await button(page, /^Storeroom/).click();
	await button(page, "Scan pickup code").click();
	expectedFailures.push("404");
	await scan(page, "Pickup code", "0000 0000");
	await expect(text(page, "No request has this pickup code.")).toBeVisible();
	await scan(page, "Pickup code", code);
	await expect(text(page, /^(Gloves|Tape)$/)).toHaveText(["Tape", "Gloves"]);
	await button(page, "Fewer: Gloves").click();
	await button(page, "Hand over fewer").click();
	await field(page, "Reason").fill("Three will do");
	await button(sheet(page), "Hand over").click();
	await expect(text(page, "3 of 4 handed over")).toBeVisible();

	await button(page, "Take a return").click();
	await button(sheet(page), "More: Gloves").click();
	await button(sheet(page), "Put back in stock").click();
	await expect(text(page, "3 of 4 handed over · 1 returned")).toBeVisible();
	expect(await mei.getSupplyItem({ params: gloves })).toMatchObject({
		stock: 8,
		awaitingPickup: 0,
	});
});

test("a count includes what awaits pickup, and starts over when the shelf has moved", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
	const gloves = await addItem("Gloves", 16);
	const approved = async (qty) => daniel.approveRequest({ params: await ask(mei, [gloves, qty]) });
	const [collected] = [await approved(2), await approved(4)];
	const page = await openApp(tomas, "/storeroom");
	await text(page, "Count the shelves").click();
	await text(page, "Gloves").click();
	await field(page, "Counted on the shelf").fill("15");
	await field(page, "Reason").fill("One box damaged");

	expectedFailures.push("409");
	const handOverFirst = (route) =>
		tomas.completeRequest({ params: collected }).then(() => route.continue());
	await page.route("**/supply-items/*/count", handOverFirst, { times: 1 });
	await button(page, "Record count").click();
	await expect(text(page, /^It went from 16 to 14/)).toBeVisible();
	await expect(text(page, `Handed over · ${collected.number}`)).toBeVisible();

	await button(page, "Count again").click();
	await field(page, "Counted on the shelf").fill("14");
	await expect(text(page, /Nothing changes/)).toBeVisible();
	await field(page, "Counted on the shelf").fill("13");
	await expect(field(page, "Reason")).toHaveValue("One box damaged");
	await button(page, "Record count").click();
	await expect(text(page, "Gloves counted")).toBeVisible();
	expect(await mei.getSupplyItem({ params: gloves })).toMatchObject({
		stock: 9,
		awaitingPickup: 4,
	});
});

test("a count below what awaits pickup leads to the request, which can be released", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
	const gloves = await addItem("Gloves", 14);
	await daniel.approveRequest({ params: await ask(mei, [gloves, 4]) });
	const page = await openApp(tomas, `/supplies/items/${gloves.id}`);
	await button(page, "Count").click();
	await field(page, "Counted on the shelf").fill("3");
	await text(page, "Mei Lin").click();
	await button(page, "Release").click();
	await field(sheet(page), "Reason").fill("Water damage");
	await button(sheet(page), "Release").click();
	await expect(sheet(page)).toBeHidden();
	await page.getByRole("link", { name: /back/i }).click();

	await expect(text(page, "11 fewer than expected. Stock becomes 3.")).toBeVisible();
	await field(page, "Reason").fill("Water damage");
	await button(page, "Record count").click();
	await expect(page.getByRole("group", { name: "In stock: 3" })).toBeVisible();
});

test("a delivery is put together by name and by barcode, and a mistake is reversed", async ({
	server,
	openApp,
}) => {
	const { tomas, addItem } = await staffedOrg(server);
	const [pens, tape] = [
		await addItem("Pens", 1),
		await addItem("Tape", 1, { barcode: "4006381333931" }),
	];
	const page = await openApp(tomas, "/storeroom");
	await text(page, "Receive a delivery").click();
	await field(page, "Reference").fill("PO 17");
	await button(page, "Add item").click();
	await text(sheet(page), "Pens").click();
	await field(page, "Quantity").fill("12");
	await field(page, /^Unit cost/).fill("6,30");
	await button(page, "Scan").click();
	await scan(page, "Barcode or item code", "4006381333931");
	await field(page, "Quantity").nth(1).fill("240");
	await button(page, "Add to stock").click();
	await expect(text(page, "Delivery of 2 items received")).toBeVisible();
	expect(await tomas.getSupplyItem({ params: pens })).toMatchObject({
		stock: 13,
		unitCost: "6.30",
	});

	await button(page, "Scan an item").click();
	await scan(page, "Barcode or item code", tape.code);
	await text(page, "+240").click();
	await text(sheet(page), "Reverse entry").click();
	await field(page, "Reason").fill("Wrong item");
	await button(sheet(page), "Reverse entry").click();
	await expect(text(page, "Reversed")).toBeVisible();
	await expect(page.getByRole("group", { name: "In stock: 1", exact: true })).toBeVisible();
});

test("a stocktake returns to the scanner after each count", async ({ server, openApp }) => {
	const { tomas, addItem } = await staffedOrg(server);
	const items = [await addItem("Pens", 5), await addItem("Tape", 5)];
	const page = await openApp(tomas, "/storeroom/stocktake");
	await button(page, "Scan to count").click();
	for (const { code } of items) {
		await scan(page, "Barcode or item code", code);
		await field(page, "Counted on the shelf").fill("4");
		await field(page, "Reason").fill("Stocktake");
		await button(page, "Record count").click();
	}
	await expect(text(page, "Tape counted")).toBeVisible();
	expect((await tomas.listSupplyItems()).items).toMatchObject([{ stock: 4 }, { stock: 4 }]);
});

test("an item created from an unknown barcode becomes a line of the delivery", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { tomas, addItem } = await staffedOrg(server);
	const pens = await addItem("Pens", 1);
	const page = await openApp(tomas, `/supplies/items/${pens.id}`);
	await button(page, "Receive").click();
	await field(page, "Quantity").fill("12");
	await button(page, "Scan").click();
	expectedFailures.push("404");
	await scan(page, "Barcode or item code", "4006381333931");
	await button(page, "Create an item with this barcode").click();
	await field(page, "Name").fill("Tape");
	await field(page, "Unit").fill("roll");
	await expect(field(page, "Opening stock")).toBeHidden();
	await button(page, "Create item").click();

	await field(page, "Quantity").nth(1).fill("24");
	await button(page, "Add to stock").click();
	await expect(text(page, "Delivery of 2 items received")).toBeVisible();
	expect((await tomas.listSupplyItems()).items).toMatchObject([
		{ name: "Pens", stock: 13 },
		{ name: "Tape", stock: 24, barcode: "4006381333931" },
	]);
});

test("an archived item is restored", async ({ server, openApp }) => {
	const { tomas, addItem } = await staffedOrg(server);
	const item = await addItem("Fax rolls", 5);
	await tomas.archiveSupplyItem({ params: item });
	const page = await openApp(tomas, "/storeroom");
	await text(page, "Archived items").click();
	await text(page, "Fax rolls").click();
	await button(page, "Restore item").click();
	await expect(button(page, "Receive")).toBeVisible();
	expect((await tomas.listSupplyItems()).items).toEqual([item]);
});

test("shelf labels print 21 to a sheet, with names as text", async ({ server, openApp }) => {
	const { tomas, addItem } = await staffedOrg(server);
	await Promise.all(
		Array.from({ length: 22 }, (_, n) => addItem("<b>Bolts</b>", 1, { shelf: `A${n + 1}` })),
	);
	const page = await openApp(tomas, "/storeroom/labels");
	const [printing, download] = await Promise.all([
		page.waitForRequest("**/dev/print"),
		page.waitForEvent("download"),
		button(page, "Print all").click(),
	]);
	const pdf = await readFile(await download.path(), "latin1");
	expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(2);

	const paper = await page.context().newPage();
	await paper.setContent(printing.postData());
	await expect(paper.locator("section").last()).toHaveText(/A22\s*<b>Bolts<\/b>\s*ITM-/);
});
