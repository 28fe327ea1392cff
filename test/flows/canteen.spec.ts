import { button, expect, field, sheet, staffedOrg, test, text } from "../support/browser";
import { pick, pickTime } from "../support/pickers";

test("the kitchen publishes and copies a menu, and a member reserves until the cut-off", async ({
	server,
	openApp,
}) => {
	const { mei, hire } = await staffedOrg(server);
	const kitchen = await openApp(await hire({ name: "Elena Petrova", roles: ["service"] }));
	await button(kitchen, "Kitchen").click();
	await button(kitchen, "Add a menu").nth(2).click();
	await button(kitchen, "Write a new menu").click();
	await pickTime(kitchen, "Cut-off", "09:30");
	await field(kitchen, "Name").fill("Katsu curry");
	await field(kitchen, "Price (EUR)").fill("5,80");
	await button(kitchen, "Add a dish").click();
	const second = kitchen.getByRole("group", { name: "Dish 2" });
	await field(second, "Price (EUR)").fill("2");
	await button(kitchen, "Publish menu").click();
	await expect(text(second, "Name the dish.")).toBeVisible();
	await field(second, "Name").fill("Miso soup");
	await button(kitchen, "Publish menu").click();
	await expect(text(kitchen, "portions")).toHaveCount(2);

	const diner = await openApp(mei);
	await button(diner, "Canteen").click();
	const toggle = (dish) => diner.getByRole("checkbox", { name: `Reserve ${dish}` });
	await expect(text(diner, "€5.80")).toBeVisible();
	for (const dish of ["Katsu curry", "Miso soup"]) {
		await toggle(dish).click();
		await expect(toggle(dish)).toBeChecked();
	}
	await toggle("Katsu curry").click();
	await expect(toggle("Katsu curry")).not.toBeChecked();

	await button(kitchen, /^Edit Lunch/).click();
	await expect(text(second, /^1 person has reserved it/)).toBeVisible();
	await button(kitchen, "Remove dish 1").click();
	await button(kitchen, "Save").click();
	await expect(text(kitchen, "portion")).toBeVisible();
	await expect(text(kitchen, "Katsu curry")).toBeHidden();

	await button(kitchen, "Add a menu").last().click();
	await button(sheet(kitchen), "Copy a day").click();
	await pick(sheet(kitchen), "Copy from", "Miso soup");
	await button(sheet(kitchen), "Copy").click();
	await expect(text(kitchen, "Miso soup")).toHaveCount(2);

	await Promise.all([kitchen.close(), diner.close()]);
	server.clock.travelTo((await mei.listMenus()).items[0].closesAt);
	const late = await openApp(mei, "/canteen");
	await expect(text(late, "Closed")).toBeVisible();
	await expect(text(late, "Reserved")).toBeVisible();
	await expect(late.getByRole("checkbox")).toHaveCount(1);
});
