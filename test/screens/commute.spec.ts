import { button, expect, field, sheet, tab, text } from "../support/browser";
import { capture, test } from "./camera";

const nextRideOf = async (person) => (await person.listSeatBookings()).items[0];
const onSite = { lat: 53.5154, lng: 9.9835 };

test("a rider's screens", async ({ server, people: { mei, kofi }, openApp }) => {
	const page = await openApp(mei, "/commute");
	await capture(page, "commute-routes");
	await page.getByRole("radio").nth(1).click();
	await capture(page, "commute-routes-tomorrow");
	await button(page, "Pick a date").click();
	await capture(page, "commute-calendar");
	await page.goto("/commute");
	await button(page, /^Shift shuttle/).click();
	await capture(page, "commute-route");

	await page.goto("/commute?view=pass");
	await expect(text(page, /^New code/)).toBeVisible();
	await capture(page, "commute-pass");
	await button(page, /^Riverside line.*Booked/).click();
	await button(page, "Cancel seat").click();
	await capture(page, "commute-cancel-seat");
	await page.goto("/commute/rides");
	await capture(page, "commute-past-rides");
	await text(page, "Rate").click();
	await capture(page, "commute-ride-completed");
	await page.goto("/commute?view=live");
	await expect(text(page, "No live position")).toBeVisible();
	await capture(page, "commute-live-none");

	await page.close();
	const run = await nextRideOf(mei);
	server.clock.travelTo(run.departsAt);
	await kofi.publishBusPosition({ params: run, body: { ...onSite, run } });
	const later = await openApp(mei, "/commute?view=live");
	await expect(text(later, "Next stop")).toBeVisible();
	await capture(later, "commute-live");
	await kofi.withdrawBusPosition({ params: run });
});

test("a driver's and the gate's screens", async ({ server, people: { mei, kofi }, openApp }) => {
	server.clock.travelTo((await nextRideOf(mei)).departsAt);
	const geolocation = { latitude: onSite.lat, longitude: onSite.lng };
	const page = await openApp(kofi, "/commute/bus-mode", {
		permissions: ["geolocation"],
		geolocation,
	});
	await capture(page, "commute-bus-mode");
	await text(page, "Shift shuttle · 5 booked").click();
	await page.getByRole("switch", { name: "Bus mode" }).click();
	await expect(text(page, "Next stop")).toBeVisible();
	await capture(page, "commute-run-driver");

	await button(page, "Scan passes").click();
	await capture(page, "gate-ready");
	for (const verdict of ["Valid", "Invalid"]) {
		await field(page, "Code or card").fill("1002");
		await button(page, "Check").click();
		await expect(text(page, verdict)).toBeVisible();
		await capture(page, `gate-${verdict.toLowerCase()}`);
	}
	await button(page, /aboard$/).click();
	await capture(page, "gate-choose-bus");
	await sheet(page).getByRole("checkbox").first().click();
	await page.goBack();
	await button(page, "End run").click();
	await capture(page, "commute-end-run");
});

test("an admin's screens", async ({ people: { alex, mei }, openApp }) => {
	const page = await openApp(alex, "/commute/routes");
	await capture(page, "commute-admin-routes");
	await button(page, /^Riverside line/).click();
	await capture(page, "commute-admin-route");
	await button(page, "Edit route").click();
	await capture(page, "commute-route-form");
	await button(page, "Add stop").scrollIntoViewIfNeeded();
	await capture(page, "commute-route-form-stops");
	await button(page, "Mill Road").click();
	await capture(page, "commute-stop-menu");
	await button(page, "Edit stop").click();
	await capture(page, "commute-stop");

	const { routeId, date, departure } = await nextRideOf(mei);
	await page.goto(`/commute/runs/${routeId}/${date}/${departure}`);
	await button(page, "Cancel run").click();
	await capture(page, "commute-cancel-run");
});

test("a new organisation's commute", async ({ server, openApp }) => {
	const { hire } = await server.foundOrg();
	const page = await openApp(
		await hire({ name: "Kim Park", roles: ["admin", "driver"] }),
		"/commute",
	);
	await expect(text(page, "No bus routes yet")).toBeVisible();
	await capture(page, "commute-routes-empty");
	await tab(page, "My pass").click();
	await capture(page, "commute-pass-empty");
	await page.goto("/commute/bus-mode");
	await expect(text(page, "No runs for you")).toBeVisible();
	await capture(page, "commute-bus-mode-empty");
	await page.goto("/commute/routes/new");
	await button(page, "Create route").click();
	await capture(page, "commute-route-form-empty");
});
