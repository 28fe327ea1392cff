import { distanceM } from "@purser/contract";

import { button, expect, field, sheet, test, text } from "../support/browser";
import { pick } from "../support/pickers";

test("an admin adds a building at their own position, and an area in it", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { admin, hire } = await server.foundOrg();
	await hire({ name: "Elena Petrova", roles: ["service"] });
	const page = await openApp(admin, "/admin/buildings");
	await page.context().grantPermissions(["geolocation"]);
	await page.context().setGeolocation({ latitude: 53.5212, longitude: 9.9685 });
	await text(page, "Create building").click();
	await field(page, "Name").fill("Hall");
	await button(page, "Position: Choose").click();
	await button(sheet(page), "Use my position").click();
	await expect(field(sheet(page), "Coordinates")).toHaveValue("53.52120, 9.96850");
	await button(sheet(page), "Done").click();
	await button(page, "Create building").click();

	await button(page, /^Hall/).click();
	await button(page, "Add area").click();
	await field(page, "Name").fill("Line 2");
	await pick(page, "Technician", "Elena Petrova");
	await field(page, "Points").fill("Roller door\n\n Conveyor \n");
	await button(page, "Create area").click();
	await expect(text(page, "2 points · Elena Petrova")).toBeVisible();

	expectedFailures.push("409");
	await button(page, "Archive").click();
	await button(sheet(page), "Archive").click();
	await expect(text(page, "Hall still has areas. Archive or move them first.")).toBeVisible();
});

test("a position is pasted, then moved by dragging and tapping the map", async ({
	server,
	openApp,
}) => {
	const { admin } = await server.foundOrg();
	const page = await openApp(admin, "/admin/saved-places/new");
	await field(page, "Name").fill("Central station");
	await button(page, "Position: Choose").click();
	const coordinates = field(sheet(page), "Coordinates");
	await coordinates.fill("Hamburg");
	await button(sheet(page), "Done").click();
	await expect(text(page, /^Enter latitude and longitude/)).toBeVisible();
	await coordinates.fill("53,5528; 10,0067");

	const map = page.getByRole("group", { name: "Map to pick a position on" });
	await expect(map.getByText("200 m")).toBeVisible();
	await map.hover({ position: { x: 40, y: 100 } });
	const { x, y } = await map.boundingBox();
	await page.mouse.down();
	await page.mouse.move(x + 200, y + 100, { steps: 10 });
	await page.mouse.up();
	await expect(coordinates).toHaveValue("53,5528; 10,0067");
	await map.click();
	await expect(coordinates).toHaveValue(/^53\.552\d+, 9\.99\d+$/);

	await button(map, "Recentre the map").click();
	await map.click({ position: { x: 179, y: 40 } });
	await button(sheet(page), "Done").click();
	await button(page, "Create saved place").click();
	await expect(text(page, "Central station saved")).toBeVisible();
	const [{ position }] = (await admin.listSavedPlaces()).items;
	expect(distanceM(position, { lat: 53.5558, lng: 10.0067 })).toBeLessThan(15);
});
