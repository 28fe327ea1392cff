import { readFile } from "node:fs/promises";

import { newAddress } from "@purser/dev/server/staff";

import { button, expect, field, sheet, staffedOrg, tab, test, text } from "../support/browser";
import { startSampleTrip } from "../support/driving";
import { pick } from "../support/pickers";
import { signInThroughScreens } from "../support/sign-in";
import { chooseFile, exportAs } from "../support/spreadsheets";

test("from an empty organisation to a colleague's approved request", async ({
	server,
	openApp,
}) => {
	const admin = await openApp((await server.foundOrg()).admin);
	const address = newAddress();

	await text(admin, "Create your departments").click();
	await text(admin, "Create department").click();
	await field(admin, "Name").fill("Assembly");
	await pick(admin, "Approver", "Alex Morgan");
	await button(admin, "Create department").click();
	await expect(text(admin, "0 members · Alex Morgan approves")).toBeVisible();
	await admin.goBack();

	await text(admin, "Add or import your staff").click();
	await button(admin, "Import members").click();
	await chooseFile(
		admin,
		"staff.csv",
		`First name;Last name;E-mail;Department\nMei;Lin;${address};assembly\nSara;Haddad;${newAddress()};Sales\n`,
	);
	await button(admin, "Preview").click();
	await expect(text(admin, /Sales \(new department\)/)).toBeVisible();
	await button(admin, "Import 2 rows").click();
	await expect(text(admin, "Import finished")).toBeVisible();
	await admin.goto("/");

	await text(admin, "Invite them to join").click();
	await button(admin, "Create invite").click();
	const sharing = admin.waitForEvent("download");
	await button(admin, "Share invite").click();
	const [code] = /\w{4}-\w{4}-\w{4}/.exec(await readFile(await (await sharing).path(), "utf8"));
	await admin.goBack();

	await text(admin, "Fill the supplies catalog").click();
	await text(admin, "Create item").click();
	await field(admin, "Name").fill("Gloves");
	await field(admin, "Unit").fill("box");
	await field(admin, "Opening stock").fill("5");
	await button(admin, "Create item").click();
	await expect(button(admin, "Add Gloves")).toBeVisible();

	const colleague = await openApp();
	await signInThroughScreens(colleague, server, address);
	await field(colleague, "Invite code").fill(code);
	await field(colleague, "Your full name").fill("Mei");
	await button(colleague, "Join").click();
	await expect(text(colleague, "Harbour Works · Assembly")).toBeVisible();
	await button(colleague, "Supplies").click();
	await button(colleague, "Add Gloves").click();
	await button(colleague, "Review request · 1 item").click();
	await field(colleague, "Reason").fill("First day");
	await button(colleague, "Submit request").click();
	await expect(text(colleague, "Waiting for Alex Morgan")).toBeVisible();

	await admin.goto("/");
	await expect(text(admin, "1 request needs you")).toBeVisible();
	await expect(text(admin, /^Set-up step/)).toHaveCount(0);
	await text(admin, "1 request needs you").click();
	await text(admin, "Gloves").click();
	await button(admin, "Approve").click();
	await expect(text(admin, "Ready for pickup")).toBeVisible();
	await colleague.reload();
	await expect(text(colleague, "Ready for pickup")).toBeVisible();
});

test("an admin changes a member, deactivates them and brings them back, and the log shows it", async ({
	server,
	openApp,
}) => {
	const page = await openApp((await staffedOrg(server)).admin, "/admin");
	await text(page, "Members").click();
	await page.getByRole("searchbox").fill("mei");
	await expect(text(page, "Daniel Okafor")).toBeHidden();
	await text(page, "Mei Lin").click();
	await button(page, "Edit member").click();
	await pick(page, "Roles", "Guard");
	await button(sheet(page), "Done").click();
	await field(page, "Card id").fill("00417");
	await button(page, "Save").click();
	await button(page, "Deactivate").click();
	await button(sheet(page), "Deactivate").click();

	await button(page, "More actions").click();
	await button(page, "Export members").click();
	expect(String(await exportAs(page, "CSV"))).toMatch(
		/Mei Lin.*Assembly,Guard,.*00417.*Deactivated/,
	);

	await tab(page, "Deactivated").click();
	await text(page, "Mei Lin").click();
	await button(page, "Bring back").click();
	await expect(button(page, "Edit member")).toBeVisible();
	await text(page, "History").click();
	for (const entry of ["Mei Lin brought back", "Roles added: Guard", "Card id edited"]) {
		await expect(text(page, entry)).toBeVisible();
	}
});

test("a service that is switched off leaves Home, the tabs and the console", async ({
	server,
	openApp,
}) => {
	const { admin } = await server.foundOrg();
	const page = await openApp(admin);
	await expect(button(page, "Canteen")).toBeVisible();
	await expect(tab(page, /Announcements/)).toBeVisible();
	await button(page, "Admin").click();
	await expect(text(page, "Canteen menus")).toBeVisible();

	await text(page, "Settings").click();
	await button(page, "Time zone: Europe/London").click();
	await sheet(page).getByRole("searchbox").fill("new york");
	await text(sheet(page), "America/New York").click();
	for (const name of ["Canteen", "Announcements"]) await page.getByRole("switch", { name }).click();
	await button(page, "Save").click();

	await expect(text(page, "Change log")).toBeVisible();
	await expect(text(page, "Canteen menus")).toBeHidden();
	await page.goBack();
	await expect(button(page, "Supplies")).toBeVisible();
	await expect(button(page, "Canteen")).toBeHidden();
	await expect(tab(page, /Announcements/)).toBeHidden();
	expect((await admin.getOrg()).timeZone).toBe("America/New_York");
});

test("a member deletes their account, and nothing of them stays on the phone", async ({
	server,
	openApp,
}) => {
	const { admin, mei } = await staffedOrg(server);
	const page = await openApp(mei, "/trips");
	await startSampleTrip(page);
	await page.goto("/me");
	await button(page, "Delete account").click();
	await button(sheet(page), "Delete account").click();
	await expect(field(page, "Work email or phone")).toBeVisible();
	await expect
		.poll(() => page.evaluate(() => JSON.stringify(localStorage)))
		.not.toMatch(/Mei|refreshToken|purser\.trip\//);
	expect(await admin.getMember({ params: mei })).toMatchObject({
		name: "Former member",
		email: null,
	});
});

test("a deactivated member's card id can be cleared without bringing them back", async ({
	server,
	openApp,
}) => {
	const { admin, hire } = await server.foundOrg();
	const leaver = await hire({ name: "Ines Varga" });
	await admin.updateMember({ params: leaver, body: { cardId: "00417", active: false } });
	const page = await openApp(admin, `/admin/members/${leaver.id}`);
	await button(page, "Edit member").click();
	await field(page, "Card id").clear();
	await button(page, "Save").click();
	await expect(button(page, "Bring back")).toBeVisible();
	expect(await admin.getMember({ params: leaver })).toMatchObject({ cardId: null, active: false });
});
