import { readFile } from "node:fs/promises";

import { handInTrip } from "@purser/dev/server/sample/hand-in-trip";
import { receiptPhoto } from "@purser/dev/server/sample/receipt";
import { fetchTokens } from "@purser/dev/server/staff";
import { extractText } from "unpdf";

import { button, expect, field, sheet, staffedOrg, tab, test, text } from "../support/browser";
import { drive, endTrip, setPhone, startSampleTrip, takeOverClock } from "../support/driving";
import { straightDrive } from "../support/fixes";

const tripKeys = (page) =>
	page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("purser.trip/")));
const tripsOf = async (person) => (await person.listTrips()).items;

async function sharedPdf(page, buttonName) {
	const download = page.waitForEvent("download", { timeout: 60_000 });
	await button(page, buttonName).click();
	const bytes = await readFile(await (await download).path());
	const { text: pages } = await extractText(new Uint8Array(bytes));
	return { bytes, words: pages.join(" ").replace(/\s+/g, " ") };
}

test("acceptance 6: a trip driven and ended in airplane mode uploads on reconnecting", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { mei } = await staffedOrg(server);
	const page = await openApp(mei);
	await button(page, /^Private trip/).click();
	await expect(text(page, "Only you see the route")).toBeVisible();
	await startSampleTrip(page);
	await expect(button(page, "Add expense")).toBeEnabled();

	expectedFailures.push("ERR_INTERNET_DISCONNECTED");
	await page.context().setOffline(true);
	await drive(page, 1200);
	await endTrip(page);
	const waiting = await text(page, /^\d+ points still to upload$/).textContent();
	const shownKm = /([\d.]+)\skm/.exec(await text(page, /\skm$/).textContent())[1];
	expect(await tripsOf(mei)).toMatchObject([{ status: "active", distanceKm: 0 }]);

	await page.context().setOffline(false);
	await expect(text(page, "To claim")).toBeVisible();
	const [{ distanceKm, pointCount }] = await tripsOf(mei);
	expect(distanceKm).toBeGreaterThan(1.1);
	expect([distanceKm.toFixed(1), pointCount]).toEqual([shownKm, parseInt(waiting)]);
	expect(await tripKeys(page)).toEqual([]);
});

test("acceptance 7: an hour in the background without a trip stores no points", async ({
	server,
	openApp,
}) => {
	const { mei, orgId } = await staffedOrg(server);
	const place = (step) => ({ latitude: 53.5 + step / 1000, longitude: 10, accuracy: 5 });
	const page = await openApp(mei, "/trips", {
		permissions: ["geolocation"],
		geolocation: place(0),
	});
	const stored = () =>
		server.system.ownerDb.selectFrom("tripPoints").selectAll().where("orgId", "=", orgId).execute();
	async function moveOn(step, ms) {
		await page.clock.fastForward(ms);
		await page.context().setGeolocation(place(step));
	}

	// First a trip, which shows that these positions are stored while one runs.
	await takeOverClock(page);
	await button(page, "Start business trip").click();
	await expect(text(page, "Good signal")).toBeVisible();
	await moveOn(1, 10_000);
	await expect(text(page, "0.1 km")).toBeVisible();
	await endTrip(page);
	await expect(button(page, "Generate voucher")).toBeEnabled();
	const duringTrip = await stored();
	expect(duringTrip).toHaveLength(2);

	await page.evaluate(() => {
		Object.defineProperty(document, "visibilityState", { value: "hidden" });
		document.dispatchEvent(new Event("visibilitychange"));
	});
	for (let step = 2; step < 14; step++) await moveOn(step, 300_000);
	expect(await tripKeys(page)).toEqual([]);
	await page.reload();
	await expect(button(page, "Generate voucher")).toBeEnabled();
	expect(await stored()).toEqual(duringTrip);
});

test("acceptance 8: a 12.00 toll and 30.00 of fuel make a voucher of 42.00, and are locked", async ({
	server,
	openApp,
}) => {
	const { mei, admin } = await staffedOrg(server);
	await admin.updateOrg({ body: { ratePerKm: "0.30" } });
	const params = await handInTrip(mei, straightDrive(201, Date.now() - 600_000).toSpliced(50, 70));
	const page = await openApp(mei, "/me");
	await button(page, /^Trip history/).click();
	await text(page, "To claim").click();

	await button(page, "Edit purpose and places").click();
	await field(page, "Purpose (optional)").fill("Audit at <b>Nord</b> & Co");
	await field(page, "Ended at").fill("Nordmetall");
	await button(sheet(page), "Save").click();
	await button(page, "Add expense").click();
	await field(page, "Amount (EUR)").fill("12,00");
	await button(page, "Save").click();
	await button(page, "Add expense").click();
	await button(page, "Type: Toll").click();
	await sheet(page).getByRole("checkbox", { name: "Fuel" }).click();
	await field(page, "Amount (EUR)").fill("30.00");
	const chooser = page.waitForEvent("filechooser");
	await button(page, "Library").click();
	const buffer = Buffer.from(await (await receiptPhoto("Harbour Fuel", "30.00")).arrayBuffer());
	await (await chooser).setFiles({ name: "receipt.jpg", mimeType: "image/jpeg", buffer });
	await expect(button(page, "Open photo 1")).toBeVisible();
	await button(page, "Save").click();

	const { bytes, words } = await sharedPdf(page, "Generate voucher");
	for (const expected of [
		"Total €42.00",
		"VCH-0001",
		"Harbour Works",
		"Mei Lin",
		"Assembly",
		"Audit at <b>Nord</b> & Co",
		"Nordmetall",
		"A gap in the recording",
		"6 km at €0.30 per km, not part of the total €1.80",
		"Receipt 1 · Fuel · €30.00",
		"Date and signature",
	]) {
		expect(words).toContain(expected);
	}

	await expect(text(page, "Claimed with VCH-0001")).toBeVisible();
	await expect(text(page, "Toll")).toBeVisible();
	await expect(button(page, /^(Toll|Add expense|Delete trip)/)).toHaveCount(0);
	const { status, voucher } = await mei.getTrip({ params });
	expect(status).toBe("claimed");
	expect(bytes.equals(await admin.getFile({ params: { id: voucher.pdfId } }))).toBe(true);
});

