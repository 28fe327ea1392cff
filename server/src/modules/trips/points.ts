import {
	extendMileage,
	isDuringTrip,
	type Mileage,
	noMileage,
	pointsPerBatch,
	type Routes,
	routes,
} from "@purser/contract";
import { sql } from "kysely";

import { type Call, conflict, handle, paginate, readCursor, Refusal } from "../../platform";
import { alreadyClaimed, lockTripAndMileage, readOwnTrip } from "./own-trips";
import { mergePoints, readPoints, sortAndDeduplicate } from "./point-batches";
import { appendBatch, type Measurement, saveMeasurement } from "./save-measurement";
import { findPlaceName, readTrace } from "./stored-mileage";
import { spanOf, summaryOf } from "./summary";
import type { TripRow } from "./tables";

/** Bounds the work of measuring a whole trip. One point a second for 12 hours is 43,200. */
const maxPointsPerTrip = 100_000;

function assertAcceptsPoints(trip: TripRow, newPointCount: number) {
	if (trip.status === "claimed") throw alreadyClaimed();
	if (trip.sealed) throw conflict("trip_sealed", "This trip has ended, and takes no more points.");
	if (trip.pointCount + newPointCount > maxPointsPerTrip) {
		const limit = maxPointsPerTrip.toLocaleString("en");
		throw new Refusal(413, "too_large", `A trip has at most ${limit} points.`);
	}
}

async function addPoints(call: Call<Routes["addTripPoints"]>) {
	const { db, params, body } = call;
	const { trip, mileage: before } = await lockTripAndMileage(call, params.id);
	const span = spanOf(trip);
	const points = sortAndDeduplicate(
		body.points
			.map(({ lat, lng, accuracyM, at }) => ({ lat, lng, accuracyM, at: Date.parse(at) }))
			.filter((point) => isDuringTrip(span, point)),
	);
	const [firstPoint] = points;
	if (!firstPoint) return summaryOf(trip);

	async function toMeasurement(mileage: Mileage): Promise<Measurement> {
		const hasSameStart = mileage.firstAccurate?.at === before.firstAccurate?.at;
		const startPlace = hasSameStart
			? trip.startPlace
			: await findPlaceName(db, mileage.firstAccurate);
		// New points invalidate the trace and the end place. The End that follows computes both.
		return { tripId: trip.id, mileage, startPlace, trace: null, endPlace: null };
	}

	// The usual case, in constant time: the batch follows every stored point.
	if (!before.last || firstPoint.at > before.last.at) {
		assertAcceptsPoints(trip, points.length);
		const measurement = await toMeasurement(points.reduce(extendMileage, before));
		return summaryOf(appendBatch(db, trip, points, measurement));
	}

	// A repeated batch succeeds even on a sealed trip. A refusal rolls the merge back.
	const newPointCount = await mergePoints(db, trip.id, points);
	if (newPointCount === 0) return summaryOf(trip);
	assertAcceptsPoints(trip, newPointCount);
	const allPoints = await readPoints(db, trip.id);
	const measurement = await toMeasurement(allPoints.reduce(extendMileage, noMileage));
	return summaryOf(await saveMeasurement(db, measurement));
}

async function listPoints(call: Call<Routes["listTripPoints"]>) {
	const { db, params, query } = call;
	const trip = await readOwnTrip(call, params.id);
	const [cursorBatchLastAt = trip.startAt] = readCursor(query.cursor) ?? [];
	// The margin covers the cursor's own batch and a batch that the page ends in.
	const maxPointCount = query.limit + 2 * pointsPerBatch;
	const finalBatchLastAt = sql<string>`(
		select max(last_at) from (
			select last_at, sum(point_count) over (order by last_at) as cumulative_count
			from trip_point_batches where trip_id = ${trip.id} and last_at >= ${cursorBatchLastAt}
		) batches where cumulative_count <= ${maxPointCount})`;
	const points = db
		.selectFrom("tripPoints")
		.select(["lat", "lng", "accuracyM", "at"])
		.where("tripId", "=", trip.id)
		// Without these bounds, each page would unnest and sort the whole trip.
		.where("batchLastAt", ">=", cursorBatchLastAt)
		.where("batchLastAt", "<=", finalBatchLastAt);
	return paginate(points, query, ["batchLastAt", "at"]);
}

export const pointHandlers = [
	handle(routes.addTripPoints, addPoints),
	handle(routes.listTripPoints, listPoints),
	handle(routes.getTripTrace, async (call) => {
		const { id } = await readOwnTrip(call, call.params.id);
		return readTrace(call.db, id);
	}),
];
