import { serverForThisFile } from "@purser/test";
import { busCompany, riversideStops } from "@purser/test/support/bus-company";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";

import { advance, minutesToStops } from "./progress";

const server = await serverForThisFile();
const monday = "2030-01-07";
const at = (time) => server.clock.travelTo(`${monday}T${time}Z`);
at("07:30");
const { admin, hire, mei, kofi, addRoute } = await busCompany(server, monday);
const relief = await hire({ name: "Rita Relief", roles: ["driver"] });
beforeEach(() => at("07:30"));

const [station, mill, gate] = riversideStops;
const between = (from, to, share) => ({
	lat: from.lat + (to.lat - from.lat) * share,
	lng: from.lng + (to.lng - from.lng) * share,
});
/** Evenly spaced positions from each stop to the next. */
const drive = (stops, perLeg) =>
	stops
		.slice(1)
		.flatMap((to, leg) =>
			Array.from({ length: perLeg }, (_, n) => between(stops[leg], to, n / perLeg)),
		);

test("only the route's drivers publish, end a run or see its riders", async () => {
	const { run } = await addRoute();
	for (const person of [relief, admin, mei]) {
		expect((await person.attempt.publishBusPosition({ params: run, body: mill })).status).toBe(403);
	}
	expect((await relief.attempt.endBusRun({ body: run })).status).toBe(403);
	expect((await relief.attempt.getBusManifest({ query: run })).status).toBe(403);
	expect(await mei.getBusPosition({ params: run })).toEqual({ live: false, routeId: run.routeId });
});

test("only the latest position is stored, and it is live for two minutes", async () => {
	const { run: params } = await addRoute();
	for (const body of [station, mill]) await kofi.publishBusPosition({ params, body });
	const stored = () =>
		server.sql("select lng from bus_positions where route_id = $1", [params.routeId]);
	expect(await stored()).toEqual([{ lng: mill.lng }]);

	at("07:31:50");
	expect(await mei.getBusPosition({ params })).toMatchObject({
		live: true,
		lng: mill.lng,
		driverId: kofi.id,
	});
	at("07:32:10");
	expect(await mei.getBusPosition({ params })).toEqual({ live: false, routeId: params.routeId });
	await kofi.withdrawBusPosition({ params });
	expect(await stored()).toEqual([]);
});

test("the sweep deletes a position that has not been updated for 20 minutes", async () => {
	const { run } = await addRoute();
	await kofi.publishBusPosition({ params: run, body: mill });
	async function sweepAt(time) {
		at(time);
		await server.jobs.sweep();
		return server.sql("select from bus_positions where route_id = $1", [run.routeId]);
	}
	expect(await sweepAt("07:49")).toHaveLength(1);
	expect(await sweepAt("07:51")).toHaveLength(0);
});

test.each([
	["a loop", [station, mill, gate, station]],
	["a road driven out and back", [station, mill, gate, mill, station]],
])("on %s, the next stop and the ETA follow the bus to the end", async (_, stops) => {
	const { run } = await addRoute({ stops });
	const publish = (position) =>
		kofi.publishBusPosition({ params: run, body: { ...position, run } });
	const reports = [];
	for (const position of drive(stops, 5)) {
		reports.push(await publish(position));
		server.clock.advance({ minutes: 1 });
	}

	expect(reports.map(({ nextStop }) => nextStop)).toEqual(
		stops.slice(1).flatMap(({ name }) => Array(5).fill(name)),
	);
	for (const [minute, { etaMinutes }] of reports.entries()) {
		expect(Math.abs(etaMinutes - (5 - (minute % 5)))).toBeLessThanOrEqual(2);
	}
	expect(await publish(station)).toMatchObject({ nextStop: null, etaMinutes: null });

	await kofi.endBusRun({ body: run });
	expect((await mei.getBusPosition({ params: run })).live).toBe(false);
	await expect(publish(station)).rejects.toThrow("409");
});

test("before its departure a bus is bound for the first stop, and riders can follow either bus", async () => {
	const { run } = await addRoute({
		departures: ["07:20", "07:50"],
		driverIds: [kofi.id, relief.id],
	});
	const later = { ...run, departure: "07:50" };
	await kofi.publishBusPosition({ params: run, body: { ...mill, run } });
	await relief.publishBusPosition({ params: run, body: { ...gate, run: later } });
	expect(await mei.getBusPosition({ params: run })).toMatchObject({
		departure: "07:20",
		nextStop: gate.name,
	});
	expect(await mei.getBusPosition({ params: run, query: later })).toMatchObject({
		nextStop: station.name,
		etaMinutes: 20,
	});
});

test("a loop starts over on its second lap", () => {
	const stops = [station, mill, gate, station];
	let bus;
	for (const position of [...drive(stops, 10), ...drive(stops, 10).slice(0, 5)]) {
		bus = { ...position, ...advance(stops, position, bus), secondsAgo: 30 };
	}
	expect(minutesToStops(stops, bus).findIndex((minutes) => minutes !== null)).toBe(1);
});

test("wherever stops and bus are, ETAs are whole minutes that never fall along the route", () => {
	const degrees = fc.integer({ min: 0, max: 20 }).map((step) => step / 200);
	const places = (minLength) => fc.array(fc.record({ lat: degrees, lng: degrees }), { minLength });
	fc.assert(
		fc.property(places(2), places(1), fc.nat(600), (stops, positions, secondsAgo) => {
			let bus;
			for (const position of positions) {
				bus = { ...position, ...advance(stops, position, bus), secondsAgo };
				const minutes = minutesToStops(stops, bus).map((each) => each ?? -1);
				expect(minutes.every(Number.isInteger)).toBe(true);
				expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
			}
		}),
	);
});
