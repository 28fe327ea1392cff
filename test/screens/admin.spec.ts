import { button, expect, field, sheet, tab, text } from "../support/browser";
import { chooseFile } from "../support/spreadsheets";
import { capture, test } from "./camera";

test("the console, settings and the log", async ({ people, openApp }) => {
	const page = await openApp(people.alex, "/admin");
	await expect(text(page, "Members")).toBeVisible();
	await capture(page, "admin-console");
	await text(page, "Canteen menus").scrollIntoViewIfNeeded();
	await capture(page, "admin-console-services");
	await text(page, "Settings").click();
	await capture(page, "admin-settings");
	await button(page, /^Time zone/).click();
	await expect(text(page, "Africa/Abidjan")).toBeVisible();
	await capture(page, "admin-time-zones");
	await page.goto("/admin/change-log");
	await expect(text(page, "Sales changed")).toBeVisible();
	await capture(page, "admin-change-log");
	await page.goto("/admin/departments");
	await expect(text(page, "Assembly")).toBeVisible();
	await capture(page, "admin-departments");
	await text(page, "Assembly").click();
	await capture(page, "admin-department-form");
	await text(page, "See who they are, or move them").click();
	await capture(page, "admin-department-members");
});

test("members and invites", async ({ people, openApp }) => {
	const page = await openApp(people.alex, "/admin/members");
	await expect(text(page, "Daniel Okafor")).toBeVisible();
	await capture(page, "admin-members");
	await button(page, "More actions").click();
	await capture(page, "admin-members-menu");
	await button(page, "Export members").click();
	await capture(page, "admin-members-export");
	await page.reload();
	await text(page, "Daniel Okafor").click();
	await capture(page, "admin-member");
	await button(page, "Deactivate").click();
	await capture(page, "admin-member-deactivate");
	await button(sheet(page), "Back").click();
	await button(page, "Edit member").click();
	await capture(page, "admin-member-form");
	await button(page, /^Roles/).click();
	await capture(page, "admin-member-roles");

	await page.goto("/admin/invites");
	await tab(page, "Past").click();
	await capture(page, "admin-invites");
	await button(page, /Omar Aziz/).click();
	await capture(page, "admin-invite-used");
	await text(page, "Used once").click();
	await capture(page, "admin-invite-uses");
	await page.goto("/admin/invites/new");
	await text(page, "One person").click();
	await capture(page, "admin-invite-form");
	await button(page, "Create invite").click();
	await expect(button(page, "Share invite")).toBeVisible();
	await capture(page, "admin-invite");
	await button(page, "Revoke invite").click();
	await capture(page, "admin-invite-revoke");
});

test("a new organisation", async ({ server, openApp }) => {
	const page = await openApp((await server.foundOrg()).admin);
	await expect(text(page, "Create your departments")).toBeVisible();
	await capture(page, "admin-new-home");
	await text(page, "Create your departments").click();
	await capture(page, "admin-new-departments");
	await page.goto("/admin/invites");
	await expect(text(page, "No open invites")).toBeVisible();
	await capture(page, "admin-new-invites");

	await page.goto("/admin/members");
	await tab(page, "Not joined").click();
	await capture(page, "admin-new-members");
	await text(page, "Create member").click();
	await field(page, "Name").fill("Maximiliana Wolfeschlegelsteinhausen de la Cruz-Featherstone");
	await field(page, "Email").fill("maximiliana@example.com");
	await button(page, "Create member").click();
	await button(page, /Maximiliana/).click();
	await expect(text(page, / saved$/)).toBeHidden();
	await capture(page, "admin-new-member-listed");
	const memberUrl = page.url();
	await button(page, "Deactivate").click();
	await button(sheet(page), "Deactivate").click();
	await expect(text(page, / deactivated$/)).toBeVisible();
	await page.goto(memberUrl);
	await expect(button(page, "Bring back")).toBeVisible();
	await capture(page, "admin-member-deactivated");

	await page.goto("/admin/members/import");
	await expect(text(page, /^One row per person/)).toBeVisible();
	await capture(page, "admin-import-start");
	await chooseFile(
		page,
		"staff.csv",
		"Name,Email,Department\nMei Lin,mei@example.com,Assembly\nMaxi Cruz,maximiliana@example.com,Sales\nKofi Mensah,,Sales\n",
	);
	await button(page, "Preview").click();
	await expect(text(page, /Kofi Mensah/)).toBeVisible();
	await capture(page, "admin-new-import");
});
