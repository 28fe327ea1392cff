import { button, expect, field, sheet, tab, text } from "../support/browser";
import { capture, test } from "./camera";

test("a resident's screens", async ({ people, openApp, expectedFailures }) => {
	const page = await openApp(people.mei, "/dormitory");
	await expect(text(page, "Paid bills")).toBeVisible();
	await capture(page, "dormitory-resident");
	await button(page, /^Pay Power/).click();
	await capture(page, "dormitory-pay");
	await page.reload();
	await text(page, "Power").first().click();
	await capture(page, "dormitory-bill");

	expectedFailures.push("402");
	const short = await openApp(people.omar, "/dormitory");
	await text(short, "Property fee").first().click();
	await button(short, "Pay €140.00").click();
	await expect(button(short, "Retry")).toBeVisible();
	await capture(short, "dormitory-payment-failed");
});

test("the office's bills", async ({ people, openApp }) => {
	const page = await openApp(people.elena, "/dormitory/office");
	await expect(text(page, "Mei Lin").first()).toBeVisible();
	await capture(page, "dormitory-outstanding");
	await text(page, "Mei Lin").first().click();
	await button(page, "Void").click();
	await capture(page, "dormitory-void");
	await button(sheet(page), "Back").click();
	await button(page, "Correct").click();
	await capture(page, "dormitory-bill-form");
	await page.goto("/dormitory/office?view=bills");
	await button(page, "Create bill").click();
	await capture(page, "dormitory-new-bill");
	await text(sheet(page), "Import bills").click();
	await capture(page, "dormitory-import");
});

test("the office's rooms", async ({ people, openApp }) => {
	const page = await openApp(people.elena, "/dormitory/office?view=rooms");
	await expect(text(page, "Room 102")).toBeVisible();
	await capture(page, "dormitory-rooms");
	await text(page, "Room 102").click();
	await expect(text(page, "Moved out")).toBeVisible();
	await capture(page, "dormitory-room");
	await text(page, "Tomás Ferreira").click();
	await capture(page, "dormitory-stay");
	await page.goBack();
	await button(page, "Edit room").click();
	await capture(page, "dormitory-room-form");

	await page.goto("/dormitory/office?view=rooms");
	await text(page, "Room 204").click();
	await button(page, "Create bill").click();
	await text(sheet(page), "Split a room's bill").click();
	await field(page, "Room's total (EUR)").fill("100");
	await capture(page, "dormitory-split");
});

test("a new organisation's dormitory", async ({ server, openApp }) => {
	const page = await openApp((await server.foundOrg()).admin, "/dormitory");
	await expect(text(page, "You have no room")).toBeVisible();
	await capture(page, "dormitory-resident-empty");
	await button(page, "Manage rooms").click();
	await expect(text(page, "No rooms yet")).toBeVisible();
	await capture(page, "dormitory-rooms-empty");
	await tab(page, "All bills").click();
	await capture(page, "dormitory-bills-empty");
});
