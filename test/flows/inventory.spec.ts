import { button, expect, field, sheet, staffedOrg, tab, test, text } from "../support/browser";
import { chooseFile, exportAs } from "../support/spreadsheets";

const row = (page, start) => page.getByRole("button", { name: new RegExp(`^${start}`) });

test("a storeroom moves in from its own spreadsheet, and out again unchanged", async ({
	server,
	openApp,
}) => {
	const { tomas } = await staffedOrg(server);
	const page = await openApp(tomas, "/supplies/import");
	await chooseFile(
		page,
		"store.csv",
		"Main store\n\nSKU;Product;Bestand\n007;A4 paper;1.200\n;Gloves;40\n",
	);

	await expect(text(page, "Ignored columns: Bestand")).toBeVisible();
	await row(page, "Quantity").click();
	await text(sheet(page), "C · Bestand").click();
	await expect(text(page, "From “Bestand” · 1.200")).toBeVisible();
	await button(page, "Preview").click();

	await expect(text(page, /^Row 4 .* can mean 1.2 or 1200/)).toBeVisible();
	await button(page, "Decimal mark: Choose").click();
	await text(sheet(page), /^Comma/).click();
	await row(page, "Default unit and category").click();
	await field(sheet(page), "Unit").fill("box");
	await text(sheet(page), "Production").click();
	await button(sheet(page), "Done").click();
	await expect(text(page, "Row 4 · 1200 × box · Production")).toBeVisible();
	expect((await tomas.listSupplyItems()).items).toEqual([]);

	await button(page, "Import 2 rows").click();
	await expect(text(page, "Import finished")).toBeVisible();
	expect((await tomas.listSupplyItems()).items).toMatchObject([
		{ code: "007", name: "A4 paper", stock: 1200, unit: "box", category: "production" },
		{ name: "Gloves", stock: 40 },
	]);

	await page.goto("/supplies/export");
	const workbook = await exportAs(page, "Excel");
	await row(page, "Import it again").click();
	await chooseFile(page, "items.xlsx", workbook);
	await button(page, "Preview").click();
	await expect(button(page, "Nothing to change")).toBeDisabled();
});

test("a faulty file is explained, and stock changes only in a stock count", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { tomas, addItem } = await staffedOrg(server);
	const coffee = await addItem("Café", 10);
	const page = await openApp(tomas, "/supplies/import");

	expectedFailures.push("422");
	await chooseFile(page, "count.csv", Buffer.from("Name,Qty\nCafé,7\n", "latin1"));
	await expect(text(page, /Save it as “CSV UTF-8”/)).toBeVisible();
	await chooseFile(page, "count.csv", "Name,Qty\nCafé,seven\n");
	await button(page, "Preview").click();
	await expect(text(page, "1 row has a problem")).toBeVisible();

	await chooseFile(page, "count.csv", "Name,Qty\nCafé,7\n");
	await button(page, "Preview").click();
	await expect(button(page, "Nothing to change")).toBeDisabled();
	await page.getByRole("switch", { name: "This is a stock count" }).click();
	await expect(text(page, "Row 2 · On the shelf 10 to 7")).toBeVisible();
	await button(page, "Import 1 row").click();
	await expect(text(page, "1 changed")).toBeVisible();
	expect((await tomas.getSupplyItem({ params: coffee })).stock).toBe(7);
});

test("an approver follows a report from the month to the item, and exports it", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, addItem, ask } = await staffedOrg(server);
	const paper = await addItem("A4 paper", 10, { unitCost: "4.50" });
	await daniel.approveRequest({
		params: await ask(mei, [paper, 4], [await addItem("Rags", 5), 2]),
	});

	const page = await openApp(daniel);
	await button(page, "Reports").click();
	await expect(text(page, "2 units had no price, so the cost leaves them out.")).toBeVisible();
	await text(page, "6 units").click();
	await row(page, "Assembly").click();
	await expect(tab(page, "Item")).toHaveAttribute("aria-selected", "true");
	await expect(row(page, "A4 paper")).toContainText("€18.00");
	await expect(row(page, "Rags")).toContainText("Unpriced");

	await button(page, "Export report").click();
	expect(String(await exportAs(page, "CSV"))).toContain("A4 paper,box,4,18.00,0");
});

test("the low-stock list becomes an order list", async ({ server, openApp }) => {
	const { mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
	const paper = await addItem("A4 paper", 20, { reorderLevel: 8 });
	await daniel.approveRequest({ params: await ask(mei, [paper, 14]) });

	const page = await openApp(tomas, "/supplies/low-stock");
	await expect(row(page, "A4 paper")).toContainText("Lasts 6 days");
	await expect(row(page, "A4 paper")).toContainText("Order 32");
	await button(page, "Export order list").click();
	expect(String(await exportAs(page, "CSV"))).toContain("A4 paper,box,6,8,6,32");
});
