import { handInTrip } from "@purser/dev/server/sample/hand-in-trip";
import { newAddress, serverForThisFile, signIn, staffedOrg, statusCounts } from "@purser/test";
import { straightDrive } from "@purser/test/support/fixes";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";

// The logger writes through `stdout` only if that is being watched when it is made.
const stdout = vi.spyOn(process.stdout, "write").mockReturnValue(true);
const server = await serverForThisFile();
const { admin, daniel, hire, assembly } = await staffedOrg(server);
const fixes = straightDrive(20, Date.now() - 600_000);
const longitude = String(fixes[0].lng);

const taggedPhoto = await sharp({
	create: { width: 40, height: 40, channels: 3, background: "white" },
})
	.withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "53/1 31/1 0/1" } })
	.jpeg()
	.toBuffer();

async function tripWithReceipt(driver) {
	const params = await handInTrip(driver, fixes);
	const receipt = await driver.uploadPhoto({ body: new File([taggedPhoto], "receipt.jpg") });
	await driver.createTripExpense({
		params,
		body: { type: "fuel", amount: "30", receiptId: receipt.id },
	});
	return { params, receipt };
}

const traceReads = (person, params) =>
	Promise.all(
		["getTrip", "getTripTrace", "listTripPoints"].map((name) => person.attempt[name]({ params })),
	);

test("neither the approver nor an admin can read a trace, even of a claimed trip", async () => {
	const mei = await hire({ name: "Mei Lin", departmentId: assembly.id });
	const params = await handInTrip(mei, fixes);
	const voucher = await mei.createVoucher({ params });
	expect(JSON.stringify(await mei.getTripTrace({ params }))).toContain(longitude);

	for (const person of [daniel, admin]) {
		expect(statusCounts(await traceReads(person, params))).toEqual({ 404: 3 });
		expect((await person.listTrips()).items).toEqual([]);
	}
	const forAdmins = [
		JSON.stringify(await admin.getVoucher({ params: voucher })),
		JSON.stringify(await admin.listVouchers()),
		String(await admin.exportVouchers({ query: { format: "csv" } })),
	];
	for (const answer of forAdmins) {
		expect([answer.includes(voucher.number), answer.includes(longitude)]).toEqual([true, false]);
	}
});

test("an admin who gives the driver's record another address doesn't get the trace", async () => {
	const mei = await hire({ name: "Mei Lin" });
	const params = await handInTrip(mei, fixes);
	const email = newAddress();
	await admin.attempt.updateMember({ params: mei, body: { email } });
	await admin.updateMember({ params: mei, body: { active: false } });
	await admin.attempt.updateMember({ params: mei, body: { email } });
	await admin.updateMember({ params: mei, body: { active: true } });

	const secondAccount = await signIn(server, email);
	const { code } = await admin.createInvite({ body: {} });
	await secondAccount.attempt.joinOrg({ body: { code, name: "Mei Lin" } });
	for (const { status } of await traceReads(secondAccount, params))
		expect([403, 404]).toContain(status);
	expect(statusCounts(await traceReads(mei, params))).toEqual({ 200: 3 });
});

test("a database error that quotes a point is logged without it", async () => {
	await server.sql("alter table trip_point_batches add constraint broken check (false) not valid");
	onTestFinished(() => server.sql("alter table trip_point_batches drop constraint broken"));
	await expect(handInTrip(await hire({ name: "Mei Lin" }), fixes)).rejects.toThrow("500");
	const log = stdout.mock.calls.join();
	expect([log.includes("broken"), log.includes(longitude)]).toEqual([true, false]);
});

test("a receipt loses its location tag, and reaches an admin only on a voucher", async () => {
	const mei = await hire({ name: "Mei Lin", departmentId: assembly.id });
	const { params, receipt } = await tripWithReceipt(mei);
	const statusFor = async (person) => (await person.attempt.getFile({ params: receipt })).status;
	expect((await sharp(await mei.getFile({ params: receipt })).metadata()).exif).toBeUndefined();
	expect(await statusFor(admin)).toBe(404);
	await mei.createVoucher({ params });
	expect([await statusFor(admin), await statusFor(daniel)]).toEqual([200, 404]);
});

test("deactivating a member ends their trip", async () => {
	const mei = await hire({ name: "Mei Lin" });
	const { id } = await mei.startTrip();
	await admin.deactivateMember({ params: mei });
	expect(await server.sql("select status from trips where id = $1", [id])).toEqual([
		{ status: "ended" },
	]);
});

test("deleting an account removes its traces, and leaves its vouchers' figures", async () => {
	const { orgId, mei, admin } = await staffedOrg(server);
	const [claimed] = [await tripWithReceipt(mei), await tripWithReceipt(mei)];
	const params = await mei.createVoucher(claimed);
	await mei.storeVoucherPdf({ params, body: new File(["%PDF-Mei Lin"], "voucher.pdf") });
	await mei.deleteMe();

	const left = (table) => server.sql(`select * from ${table} where org_id = $1`, [orgId]);
	expect([await left("trip_points"), await left("trip_mileages")]).toEqual([[], []]);
	expect(await left("trips")).toMatchObject([{ id: claimed.params.id }]);
	expect(await left("files")).toMatchObject([{ id: claimed.receipt.id }]);
	expect(await admin.getVoucher({ params })).toMatchObject({
		total: "30.00",
		pdfUrl: null,
		trip: { distanceKm: 0.57 },
	});
});