test("when printing fails, the same voucher can be shared again", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { mei } = await staffedOrg(server);
	const { id } = await mei.startTrip({ body: { startAt: new Date(Date.now() - 86_400_000) } });
	const page = await openApp(mei, `/trips/${id}`);
	expectedFailures.push("ERR_FAILED");
	await page.route("**/dev/print", (route) => route.abort(), { times: 1 });
	await button(page, "Generate voucher").click();
	await expect(text(page, "Claim an incomplete trip?")).toBeVisible();
	await button(sheet(page), "Generate voucher").click();
	await expect(text(page, /^The voucher is saved, but/)).toBeVisible();

	const { words } = await sharedPdf(page, "Share voucher");
	expect(words).toMatch(/VCH-0001.*Ended automatically after 12 hours.*The driver confirmed/);
});

test("an admin shares the server's figures, whichever PDF the driver stored", async ({
	server,
	openApp,
}) => {
	const { mei, admin } = await staffedOrg(server);
	const params = await handInTrip(mei, straightDrive(11, Date.now() - 600_000));
	await mei.createTripExpense({ params, body: { type: "toll", amount: "12" } });
	const voucher = await mei.createVoucher({ params });
	await mei.storeVoucherPdf({ params: voucher, body: new File(["%PDF-edited"], "voucher.pdf") });

	const page = await openApp(admin, `/vouchers/${voucher.id}`);
	expect((await sharedPdf(page, "Share voucher")).words).toContain("Total €12.00");
});

test("a running trip's details show its expenses and the distance not yet uploaded", async ({
	server,
	openApp,
}) => {
	const { mei } = await staffedOrg(server);
	const page = await openApp(mei, "/trips");
	await startSampleTrip(page);
	await drive(page, 500);
	await button(page, "Add expense").click();
	await field(page, "Amount (EUR)").fill("4,20");
	await button(page, "Save").click();
	await expect(text(page, "Expense saved")).toBeVisible();
	await drive(page, 500);

	await button(page, "Expenses and purpose").click();
	await expect(button(page, /^Toll.*€4\.20/)).toBeVisible();
	await expect(text(page, /^1\.\d\skm$/)).toBeVisible();
	expect(await tripsOf(mei)).toMatchObject([{ distanceKm: 0 }]);
});

test("a restart keeps the trip, and signing out offline ends it and keeps its points", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { mei } = await staffedOrg(server);
	const page = await openApp(mei, "/trips");
	await startSampleTrip(page);
	await drive(page, 500);
	await page.goto("/");
	await button(page, /^Recording, 0\.[5-9]\skm/).click();
	await setPhone(page, { signal: "weak" });
	await drive(page, 500);
	await expect(text(page, /^Low signal for \d+% of the trip/)).toBeVisible();
	await setPhone(page, { signal: "none" });
	await drive(page, 700);
	await expect(text(page, "No position for a minute")).toBeVisible();

	expectedFailures.push("ERR_INTERNET_DISCONNECTED");
	await page.goBack();
	await page.context().setOffline(true);
	await tab(page, "Me").click();
	await button(page, "Sign out").click();
	await expect(text(page, /stays on this phone/)).toBeVisible();
	await button(sheet(page), "Sign out").click();
	await expect(button(page, "Send code")).toBeVisible();

	await page.context().setOffline(false);
	const tokens = JSON.stringify(await fetchTokens(server, mei.address));
	await page.evaluate((json) => localStorage.setItem("purser.tokens", json), tokens);
	await page.goto("/trips");
	await expect(text(page, "To claim")).toBeVisible();
	expect((await tripsOf(mei))[0].distanceKm).toBeGreaterThan(0.45);
});

test("the preview's panel denies permission, goes offline and drives", async ({
	server,
	openApp,
	expectedFailures,
}) => {
	const { mei } = await staffedOrg(server);
	const page = await openApp(mei, "/trips", { viewport: { width: 1000, height: 900 } });
	const app = page.frameLocator("iframe");
	await page.getByLabel("Location permission").selectOption("While in use");
	await expect(app.getByText("Background location is off")).toBeVisible();
	await expect(button(app, "Settings")).toBeVisible();
	await expect(button(app, "Start business trip")).toBeDisabled();

	expectedFailures.push("ERR_FILE_NOT_FOUND", "ERR_METHOD_NOT_SUPPORTED");
	await page.getByLabel("Location permission").selectOption("Always");
	await page.getByLabel("Network").selectOption("Airplane mode");
	await button(app, "Start business trip").click();
	await expect(app.getByText(/\d points still to upload/)).toBeVisible();
	expect(await tripsOf(mei)).toEqual([]);
});
