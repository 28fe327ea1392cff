import {
	emptyOutlinedMileage,
	extendOutlinedMileage,
	type Fix,
	type Mileage,
	noMileage,
	type Trace,
	traceOf,
} from "@purser/contract";
import { sql } from "kysely";

import { type OrgDb, statement } from "../../platform";
import { nearestPlace } from "../places";
import { readPoints } from "./point-batches";

const placeRadiusM = 300;

export const findPlaceName = async (db: OrgDb, point: Fix | undefined): Promise<string | null> =>
	(point && (await nearestPlace(db, point, placeRadiusM))?.name) ?? null;

const queryMileage = statement<{ tripId: string }, { mileage: Mileage }>(
	(_db, { tripId }) => sql`select mileage from trip_mileages where trip_id = ${tripId}`,
);

export async function readMileage(db: OrgDb, tripId: string): Promise<Mileage> {
	const [row] = await queryMileage(db, { tripId });
	return row?.mileage ?? noMileage;
}

/** Computes mileage and trace from all stored points, in linear time. */
export async function measureTrip(db: OrgDb, tripId: string) {
	const points = await readPoints(db, tripId);
	const { outline, ...mileage } = points.reduce(extendOutlinedMileage, emptyOutlinedMileage);
	return { mileage, trace: traceOf(outline) };
}

export async function readTrace(db: OrgDb, tripId: string): Promise<Trace> {
	const cached = await db
		.selectFrom("tripMileages")
		.select("trace")
		.where("tripId", "=", tripId)
		.executeTakeFirst();
	return cached?.trace ?? (await measureTrip(db, tripId)).trace;
}
