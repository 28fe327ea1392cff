import { button, expect, field, sheet, tab, test, text } from "../support/browser";
import { orgWithFleet } from "../support/fleet";
import { pick, pickDay, pickTime } from "../support/pickers";

const departure = (page, leg) => page.getByRole("group", { name: "Leaves" }).nth(leg - 1);

async function typePlace(page, label, place) {
	await button(page, `${label}: Choose`).click();
	await sheet(page).getByRole("searchbox").fill(place);
	await button(sheet(page), new RegExp(place)).click();
}

test("acceptance 4: leg 2 earlier than leg 1 gives an error on leg 2, and the draft survives", async ({
	server,
	openApp,
}) => {
	const { admin, mei, at } = await orgWithFleet(server);
	await admin.createBuilding({ body: { name: "Head office" } });
	const page = await openApp(mei);
	await button(page, "Official car").click();
	await button(page, "Request a car").click();
	await field(page, "Purpose").fill("Supplier audit");
	await pick(page, "From", "Head office");
	await typePlace(page, "To", "Nordmetall");
	await pickDay(page, "Leaves", at(72).slice(0, 10));
	await button(page, "Add return").click();
	await pickTime(departure(page, 2), "Time", "08:00");
	await pick(page, "Co-riders", "Jakub Nowak");
	await button(sheet(page), "Done").click();
	await button(page, "Submit request").click();
	await expect(text(departure(page, 2), "Pick a time after leg 1.")).toBeInViewport();
	await expect(departure(page, 1).getByRole("alert")).toHaveCount(0);
	expect((await mei.listRequests()).items).toEqual([]);

	await page.goto("/cars");
	await button(page, "Continue your draft").click();
	await expect(button(page, "Co-riders: Jakub Nowak")).toBeVisible();
	await pickTime(departure(page, 2), "Time", "15:00");
	await button(page, "Submit request").click();
	await expect(text(page, "Waiting for Daniel Okafor")).toBeVisible();
	const [params] = (await mei.listRequests()).items;
	expect(await mei.getRequest({ params })).toMatchObject({
		purpose: "Supplier audit",
		passengers: 2,
		legs: [{ to: { label: "Nordmetall" } }, { to: { label: "Head office" } }],
	});
	await page.goto("/cars/new");
	await expect(field(page, "Purpose")).toHaveValue("");
});

test("acceptance 5: rejecting needs a reason, which the requester sees", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, askForCar } = await orgWithFleet(server);
	const params = await askForCar(mei, 24);
	const approver = await openApp(daniel, `/requests/${params.id}`);
	await button(approver, "Reject").click();
	await button(sheet(approver), "Reject").click();
	await expect(text(approver, "Give a reason. The requester will see it.")).toBeVisible();
	expect((await mei.getRequest({ params })).status).toBe("submitted");
	await field(approver, "Reason").fill("Take the train");
	await button(sheet(approver), "Reject").click();
	await expect(sheet(approver)).toBeHidden();

	const requester = await openApp(mei, "/cars");
	await text(requester, "Rejected").click();
	await expect(text(requester, "Take the train")).toBeVisible();
});

test("two requests are dispatched as a carpool, driven and rated", async ({ server, openApp }) => {
	const { admin, mei, jakub, priya, lena, approvedCar } = await orgWithFleet(server);
	const request = await approvedCar(mei, 24, { carpool: true, passengers: 5 });
	await approvedCar(jakub, 24.25, { carpool: true, purpose: "Flight to Oslo" });

	const dispatcher = await openApp(priya);
	await button(dispatcher, /^Dispatch/).click();
	await text(dispatcher, "Supplier audit").click();
	await button(dispatcher, "Assign a car").click();
	await button(dispatcher, /^Vehicle: HW 310/).click();
	await expect(text(dispatcher, "Too few seats")).toBeVisible();
	await sheet(dispatcher).getByRole("checkbox").click();
	await pick(dispatcher, "Driver", "Lena Vogel");
	await button(dispatcher, "Assign").click();
	await expect(button(dispatcher, "Reassign")).toBeVisible();
	await dispatcher.goto("/dispatch");
	await text(dispatcher, "Flight to Oslo").click();
	await button(dispatcher, "Assign a car").click();
	await button(dispatcher, "Join this ride").click();
	await expect(text(dispatcher, "In the same carpool")).toBeVisible();

	const driver = await openApp(lena, "/driver-jobs");
	await expect(text(driver, "1 passenger · Flight to Oslo")).toBeVisible();
	for (const step of ["Start ride", "End ride"]) {
		await button(driver, step).click();
		await button(sheet(driver), step).click();
	}
	await expect(text(driver, "No jobs for you")).toBeVisible();

	const rider = await openApp(mei, `/requests/${request.id}`);
	await rider.getByRole("radio", { name: "3 stars" }).click();
	await field(rider, "Comment (optional)").fill("Smooth and on time");
	await button(rider, "Send rating").click();
	await button(rider, "Change rating").click();
	await rider.getByRole("radio", { name: "5 stars" }).click();
	await button(rider, "Save").click();
	await expect(rider.getByRole("img", { name: "5 stars" })).toBeVisible();

	const report = await openApp(admin, "/admin/ratings");
	await tab(report, "Drivers").click();
	await text(report, "5.0").click();
	await expect(text(report, "Smooth and on time")).toBeVisible();
});

test("Reassign preselects the vehicle that was just assigned", async ({ server, openApp }) => {
	const { mei, priya, approvedCar } = await orgWithFleet(server);
	const request = await approvedCar(mei, 24);
	const page = await openApp(priya, `/requests/${request.id}`);
	await button(page, "Assign a car").click();
	await pick(page, "Vehicle", "HW 310");
	await button(page, "Assign").click();
	await button(page, "Reassign").click();
	await expect(button(page, "Vehicle: HW 310")).toBeVisible();
});

test("a vehicle in maintenance holds up its ride, which the dispatcher calls off", async ({
	server,
	openApp,
}) => {
	const { admin, mei, priya, approvedCar, assign } = await orgWithFleet(server);
	const page = await openApp(admin, "/admin/vehicles");
	await button(page, "Create vehicle").click();
	await field(page, "Number plate").fill("AB 12");
	await button(page, "Create vehicle").click();
	await text(page, "AB 12").click();
	const params = await approvedCar(mei, 24);
	await assign(params, (await admin.listVehicles()).items[0]);
	await pick(page, "Condition", "Maintenance");
	await button(page, "Save").click();
	await expect(button(page, /AB 12.*Maintenance/)).toBeVisible();

	const dispatcher = await openApp(priya, "/dispatch");
	await tab(dispatcher, "Rides").click();
	await expect(text(dispatcher, /^AB 12 is in maintenance/)).toBeVisible();
	await text(dispatcher, "Mei Lin").click();
	await button(dispatcher, "Call off").click();
	await field(dispatcher, "Reason").fill("No other car is free");
	await button(sheet(dispatcher), "Call off").click();
	await expect(text(dispatcher, "Called off")).toBeVisible();
});
