import { button, expect, text } from "../support/browser";
import { capture, test } from "./camera";

test("announcements", async ({ server, people, openApp }) => {
	const page = await openApp(people.alex, "/announcements");
	await expect(text(page, "Purser is here")).toBeVisible();
	await capture(page, "announcements-feed");
	await text(page, "North gate closed on Friday").click();
	await expect(text(page, "Reach")).toBeVisible();
	await capture(page, "announcements-detail");
	await text(page, "Who hasn't read it").click();
	await capture(page, "announcements-non-readers");
	await page.goBack();
	await button(page, "More actions").click();
	await button(page, "Edit announcement").click();
	await capture(page, "announcements-form");
	await button(page, /^Audience/).click();
	await capture(page, "announcements-audience");

	const empty = await openApp((await server.foundOrg()).admin, "/announcements");
	await expect(text(empty, "No announcements yet")).toBeVisible();
	await capture(empty, "announcements-empty");
});
