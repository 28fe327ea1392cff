import { serverForThisFile } from "@purser/test";
import { orgWithFleet } from "@purser/test/support/fleet";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const org = await orgWithFleet(server);
const { admin, mei, jakub, tomas, priya, kofi, lena, saloon, van, at, leg } = org;
const { askForCar, approvedCar, assign } = org;
const statusOf = async (params) => (await admin.getRequest({ params })).status;
const faults = async (more) =>
	(await mei.attempt.createCarRequest({ body: org.carBody(2, more) })).body.fields;

test("legs lie in the future and ascend, and the error sits on the one at fault", async () => {
	expect(await faults({ legs: [leg(5), leg(4), leg(6)] })).toEqual({
		"legs.1.at": "Pick a time after leg 1.",
	});
	expect(await faults({ legs: [leg(4), leg(5), leg(5)] })).toEqual({
		"legs.2.at": "Pick a time after leg 2.",
	});
	expect(await faults({ legs: [leg(-1), leg(4)] })).toEqual({
		"legs.0.at": "Pick a time in the future.",
	});
	// Later as text, but earlier as an instant.
	const zoned = ["2040-01-09T08:00:00Z", "2040-01-09T09:00:00+02:00"];
	expect(await faults({ legs: zoned.map((time) => ({ ...leg(0), at: time })) })).toHaveProperty([
		"legs.1.at",
	]);
});

test("a request has 1 to 10 legs, a seat for each rider, and is back within 30 days", async () => {
	const legs = (count) => Array.from({ length: count }, (_, index) => leg(2 + index));
	expect(await faults({ legs: legs(10) })).toBeUndefined();
	expect(await faults({ legs: legs(11) })).toHaveProperty("legs");
	expect(await faults({ legs: [] })).toHaveProperty("legs");
	expect(await faults({ passengers: 0 })).toHaveProperty("passengers");
	expect(await faults({ coRiderIds: [jakub.id, jakub.id, mei.id] })).toEqual({
		passengers: "You and your co-riders need 2 seats.",
	});
	expect(await faults({ passengers: 2, coRiderIds: [saloon.id] })).toHaveProperty("coRiderIds");
	expect(await faults({ backBy: at(2) })).toEqual({ backBy: "Pick a time after leg 1." });
	expect(await faults({ backBy: at(3 + 30 * 24) })).toHaveProperty("backBy");
	expect((await askForCar(mei, 2, { legs: legs(2) })).backBy).toBe(at(5));
});

test("co-riders and the assigned driver see a request, and other colleagues don't", async () => {
	const params = await approvedCar(mei, 24, { passengers: 2, coRiderIds: [jakub.id] });
	expect((await jakub.listRequests()).items).toMatchObject([{ id: params.id }]);
	expect((await jakub.attempt.cancelRequest({ params })).status).toBe(403);
	await assign(params);
	expect((await kofi.getRequest({ params })).actions).toEqual(["start"]);
	for (const other of [tomas, lena])
		expect((await other.attempt.getRequest({ params })).status).toBe(404);

	expect((await jakub.getHome()).nextCar).toMatchObject({ at: at(24), plate: "HW 204" });
	await server.jobs.drain();
	for (const { address } of [jakub, kofi])
		expect(server.mailbox.sentTo(address).at(-1).text).toContain("HW 204, driven by Kofi Mensah");
});

test("the requester can cancel until dispatch, and the dispatcher call off until the start", async () => {
	expect((await mei.cancelRequest({ params: await approvedCar(mei, 48) })).status).toBe(
		"cancelled",
	);

	const params = await approvedCar(mei, 48);
	await assign(params);
	expect((await mei.attempt.cancelRequest({ params })).status).toBe(409);
	expect((await priya.attempt.callOffCar({ params, body: { reason: " " } })).status).toBe(422);
	const calledOff = await priya.callOffCar({ params, body: { reason: "Black ice" } });
	expect(calledOff).toMatchObject({ status: "cancelled", vehicleId: null });
	expect(calledOff.timeline.at(-1).note).toBe("Black ice");

	const next = await approvedCar(mei, 48);
	expect((await assign(next)).status).toBe(200);
	await kofi.startRide({ params: next });
	expect((await assign(next, van, lena)).status).toBe(409);
	expect((await priya.attempt.callOffCar({ params: next, body: { reason: "x" } })).status).toBe(
		409,
	);
	expect((await priya.completeRequest({ params: next })).status).toBe("completed");
});

test("a vehicle keeps the seats and the place that its open rides need", async () => {
	const params = await admin.createVehicle({ body: { plate: "B-XY 9", seats: 5 } });
	const sameAgain = await admin.attempt.createVehicle({ body: { plate: "bxy9", seats: 2 } });
	expect(sameAgain.body.fields).toHaveProperty("plate");

	const request = await approvedCar(mei, 72, { passengers: 4 });
	await assign(request, params);
	expect((await admin.attempt.updateVehicle({ params, body: { seats: 3 } })).status).toBe(409);
	expect((await admin.attempt.archiveVehicle({ params })).body.message).toContain(request.number);

	await admin.updateVehicle({ params, body: { status: "maintenance" } });
	expect((await kofi.attempt.startRide({ params: request })).status).toBe(409);
	expect((await priya.listRides()).items.at(-1).hitch).toBe("maintenance");

	await assign(request, van);
	await admin.archiveVehicle({ params });
	expect((await assign(request, params)).body.fields).toHaveProperty("vehicleId");
});

test("a leaver's requests are cancelled, and a leaving driver's go back to dispatch", async () => {
	const leaver = await org.hire({
		name: "Leaver",
		roles: ["driver"],
		departmentId: org.assembly.id,
	});
	const [own, driven] = [await approvedCar(leaver, 96), await approvedCar(mei, 96)];
	await assign(own);
	await assign(driven, van, leaver);
	await admin.deactivateMember({ params: leaver });
	expect([await statusOf(own), await statusOf(driven)]).toEqual(["cancelled", "approved"]);
	expect((await assign(driven)).status).toBe(200);
});

test("a request can't be approved after its backBy, even before the sweep", async () => {
	const params = await askForCar(mei, 110);
	server.clock.travelTo(params.backBy);
	expect((await org.daniel.attempt.approveRequest({ params })).body.code).toBe("too_late");
});

test("Home counts a dispatcher's queue", async () => {
	const countBefore = (await priya.getHome()).carsToDispatch;
	await approvedCar(mei, 114);
	expect((await priya.getHome()).carsToDispatch).toBe(countBefore + 1);
});

test("Home counts a driver's jobs up to the end of today", async () => {
	const driver = await org.hire({ name: "Counted driver", roles: ["driver"] });
	for (const hour of [200, 230]) await assign(await approvedCar(mei, hour), van, driver);
	server.clock.travelTo(at(200));
	expect((await driver.getHome()).driverJobs).toEqual({
		count: 1,
		nextAt: at(200),
		underWay: false,
	});
});

test("a request whose time passes without a car is cancelled", async () => {
	const [forgotten, served] = [await approvedCar(mei, 120), await approvedCar(mei, 120)];
	await assign(served);
	server.clock.travelTo(at(122));
	expect((await assign(forgotten, van, lena)).body.code).toBe("too_late");
	await server.jobs.sweep();
	expect([await statusOf(forgotten), await statusOf(served)]).toEqual(["cancelled", "dispatched"]);
});
