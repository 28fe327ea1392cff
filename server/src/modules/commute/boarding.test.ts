import { serverForThisFile, statusCounts } from "@purser/test";
import { busCompany } from "@purser/test/support/bus-company";
import { beforeEach, describe, expect, test } from "vitest";

const server = await serverForThisFile();
const monday = "2030-01-07";
const at = (time) => server.clock.travelTo(`${monday}T${time}Z`);
at("07:00");
const { admin, hire, mei, sara, kofi, omar, addRoute } = await busCompany(server, monday);
const scan = (code, run) => omar.scanCode({ body: { code, run } });

let run, seat;
const currentPass = () => mei.getBoardingPass({ params: seat });
beforeEach(async () => {
	at("07:00");
	({ run } = await addRoute({ departures: ["07:30", "07:45"] }));
	seat = await mei.bookSeat({ body: run });
});

describe.each(["payload", "shortCode"])("a pass's %s", (form) => {
	const code = async () => (await currentPass())[form];

	test("passes in its own slot and the next, and only once", async () => {
		const shown = await code();
		at("07:01:00");
		expect(await scan(shown, run)).toMatchObject({
			valid: false,
			reason: "Code expired",
			name: "Mei Lin",
		});
		at("06:59:30");
		expect((await scan(shown, run)).valid).toBe(false);
		at("07:00:45");
		expect(await code()).not.toBe(shown);
		expect(await scan(shown, run)).toMatchObject({
			valid: true,
			kind: "boarding",
			name: "Mei Lin",
		});
		expect(await mei.getSeatBooking({ params: seat })).toMatchObject({
			status: "boarded",
			boardMethod: "qr",
		});
		expect(await scan(await code(), run)).toMatchObject({
			valid: false,
			reason: "Already boarded",
		});
	});

	test("is for one run", async () => {
		for (const other of [{ departure: "07:45" }, { date: "2030-01-08" }, (await addRoute()).run]) {
			expect(await scan(await code(), { ...run, ...other })).toMatchObject({
				valid: false,
				reason: "Wrong bus",
				detail: "Riverside line, Mon 7 Jan, 07:30",
			});
		}
		expect((await scan(await code())).reason).toBe("Choose the bus first");
		expect((await mei.getSeatBooking({ params: seat })).status).toBe("booked");
	});

	test("is unknown once changed, and in another organisation", async () => {
		const shown = await code();
		const unknown = { valid: false, kind: "unknown", reason: "Code not recognised" };
		expect(await scan(shown.slice(0, -1) + (shown.endsWith("A") ? "B" : "A"), run)).toEqual(
			unknown,
		);
		const stranger = await (await server.foundOrg()).hire({ name: "Gus", roles: ["guard"] });
		expect(await stranger.scanCode({ body: { code: shown, run } })).toEqual(unknown);
	});
});

test("the boarding list can be filtered by route", async () => {
	await addRoute({ name: "Other line" });
	const { items } = await omar.listBoardingRuns({ query: { routeId: run.routeId } });
	expect(items).toMatchObject([run, { ...run, departure: "07:45" }]);
});

test("a short code may be typed in lower case and with its space", async () => {
	const typed = (await currentPass()).shortCode.toLowerCase().replace(/.{4}/, " $& ");
	expect((await scan(typed, run)).valid).toBe(true);
});

test("two scanners at once board a rider once", async () => {
	const body = { code: (await currentPass()).payload, run };
	const scans = [omar, kofi].map((scanner) => () => scanner.scanCode({ body }));
	const results = await server.race(
		"select from seat_bookings where id = $1 for update",
		[seat.id],
		scans,
	);
	expect(results.filter(({ valid }) => valid)).toHaveLength(1);
});

test("boarding opens an hour before, and not for a cancelled seat", async () => {
	at("06:29:40");
	const { payload } = await currentPass();
	expect((await scan(payload, run)).reason).toBe("Boarding hasn't opened");
	at("06:30:00");
	await mei.cancelSeatBooking({ params: seat });
	expect((await scan(payload, run)).reason).toBe("Seat cancelled");
	expect((await mei.attempt.getBoardingPass({ params: seat })).status).toBe(409);
});

test("a no-show still boards until the run is three hours old", async () => {
	at("10:29:40");
	expect((await mei.getSeatBooking({ params: seat })).status).toBe("noShow");
	const { payload } = await currentPass();
	at("10:30:00");
	expect((await scan(payload, run)).reason).toBe("This run is over");
	at("10:29:40");
	expect((await scan(payload, run)).valid).toBe(true);
});

test("a card boards its holder's seat on the run", async () => {
	await admin.updateMember({ params: mei, body: { cardId: "04a1b2c3" } });
	await admin.updateMember({ params: sara, body: { cardId: "0007" } });
	expect(await scan("0007", run)).toMatchObject({
		valid: false,
		reason: "No seat on this bus",
		name: "Sara Haddad",
	});
	expect(await scan("04A1B2C3\r\n", run)).toMatchObject({ valid: true, name: "Mei Lin" });
	expect((await scan("04a1b2c3", run)).reason).toBe("Already boarded");
	expect(await kofi.getBusManifest({ query: run })).toMatchObject({
		aboard: 1,
		riders: [{ name: "Mei Lin", status: "boarded", boardMethod: "card" }],
	});
});

test("ending a run closes its doors, and lets those who rode it rate it", async () => {
	const missed = await sara.bookSeat({ body: run });
	const rate = (person, { id }) =>
		person.attempt.createRating({ body: { targetType: "bus", targetId: id, stars: 4 } });
	await scan((await currentPass()).payload, run);
	expect((await kofi.attempt.endBusRun({ body: run })).status).toBe(409);
	expect((await rate(mei, seat)).status).toBe(409);

	at("07:35");
	const { payload } = await sara.getBoardingPass({ params: missed });
	await kofi.endBusRun({ body: run });
	expect((await scan(payload, run)).reason).toBe("This run is over");
	expect((await sara.listSeatBookings({ query: { view: "past" } })).items).toMatchObject([
		{ status: "noShow" },
	]);
	expect((await mei.getHome()).busRideToRate.id).toBe(seat.id);
	expect((await rate(sara, missed)).status).toBe(409);
	expect((await rate(sara, seat)).status).toBe(404);
	expect((await rate(mei, seat)).status).toBe(201);
	expect((await mei.getHome()).busRideToRate).toBeNull();
});

test("wrong guesses lock one scanner out for a while, and known codes don't count", async () => {
	const guard = await hire({ name: "Gail Porter", roles: ["guard"] });
	const tries = (count, code) =>
		Promise.all(
			Array.from({ length: count }, () => guard.attempt.scanCode({ body: { code, run } })),
		);
	const { shortCode } = await currentPass();
	expect(statusCounts(await tries(25, shortCode))).toEqual({ 200: 25 });
	expect(statusCounts(await tries(25, "AAAA1111"))).toEqual({ 200: 20, 429: 5 });
	expect(statusCounts(await tries(1, shortCode))).toEqual({ 429: 1 });
	expect((await scan("AAAA1111", run)).kind).toBe("unknown");
	server.clock.advance({ minutes: 2 });
	expect(statusCounts(await tries(1, "AAAA1111"))).toEqual({ 200: 1 });
});
