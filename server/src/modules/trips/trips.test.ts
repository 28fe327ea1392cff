import { randomUUID } from "node:crypto";

import { maxTripMs } from "@purser/contract";
import { batchesOf, handInTrip } from "@purser/dev/server/sample/hand-in-trip";
import { serverForThisFile, statusCounts } from "@purser/test";
import { fetchAllPoints, fixAt, straightDrive } from "@purser/test/support/fixes";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { admin, hire } = await server.foundOrg();
const iso = (moment) => new Date(moment).toISOString();

async function startedTrip(startAt = Date.now() - 3_600_000) {
	const mei = await hire({ name: "Mei Lin" });
	const params = await mei.startTrip({ body: { startAt: iso(startAt) } });
	const send = (fixes) => mei.attempt.addTripPoints({ params, body: batchesOf(fixes)[0] });
	const endAfter = (ms) => mei.endTrip({ params, body: { endAt: iso(startAt + ms) } });
	return { mei, params, startAt, send, endAfter };
}

test("a member has one active trip, which doesn't block one that finished offline", async () => {
	const mei = await hire({ name: "Mei Lin" });
	const starts = await Promise.all([1, 2, 3, 4].map(() => mei.attempt.startTrip()));
	expect(statusCounts(starts)).toEqual({ 201: 1, 409: 3 });
	expect((await handInTrip(mei, straightDrive(11, Date.now() - 60_000))).distanceKm).toBe(0.3);

	const params = starts.find(({ status }) => status === 201).body;
	expect(await mei.startTrip({ body: { id: params.id } })).toEqual(params);
	expect((await admin.attempt.startTrip({ body: { id: params.id } })).status).toBe(409);
	expect(await mei.endTrip({ params })).toMatchObject({ status: "ended", flags: [] });
	expect((await mei.getHome()).tripsToClaim).toBe(2);
});

test("batches give the same distance in any order, however often they come", async () => {
	const { mei, params, startAt } = await startedTrip();
	const batches = batchesOf(straightDrive(301, startAt));
	for (const index of [2, 0, 2, 3, 1, 0]) {
		await mei.addTripPoints({ params, body: { points: batches[index].points.toReversed() } });
	}
	expect(await mei.getTrip({ params })).toMatchObject({
		distanceKm: 9,
		pointCount: 301,
		flags: [],
	});
});

test("interleaved and overlapping batches store each point once, in time order", async () => {
	const indexBatches = fc.array(
		fc.array(fc.nat(299), { minLength: 1, maxLength: 100, size: "max" }),
		{
			minLength: 2,
			maxLength: 6,
		},
	);
	const property = fc.asyncProperty(indexBatches, async (batches) => {
		const { mei, params, startAt, send } = await startedTrip();
		const fixes = straightDrive(300, startAt);
		for (const indexes of batches) await send(indexes.map((index) => fixes[index]));

		const sentIndexes = batches.flat();
		const expected = fixes.filter((_fix, index) => sentIndexes.includes(index));
		expect(await fetchAllPoints(mei, params, { limit: 70 })).toEqual(expected);
		expect(await mei.getTrip({ params })).toMatchObject({
			pointCount: expected.length,
			distanceKm: expect.closeTo((Math.max(...sentIndexes) - Math.min(...sentIndexes)) * 0.03),
		});
	});
	await fc.assert(property, { numRuns: 8, endOnFailure: true });
});

test("concurrent batches each count once", async () => {
	const { mei, params, startAt } = await startedTrip();
	const [firstBatch, ...laterBatches] = batchesOf(straightDrive(401, startAt));
	await mei.addTripPoints({ params, body: firstBatch });
	const uploads = [...laterBatches, ...laterBatches].map(
		(body) => () => mei.addTripPoints({ params, body }),
	);
	await server.race("select from trips where id = $1 for update", [params.id], uploads);
	expect(await mei.getTrip({ params })).toMatchObject({ pointCount: 401, distanceKm: 12 });
});

test("a second position for the same instant doesn't replace the first", async () => {
	const { mei, params, startAt, send } = await startedTrip();
	const fixes = straightDrive(3, startAt);
	await send(fixes.slice(0, 2));
	await send([fixAt(45, fixes[1].at), fixes[2]]);
	expect(await fetchAllPoints(mei, params)).toEqual(fixes);
});

test("the trace includes points that arrive after the server has ended the trip", async () => {
	const { mei, params, startAt, send } = await startedTrip();
	const fixes = straightDrive(20, startAt);
	await send(fixes.slice(0, 10));
	server.clock.travelTo(startAt + maxTripMs);
	await server.jobs.sweep();
	await send(fixes.slice(10));
	expect((await mei.getTripTrace({ params })).stretches.flat()).toHaveLength(20);
});

test("a batch that would take a trip past 100,000 points is refused", async () => {
	const { params, startAt, send } = await startedTrip();
	await server.sql("update trips set point_count = 99999 where id = $1", [params.id]);
	expect(await send(straightDrive(2, startAt))).toMatchObject({
		status: 413,
		body: { message: "A trip has at most 100,000 points." },
	});
});

