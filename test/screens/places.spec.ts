import { button, expect, sheet, text } from "../support/browser";
import { capture, test } from "./camera";

test("buildings, saved places and areas", async ({ people, openApp }) => {
	const page = await openApp(people.alex, "/admin/buildings");
	await capture(page, "places-buildings");
	await text(page, "Assembly hall").click();
	await expect(text(page, "Line 2")).toBeVisible();
	await capture(page, "places-building");
	await button(page, /^Position/).click();
	await button(sheet(page), "Zoom out").click();
	await capture(page, "places-position");
	await button(sheet(page), "Back").click();
	await text(page, "Line 2").click();
	await capture(page, "places-area");
	await button(page, "Archive").click();
	await capture(page, "places-archive");
	for (const list of ["saved-places", "areas"]) {
		await page.goto(`/admin/${list}`);
		await expect(page.getByRole("searchbox")).toBeVisible();
		await capture(page, `places-${list}`);
	}
});

test("a new organisation's places", async ({ server, openApp }) => {
	const page = await openApp((await server.foundOrg()).admin, "/admin/buildings");
	await expect(text(page, "No buildings yet")).toBeVisible();
	await capture(page, "places-buildings-empty");
	for (const list of ["saved-places", "areas"]) {
		await page.goto(`/admin/${list}`);
		await expect(text(page, /^No .+ yet$/)).toBeVisible();
		await capture(page, `places-${list}-empty`);
	}
	await page.goto("/admin/areas/new");
	await expect(button(page, "Create building")).toBeVisible();
	await capture(page, "places-area-first");
	await button(page, "Create building").click();
	await button(page, /^Position/).click();
	await capture(page, "places-position-empty");
});
