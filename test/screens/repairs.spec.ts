import { button, expect, field, sheet, tab, text } from "../support/browser";
import { pick } from "../support/pickers";
import { repairOrg } from "../support/repair-org";
import { capture, test } from "./camera";

test("a requester's repair screens", async ({ people, openApp }) => {
	const page = await openApp(people.mei, "/repairs");
	await expect(text(page, "The kitchen tap drips")).toBeVisible();
	await capture(page, "repairs-mine");
	await text(page, "The kitchen tap drips").click();
	await capture(page, "repairs-quoted");
	for (const step of ["Accept", "Decline"]) {
		await button(page, step).click();
		await capture(page, `repairs-${step.toLowerCase()}`);
		await button(sheet(page), "Back").click();
	}
	await page.goBack();
	await text(page, /^The extractor fan/).click();
	await capture(page, "repairs-rated");
	await page.goBack();

	await button(page, "Report a repair").click();
	await pick(page, "Building", "Assembly hall");
	await pick(page, "Area", "Line 2");
	await button(page, /^Point/).click();
	await capture(page, "repairs-point");
	await text(sheet(page), "Conveyor").click();
	await field(page, "Description").fill("The belt slips under load");
	await capture(page, "repairs-report");
});

test("an approver's and a technician's repair screens", async ({ people, openApp }) => {
	const approver = await openApp(people.daniel, "/requests");
	await text(approver, /^The second basin/).click();
	await capture(approver, "repairs-approval");

	const page = await openApp(people.elena, "/repairs/jobs");
	await expect(text(page, "Ready to fix")).toBeVisible();
	await capture(page, "repairs-jobs");
	await text(page, "Ready to fix").click();
	await capture(page, "repairs-job");
	await button(page, "Mark as done").click();
	await capture(page, "repairs-done");
	await page.goto("/repairs/jobs");
	await tab(page, "Waiting").click();
	await text(page, "Quote sent").click();
	await button(page, "Change quote").click();
	await capture(page, "repairs-quote-form");
});

test("a repair whose payment failed", async ({ server, openApp, expectedFailures }) => {
	const { mei, quoted } = await repairOrg(server);
	const { id } = await mei.acceptQuote({ params: await quoted("80") });
	const page = await openApp(mei, `/requests/${id}`);
	expectedFailures.push("402");
	await button(page, "Pay €80.00").click();
	await expect(button(page, "Retry")).toBeVisible();
	await capture(page, "repairs-payment-failed");
});

test("a new organisation's repairs", async ({ server, openApp }) => {
	const { hire } = await server.foundOrg();
	const page = await openApp(await hire({ name: "Sam", roles: ["admin", "service"] }), "/repairs");
	await expect(text(page, "No repairs yet")).toBeVisible();
	await capture(page, "repairs-mine-empty");
	await button(page, "Report a repair").click();
	await expect(button(page, "Create area")).toBeVisible();
	await capture(page, "repairs-report-no-areas");
	await page.goto("/repairs/jobs");
	await expect(text(page, "No jobs to do")).toBeVisible();
	await capture(page, "repairs-jobs-empty");
});
