import type { Mileage } from "@purser/contract";

import {
	conflict,
	found,
	type MemberContext,
	type OrgDb,
	Refusal,
	type Slots,
	statement,
} from "../../platform";
import { endOverdueTrip, isOverdue } from "./ending";
import { readMileage } from "./stored-mileage";
import type { TripRow } from "./tables";

interface TripKey {
	id: string;
	memberId: string;
}

/** Every read of a trip or its trace is filtered by its driver here. No role widens the filter. */
const selectOwnTrip = (db: OrgDb, { id, memberId }: Slots<TripKey>) =>
	db.selectFrom("trips").selectAll("trips").where("id", "=", id).where("memberId", "=", memberId);

const queryOwnTrip = statement<TripKey, TripRow>(selectOwnTrip);
const queryOwnTripForUpdate = statement<TripKey, TripRow>((db, key) =>
	selectOwnTrip(db, key).forUpdate(),
);

async function findOwnTrip(context: MemberContext, id: string, { lock }: { lock: boolean }) {
	const { db, actor, now } = context;
	const queryTrip = lock ? queryOwnTripForUpdate : queryOwnTrip;
	const key = { id, memberId: actor.id };
	const [trip] = await queryTrip(db, key);
	if (!trip || !isOverdue(trip, now)) return trip;

	// The deadline holds even when the sweep runs late.
	await endOverdueTrip(context, actor.id);
	const [endedTrip] = await queryTrip(db, key);
	return endedTrip;
}

export const readOwnTrip = async (context: MemberContext, id: string): Promise<TripRow> =>
	found(await findOwnTrip(context, id, { lock: false }), "trip");

/** Every change to a trip, its points or its expenses takes this lock, as does claiming it. */
export const lockOwnTrip = async (context: MemberContext, id: string): Promise<TripRow> =>
	found(await findOwnTrip(context, id, { lock: true }), "trip");

export const alreadyClaimed = () =>
	conflict("trip_claimed", "This trip has been claimed, so it can no longer be changed.");

export async function lockUnclaimedTrip(context: MemberContext, id: string): Promise<TripRow> {
	const trip = await lockOwnTrip(context, id);
	if (trip.status === "claimed") throw alreadyClaimed();
	return trip;
}

/** For a phone that uploads. Only a 410 lets it drop points that the server doesn't have. */
export async function lockForUpload(context: MemberContext, id: string) {
	const trip = await findOwnTrip(context, id, { lock: true });
	if (trip) return trip;
	const deleted = await context.db
		.selectFrom("deletedTrips")
		.select("tripId")
		.where((eb) => eb.and({ memberId: context.actor.id, tripId: id }))
		.executeTakeFirst();
	if (deleted) throw new Refusal(410, "trip_deleted", "You have deleted this trip.");
	return undefined;
}

// Both rows are locked: after a lock wait, PostgreSQL re-reads only the rows that it locks.
const queryTripAndMileageForUpdate = statement<TripKey, TripRow & { mileage: Mileage }>((db, key) =>
	selectOwnTrip(db, key)
		.innerJoin("tripMileages", "tripMileages.tripId", "trips.id")
		.select("tripMileages.mileage")
		.forUpdate(),
);

/** `lockForUpload` and `readMileage`, in one round trip for every batch after a trip's first. */
export async function lockTripAndMileage(context: MemberContext, id: string) {
	const { db, actor, now } = context;
	const [row] = await queryTripAndMileageForUpdate(db, { id, memberId: actor.id });
	if (row && !isOverdue(row, now)) {
		const { mileage, ...trip } = row;
		return { trip, mileage };
	}
	const trip = found(await lockForUpload(context, id), "trip");
	return { trip, mileage: await readMileage(db, id) };
}
