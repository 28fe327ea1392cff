import {
	extendMileage,
	type Fix,
	kilometresOf,
	lowSignalPctOf,
	type Mileage,
	noMileage,
} from "@purser/contract";

import type { OrgDb } from "../../platform";
import { nearestPlace } from "../places";
import type { TripRow } from "./tables";

const placeWithinM = 300;

export const fixOf = (point: Omit<Fix, "at"> & { at: string }): Fix => ({
	...point,
	at: Date.parse(point.at),
});

export const selectPoints = (db: OrgDb, tripId: string) =>
	db
		.selectFrom("tripPoints")
		.select(["lat", "lng", "accuracyM", "at"])
		.where("tripId", "=", tripId);

export async function readMileage(db: OrgDb, tripId: string): Promise<Mileage> {
	const row = await db
		.selectFrom("tripMileages")
		// As text, or the camel-case plugin would walk every corner of the outline.
		.select((eb) => eb.cast<string>("mileage", "text").as("json"))
		.where("tripId", "=", tripId)
		.executeTakeFirst();
	return row ? (JSON.parse(row.json) as Mileage) : noMileage;
}

/** From every stored point: for when some arrive out of order, or are removed. */
export async function measureAfresh(db: OrgDb, tripId: string): Promise<Mileage> {
	const points = await selectPoints(db, tripId).orderBy("at").execute();
	return points.map(fixOf).reduce(extendMileage, noMileage);
}

const placeNear = async (db: OrgDb, point: Fix | undefined) =>
	(point && (await nearestPlace(db, point, placeWithinM))?.name) ?? null;

export async function saveMileage(db: OrgDb, tripId: string, mileage: Mileage): Promise<TripRow> {
	await db
		.insertInto("tripMileages")
		.values({ tripId, mileage: JSON.stringify(mileage) })
		.onConflict((existing) =>
			existing
				.columns(["orgId", "tripId"])
				.doUpdateSet((eb) => ({ mileage: eb.ref("excluded.mileage").$castTo<string>() })),
		)
		.execute();

	const gaps = mileage.gaps.map(({ from, to, metres }) => ({
		from: new Date(from),
		to: new Date(to),
		km: kilometresOf(metres),
	}));
	return db
		.updateTable("trips")
		.set({
			distanceKm: kilometresOf(mileage.metres),
			lowSignalPct: lowSignalPctOf(mileage),
			pointCount: mileage.points,
			gapCount: mileage.gapCount,
			gaps: JSON.stringify(gaps),
			startPlace: await placeNear(db, mileage.firstAccurate),
			endPlace: await placeNear(db, mileage.lastAccurate),
		})
		.where("id", "=", tripId)
		.returningAll()
		.executeTakeFirstOrThrow();
}
