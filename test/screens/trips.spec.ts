import path from "node:path";

import { handInTrip } from "@purser/dev/server/sample/hand-in-trip";
import { receiptPhoto } from "@purser/dev/server/sample/receipt";

import { button, expect, sheet, tab, text } from "../support/browser";
import { repoRoot } from "../support/commands";
import { drive, setPhone, startSampleTrip } from "../support/driving";
import { straightDrive } from "../support/fixes";
import { capture, test } from "./camera";

/**
 * Chromium drops a MediaQueryList's change event if `matches` is read before the event fires, and a
 * running trip renders every second. Reading from a new list preserves the event.
 */
function preserveMediaQueryEvents() {
	const matchMedia = window.matchMedia.bind(window);
	window.matchMedia = (query) =>
		Object.defineProperty(matchMedia(query), "matches", { get: () => matchMedia(query).matches });
}

async function saveSharedPdf(page, buttonName, fileName) {
	const download = page.waitForEvent("download", { timeout: 60_000 });
	await button(page, buttonName).click();
	await (await download).saveAs(path.join(repoRoot, "screens", fileName));
}

test("recording a first trip", async ({ people, openApp, expectedFailures }) => {
	const page = await openApp(people.jakub, "/trips/history");
	await expect(text(page, "No trips yet")).toBeVisible();
	await capture(page, "trips-history-empty");
	await button(page, "Record a trip").click();
	await capture(page, "trips-first");
	await setPhone(page, { access: "foregroundOnly" });
	await expect(button(page, "Settings")).toBeVisible();
	await capture(page, "trips-no-permission");

	await page.addInitScript(preserveMediaQueryEvents);
	await startSampleTrip(page);
	await drive(page, 4300);
	await capture(page, "trips-live");
	await button(page, "Expenses and purpose").click();
	await expect(text(page, "No expenses")).toBeVisible();
	await capture(page, "trips-detail-running");
	await button(page, "Add expense").click();
	await button(page, "Save").click();
	await capture(page, "trips-expense-new");
	expectedFailures.push("ERR_INTERNET_DISCONNECTED");
	await page.goto("/");
	await expect(button(page, /^Private trip/)).toBeVisible();
	await capture(page, "trips-bar");
	await tab(page, "Me").click();
	await button(page, "Sign out").click();
	await capture(page, "trips-sign-out");
	await button(sheet(page), "Back").click();

	await button(page, /^Recording/).click();
	await page.context().setOffline(true);
	await setPhone(page, { signal: "weak", kmh: 10 });
	await drive(page, 2500);
	await capture(page, "trips-live-warnings");
	await button(page, "End trip").click();
	await capture(page, "trips-end");
	await button(sheet(page), "End trip").click();
	await expect(text(page, "Waiting to upload")).toBeVisible();
	await capture(page, "trips-queue");
	await text(page, /still to upload/).click();
	await capture(page, "trips-queue-menu");
	await button(page, "Discard trip").click();
	await capture(page, "trips-discard");
});

test("a driver's past trips", async ({ people, openApp }) => {
	await people.alex.updateOrg({ body: { ratePerKm: "0.30" } });
	const page = await openApp(people.mei, "/trips", { permissions: ["geolocation"] });
	await expect(text(page, "To claim")).toBeVisible();
	await capture(page, "trips-start");
	await button(page, "How recording works").click();
	await capture(page, "trips-about");
	await page.keyboard.press("Escape");
	await button(page, "All trips").click();
	await capture(page, "trips-history");
	await text(page, "To claim").click();
	await expect(text(page, "A gap in the recording")).toBeVisible();
	await capture(page, "trips-detail");
	await button(page, "Edit purpose and places").click();
	await capture(page, "trips-edit");
	await button(sheet(page), "Back").click();
	await button(page, "Delete trip").click();
	await capture(page, "trips-delete");
	await button(sheet(page), "Back").click();
	await text(page, "Total").scrollIntoViewIfNeeded();
	await capture(page, "trips-expenses");
	await text(page, "Parking").click();
	await capture(page, "trips-expense-form");
	await page.goBack();

	await saveSharedPdf(page, "Generate voucher", "trips-voucher.pdf");
	await text(page, /^Claimed with/).scrollIntoViewIfNeeded();
	await capture(page, "trips-claimed");
});

test("a trip that runs on another phone", async ({ people, openApp }) => {
	await people.ingrid.startTrip();
	const page = await openApp(people.ingrid, "/trips");
	await expect(button(page, "Open")).toBeVisible();
	await capture(page, "trips-elsewhere");
	await button(page, "Open").click();
	await button(page, "End trip").click();
	await capture(page, "trips-end-elsewhere");
	await button(sheet(page), "End trip").click();
	await button(page, "Generate voucher").click();
	await capture(page, "trips-confirm-claim");
});

test("an admin's vouchers", async ({ people: { alex, sara }, openApp }) => {
	const [params] = (await sara.listTrips()).items;
	await sara.createTripExpense({ params, body: { type: "parking", amount: "9" } });
	await sara.createVoucher({ params });
	const page = await openApp(alex, "/vouchers");
	await expect(text(page, "Sara Haddad").first()).toBeVisible();
	await capture(page, "trips-vouchers");
	await text(page, "Sara Haddad").first().click();
	await capture(page, "trips-voucher");
	await page.goBack();
	await button(page, "Next month").click();
	await capture(page, "trips-vouchers-empty");
	await button(page, "Export").click();
	await capture(page, "trips-vouchers-export");
});

test("a voucher with flags, long texts and several receipts", async ({
	people: { sara },
	openApp,
}) => {
	const fixes = straightDrive(900, Date.now() - 3_600_000)
		.map((fix, index) => ({ ...fix, accuracyM: index % 3 === 1 ? 120 : 5 }))
		.toSpliced(600, 90)
		.toSpliced(200, 120);
	const params = await handInTrip(sara, fixes);
	await sara.updateTrip({
		params,
		body: {
			purpose: "Acceptance test of the new winch, with the customer's surveyor",
			startAddress: "Head office",
			endAddress: "Norddeutsche Schiffsausrüstungsgesellschaft, gate 4",
		},
	});
	for (const [type, amount, shop] of [
		["fuel", "84.10", "Harbour Fuel"],
		["toll", "12.00", "Elbe Tunnel"],
		["parking", "7.50", "Quay Parking"],
		["toll", "12.00", "Elbe Tunnel"],
		["other", "23.90", "River Ferry"],
	]) {
		const { id: receiptId } = await sara.uploadPhoto({ body: await receiptPhoto(shop, amount) });
		await sara.createTripExpense({ params, body: { type, amount, note: shop, receiptId } });
	}

	const page = await openApp(sara, `/trips/${params.id}`);
	await saveSharedPdf(page, "Generate voucher", "trips-voucher-flagged.pdf");
	await expect(button(page, "Share voucher")).toBeVisible();
	await button(page, /^Fuel/).scrollIntoViewIfNeeded();
	await capture(page, "trips-flags");
	await button(page, /^Fuel/).click();
	await capture(page, "trips-receipt");
});
