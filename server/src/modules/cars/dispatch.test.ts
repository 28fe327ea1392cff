import { serverForThisFile, statusCounts } from "@purser/test";
import { orgWithFleet } from "@purser/test/support/fleet";
import { afterEach, expect, test } from "vitest";

import { spellMoment } from "../../platform/spell-moment";

const server = await serverForThisFile();
const org = await orgWithFleet(server);
const { admin, mei, jakub, priya, kofi, lena, saloon, van, at, leg, approvedCar, assign } = org;
const read = (params) => priya.getRequest({ params });
const optionsFor = (params) => priya.getDispatchOptions({ params });
const join = (params, ride) => priya.attempt.assignCar({ params, body: { rideId: ride.id } });
const raceOn = (requests, calls) =>
	server.race(
		"select from requests where id = any ($1) for update",
		[requests.map(({ id }) => id)],
		calls,
	);

async function carpool(hour) {
	const first = await approvedCar(mei, hour, { carpool: true });
	const second = await approvedCar(jakub, hour + 0.25, { carpool: true });
	const { ride } = (await assign(first)).body;
	await join(second, ride);
	return { first, second, ride };
}

afterEach(async () => {
	const outOfStepWithRequests = await server.sql(`
		select ride.id from rides ride join vehicles v on v.id = vehicle_id
		left join car_requests car on ride_id = ride.id left join requests r on r.id = request_id
		group by ride.org_id, ride.id, v.seats
		having sum(passengers) > seats
			or (ride.starts_at, ends_at) is distinct from (min(r.starts_at), max(back_by))
			or bool_or(r.status <> replace(ride.status, 'planned', 'dispatched'))`);
	expect(outOfStepWithRequests).toEqual([]);
});

test("the picker says why a vehicle or driver isn't free, and assigning it is refused", async () => {
	const small = await admin.createVehicle({ body: { plate: "Small", seats: 2 } });
	const broken = await admin.createVehicle({
		body: { plate: "Broken", seats: 5, status: "maintenance" },
	});
	const other = await approvedCar(jakub, 10);
	await assign(other);
	const request = await approvedCar(mei, 11, { passengers: 3 });

	const busy = { reason: "busy", number: other.number, from: at(10), to: at(12) };
	expect(await optionsFor(request)).toMatchObject({
		vehicles: [
			{ id: van.id, obstacle: null },
			{ id: small.id, obstacle: { reason: "seats" } },
			{ id: saloon.id, obstacle: busy },
			{ id: broken.id, obstacle: { reason: "maintenance" } },
		],
		drivers: [
			{ id: lena.id, obstacle: null },
			{ id: kofi.id, obstacle: busy },
		],
	});
	for (const vehicle of [small, saloon, broken])
		expect((await assign(request, vehicle, lena)).body.fields).toHaveProperty("vehicleId");
	for (const driver of [kofi, jakub])
		expect((await assign(request, van, driver)).body.fields).toHaveProperty("driverId");

	expect((await assign(await approvedCar(mei, 12))).status, "back to back").toBe(200);
	expect((await assign(await org.askForCar(mei, 20))).status, "not approved").toBe(409);
});

test.each([
	["vehicle", 30, () => [saloon, lena]],
	["driver", 40, () => [van, kofi]],
])("two dispatchers at once can't book one %s twice", async (_, hour, rivalCrew) => {
	const rival = await org.hire({ name: "Second dispatcher", roles: ["dispatcher"] });
	const [one, other] = [await approvedCar(mei, hour), await approvedCar(jakub, hour + 1)];
	const [vehicleId, driverId] = rivalCrew().map(({ id }) => id);
	const replies = await raceOn(
		[one, other],
		[
			() => assign(one),
			() => rival.attempt.assignCar({ params: other, body: { vehicleId, driverId } }),
		],
	);
	expect(statusCounts(replies)).toEqual({ 200: 1, 409: 1 });
});

test("the database itself refuses an overlap", async () => {
	await assign(await approvedCar(mei, 50));
	const insert = (vehicle, driver) =>
		server.sql(
			"insert into rides (org_id, vehicle_id, driver_id, starts_at, ends_at) values ($1, $2, $3, $4, $5)",
			[org.orgId, vehicle.id, driver.id, at(51), at(53)],
		);
	await expect(insert(saloon, lena)).rejects.toThrow("vehicle_double_booked");
	await expect(insert(van, kofi)).rejects.toThrow("driver_double_booked");
});

