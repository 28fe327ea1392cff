import { button, expect, field, sheet, tab, text } from "../support/browser";
import { capture, test } from "./camera";

test("a host's screens", async ({ people, openApp }) => {
	const page = await openApp(people.mei, "/visitors");
	await tab(page, "Past").click();
	await capture(page, "visitors-list-past");
	await tab(page, "Upcoming").click();
	await capture(page, "visitors-list");
	await text(page, "Jonas Weber, Nordmetall").click();
	await capture(page, "visitors-pass");
	await text(page, "Arrival").scrollIntoViewIfNeeded();
	await capture(page, "visitors-linked");
	await text(page, "Guest room 1").click();
	await capture(page, "visitors-room-request");

	await page.goto("/visitors/new");
	await field(page, "Visitor's name").fill("Noor Rahman");
	await field(page, "Company (optional)").fill("Baltic Coatings");
	await capture(page, "visitors-invite");
	await button(page, "Add a car or a room").click();
	await capture(page, "visitors-invite-needs");
	await button(page, "Book a meeting room").click();
	await button(page, /^Meeting room/).click();
	await capture(page, "visitors-room-picker");
	await text(page, "Pilot room").click();
	await capture(page, "visitors-room-booking");
	await button(page, "Send for approval").click();
	await text(page, "Add a car or a room").scrollIntoViewIfNeeded();
	await capture(page, "visitors-invite-linked");
	await button(page, "Add a car or a room").click();
	await button(page, "Link a request you have made").click();
	await expect(sheet(page).getByRole("checkbox", { name: "Pilot room" })).toBeVisible();
	await capture(page, "visitors-link-existing");
});

test("a guard's and an approver's screens", async ({ people, openApp }) => {
	const page = await openApp(people.omar, "/visitors/desk");
	await expect(text(page, "Henrik Dahl, Brandt Marine")).toBeVisible();
	await capture(page, "visitors-desk");
	await tab(page, /^On site/).click();
	await capture(page, "visitors-desk-on-site");
	await text(page, "Lucía Romero, Puerto Logistics").click();
	await capture(page, "visitors-on-site");
	await page.goto("/visitors/walk-in");
	await expect(field(page, "Visitor's name")).toBeVisible();
	await capture(page, "visitors-walk-in");
	const [walkIn] = (await people.omar.listMyVisits()).items;
	await people.daniel.approveRequest({ params: walkIn });
	await page.goto(`/requests/${walkIn.id}`);
	await expect(button(page, "Check in")).toBeVisible();
	await capture(page, "visitors-walk-in-approved");

	const params = (await people.sara.listMyVisits()).items.find(({ onSite }) => !onSite);
	await page.goto("/gate");
	await field(page, "Code or card").fill((await people.sara.getRequest({ params })).passCode);
	await button(page, "Check").click();
	await expect(button(page, "Check in")).toBeVisible();
	await capture(page, "visitors-scan");

	const approver = await openApp(people.ingrid, `/requests/${params.id}`);
	await button(approver, "Revoke pass").click();
	await capture(approver, "visitors-revoke");
});

test("a new organisation's screens", async ({ server, openApp }) => {
	const { hire } = await server.foundOrg();
	const page = await openApp(await hire({ name: "Kim", roles: ["admin", "guard"] }));
	for (const [path, title, name] of [
		["/visitors", "No visitors coming", "list"],
		["/visitors/desk", "Nobody else is expected", "desk"],
		["/admin/guest-rooms", "No rooms yet", "rooms"],
	]) {
		await page.goto(path);
		await expect(text(page, title)).toBeVisible();
		await capture(page, `visitors-${name}-empty`);
	}
	await text(page, "Create room").click();
	await field(page, "Name").fill("Boardroom");
	await field(page, "Details (optional)").fill("12 seats, video");
	await capture(page, "visitors-room-form");
	await button(page, "Create room").click();
	await expect(text(page, "Meeting room · 12 seats, video")).toBeVisible();
	await capture(page, "visitors-rooms");
	await text(page, "Boardroom").click();
	await button(page, "Archive room").click();
	await capture(page, "visitors-room-archive");
});
