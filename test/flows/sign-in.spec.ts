import { callerWith, newAddress, signIn } from "@purser/dev/server/staff";

import { button, expect, field, sheet, staffedOrg, tab, test, text } from "../support/browser";
import { signInThroughScreens } from "../support/sign-in";

test("a newcomer signs in, mistypes, and joins with an invite", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("401", "422");
	const { admin, assembly } = await staffedOrg(server);
	const address = newAddress();
	const page = await openApp();

	await field(page, "Work email or phone").fill("robin");
	await button(page, "Send code").click();
	await expect(page.getByRole("alert")).toContainText("Enter an email address");
	await field(page, "Work email or phone").fill(address.toUpperCase());
	await button(page, "Send code").click();
	await expect(text(page, `We sent it to ${address}`)).toBeVisible();

	const code = server.mailbox.latestCodeFor(address);
	await field(page, "Sign-in code").fill(code === "000000" ? "111111" : "000000");
	await expect(page.getByRole("alert")).toContainText("That code is wrong");
	await field(page, "Sign-in code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);

	await expect(text(page, "Ask your administrator for an invite")).toBeVisible();
	await field(page, "Invite code").fill("WRONG");
	await field(page, "Your full name").fill("Robin Vale");
	await button(page, "Join").click();
	await expect(page.getByRole("alert")).toContainText("This invite is wrong");
	await field(page, "Invite code").fill(
		(await admin.createInvite({ body: { departmentId: assembly.id } })).code,
	);
	await button(page, "Join").click();
	await expect(text(page, "Harbour Works · Assembly")).toBeVisible();
	await expect(text(page, /^Good \w+, Robin$/)).toBeVisible();
});

test("signing out leaves nothing of one person for the next", async ({ server, openApp }) => {
	const { mei, tomas, addItem, ask } = await staffedOrg(server);
	const request = await ask(mei, [await addItem("Paper", 5), 1]);
	const page = await openApp(mei, "/supplies");
	const stored = () => page.evaluate(() => JSON.stringify(localStorage));
	await button(page, "Add Paper").click();
	await page.goto("/requests");
	await expect.poll(stored).toContain(request.number);

	await tab(page, "Me").click();
	await button(page, "Sign out").click();
	await button(sheet(page), "Sign out").click();
	await expect.poll(stored).not.toMatch(/Mei|Paper|SUP-|refreshToken/);

	await signInThroughScreens(page, server, tomas.address);
	await button(page, "Supplies").click();
	await expect(button(page, "Add Paper")).toBeVisible();
});

test("someone who is deactivated is shown out on their next call", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	expectedFailures.push("403");
	const { admin, mei } = await staffedOrg(server);
	const page = await openApp(mei);
	await expect(text(page, "You're all caught up")).toBeVisible();
	await admin.deactivateMember({ params: mei });
	await button(page, "Supplies").click();
	await expect(text(page, "Ask your administrator for an invite")).toBeVisible();
});

test("someone without a membership deletes their account", async ({ server, openApp }) => {
	const account = await signIn(server);
	const page = await openApp(account);
	await button(page, "Delete account").click();
	await button(sheet(page), "Delete account").click();
	await expect(field(page, "Work email or phone")).toBeVisible();
	const otherSession = callerWith(server, account.tokens().accessToken);
	expect((await otherSession.attempt.getMe()).status).toBe(401);
});

test("a wide window shows the app beside the mailbox", async ({ openApp }) => {
	const page = await openApp(undefined, "/", { viewport: { width: 1280, height: 900 } });
	const phone = page.frameLocator("iframe");
	const address = newAddress();
	await field(phone, "Work email or phone").fill(address);
	await button(phone, "Send code").click();
	const code = await page
		.getByRole("listitem")
		.filter({ hasText: address })
		.getByRole("button")
		.textContent();
	await field(phone, "Sign-in code").fill(code);
	await expect(field(phone, "Invite code")).toBeVisible();
});
