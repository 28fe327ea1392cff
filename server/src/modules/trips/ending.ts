import { maxTripMs, tripDeadline } from "@purser/contract";
import { sql } from "kysely";

import { inOrg, type OrgContext, type System } from "../../platform";
import { deletePointsAfter } from "./point-batches";
import { saveMeasurement } from "./save-measurement";
import { findPlaceName, measureTrip } from "./stored-mileage";
import { spanOf } from "./summary";
import type { TripRow } from "./tables";

export const isOverdue = (trip: TripRow, now: Date): boolean =>
	trip.status === "active" && tripDeadline(spanOf(trip)) <= now.getTime();

/**
 * Ends `trip` at `requestedEndAt`, but no later than its deadline or its current end. Deletes the
 * points after that time and measures the rest.
 */
export async function endLockedTrip(
	{ db, now }: OrgContext,
	trip: TripRow,
	requestedEndAt = now.getTime(),
): Promise<void> {
	const span = spanOf(trip);
	const endAt = Math.min(Math.max(requestedEndAt, span.startAt), tripDeadline(span));
	await db
		.updateTable("trips")
		.set({ status: "ended", endAt: new Date(endAt) })
		.where("id", "=", trip.id)
		.execute();
	await deletePointsAfter(db, trip.id, endAt);

	const { mileage, trace } = await measureTrip(db, trip.id);
	await saveMeasurement(db, {
		tripId: trip.id,
		mileage,
		trace,
		startPlace: await findPlaceName(db, mileage.firstAccurate),
		endPlace: await findPlaceName(db, mileage.lastAccurate),
	});
}

/** Written with a literal, so that a generic plan can use the partial index `one_active_trip`. */
const isActive = sql<boolean>`status = 'active'`;

const isPastDeadline = (now: Date) =>
	sql<boolean>`start_at <= ${new Date(now.getTime() - maxTripMs)}`;

const lockActiveTrip = ({ db }: OrgContext, memberId: string) =>
	db.selectFrom("trips").selectAll().where("memberId", "=", memberId).where(isActive).forUpdate();

export async function endActiveTrip(context: OrgContext, memberId: string): Promise<void> {
	const trip = await lockActiveTrip(context, memberId).executeTakeFirst();
	if (trip) await endLockedTrip(context, trip);
}

export async function endOverdueTrip(context: OrgContext, memberId: string): Promise<void> {
	const trip = await lockActiveTrip(context, memberId)
		.where(isPastDeadline(context.now))
		.executeTakeFirst();
	if (trip) await endLockedTrip(context, trip);
}

export async function sweepOverdueTrips(system: System): Promise<void> {
	const overdueTrips = await system.ownerDb
		.selectFrom("trips")
		.select(["orgId", "memberId"])
		.where(isActive)
		.where(isPastDeadline(system.clock()))
		.execute();
	for (const { orgId, memberId } of overdueTrips) {
		await inOrg(system, orgId, (context) => endOverdueTrip(context, memberId));
	}
}
