import { button, expect, field, sheet, tab, text } from "../support/browser";
import { pick, pickTime } from "../support/pickers";
import { capture, test } from "./camera";

test("a rider's screens", async ({ people, openApp }) => {
	const page = await openApp(people.mei, "/cars");
	await expect(text(page, "Car assigned")).toBeVisible();
	await capture(page, "cars-requests");
	await text(page, "Car assigned").click();
	await capture(page, "cars-request-assigned");
	await page.goto("/cars");
	await text(page, "Supplier audit, 2 legs").click();
	await expect(text(page, "How was your ride?")).toBeVisible();
	await capture(page, "cars-request-completed");
	await page.getByRole("radio", { name: "4 stars" }).click();
	await field(page, "Comment (optional)").fill("On time, and a clean car.");
	await capture(page, "ratings-sheet");
	await button(page, "Send rating").click();
	await expect(text(page, "Your rating")).toBeVisible();
	await capture(page, "ratings-given");

	await page.goto("/cars/new");
	await capture(page, "cars-form-empty");
	await field(page, "Purpose").fill("Supplier audit");
	await pick(page, "From", "Head office");
	await pick(page, "To", "Brandt Marine");
	const departures = page.getByRole("group", { name: "Leaves" });
	await pickTime(departures, "Time", "10:00");
	await button(page, "Add return").click();
	await pickTime(departures.last(), "Time", "08:00");
	await page.getByRole("switch").click();
	await capture(page, "cars-form-riders");
	await button(page, "Submit request").click();
	await capture(page, "cars-form-error");
	await button(page, "Discard draft").click();
	await capture(page, "cars-form-discard");
});

test("a dispatcher's screens", async ({ people, openApp }) => {
	const page = await openApp(people.priya, "/dispatch");
	await tab(page, "Rides").click();
	await capture(page, "cars-dispatch-rides");
	await tab(page, "Finished").click();
	await capture(page, "cars-dispatch-finished");
	await tab(page, "Needs a car").click();
	await capture(page, "cars-dispatch");
	await text(page, "Price talks, 2 legs").click();
	await button(page, "Call off").click();
	await capture(page, "cars-call-off");
	await button(sheet(page), "Back").click();
	await button(page, "Assign a car").click();
	await expect(button(page, "Join this ride")).toBeVisible();
	await capture(page, "cars-assign");
	await button(page, /^Vehicle/).click();
	await capture(page, "cars-assign-vehicles");
	await sheet(page).getByRole("checkbox").first().click();
	await button(page, "Join this ride").click();
	await expect(text(page, "In the same carpool")).toBeVisible();
	await capture(page, "cars-request-carpool");
	await button(page, "Reassign").click();
	await expect(text(page, "Leave the carpool")).toBeVisible();
	await capture(page, "cars-reassign");
});

test("a driver's screens", async ({ people, openApp }) => {
	const page = await openApp(people.kofi, "/driver-jobs");
	await expect(button(page, "Start ride").first()).toBeVisible();
	await capture(page, "cars-jobs");
	await button(page, "Start ride").first().click();
	await capture(page, "cars-job-start");
	await button(sheet(page), "Start ride").click();
	await expect(text(page, "Under way")).toBeVisible();
	await capture(page, "cars-job-under-way");
	await button(page, "End ride").click();
	await capture(page, "cars-job-end");
});

test("an admin's screens", async ({ people, openApp }) => {
	const page = await openApp(people.alex, "/admin/vehicles");
	await expect(text(page, "HH-HW 227")).toBeVisible();
	await capture(page, "cars-vehicles");
	await text(page, "HH-HW 227").click();
	await capture(page, "cars-vehicle-form");
	await button(page, "Archive vehicle").click();
	await capture(page, "cars-vehicle-archive");
	await page.goto("/admin/ratings");
	await tab(page, "Vehicles").click();
	await capture(page, "ratings-averages");
	await text(page, "HH-HW 204").click();
	await capture(page, "ratings-comments");
});

test("a new organisation's screens", async ({ server, openApp }) => {
	const { hire } = await server.foundOrg();
	const page = await openApp(await hire({ name: "Kim", roles: ["admin", "dispatcher", "driver"] }));
	for (const [path, title, name] of [
		["/cars", "No car requests yet", "cars-requests"],
		["/dispatch", "Everyone has a car", "cars-dispatch"],
		["/driver-jobs", "No jobs for you", "cars-jobs"],
		["/admin/vehicles", "No vehicles yet", "cars-vehicles"],
		["/admin/ratings", "No ratings yet", "ratings-averages"],
	]) {
		await page.goto(path);
		await expect(text(page, title)).toBeVisible();
		await capture(page, `${name}-empty`);
	}
});
