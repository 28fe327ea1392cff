import { serverForThisFile, statusCounts } from "@purser/test";
import { busCompany, riversideStops } from "@purser/test/support/bus-company";
import { beforeEach, describe, expect, test } from "vitest";

const server = await serverForThisFile();
const monday = "2030-01-07";
const at = (time) => server.clock.travelTo(`${monday}T${time}Z`);
at("05:00");
const { admin, hire, mei, sara, jakub, kofi, omar, addRoute } = await busCompany(server, monday);
beforeEach(() => at("05:00"));

const refusalOf = async (person, body) => (await person.attempt.bookSeat({ body })).body;
const statusOf = async (person, params) => (await person.getSeatBooking({ params })).status;
const runsOn = async ({ routeId, date }) =>
	(await mei.listBusTimetable({ query: { routeId, date } })).items[0]?.runs;
async function lastMailTo(person) {
	await server.jobs.drain();
	return server.mailbox.sentTo(person.address).findLast((mail) => !mail.code);
}

describe("booking", () => {
	test("a route runs daily unless told otherwise, and can be found by a stop", async () => {
		const body = {
			name: "Plain",
			stops: riversideStops,
			departures: ["17:00", "07:30", "17:00"],
			capacity: 3,
		};
		const route = await admin.createBusRoute({ body });
		expect(route).toMatchObject({
			runningDays: [1, 2, 3, 4, 5, 6, 7],
			departures: ["07:30", "17:00"],
			drivers: [],
		});
		expect((await mei.listBusRoutes({ query: { q: "plain MILL" } })).items).toEqual([route]);
	});

	test("each member has one seat, a full bus says so, and a freed seat can be booked", async () => {
		const { run } = await addRoute({ capacity: 2, departures: ["07:30", "08:00"] });
		const seat = await mei.bookSeat({ body: run });
		await sara.bookSeat({ body: run });
		expect((await refusalOf(mei, run)).code).toBe("already_booked");
		expect(await jakub.attempt.bookSeat({ body: run })).toMatchObject({
			status: 409,
			body: { message: "Full" },
		});
		expect(await runsOn(run)).toMatchObject([
			{ seatsLeft: 0, ownBookingId: seat.id },
			{ seatsLeft: 2, ownBookingId: null },
		]);

		expect((await mei.cancelSeatBooking({ params: seat })).status).toBe("cancelled");
		expect((await mei.attempt.cancelSeatBooking({ params: seat })).status).toBe(409);
		expect((await mei.bookSeat({ body: run })).status).toBe("booked");
	});

	test("only a timetabled run can be booked", async () => {
		const { run } = await addRoute({ runningDays: [1] });
		const tuesday = { ...run, date: "2030-01-08" };
		expect((await refusalOf(mei, tuesday)).fields).toHaveProperty("date");
		expect(await runsOn(tuesday)).toBeUndefined();
		expect((await refusalOf(mei, { ...run, departure: "07:31" })).fields).toHaveProperty(
			"departure",
		);
		expect((await refusalOf(mei, { ...run, date: "2029-12-31" })).code).toBe("departed");
	});

	test("a colleague can't read, cancel or show another's booking", async () => {
		const params = await mei.bookSeat({ body: (await addRoute()).run });
		for (const name of ["getSeatBooking", "cancelSeatBooking", "getBoardingPass"]) {
			expect((await sara.attempt[name]({ params })).status).toBe(404);
		}
	});

	test("200 parallel bookings for 40 seats give 40 bookings and 160 Full", async () => {
		const { run } = await addRoute();
		const crowd = await Promise.all(
			Array.from({ length: 200 }, (_, n) => hire({ name: `Rider ${n}` })),
		);
		const replies = await Promise.all(crowd.map((rider) => rider.attempt.bookSeat({ body: run })));
		expect(statusCounts(replies)).toEqual({ 201: 40, 409: 160 });
		expect(replies.filter(({ body }) => body.message === "Full")).toHaveLength(160);
		expect((await kofi.getBusManifest({ query: run })).riders).toHaveLength(40);
	});

	test("someone who leaves frees their seats and stops being a driver", async () => {
		const leaver = await hire({ name: "Lea Vogel", roles: ["driver"] });
		const { route, run } = await addRoute({ capacity: 1, driverIds: [leaver.id] });
		await leaver.bookSeat({ body: run });
		await leaver.publishBusPosition({ params: run, body: riversideStops[0] });
		await admin.deactivateMember({ params: leaver });
		expect(await runsOn(run)).toMatchObject([{ seatsLeft: 1 }]);
		expect((await mei.getBusRoute({ params: route })).drivers).toEqual([]);
		expect((await mei.getBusPosition({ params: run })).live).toBe(false);
	});
});

describe("Home", () => {
	test("counts booked seats and excludes cancelled ones", async () => {
		const rider = await hire({ name: "Counted rider" });
		const { run } = await addRoute();
		await rider.cancelSeatBooking({ params: await rider.bookSeat({ body: run }) });
		await rider.bookSeat({ body: { ...run, date: "2030-01-08" } });
		await rider.bookSeat({ body: { ...run, date: "2030-02-08" } });
		expect((await rider.getHome()).bookedSeats).toBe(2);
	});

	test("shows the next ride from three hours before its departure", async () => {
		const rider = await hire({ name: "Reminded rider" });
		const booking = await rider.bookSeat({ body: (await addRoute({ departures: ["09:00"] })).run });
		at("05:59");
		expect((await rider.getHome()).nextBusRide).toBeNull();
		at("06:01");
		expect((await rider.getHome()).nextBusRide.id).toBe(booking.id);
	});
});

