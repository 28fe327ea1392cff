import { type Fix, pointsPerBatch } from "@purser/contract";
import { sql } from "kysely";

import { type OrgDb, type Slots, statement } from "../../platform";
import type { PackedPoint } from "./tables";

// Callers of the functions that write must hold the trip's row lock.

const packPoints = (points: Fix[]) =>
	JSON.stringify(
		points.map(({ at, lat, lng, accuracyM }): PackedPoint => [at, lat, lng, accuracyM]),
	);

const unpackPoints = (batches: { points: PackedPoint[] }[]): Fix[] =>
	batches
		.flatMap(({ points }) => points)
		.map(([at, lat, lng, accuracyM]) => ({ lat, lng, accuracyM, at }));

const formatInstant = (epochMs = NaN) => new Date(epochMs).toISOString();

/** Sorts by time and keeps the first point of each instant. */
export const sortAndDeduplicate = (points: Fix[]): Fix[] =>
	points
		.toSorted((one, other) => one.at - other.at)
		.filter(({ at }, index, sorted) => at !== sorted[index - 1]?.at);

export type BatchValues = ReturnType<typeof toBatchValues>;

export const toBatchValues = (tripId: string, points: Fix[]) => ({
	tripId,
	firstAt: formatInstant(points[0]?.at),
	lastAt: formatInstant(points.at(-1)?.at),
	batchSize: points.length,
	pointsJson: packPoints(points),
});

export const buildBatchInsert = (batch: Slots<BatchValues>) => sql`
	insert into trip_point_batches (trip_id, first_at, last_at, point_count, points)
	values (${batch.tripId}, ${batch.firstAt}, ${batch.lastAt}, ${batch.batchSize}, ${batch.pointsJson})`;

const insertBatch = statement<BatchValues, unknown>((_db, values) => buildBatchInsert(values));

/** `points` must be sorted, and their time range must overlap no stored batch. */
async function insertPoints(db: OrgDb, tripId: string, points: Fix[]) {
	for (let offset = 0; offset < points.length; offset += pointsPerBatch) {
		await insertBatch(db, toBatchValues(tripId, points.slice(offset, offset + pointsPerBatch)));
	}
}

/**
 * Merges the sorted, non-empty `points` into the batches that their time range overlaps, and
 * returns how many were new. A stored point wins over a new one with the same time.
 */
export async function mergePoints(db: OrgDb, tripId: string, points: Fix[]): Promise<number> {
	const overlapsPoints = sql<boolean>`trip_id = ${tripId}
		and last_at >= ${formatInstant(points[0]?.at)} and first_at <= ${formatInstant(points.at(-1)?.at)}`;
	const stored = unpackPoints(
		await db.selectFrom("tripPointBatches").select("points").where(overlapsPoints).execute(),
	);
	const merged = sortAndDeduplicate([...stored, ...points]);
	if (merged.length > stored.length) {
		await db.deleteFrom("tripPointBatches").where(overlapsPoints).execute();
		await insertPoints(db, tripId, merged);
	}
	return merged.length - stored.length;
}

export async function deletePointsAfter(db: OrgDb, tripId: string, endAt: number): Promise<void> {
	const deletedBatches = await db
		.deleteFrom("tripPointBatches")
		.where("tripId", "=", tripId)
		.where("lastAt", ">", formatInstant(endAt))
		.returning("points")
		.execute();
	// At most one batch spans `endAt`, so these are already sorted.
	const remaining = unpackPoints(deletedBatches).filter(({ at }) => at <= endAt);
	await insertPoints(db, tripId, remaining);
}

/** All points of a trip, in time order. */
export async function readPoints(db: OrgDb, tripId: string): Promise<Fix[]> {
	return unpackPoints(
		await db
			.selectFrom("tripPointBatches")
			.select("points")
			.where("tripId", "=", tripId)
			.orderBy("lastAt")
			.execute(),
	);
}
