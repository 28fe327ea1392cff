import { button, expect, sheet, staffedOrg, tab, text } from "../support/browser";
import { chooseFile } from "../support/spreadsheets";
import { capture, test } from "./camera";

const priceList = `Harbour Works storeroom

Item name,On hand,UoM,Price,Min,Supplier
"A4 paper, 80 g",120,ream,4.95,,Nordpapier
Cable ties 200 mm,35,bag,3.10,10,Fixings Direct
"Whiteboard markers, assorted colours, chisel tip, pack of eight",18,,6.40,5,Nordpapier
AA batteries,,,,,Voltex
`;

test("importing items", async ({ server, openApp, expectedFailures }) => {
	const { tomas, addItem } = await staffedOrg(server);
	await addItem("A4 paper, 80 g", 124, { unit: "ream", unitCost: "4.60" });
	await addItem("AA batteries", 17);
	const page = await openApp(tomas, "/supplies/import");
	await expect(button(page, "Choose a file")).toBeVisible();
	await capture(page, "inventory-import-1-start");

	expectedFailures.push("422");
	await chooseFile(page, "Storeroom.xls", Buffer.from("d0cf11e0a1b11ae1", "hex"));
	await expect(text(page, "This file couldn't be read")).toBeVisible();
	await capture(page, "inventory-import-2-unreadable");

	await chooseFile(page, "Storeroom January.csv", priceList.replace("35", "3 bags"));
	await expect(text(page, "Storeroom January.csv")).toBeVisible();
	await expect(button(page, "Preview")).toBeVisible();
	await capture(page, "inventory-import-3-columns");
	await text(page, "Quantity").click();
	await capture(page, "inventory-import-4-column");
	await text(sheet(page), "B · On hand").click();
	await button(page, "Preview").click();
	await capture(page, "inventory-import-5-problems");

	await chooseFile(page, "Storeroom January.csv", priceList);
	await button(page, "Preview").click();
	await capture(page, "inventory-import-6-preview");
	await text(page, "Default unit and category").click();
	await capture(page, "inventory-import-7-defaults");
	await button(sheet(page), "Done").click();

	const held = new Promise((hold) => page.route("**/supply-items/import*", hold));
	await button(page, "Import 3 rows").click();
	await capture(page, "inventory-import-8-progress");
	await (await held).continue();
	await expect(text(page, "Import finished")).toBeVisible();
	await capture(page, "inventory-import-9-finished");

	await page.goto("/supplies/low-stock");
	await expect(text(page, "Nothing is running low")).toBeVisible();
	await capture(page, "inventory-low-empty");
	await page.goto("/supplies/reports");
	await expect(text(page, "Nothing was used")).toBeVisible();
	await capture(page, "inventory-reports-empty");
});

test("reports, low stock and export", async ({ people, openApp }) => {
	const page = await openApp(people.tomas, "/supplies/reports");
	for (const by of ["Month", "Department", "Item", "Person"]) {
		await tab(page, by).click();
		await capture(page, `inventory-reports-${by.toLowerCase()}`);
	}
	await button(page, "Period: Last 6 months").click();
	await capture(page, "inventory-reports-period");
	await text(sheet(page), "Other months").click();
	await capture(page, "inventory-reports-period-other");

	await page.goto("/supplies/low-stock");
	await expect(button(page, "Export order list")).toBeVisible();
	await capture(page, "inventory-low");
	await button(page, "Export order list").click();
	await capture(page, "inventory-low-export");
	await page.goto("/supplies/export");
	await expect(text(page, "Excel")).toBeVisible();
	await capture(page, "inventory-export");
});