test("a carpool is offered only where everyone opted in and goes the same way", async () => {
	const { ride } = (await assign(await approvedCar(mei, 60, { carpool: true }))).body;
	await assign(await approvedCar(mei, 60), van, lena);
	for (const unfit of [{}, { carpool: true, legs: [leg(60, "Head office", "Docks")] }]) {
		const request = await approvedCar(jakub, 60, unfit);
		expect((await optionsFor(request)).carpools).toEqual([]);
		expect((await join(request, ride)).status).toBe(409);
	}

	const request = await approvedCar(jakub, 60.5, { carpool: true });
	expect((await optionsFor(request)).carpools).toMatchObject([{ id: ride.id }]);
	expect((await join(request, ride)).body).toMatchObject({
		status: "dispatched",
		vehicleId: saloon.id,
		ride: { sharedWith: ["Mei Lin"], legs: [{ at: at(60) }] },
	});
});

test("a requester who joins a carpool is mailed its earlier departure time", async () => {
	await carpool(64);
	await server.jobs.drain();
	const subjects = server.mailbox.sentTo(jakub.address).map(({ subject }) => subject);
	const { org: settings } = await jakub.getMe();
	expect(subjects).toContain(`Your ride on ${spellMoment(settings, at(64))}`);
});

test("Home shows a carpool rider the time at which the ride leaves", async () => {
	const rider = await org.hire({ name: "Carpool rider", departmentId: org.assembly.id });
	const { ride } = (await assign(await approvedCar(mei, 16, { carpool: true }))).body;
	const request = await approvedCar(rider, 16.25, { carpool: true });
	await join(request, ride);
	expect((await rider.getHome()).nextCar).toEqual({
		requestId: request.id,
		at: at(16),
		plate: saloon.plate,
		driverName: kofi.name,
	});
});

test("parallel joins fill the seats and no more", async () => {
	const ask = () => approvedCar(jakub, 70, { carpool: true });
	const { ride } = (await assign(await ask())).body;
	const requests = await Promise.all(Array.from({ length: 6 }, ask));
	const joins = requests.map((request) => () => join(request, ride));
	expect(statusCounts(await raceOn(requests, joins))).toEqual({ 200: 3, 409: 3 });
});

test("a join can't stretch a ride into the vehicle's next job", async () => {
	const { ride } = (await assign(await approvedCar(mei, 80, { carpool: true }))).body;
	await assign(await approvedCar(mei, 82), saloon, lena);
	const longer = await approvedCar(jakub, 80, { carpool: true, backBy: at(83) });
	expect((await join(longer, ride)).body.message).toBe("The vehicle has another job at that time.");
});

test("reassigning moves the whole carpool, or one request alone", async () => {
	const { first, second, ride } = await carpool(90);
	await assign(second, van, lena);
	expect(await read(first)).toMatchObject({ driverId: lena.id, ride: { id: ride.id } });
	expect((await read(first)).timeline.at(-1)).toMatchObject({ action: "assign", note: van.plate });

	expect((await assign(first, van, kofi, { alone: true })).status).toBe(409);
	await assign(first, saloon, kofi, { alone: true });
	expect(await read(second)).toMatchObject({
		vehicleId: van.id,
		ride: { sharedWith: [], legs: [{ at: at(90.25) }] },
	});
});

test("Start and End move every request on the ride, and the vehicle", async () => {
	const { first, second, ride } = await carpool(100);
	const later = await approvedCar(mei, 110);
	await assign(later, van);
	const states = async () =>
		[await read(first), await read(second), await admin.getVehicle({ params: saloon })].map(
			({ status }) => status,
		);
	expect((await kofi.attempt.completeRequest({ params: first })).status).toBe(409);
	expect((await lena.attempt.startRide({ params: first })).status).toBe(404);

	const starts = [first, second].map((params) => () => kofi.attempt.startRide({ params }));
	expect(statusCounts(await raceOn([first, second], starts))).toEqual({ 200: 1, 409: 1 });
	expect(await states()).toEqual(["inProgress", "inProgress", "inUse"]);
	expect((await kofi.attempt.startRide({ params: later })).body.message).toMatch(/other job/);
	const meanwhile = await approvedCar(mei, 2);
	expect((await assign(meanwhile, saloon, lena)).status, "started early").toBe(409);

	await kofi.completeRequest({ params: second });
	expect(await states()).toEqual(["completed", "completed", "available"]);
	expect((await assign(meanwhile, saloon, lena)).status).toBe(200);
	expect((await kofi.listDriverJobs({ query: { view: "done" } })).items).toMatchObject([
		{ id: ride.id, passengers: 2, legs: [{ at: at(100) }] },
	]);
});
