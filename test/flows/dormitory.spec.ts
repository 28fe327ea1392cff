import { button, expect, field, sheet, tab, test, text } from "../support/browser";
import { housedOrg } from "../support/housed-org";
import { pick } from "../support/pickers";
import { chooseFile } from "../support/spreadsheets";

test("a failed payment leaves the bill unpaid, and Retry succeeds after a top-up", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("402");
	const { admin, mei, sara, addRoom, bill } = await housedOrg(server);
	const params = await bill(mei, await addRoom("204", 2, mei, sara), "80");

	const page = await openApp(mei);
	await button(page, /^Dormitory/).click();
	await expect(text(page, "Sara Haddad")).toBeVisible();
	await button(page, /^Pay Water/).click();
	await button(sheet(page), "Pay €80.00").click();
	await expect(sheet(page).getByRole("alert")).toContainText(
		"Your balance is €0.00 and this costs €80.00. Ask an administrator to top up",
	);
	expect((await mei.getFee({ params })).status).toBe("unpaid");

	const office = await openApp(admin, "/accounts");
	await text(office, "Mei Lin").click();
	await button(office, "Top up").click();
	await field(office, "Amount (EUR)").fill("100,50");
	await button(office, "Record top-up").click();
	await expect(office.getByLabel("Balance: €100.50")).toBeVisible();

	await button(sheet(page), "Retry").click();
	await expect(text(page, "Nothing to pay")).toBeVisible();
	await button(page, "Staff account").click();
	await expect(page.getByLabel("Balance: €20.50")).toBeVisible();
	await text(page, /PAY-0001/).click();
	await button(page, "View bill").click();
	await expect(text(page, "Paid on")).toBeVisible();
});

test("a payment whose answer is lost is taken once", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("504");
	const { mei, addRoom, bill, topUp } = await housedOrg(server);
	const { id } = await bill(mei, await addRoom("204", 1, mei), "30");
	await topUp(mei, "100");
	const page = await openApp(mei, `/dormitory/bills/${id}`);
	await expect(text(page, "Unpaid")).toBeVisible();

	// A proxy that passes each call on, and gives up before the answer.
	await page.route(`**/fees/${id}{,/pay}`, async (route) =>
		route.fulfill({ response: await route.fetch(), status: 504, body: "" }),
	);
	await button(page, "Pay €30.00").click();
	await expect(text(page, "Payment not confirmed")).toBeVisible();
	await expect(text(page, /^Couldn't refresh/)).toBeVisible();
	await page.unrouteAll({ behavior: "wait" });
	await button(page, "Retry").last().click();
	await expect(text(page, "PAY-0001")).toBeVisible();
	expect((await mei.getMyAccount()).balance).toBe("70.00");
});

test("Report repair fills in the resident's building, area and room", async ({
	server,
	openApp,
}) => {
	const { admin, building, mei, addRoom } = await housedOrg(server);
	await admin.createArea({
		body: { buildingId: building.id, name: "Bedrooms", points: ["Room 204"] },
	});
	await admin.createArea({ body: { buildingId: building.id, name: "Basement" } });
	await addRoom("204", 1, mei);
	const page = await openApp(mei, "/dormitory");
	await text(page, "Report repair").click();
	await expect(button(page, "Building: Quayside")).toBeVisible();
	await expect(button(page, "Area: Bedrooms")).toBeVisible();
	await expect(button(page, "Point: Room 204")).toBeVisible();
});

test("an admin pays a former member's bill from that member's account", async ({
	server,
	openApp,
}) => {
	const { admin, mei, addRoom, bill, topUp } = await housedOrg(server);
	const { id } = await bill(mei, await addRoom("204", 1, mei), "30");
	await topUp(mei, "100");
	await admin.deactivateMember({ params: mei });

	const page = await openApp(admin, `/dormitory/bills/${id}`);
	await button(page, "Pay from their account").click();
	await button(sheet(page), "Pay").click();
	await expect(text(page, "PAY-0001")).toBeVisible();
	expect((await admin.getStaffAccount({ params: mei })).balance).toBe("70.00");
});

test("staff create a room, fill it, and move someone out", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("409");
	const { elena, mei } = await housedOrg(server);
	const page = await openApp(elena);
	await button(page, /^Rooms and bills/).click();
	await tab(page, "Rooms").click();
	await button(page, "Create room").last().click();
	await pick(page, "Building", "Quayside");
	await field(page, "Room number").fill("12");
	await field(page, "Beds").fill("1");
	await button(page, "Create room").click();
	await text(page, "Room 12").click();

	async function moveIn(name) {
		await button(page, "Move in").click();
		await pick(page, "Person", name);
		await button(page, "Move in").click();
	}
	await moveIn("Mei Lin");
	await expect(text(page, "Full")).toBeVisible();
	await text(page, "Mei Lin").click();
	await page.getByRole("switch", { name: "Moves out" }).click();
	await button(page, "Save").click();
	await expect(text(page, /\w to \w/)).toBeVisible();
	expect((await mei.getMyDormRoom()).stay.moveOut).not.toBeNull();

	await moveIn("Sara Haddad");
	await expect(text(page, /^Room 12 has no free bed/)).toBeVisible();
});

test("staff split, issue, correct, void and import bills", async ({ server, openApp }) => {
	const { elena, mei, sara, addRoom, moveIn } = await housedOrg(server);
	const room = await addRoom("204", 2);
	for (const person of [mei, sara]) await moveIn(person, room, "2020-01-01");
	const page = await openApp(elena, "/dormitory/office");
	async function start(way) {
		await button(page, "Create bill").first().click();
		await text(sheet(page), way).click();
	}

	await start("Split a room's bill");
	await pick(page, "Room", "204");
	await field(page, "Room's total (EUR)").fill("100.01");
	await expect(text(page, "€50.01")).toBeVisible();
	await expect(text(page, "€50.00")).toBeVisible();
	await button(page, "Issue bills").click();
	await expect(page.getByLabel("2 outstanding: €100.01")).toBeVisible();

	await start("Bill one person");
	await pick(page, "Room", "204");
	await pick(page, "Resident", "Sara Haddad");
	await pick(page, "Fee", "Water");
	await field(page, "Amount (EUR)").fill("21");
	await button(page, "Issue bill").click();
	await text(page, "€21.00").click();
	await button(page, "Correct").click();
	await field(page, "Amount (EUR)").fill("12");
	await button(page, "Save").click();
	await expect(text(page, "€12.00")).toBeVisible();
	await button(page, "Void").click();
	await button(page, "Void bill").click();
	await expect(text(page, "Voided")).toBeVisible();

	await page.goBack();
	await start("Import bills");
	await chooseFile(page, "march.csv", "Room;Fee;Month;Amount\n204;Water;2020-03;30,00\n");
	await button(page, "Preview").click();
	await button(page, /^Import 1 row/).click();
	await expect(text(page, "Import finished")).toBeVisible();
	expect(await elena.getOutstandingFees()).toMatchObject({ count: 4, total: "130.01" });
});
