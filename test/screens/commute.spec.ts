import { button, expect, sheet, tab, text } from "../support/browser";
import { busCompanyAtDawn } from "../support/bus-company";
import { capture, test } from "./camera";

const nextRideOf = async (person) => (await person.listSeatBookings()).items[0];
const onSite = { lat: 53.5154, lng: 9.9835 };

test("a rider's screens", async ({ server, people: { mei, kofi }, openApp }) => {
	const page = await openApp(mei, "/commute");
	await expect(text(page, "Shift shuttle")).toBeVisible();
	await capture(page, "commute-routes");
	await page
		.getByRole("radio", { name: /^(Monday|Tuesday)/, checked: false })
		.first()
		.click();
	await button(page, "Search routes").click();
	await capture(page, "commute-routes-weekday");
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
	await expect(text(page, "Rate")).toBeVisible();
	await capture(page, "commute-past-rides");
	await text(page, "Rate").click();
	await capture(page, "commute-ride-completed");
	await page.goto("/commute?view=live");
	await expect(text(page, "No live position")).toBeVisible();
	await capture(page, "commute-live-none");
	await button(page, /^Shift shuttle/).click();
	await capture(page, "commute-live-routes");

	await page.close();
	const run = await nextRideOf(mei);
	server.clock.travelTo(run.departsAt);
	await kofi.publishBusPosition({ params: run, body: { ...onSite, run } });
	const later = await openApp(mei, "/commute?view=live");
	await expect(text(later, "Next stop")).toBeVisible();
	await capture(later, "commute-live");
	await kofi.withdrawBusPosition({ params: run });
});

test("a driver's screens", async ({ server, people: { mei, kofi }, openApp }) => {
	server.clock.travelTo((await nextRideOf(mei)).departsAt);
	const geolocation = { latitude: onSite.lat, longitude: onSite.lng };
	const page = await openApp(kofi, "/commute/bus-mode", {
		permissions: ["geolocation"],
		geolocation,
	});
	await expect(text(page, "Shift shuttle · 5 booked")).toBeVisible();
	await capture(page, "commute-bus-mode");
	await text(page, "Shift shuttle · 5 booked").click();
	await page.getByRole("switch", { name: "Bus mode" }).click();
	await expect(text(page, "Next stop")).toBeVisible();
	await capture(page, "commute-run-driver");
	await page.getByRole("link", { name: /back/i }).or(button(page, /back/i)).click();
	await capture(page, "commute-leave-bus-mode");
	await button(sheet(page), "Back").click();
	await button(page, "End run").click();
	await capture(page, "commute-end-run");
});

test("an admin's screens", async ({ people: { alex, mei }, openApp }) => {
	const page = await openApp(alex, "/commute/routes");
	await expect(text(page, "Riverside line")).toBeVisible();
	await capture(page, "commute-admin-routes");
	await button(page, /^Riverside line/).click();
	await capture(page, "commute-admin-route");
	await button(page, "Edit route").click();
	await capture(page, "commute-route-form");
	await button(page, "Archive route").click();
	await capture(page, "commute-route-archive");
	await button(sheet(page), "Back").click();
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

test("a no-show and a cancelled run", async ({ server, openApp, expectedFailures }) => {
	const { admin, mei, addRoute, at } = await busCompanyAtDawn(server);
	const { run } = await addRoute();
	await mei.bookSeat({ body: run });
	at("07:45");
	const riderPage = await openApp(mei, "/commute?view=pass");
	await expect(text(riderPage, "Marked as a no-show")).toBeVisible();
	await capture(riderPage, "commute-pass-no-show");

	// The cached booking requests its pass once more before the cancellation is loaded.
	expectedFailures.push("409");
	await admin.cancelBusRun({ body: { ...run, reason: "The bus has a flat tyre." } });
	await riderPage.reload();
	await expect(text(riderPage, "Seat cancelled")).toBeVisible();
	await capture(riderPage, "commute-pass-cancelled");
	const adminPage = await openApp(
		admin,
		`/commute/runs/${run.routeId}/${run.date}/${run.departure}`,
	);
	await expect(text(adminPage, "Run cancelled")).toBeVisible();
	await capture(adminPage, "commute-run-cancelled");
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
	await button(page, "Past rides").click();
	await expect(text(page, "No rides yet")).toBeVisible();
	await capture(page, "commute-past-rides-empty");
	for (const [path, name] of [
		["/commute?view=live", "commute-live-empty"],
		["/commute/routes", "commute-admin-routes-empty"],
	]) {
		await page.goto(path);
		await expect(text(page, "No bus routes yet")).toBeVisible();
		await capture(page, name);
	}
	await page.goto("/commute/bus-mode");
	await expect(text(page, "No runs for you")).toBeVisible();
	await capture(page, "commute-bus-mode-empty");
	await page.goto("/commute/routes/new");
	await button(page, "Create route").click();
	await capture(page, "commute-route-form-empty");
});
