import { handInTrip } from "@purser/dev/server/sample/hand-in-trip";
import { serverForThisFile, staffedOrg, statusCounts } from "@purser/test";
import { straightDrive } from "@purser/test/support/fixes";
import Papa from "papaparse";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { mei, admin, daniel } = await staffedOrg(server);

async function endedTrip(driver = mei) {
	const params = await handInTrip(driver, straightDrive(51, server.clock.now() - 600_000));
	const spend = (type, amount) =>
		driver.attempt.createTripExpense({ params, body: { type, amount } });
	return { params, spend };
}

test("a voucher totals the expenses, claims the trip and locks it", async () => {
	const { params, spend } = await endedTrip();
	const toll = { id: params.id, expenseId: (await spend("toll", "11")).body.id };
	const mistake = { id: params.id, expenseId: (await spend("other", "5")).body.id };
	await spend("fuel", "30.00");
	await mei.updateTripExpense({ params: toll, body: { amount: "12,00" } });
	await mei.deleteTripExpense({ params: mistake });

	const voucher = await mei.createVoucher({ params });
	expect(voucher).toMatchObject({ total: "42.00", allowance: null, departmentName: "Assembly" });
	const changes = [
		await spend("parking", "3"),
		await mei.attempt.updateTripExpense({ params: toll, body: { amount: "99" } }),
		await mei.attempt.deleteTripExpense({ params: toll }),
		await mei.attempt.updateTrip({ params, body: { purpose: "Other" } }),
		await mei.attempt.deleteTrip({ params }),
	];
	expect(statusCounts(changes)).toEqual({ 409: 5 });
	const lateEnd = await mei.endTrip({ params, body: { endAt: params.startAt } });
	expect(lateEnd).toMatchObject({ status: "claimed", distanceKm: 1.5, endAt: params.endAt });
	expect(await mei.createVoucher({ params })).toEqual(voucher);
	expect((await mei.listTripExpenses({ params })).items).toEqual(voucher.expenses);
});

test("amounts take a comma or a point, and nothing doubtful", async () => {
	const { spend } = await endedTrip();
	for (const amount of ["12,50", "12.50", " 12.5 "]) {
		expect((await spend("toll", amount)).body).toMatchObject({ amount: "12.50", currency: "EUR" });
	}
	for (const amount of ["0", "-1", "1,250", "1.250,00", "1e3", "twelve"]) {
		expect((await spend("toll", amount)).body.fields, amount).toHaveProperty("amount");
	}
});

test("an expense that races the voucher is either in its total or refused", async () => {
	for (const place of [0, 2, 4]) {
		const { params, spend } = await endedTrip();
		const calls = [1, 2, 3, 4].map(() => () => spend("toll", "1.00"));
		const claim = () => mei.attempt.createVoucher({ params });
		const lock = "select from trips where id = $1 for update";
		const replies = await server.race(lock, [params.id], calls.toSpliced(place, 0, claim, claim));

		const [voucher, repeat] = replies.splice(place, 2).map(({ body }) => body);
		const { 201: accepted = 0, 409: refused = 0 } = statusCounts(replies);
		expect([voucher.total, accepted + refused, repeat.id]).toEqual([
			`${accepted}.00`,
			4,
			voucher.id,
		]);
		expect((await mei.getTrip({ params })).expenseTotal).toBe(voucher.total);
	}
});

test("a voucher needs the phone's End, or else the driver's word, which it shows", async () => {
	const params = await daniel.startTrip();
	const claim = async (body) => (await daniel.attempt.createVoucher({ params, body })).body;
	expect((await claim({ confirmMissingEnd: true })).code).toBe("trip_active");
	server.clock.advance({ hours: 13 });
	expect((await claim({})).code).toBe("end_missing");
	expect(await claim({ confirmMissingEnd: true })).toMatchObject({
		total: "0.00",
		trip: { status: "claimed", flags: ["autoEnded", "endMissing"] },
	});
});

test("only the driver stores the PDF, the first one stays, and admins can read it", async () => {
	const params = await mei.createVoucher(await endedTrip());
	const store = (person, text) =>
		person.attempt.storeVoucherPdf({ params, body: new File([text], "v.pdf") });
	expect((await store(admin, "%PDF-admin")).status).toBe(404);
	expect((await store(mei, "<html>")).status).toBe(422);
	const { pdfId: id, pdfUrl } = (await store(mei, "%PDF-first")).body;
	expect((await store(mei, "%PDF-second")).body.pdfUrl).toBe(pdfUrl);

	expect(String(await admin.getFile({ params: { id } }))).toBe("%PDF-first");
	expect((await daniel.attempt.getFile({ params: { id } })).status).toBe(404);
	expect((await daniel.attempt.getVoucher({ params })).status).toBe(404);
});

test("admins list and export a month, in which the allowance stands outside the total", async () => {
	const { orgId, mei, admin } = await staffedOrg(server, { timeZone: "Asia/Tokyo" });
	const setRate = (rate) =>
		server.sql("update orgs set rate_per_km = $2 where id = $1", [orgId, rate]);
	await setRate("0.385");
	server.clock.travelTo("2040-03-31T15:30:00Z");
	const { params, spend } = await endedTrip(mei);
	await Promise.all([spend("toll", "0.10"), spend("toll", "0.20"), spend("fuel", "30")]);
	await mei.updateTrip({ params, body: { purpose: "=SUM(A1)" } });
	await mei.createVoucher({ params });
	await setRate("9");

	expect((await admin.listVouchers({ query: { month: "2040-03" } })).items).toEqual([]);
	expect((await admin.listVouchers()).items).toMatchObject([{ total: "30.30", allowance: "0.58" }]);
	const csv = String(await admin.exportVouchers({ query: { month: "2040-04", format: "csv" } }));
	expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
		{
			Number: "VCH-0001",
			Issued: "2040-04-01 00:30",
			Name: "Mei Lin",
			Purpose: "'=SUM(A1)",
			Toll: "0.30",
			Parking: "0.00",
			Total: "30.30",
			"Rate per km": "0.385",
			Allowance: "0.58",
		},
	]);
});
