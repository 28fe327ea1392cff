import { button, expect, sheet, text } from "../support/browser";
import { capture, test } from "./camera";

test("a diner's week", async ({ people, openApp }) => {
	const page = await openApp(people.mei, "/canteen");
	await expect(text(page, "Eggs on toast")).toBeVisible();
	await capture(page, "canteen-week");
	await button(page, "Next week").click();
	await capture(page, "canteen-week-empty");
});

test("the kitchen", async ({ people, openApp }) => {
	const page = await openApp(people.elena, "/kitchen");
	await expect(text(page, "Eggs on toast")).toBeVisible();
	await capture(page, "canteen-kitchen");
	await button(page, "Add a menu").last().click();
	await capture(page, "canteen-kitchen-add");
	await button(sheet(page), "Copy a day").click();
	await button(page, /^Copy from/).click();
	await expect(sheet(page).getByRole("checkbox").first()).toBeVisible();
	await capture(page, "canteen-copy-days");
	await sheet(page).getByRole("checkbox").first().click();
	await capture(page, "canteen-copy");
	await button(sheet(page), "Back").click();
	await button(page, /^Edit Lunch/)
		.first()
		.click();
	await capture(page, "canteen-menu-form");
	await button(page, "Withdraw menu").click();
	await capture(page, "canteen-menu-withdraw");
});

test("a new organisation's kitchen", async ({ server, openApp }) => {
	const page = await openApp((await server.foundOrg()).admin, "/kitchen");
	await expect(button(page, "Create menu")).toBeVisible();
	await capture(page, "canteen-kitchen-empty");
	await button(page, "Create menu").click();
	await capture(page, "canteen-menu-new");
	await page.goBack();
	await button(page, "Copy a day").click();
	await button(page, /^Copy from/).click();
	await expect(text(page, "Nothing to copy yet")).toBeVisible();
	await capture(page, "canteen-copy-days-empty");
});
