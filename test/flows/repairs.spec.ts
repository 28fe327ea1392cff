import { drawnPhoto } from "@purser/dev/server/sample/repair-photos";

import { button, expect, field, sheet, tab, test, text } from "../support/browser";
import { pick } from "../support/pickers";
import { repairOrg } from "../support/repair-org";

async function confirm(page, name) {
	await button(page, name).click();
	await button(sheet(page), name).click();
	await expect(sheet(page)).toHaveCount(0);
}

/** Switches to another app and back, which refetches the screen without waiting for its poll. */
async function refocusApp(page) {
	for (const visibilityState of ["hidden", "visible"]) {
		await page.evaluate((value) => {
			Object.defineProperty(document, "visibilityState", { value, configurable: true });
			document.dispatchEvent(new Event("visibilitychange"));
		}, visibilityState);
	}
}

test("acceptance 12: a failed payment leaves the repair accepted with Retry, which works after a top-up", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { mei, quoted, topUp } = await repairOrg(server);
	const params = await quoted("80");
	const page = await openApp(mei, `/requests/${params.id}`);
	await confirm(page, "Accept");
	expectedFailures.push("402");
	await button(page, "Pay €80.00").click();
	await expect(text(page, "Payment failed")).toBeVisible();
	await expect(button(page, "Retry")).toBeVisible();
	expect((await mei.getRequest({ params })).status).toBe("accepted");

	await topUp("100");
	await button(page, "Retry").click();
	await expect(text(page, "Paid · PAY-0001")).toBeVisible();
	expect((await mei.getMyAccount()).balance).toBe("20.00");
});

test("a repair goes from a report with a photo, through two quotes, to its rating", async ({
	server,
	openApp,
}) => {
	const { mei, daniel, elena } = await repairOrg(server);
	const employee = await openApp(mei);
	await button(employee, "Repairs").click();
	await button(employee, "Report a repair").click();
	await pick(employee, "Building", "Hall");
	await expect(button(employee, "Area: Line 2")).toBeVisible();
	await pick(employee, "Point", "Roller door");
	await button(employee, "Submit request").click();
	await expect(text(employee, "Say what is wrong.")).toBeVisible();
	await field(employee, "Description").fill("It jams halfway");
	const chooser = employee.waitForEvent("filechooser");
	await button(employee, "Library").click();
	const buffer = Buffer.from(await (await drawnPhoto("door")).arrayBuffer());
	await (await chooser).setFiles({ name: "door.jpg", mimeType: "image/jpeg", buffer });
	await expect(button(employee, "Open photo 1")).toBeVisible();
	await button(employee, "Submit request").click();
	await expect(text(employee, "Waiting for Daniel Okafor")).toBeVisible();

	const approver = await openApp(daniel, new URL(employee.url()).pathname);
	await text(approver, "The organisation").click();
	await button(approver, "Approve").click();
	await expect(text(approver, "Waiting for Elena Petrova")).toBeVisible();

	const technician = await openApp(elena);
	await button(technician, /^Repair jobs/).click();
	await text(technician, "Hall · Line 2 · Roller door").click();
	await expect(button(technician, "Open photo 1")).toBeVisible();
	await button(technician, "Write quote").click();
	await field(technician, "Item 1").fill("New motor");
	await field(technician, "Cost (EUR)").fill("400");
	await button(technician, "Add item").click();
	await field(technician, "Item 2").fill("Cable");
	await field(technician, "Cost (EUR)").last().fill("62,5");
	await expect(text(technician, "€462.50")).toBeVisible();
	await button(technician, "Send quote").click();
	await expect(text(technician, "The organisation pays")).toBeVisible();

	await refocusApp(approver);
	await button(approver, "Decline").click();
	await field(sheet(approver), "Reason").fill("The motor is new");
	await button(sheet(approver), "Decline").click();
	await expect(text(approver, "Awaiting quote")).toBeVisible();

	await refocusApp(technician);
	await expect(text(technician, "Daniel Okafor declined the last quote")).toBeVisible();
	await button(technician, "Write quote").click();
	await button(technician, "Remove item 1").click();
	await button(technician, "Send quote").click();
	await expect(button(technician, "Change quote")).toBeVisible();

	await refocusApp(approver);
	await expect(text(approver, "€62.50")).toHaveCount(2);
	await confirm(approver, "Accept");
	await technician.goBack();
	await text(technician, "Ready to fix").click();
	await confirm(technician, "Mark as done");
	await technician.goBack();
	await expect(text(technician, "No jobs to do")).toBeVisible();
	await tab(technician, "Done").click();
	await expect(text(technician, "It jams halfway")).toBeVisible();

	await employee.goto("/");
	await text(employee, "Rate your repair").click();
	await employee.getByRole("radio", { name: "4 stars" }).click();
	await button(sheet(employee), "Send rating").click();
	await expect(text(employee, "Your rating")).toBeVisible();
	expect((await mei.getMyAccount()).balance).toBe("0.00");
});

test("a report opened with its place filled in keeps the point, and takes one that isn't listed", async ({
	server,
	openApp,
}) => {
	const { mei, admin, hall } = await repairOrg(server);
	await admin.createArea({ body: { buildingId: hall.id, name: "Roof" } });
	const page = await openApp(mei, `/repairs/new?buildingId=${hall.id}&point=Room%20204`);
	await expect(button(page, "Building: Hall")).toBeVisible();
	await pick(page, "Area", "Line 2");
	await button(page, "Point: Room 204").click();
	await sheet(page).getByRole("searchbox").fill("Skylight");
	await button(sheet(page), "Use “Skylight”").click();
	await field(page, "Description").fill("It leaks");
	await button(page, "Submit request").click();
	await expect(text(page, "Hall · Line 2")).toBeVisible();
	await expect(text(page, "Skylight")).toBeVisible();
});
