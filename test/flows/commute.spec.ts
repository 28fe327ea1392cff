import { button, expect, field, sheet, tab, test, text } from "../support/browser";
import { busCompany, busCompanyAtDawn, riversideStops } from "../support/bus-company";
import { pick } from "../support/pickers";

const bookButton = (page, time = "07:30") => button(page, `Book Riverside line at ${time}`);

test("acceptance 2: a third member is refused with Full on a bus of two", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { mei, sara, jakub, addRoute } = await busCompanyAtDawn(server);
	const { run } = await addRoute({ capacity: 2 });
	await sara.bookSeat({ body: run });
	const page = await openApp(mei, "/commute");
	await expect(text(page, "1 seat left")).toBeVisible();

	// A bus that is known to be full has no button, so the last seat goes while Mei's tap travels.
	await page.route(
		"**/seat-bookings",
		(call) => jakub.bookSeat({ body: run }).then(() => call.continue()),
		{ times: 1 },
	);
	expectedFailures.push("409");
	await bookButton(page).click();
	await expect(text(page.getByRole("alert"), "Full")).toBeVisible();
	await expect(text(page, "No seats left")).toBeVisible();
	await expect(bookButton(page)).toHaveCount(0);
});

test("a rider books, follows the bus, boards and rates the ride", async ({ server, openApp }) => {
	const { mei, kofi, addRoute, at } = await busCompanyAtDawn(server);
	const { run } = await addRoute();
	const rider = await openApp(mei);
	await button(rider, "Commute").click();
	await bookButton(rider).click();
	await expect(text(rider, "39 seats left")).toBeVisible();
	await tab(rider, "Live").click();
	await expect(text(rider, "No live position")).toBeVisible();

	await rider.close();
	at("07:31");
	const [{ lat: latitude, lng: longitude }] = riversideStops;
	const driver = await openApp(kofi, "/", {
		permissions: ["geolocation"],
		geolocation: { latitude, longitude },
	});
	const isLive = async () => (await mei.getBusPosition({ params: run })).live;
	await button(driver, "Bus mode").click();
	await button(driver, /^Today, 07:30/).click();
	await expect(text(driver, "Mei Lin")).toBeVisible();
	expect(await isLive()).toBe(false);
	for (const on of [true, false, true]) {
		await driver.getByRole("switch", { name: "Bus mode" }).click();
		await expect.poll(isLive).toBe(on);
	}

	const atStop = await openApp(mei, "/commute?view=live");
	await expect(text(atStop, "Next stop").locator("../..")).toContainText(/Mill Road.*5 min/);
	await button(driver, "Scan passes").click();
	await expect(text(driver, "Departed · 0 of 1 aboard")).toBeVisible();
	await tab(atStop, "My pass").click();
	await field(driver, "Code or card").fill(
		await text(atStop, /^[A-Z\d]{4} [A-Z\d]{4}$/).textContent(),
	);
	await button(driver, "Check").click();
	await expect(text(driver, "Valid")).toBeVisible();
	expect(await isLive()).toBe(true);

	await driver.goBack();
	await button(driver, "End run").click();
	await button(sheet(driver), "End run").click();
	await expect(text(driver, "Over")).toBeVisible();
	expect(await isLive()).toBe(false);

	await atStop.goto("/");
	await button(atStop, /^How was your ride/).click();
	await atStop.getByRole("radio", { name: "4 stars" }).click();
	await field(sheet(atStop), "Comment (optional)").fill("Smooth and on time");
	await button(sheet(atStop), "Send rating").click();
	await expect(text(atStop, "Your rating")).toBeVisible();
});

