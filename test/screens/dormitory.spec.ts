import { button, expect, field, sheet, tab, text } from "../support/browser";
import { housedOrg } from "../support/housed-org";
import { capture, test } from "./camera";

test("a resident's screens", async ({ people, openApp, expectedFailures }) => {
	const page = await openApp(people.mei, "/dormitory");
	await expect(text(page, "Paid bills")).toBeVisible();
	await capture(page, "dormitory-resident");
	await button(page, /^Pay Power/).click();
	await capture(page, "dormitory-pay");
	await button(sheet(page), "Back").click();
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
	await capture(page, "dormitory-bill-staff");
	await button(page, "Void").click();
	await capture(page, "dormitory-void");
	await button(sheet(page), "Back").click();
	await button(page, "Correct").click();
	await capture(page, "dormitory-bill-form");
	await page.goto("/dormitory/office?view=bills");
	await expect(text(page, "Paid").first()).toBeVisible();
	await capture(page, "dormitory-bills");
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
	await button(page, "Delete stay").click();
	await capture(page, "dormitory-stay-delete");
	await button(sheet(page), "Back").click();
	await page.goBack();
	await button(page, "Move in").click();
	await capture(page, "dormitory-stay-new");
	await page.goBack();
	await button(page, "Edit room").click();
	await capture(page, "dormitory-room-form");
	await button(page, "Archive room").click();
	await capture(page, "dormitory-room-archive");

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
	await button(page, "Import rooms").last().click();
	await capture(page, "dormitory-import-rooms");
	await page.goBack();
	await tab(page, "All bills").click();
	await capture(page, "dormitory-bills-empty");
	await button(page, "Create bill").last().click();
	await text(sheet(page), "Bill one person").click();
	await capture(page, "dormitory-bill-new");
});

test("a former member's bill and empty room", async ({ server, openApp, expectedFailures }) => {
	const { admin, hire, addRoom, bill } = await housedOrg(server);
	const resident = await hire({
		name: "Maria del Carmen Fernández de Córdoba y Álvarez de Toledo",
	});
	const room = await addRoom("204", 2, resident);
	const { id } = await bill(resident, room, "1280.50");
	await admin.deactivateMember({ params: resident });

	const page = await openApp(admin, `/dormitory/bills/${id}`);
	await expect(button(page, "Pay from their account")).toBeVisible();
	await capture(page, "dormitory-former-member");
	expectedFailures.push("402");
	await button(page, "Pay from their account").click();
	await button(sheet(page), "Pay").click();
	await expect(text(page, /^The balance of/)).toBeVisible();
	await capture(page, "dormitory-former-member-pay");
	await page.goto(`/dormitory/rooms/${room.id}`);
	await expect(text(page, "Nobody lives here")).toBeVisible();
	await capture(page, "dormitory-room-empty");
});
