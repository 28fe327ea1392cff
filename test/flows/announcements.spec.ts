import { button, expect, field, sheet, staffedOrg, tab, test, text } from "../support/browser";
import { pick } from "../support/pickers";

test("acceptance 11: one of a department of four opens an announcement, and the admin sees 25%", async ({
	server,
	openApp,
}) => {
	const { admin, assembly, mei, hire } = await staffedOrg(server);
	for (const name of ["Jakub Nowak", "Sara Haddad"])
		await hire({ name, departmentId: assembly.id });

	const author = await openApp(admin, "/announcements");
	await text(author, "Create announcement").click();
	await field(author, "Title").fill("North gate closed");
	await field(author, "Message").fill("Use the <b>east</b> gate.");
	await pick(author, "Audience", "Assembly");
	await button(sheet(author), "Done").click();
	await button(author, "Publish").click();
	await expect(text(author, "Announcement published")).toBeVisible();

	const reader = await openApp(mei);
	await expect(text(reader, "Latest announcement")).toBeVisible();
	await tab(reader, "Announcements").click();
	await expect(reader.getByRole("img", { name: "Unread" })).toBeVisible();
	await text(reader, "North gate closed").click();
	await expect(text(reader, "Use the <b>east</b> gate.")).toBeVisible();
	await expect.poll(async () => (await mei.getHome()).unreadAnnouncements).toBe(0);
	await reader.goBack();
	await expect(reader.getByRole("img", { name: "Unread" })).toBeHidden();

	await text(author, "North gate closed").click();
	await expect(author.getByRole("group", { name: "Read rate: 25%" })).toBeVisible();
	await text(author, "Who hasn't read it").click();
	await expect(text(author, "Not delivered")).toHaveCount(3);
	await author.goBack();
	await button(author, "More actions").click();
	await button(author, "Withdraw").click();
	await expect(text(author, "Withdraw “North gate closed”?")).toBeVisible();
	await button(sheet(author), "Withdraw").click();
	await expect(text(author, "No announcements yet")).toBeVisible();
});

test("an in-app message opens its record", async ({ server, openApp }) => {
	const { mei, daniel, addItem, ask } = await staffedOrg(server);
	const page = await openApp(daniel, "/me");
	await page.clock.install();
	await page.reload({ waitUntil: "commit" });
	// The notifier reports only requests that its first poll did not return.
	await page.waitForResponse(/\/requests\?view=mine/);

	await ask(mei, [await addItem("Paper", 9), 1]);
	await page.clock.fastForward(10_000);
	await expect(text(page, "SUP-0001 needs you")).toBeVisible();
	await button(page, "Open").click();
	await expect(button(page, "Approve")).toBeVisible();
});

test("Me switches a topic off", async ({ server, openApp }) => {
	const { admin } = await server.foundOrg();
	const page = await openApp(admin, "/me");
	await text(page, "Notifications").click();
	await page.getByRole("switch", { name: "Announcements" }).click();
	await expect(page.getByRole("switch", { name: "Announcements" })).not.toBeChecked();
	expect((await admin.getNotificationSettings()).announcements).toBe(false);
});