test("no point is kept from before Start or after End, and End seals the trip", async () => {
	const { mei, params, startAt, send, endAfter } = await startedTrip();
	const fixes = straightDrive(21, startAt);
	const outside = [fixAt(-5000, startAt - 1), fixAt(9000, startAt + maxTripMs + 1)];
	expect((await send([...outside, ...fixes])).body).toMatchObject({
		pointCount: 21,
		distanceKm: 0.6,
	});

	expect(await endAfter(10_000)).toMatchObject({ pointCount: 11, distanceKm: 0.3 });
	expect((await send(fixes)).status).toBe(200);
	expect((await send([fixAt(15, startAt + 500)])).body.code).toBe("trip_sealed");
	expect((await endAfter(20_000)).endAt, "End only shortens").toBe(iso(startAt + 10_000));
	expect((await mei.listTripPoints({ params })).items).toHaveLength(11);
	expect((await mei.getTripTrace({ params })).stretches.flat()).toHaveLength(11);
});

test("a phone whose clock is ahead keeps its times and its points", async () => {
	const { startAt, send, endAfter } = await startedTrip(Date.now() + 600_000);
	await send(straightDrive(11, startAt));
	expect(await endAfter(10_000)).toMatchObject({ startAt: iso(startAt), distanceKm: 0.3 });
});

test("after 12 hours a trip is ended and flagged, with or without the sweep", async () => {
	const [swept, unswept] = [await startedTrip(), await startedTrip()];
	server.clock.travelTo(unswept.startAt + maxTripMs);
	expect((await unswept.mei.attempt.startTrip()).status).toBe(201);
	expect(await unswept.mei.getTrip(unswept)).toMatchObject({
		endAt: iso(unswept.startAt + maxTripMs),
		flags: ["autoEnded", "endMissing"],
	});
	expect((await unswept.endAfter(2 * maxTripMs)).flags).toEqual(["autoEnded"]);

	await server.jobs.sweep();
	const stored = await server.sql("select status from trips where id = $1", [swept.params.id]);
	expect(stored).toEqual([{ status: "ended" }]);
	await swept.send(straightDrive(11, swept.startAt));
	expect(await swept.endAfter(60_000)).toMatchObject({ distanceKm: 0.3, flags: [] });
});

test("low signal is flagged above 20%, and gaps are named", async () => {
	const { startAt, send } = await startedTrip();
	const poor = (second) => fixAt(100, startAt + second * 1000, null);
	const first = await send([...straightDrive(4, startAt), poor(4)]);
	expect(first.body).toMatchObject({ lowSignalPct: 20, flags: [] });
	expect((await send([poor(5), fixAt(2100, startAt + 125_000)])).body).toMatchObject({
		flags: ["lowSignal", "gaps"],
		gaps: [{ from: iso(startAt + 5000), to: iso(startAt + 125_000), km: 2 }],
	});
});

test("places within 300 m name a trip's ends, until the driver types others", async () => {
	const mei = await hire({ name: "Mei Lin" });
	await admin.createBuilding({ body: { name: "Head office", position: fixAt(-290, 0) } });
	await admin.createSavedPlace({ body: { name: "Airport", position: fixAt(3310, 0) } });
	const params = await handInTrip(mei, straightDrive(101, Date.now() - 600_000));
	expect(params).toMatchObject({ startAddress: "Head office", endAddress: "" });

	const typed = { purpose: "Audit", startAddress: "Gate 2", endAddress: "Nordmetall" };
	expect(await mei.updateTrip({ params, body: typed })).toMatchObject(typed);
	expect(await mei.updateTrip({ params, body: { startAddress: "" } })).toMatchObject({
		...typed,
		startAddress: "Head office",
	});
});

test("a deleted trip is gone, and tells only its own driver's phone so", async () => {
	const { mei, params, startAt, send } = await startedTrip();
	await send(straightDrive(5, startAt));
	await mei.deleteTrip({ params });
	expect(await server.sql("select from trip_points where trip_id = $1", [params.id])).toEqual([]);
	expect((await mei.attempt.getTrip({ params })).status).toBe(404);
	expect((await admin.attempt.endTrip({ params })).status).toBe(404);
	expect((await mei.attempt.endTrip({ params: { id: randomUUID() } })).status).toBe(404);

	const uploads = [
		await mei.attempt.startTrip({ body: { id: params.id } }),
		await send(straightDrive(5, startAt)),
		await mei.attempt.endTrip({ params }),
	];
	expect(statusCounts(uploads)).toEqual({ 410: 3 });
});

test("bad input is refused, and nothing of it is stored", async () => {
	const { mei, params, startAt, send } = await startedTrip();
	const points = batchesOf(straightDrive(101, startAt)).flatMap((batch) => batch.points);
	const replies = [
		await mei.attempt.addTripPoints({ params, body: { points } }),
		await send([fixAt(0, startAt), { ...fixAt(0, startAt + 1), lat: 91 }]),
		await mei.attempt.endTrip({ params, body: { endAt: iso(startAt - 1) } }),
		await admin.attempt.startTrip({ body: { startAt: "0000-01-01T00:00:00Z" } }),
	];
	expect(statusCounts(replies)).toEqual({ 422: 4 });
	expect(await mei.getTrip({ params })).toEqual(params);
});
