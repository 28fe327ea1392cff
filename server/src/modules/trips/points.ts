import {
	extendMileage,
	type Fix,
	isDuringTrip,
	type Routes,
	routes,
	traceOf,
} from "@purser/contract";
import { sql } from "kysely";

import { type Call, conflict, found, handle, type OrgDb, paginate } from "../../platform";
import { alreadyClaimed, lockForUpload, readOwnTrip, spanOf, summaryOf } from "./own-trips";
import { fixOf, measureAfresh, readMileage, saveMileage, selectPoints } from "./stored-mileage";

/** Answers with the points that were new, in time order. */
async function insertPoints(db: OrgDb, tripId: string, points: Fix[]): Promise<Fix[]> {
	const rows = points.map((point) => ({ ...point, at: new Date(point.at) }));
	const added = await db
		.insertInto("tripPoints")
		.columns(["tripId", "at", "lat", "lng", "accuracyM"])
		.expression(
			sql`select ${tripId}::uuid, * from json_to_recordset(${JSON.stringify(rows)})
				as point (at timestamptz, lat float8, lng float8, "accuracyM" float8)`,
		)
		.onConflict((repeat) => repeat.doNothing())
		.returning(["lat", "lng", "accuracyM", "at"])
		.execute();
	return added.map(fixOf).sort((one, other) => one.at - other.at);
}

async function addPoints(call: Call<Routes["addTripPoints"]>) {
	const { db, params, body } = call;
	const trip = found(await lockForUpload(call, params.id), "trip");
	const span = spanOf(trip);
	const during = body.points.map(fixOf).filter((point) => isDuringTrip(span, point));
	const added = await insertPoints(db, trip.id, during);
	const [earliest] = added;
	if (!earliest) return summaryOf(trip);

	if (trip.status === "claimed") throw alreadyClaimed();
	if (trip.sealed) throw conflict("trip_sealed", "This trip has ended, and takes no more points.");

	const before = await readMileage(db, trip.id);
	const followsOn = earliest.at > (before.last?.at ?? -Infinity);
	const mileage = followsOn
		? added.reduce(extendMileage, before)
		: await measureAfresh(db, trip.id);
	return summaryOf(await saveMileage(db, trip.id, mileage));
}

export const pointHandlers = [
	handle(routes.addTripPoints, addPoints),
	handle(routes.listTripPoints, async (call) => {
		const { id } = await readOwnTrip(call, call.params.id);
		return paginate(selectPoints(call.db, id), call.query, ["at", "at"]);
	}),
	handle(routes.getTripTrace, async (call) => {
		const { id } = await readOwnTrip(call, call.params.id);
		return traceOf((await readMileage(call.db, id)).outline);
	}),
];
