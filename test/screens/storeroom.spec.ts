import { button, expect, field, sheet, staffedOrg, tab, text } from "../support/browser";
import { capture, test } from "./camera";

test("pickups", async ({ people, openApp }) => {
	const page = await openApp(people.tomas, "/storeroom");
	await expect(text(page, /to be collected/)).toBeVisible();
	await capture(page, "storeroom-hub");
	await button(page, "Scan pickup code").click();
	await capture(page, "storeroom-scan-pickup");
	await button(page, "Find it in the queue").click();
	await capture(page, "storeroom-queue");
	await text(page, "Mei Lin").first().click();
	await button(page, "Fewer: Safety glasses").click();
	await capture(page, "storeroom-picking");
	await button(page, "Hand over fewer").click();
	await capture(page, "storeroom-hand-over");
	await button(sheet(page), "Back").click();
	await button(page, "Release").click();
	await capture(page, "storeroom-release");
});

test("stock", async ({ people, openApp }) => {
	const gloves = await people.tomas.findSupplyItem({ query: { code: "2000000000022" } });
	const page = await openApp(people.tomas, `/supplies/items/${gloves.id}`);
	await text(page, "Opening stock").scrollIntoViewIfNeeded();
	await capture(page, "storeroom-movements");
	await text(page, /^Returned/).click();
	await capture(page, "storeroom-movement-menu");
	await text(sheet(page), "Reverse entry").click();
	await capture(page, "storeroom-reverse");
	await page.goto("/storeroom");
	await text(page, "Take a return").click();
	await capture(page, "storeroom-picked-up");
	await text(page, "Jakub Nowak").first().click();
	await button(page, "Take a return").click();
	await capture(page, "storeroom-return");

	await page.goto("/storeroom/receive");
	await expect(button(page, "Add item")).toBeVisible();
	await capture(page, "storeroom-delivery-empty");
	await button(page, "Add item").click();
	await capture(page, "storeroom-item-sheet");
	await text(sheet(page), "A4 paper, 80 g").click();
	await field(page, "Quantity").fill("40");
	await button(page, "Add item").click();
	await text(sheet(page), "Address labels").click();
	await field(page, "Reference").fill("Papyra 1207");
	await button(page, "Add to stock").click();
	await capture(page, "storeroom-delivery");
	await page.goto("/storeroom/labels");
	await text(page, "A4 paper, 80 g").click();
	await capture(page, "storeroom-labels");
	await page.goto("/storeroom/stocktake");
	await expect(text(page, "A4 paper, 80 g")).toBeVisible();
	await capture(page, "storeroom-stocktake");
});

test("counting, and an empty storeroom", async ({ server, openApp, expectedFailures }) => {
	const { mei, daniel, tomas, addItem, ask } = await staffedOrg(server);
	const page = await openApp(tomas, "/storeroom/pickups");
	await expect(text(page, "Nothing to hand over")).toBeVisible();
	await capture(page, "storeroom-queue-empty");
	await tab(page, "Picked up").click();
	await capture(page, "storeroom-picked-up-empty");
	await page.goto("/storeroom/stocktake");
	await expect(text(page, "No supplies yet")).toBeVisible();
	await capture(page, "storeroom-stocktake-empty");
	await page.goto("/storeroom/stocktake/scan");
	expectedFailures.push("404");
	await field(page, "Barcode or item code").fill("4006381333931");
	await button(page, "Check").click();
	await expect(button(page, "Create an item with this barcode")).toBeVisible();
	await capture(page, "storeroom-scan-unknown");
	await page.goto("/storeroom/receive");
	await button(page, "Add item").click();
	await capture(page, "storeroom-item-sheet-empty");
	await page.goto("/storeroom/labels");
	await expect(text(page, "No supplies yet")).toBeVisible();
	await capture(page, "storeroom-labels-empty");

	const item = await addItem("Chemical-resistant nitrile gauntlets, extra long, size medium", 14, {
		shelf: "B4",
		reorderLevel: 10,
	});
	const params = await daniel.approveRequest({ params: await ask(mei, [item, 4]) });
	await page.goto(`/storeroom/count/${item.id}`);
	await field(page, "Counted on the shelf").fill("3");
	await expect(text(page, "Mei Lin")).toBeVisible();
	await capture(page, "storeroom-count-below");
	await field(page, "Counted on the shelf").fill("13");
	await field(page, "Reason").fill("One box damaged");
	await capture(page, "storeroom-count");
	expectedFailures.push("409");
	await page.route("**/supply-items/*/count", (route) =>
		tomas.completeRequest({ params }).then(() => route.continue()),
	);
	await button(page, "Record count").click();
	await expect(text(page, /^Handed over/)).toBeVisible();
	await capture(page, "storeroom-count-moved");
});

test("archiving", async ({ server, openApp }) => {
	const { tomas, addItem } = await staffedOrg(server);
	const page = await openApp(tomas, "/storeroom/archived");
	await expect(text(page, "Nothing is archived")).toBeVisible();
	await capture(page, "storeroom-archived-empty");

	const item = await addItem("Fax rolls", 0, { shelf: "C7" });
	await page.goto(`/supplies/items/${item.id}`);
	await button(page, "More actions").click();
	await button(page, "Archive item").click();
	await capture(page, "storeroom-archive-sheet");
	await tomas.archiveSupplyItem({ params: item });
	await page.goto("/storeroom/archived");
	await expect(text(page, "Fax rolls")).toBeVisible();
	await capture(page, "storeroom-archived");
	await text(page, "Fax rolls").click();
	await expect(text(page, "No movements yet")).toBeVisible();
	await capture(page, "storeroom-archived-item");
});
