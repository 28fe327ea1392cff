import { button, expect, field, sheet, tab, text } from "../support/browser";
import { capture, test } from "./camera";

test("an employee's screens", async ({ people, openApp, expectedFailures }) => {
	const page = await openApp(people.mei, "/supplies");
	await button(page, "Add A4 paper, 80 g").click();
	await field(page, "Quantity of A4 paper, 80 g").fill("4");
	await button(page, "Add AA batteries").click();
	await capture(page, "supplies-catalog");
	await button(page, "Review request · 2 items").click();
	await field(page, "Quantity of AA batteries").fill("90");
	await field(page, "Reason").fill("Line 2 changeover on Monday");
	await capture(page, "supplies-cart");

	await page.goto("/supplies");
	await text(page, "Request again").click();
	await capture(page, "supplies-past-requests");
	await sheet(page).getByRole("button", { name: /SUP-/ }).nth(2).click();
	await capture(page, "supplies-request-again");
	await page.goto("/supplies/scan");
	await field(page, "Barcode or item code").fill("2000000000039");
	await capture(page, "supplies-scan");
	await button(page, "Check").click();
	await button(page, "Add to request").click();
	await capture(page, "supplies-item-for-staff");

	await page.goto("/requests");
	await expect(text(page, "Ready for pickup")).toBeVisible();
	await capture(page, "requests-mine");
	await text(page, "Ready for pickup").click();
	await capture(page, "supplies-request-ready");
	await page.goBack();
	expectedFailures.push("ERR_INTERNET_DISCONNECTED");
	await page.context().setOffline(true);
	await expect(text(page, /^Offline/)).toBeVisible();
	await capture(page, "requests-offline");
});

test("an approver's screens", async ({ people, openApp }) => {
	const page = await openApp(people.daniel, "/requests");
	await tab(page, "Mine").click();
	await capture(page, "requests-empty");
	await tab(page, /To do/).click();
	await capture(page, "requests-todo");
	await text(page, "A4 paper, 80 g and 1 more").click();
	await field(page, "Quantity of Nitrile gloves, M").fill("1");
	await capture(page, "supplies-request-approval");
	await button(page, "Reject").click();
	await button(sheet(page), "Reject").click();
	await capture(page, "requests-reject");
});

test("a storekeeper's screens", async ({ people, openApp }) => {
	const page = await openApp(people.tomas, "/supplies");
	await page.getByRole("searchbox").fill("nitrile");
	await text(page, "Nitrile gloves, M").click();
	await expect(text(page, "Opening stock")).toBeVisible();
	await capture(page, "supplies-item");
	await button(page, "More actions").click();
	await capture(page, "supplies-item-menu");
	await button(page, "Edit item").click();
	await capture(page, "supplies-item-form");
	await button(page, /^Icon/).scrollIntoViewIfNeeded();
	await capture(page, "supplies-item-form-end");
	await button(page, /^Icon/).click();
	await capture(page, "supplies-icon-picker");
});

test("a new organisation's catalog", async ({ server, openApp }) => {
	const page = await openApp((await server.foundOrg()).admin, "/supplies");
	await expect(text(page, "No supplies yet")).toBeVisible();
	await capture(page, "supplies-catalog-empty");
	await text(page, "Create item").click();
	await button(page, "Create item").click();
	await capture(page, "supplies-item-form-new");
	await page.goto("/supplies/cart");
	await expect(text(page, "Nothing in your request")).toBeVisible();
	await capture(page, "supplies-cart-empty");
});