test("a phone in another time zone follows the organisation's day and deadlines", async ({
	server,
	openApp,
}) => {
	// In Berlin the clocks have just gone forward. In Los Angeles it is still the day before.
	const now = "2030-03-31T01:05:00Z";
	server.clock.travelTo(now);
	const { mei, addRoute } = await busCompany(server, "2030-03-31", { timeZone: "Europe/Berlin" });
	await addRoute({ departures: ["01:50", "03:30", "03:40"] });
	const page = await openApp(mei, "/", { timezoneId: "America/Los_Angeles" });
	await page.clock.install({ time: now });
	await page.goto("/commute");
	await expect(page.getByRole("radio", { name: "Sunday 31 March" })).toBeChecked();
	for (const time of ["03:30", "03:40"]) {
		await bookButton(page, time).click();
		await expect(bookButton(page, time)).toHaveCount(0);
	}
	await expect(bookButton(page, "01:50")).toHaveCount(0);

	await tab(page, "My pass").click();
	const code = text(page, /^[A-Z\d]{4} [A-Z\d]{4}$/);
	const first = await code.textContent();
	server.clock.advance({ seconds: 30 });
	await page.clock.fastForward(30_000);
	await expect(code).not.toHaveText(first);
	await expect(button(page, "Cancel seat")).toHaveCount(0);

	await text(page, "Today, 03:40").click();
	await button(page, "Cancel seat").click();
	await button(sheet(page), "Cancel seat").click();
	await expect(button(page, "Cancel seat")).toHaveCount(0);
	expect((await mei.listSeatBookings()).items).toMatchObject([{ departure: "03:30" }]);
});

test("an admin creates a route, cancels a run, drops a departure and archives the route", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { admin, mei, date } = await busCompanyAtDawn(server);
	await admin.createBuilding({
		body: { name: "Head office", position: { lat: 53.52, lng: 9.97 } },
	});
	const page = await openApp(admin, "/commute");
	const done = () => button(sheet(page).last(), "Done").click();
	await text(page, "Create route").click();
	await field(page, "Name").fill("Hill line");
	await field(page, "Seats").fill("12");
	await pick(page, "Drivers", "Kofi Mensah");
	await done();
	await button(page, "Create route").click();
	await expect(text(page, "Add at least two stops.")).toBeVisible();

	for (const hour of ["07", "08"]) {
		await button(page, "Add departure").click();
		await sheet(page).getByRole("radio", { name: hour, exact: true }).click();
		await done();
	}
	for (const name of ["Sat", "Sun"]) await page.getByRole("checkbox", { name }).click();
	await button(page, "Add stop").click();
	await pick(page, "Building or saved place", "Head office");
	await done();
	await button(page, "Add stop").click();
	await field(page, "Stop name").fill("Hilltop");
	await button(page, /^Position/).click();
	await field(page, "Coordinates").fill("53.55, 9.9");
	await done();
	await done();
	await button(page, "Hilltop").click();
	await button(page, "Move earlier").click();
	await button(page, "Create route").click();
	await text(page, "Hilltop to Head office").click();

	const [route] = (await mei.listBusRoutes()).items;
	expect(route).toMatchObject({
		capacity: 12,
		drivers: [{ name: "Kofi Mensah" }],
		stops: [{ lat: 53.55 }, { lat: 53.52 }],
	});
	for (const departure of route.departures)
		await mei.bookSeat({ body: { routeId: route.id, date, departure } });
	await button(page, "Riders and actions for 07:30").click();
	await button(page, "Cancel run").click();
	await field(page, "Reason").fill("Flat tyre");
	await button(sheet(page), "Cancel run").click();
	await expect(button(page, "Restore run")).toBeVisible();

	await page.goBack();
	await button(page, "Edit route").click();
	await button(page, "Remove 08:30").click();
	expectedFailures.push("409");
	await button(page, "Save").click();
	await expect(text(page, "A seat is booked on runs that this change removes.")).toBeVisible();
	await page.getByRole("switch", { name: "Cancel seats on removed runs" }).click();
	await button(page, "Save").click();
	await button(page, "Edit route").click();
	await button(page, "Archive route").click();
	await button(sheet(page), "Archive route").click();
	await expect(text(page, "No bus routes yet")).toBeVisible();

	const rider = await openApp(mei, "/commute?view=pass");
	await expect(text(rider, "Flat tyre")).toBeVisible();
	await expect(button(rider, /08:30.*Cancelled/)).toBeVisible();
});