describe("changes by an admin", () => {
	test("a cancelled run tells its riders, takes no bookings, and can be restored", async () => {
		const { run } = await addRoute({ departures: ["07:30", "08:00"] });
		const seat = await mei.bookSeat({ body: run });
		const later = await sara.bookSeat({ body: { ...run, departure: "08:00" } });
		await admin.cancelBusRun({ body: { ...run, reason: "Breakdown" } });

		expect(await mei.getSeatBooking({ params: seat })).toMatchObject({
			status: "cancelled",
			cancelReason: "Breakdown",
		});
		expect(await statusOf(sara, later)).toBe("booked");
		for (const person of [mei, kofi]) {
			expect(await lastMailTo(person)).toMatchObject({
				subject: "Bus cancelled: Riverside line, Mon 7 Jan, 07:30",
				text: expect.stringContaining("Breakdown"),
			});
		}
		expect((await refusalOf(jakub, run)).code).toBe("run_cancelled");

		await admin.restoreBusRun({ body: run });
		expect((await lastMailTo(mei)).subject).toContain("running after all");
		expect((await mei.bookSeat({ body: run })).status).toBe("booked");
	});

	test("a holiday cancels the route's whole day and no other", async () => {
		const { run } = await addRoute({ departures: ["07:30", "08:00"] });
		const seat = await sara.bookSeat({ body: { ...run, departure: "08:00" } });
		const nextDay = await sara.bookSeat({ body: { ...run, date: "2030-01-08" } });
		await admin.cancelBusRun({ body: { ...run, reason: "Public holiday", wholeDay: true } });
		expect((await runsOn(run)).map(({ state }) => state)).toEqual(["cancelled", "cancelled"]);
		expect([await statusOf(sara, seat), await statusOf(sara, nextDay)]).toEqual([
			"cancelled",
			"booked",
		]);
	});

	test("a booking that races with the run's cancellation is never left standing", async () => {
		const { run } = await addRoute();
		await server.race(
			"select from bus_routes where id = $1 for update",
			[run.routeId],
			[
				() => mei.attempt.bookSeat({ body: run }),
				() => admin.cancelBusRun({ body: { ...run, reason: "Snow" } }),
				() => sara.attempt.bookSeat({ body: run }),
			],
		);
		expect(await runsOn(run)).toMatchObject([{ state: "cancelled", booked: 0 }]);
	});

	test("capacity can't fall below what is booked", async () => {
		const { route: params, run } = await addRoute();
		for (const person of [mei, sara]) await person.bookSeat({ body: run });
		const { body } = await admin.attempt.updateBusRoute({ params, body: { capacity: 1 } });
		expect(body.fields.capacity).toContain("Mon 7 Jan, 07:30");
		expect((await admin.updateBusRoute({ params, body: { capacity: 2 } })).capacity).toBe(2);
	});

	test.each([{ departures: ["08:00"] }, { runningDays: [2] }])(
		"%o drops booked runs only when asked to",
		async (body) => {
			const { route: params, run } = await addRoute({ departures: ["07:30", "08:00"] });
			const dropped = await jakub.bookSeat({ body: run });
			const kept = await jakub.bookSeat({
				body: { ...run, date: "2030-01-08", departure: "08:00" },
			});
			expect((await admin.attempt.updateBusRoute({ params, body })).body.code).toBe("has_bookings");
			expect(await admin.getBusRoute({ params })).toEqual(params);

			await admin.updateBusRoute({ params, body: { ...body, cancelBookings: true } });
			expect([await statusOf(jakub, dropped), await statusOf(jakub, kept)]).toEqual([
				"cancelled",
				"booked",
			]);
			expect((await lastMailTo(jakub)).subject).toBe("New timetable for Riverside line");
		},
	);

	test("new stops keep the seats, archiving cancels them, and riders hear of both", async () => {
		const { route: params, run } = await addRoute({ name: "Old line" });
		const seat = await mei.bookSeat({ body: run });
		await admin.updateBusRoute({ params, body: { stops: riversideStops.slice(1) } });
		expect(await statusOf(mei, seat)).toBe("booked");
		expect((await lastMailTo(mei)).subject).toBe("The stops of Old line have changed");

		await admin.archiveBusRoute({ params });
		expect(await statusOf(mei, seat)).toBe("cancelled");
		expect((await lastMailTo(mei)).subject).toBe("Old line no longer runs");
		expect((await mei.listBusRoutes({ query: { q: "Old" } })).items).toEqual([]);
		expect((await refusalOf(sara, run)).code).toBe("not_found");
	});

	test("a member who loses the driver role is no longer listed as the route's driver", async () => {
		const formerDriver = await hire({ name: "Former driver", roles: ["driver"] });
		const { route } = await addRoute({ driverIds: [kofi.id, formerDriver.id] });
		await admin.updateMember({ params: formerDriver, body: { roles: [] } });
		expect((await admin.getBusRoute({ params: route })).drivers).toMatchObject([{ id: kofi.id }]);
	});

	test("only members with the driver role can be a route's drivers", async () => {
		const { route: params } = await addRoute();
		const { body } = await admin.attempt.updateBusRoute({ params, body: { driverIds: [omar.id] } });
		expect(body.fields).toHaveProperty("driverIds");
		expect((await admin.getBusRoute({ params })).drivers).toEqual([
			{ id: kofi.id, name: kofi.name },
		]);
	});
});
