import { signIn } from "@purser/dev/server/staff";

import { button, expect, field, tab, text } from "../support/browser";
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
});

test("Home and Me", async ({ people, openApp }) => {
	const page = await openApp(people.mei);
	await expect(text(page, "Ready for pickup")).toBeVisible();
	await capture(page, "start-home");
	await tab(page, "Me").click();
	await capture(page, "start-me");
});
