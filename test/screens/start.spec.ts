import { signIn } from "@purser/dev/server/staff";

import { button, expect, field, text } from "../support/browser";
import { capture, test } from "./camera";

test("signing in and joining", async ({ server, openApp }) => {
	const page = await openApp();
	await field(page, "Work email or phone").fill("newcomer@example.com");
	await capture(page, "start-sign-in");
	await button(page, "Send code").click();
	await field(page, "Sign-in code").fill("481");
	await capture(page, "start-code");

	const joining = await openApp(await signIn(server, "robin@example.com"));
	await expect(field(joining, "Invite code")).toBeVisible();
	await capture(joining, "start-join");
	await button(joining, "Delete account").click();
	await capture(joining, "start-join-delete-account");
});

test("Home for each role", async ({ people, openApp }) => {
	for (const name of ["mei", "daniel", "tomas", "priya", "kofi", "elena", "omar", "alex"]) {
		const page = await openApp(people[name]);
		await expect(text(page, "Services")).toBeVisible();
		await expect(text(page, "Checking what needs you")).toBeHidden();
		await capture(page, `home-${name}`);
		await page.close();
	}
});

test("Me", async ({ people, openApp }) => {
	const page = await openApp(people.daniel, "/me");
	await expect(text(page, "Daniel Okafor")).toBeVisible();
	await capture(page, "me");
	await button(page, "Sign out").click();
	await capture(page, "me-sign-out");
	await button(page, "Back").click();
	await button(page, "Delete account").click();
	await capture(page, "me-delete-account");
	await page.goto("/me/notifications");
	await expect(text(page, "Your requests")).toBeVisible();
	await capture(page, "me-notifications");
});
