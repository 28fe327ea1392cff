import { lowSignalWarningPct, maxTripMs, type TripFlag, type TripSummary } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	inOrg,
	type MemberContext,
	type OrgContext,
	Refusal,
	type System,
} from "../../platform";
import type { TripRow } from "./tables";

/** Start and End in milliseconds, as the distance formula takes them. */
export const spanOf = ({ startAt, endAt }: TripRow) => ({
	startAt: Date.parse(startAt),
	endAt: endAt === null ? undefined : Date.parse(endAt),
});

export function summaryOf(trip: TripRow): TripSummary {
	const { startAt, endAt } = spanOf(trip);
	const isOver = trip.status !== "active";
	const flagged: Record<TripFlag, boolean> = {
		lowSignal: trip.lowSignalPct > lowSignalWarningPct,
		gaps: trip.gapCount > 0,
		autoEnded: endAt === startAt + maxTripMs,
		endMissing: isOver && !trip.sealed,
	};
	return {
		...trip,
		distanceKm: Number(trip.distanceKm),
		startAddress: trip.startAddress ?? trip.startPlace ?? "",
		endAddress: trip.endAddress ?? (isOver ? trip.endPlace : null) ?? "",
		autoEnded: flagged.autoEnded,
		flags: (Object.keys(flagged) as TripFlag[]).filter((flag) => flagged[flag]),
	};
}

const overdueIfStartedBy = (now: Date) => new Date(now.getTime() - maxTripMs).toISOString();

/** Ends the caller's trip if its time is up, or without a caller everyone's. */
export async function endOverdueTrips({ db, now, actor }: OrgContext): Promise<void> {
	await db
		.updateTable("trips")
		.set({ status: "ended", endAt: sql`start_at + ${maxTripMs} * interval '1 millisecond'` })
		.where("status", "=", sql.lit("active"))
		.where("startAt", "<=", overdueIfStartedBy(now))
		.where((eb) => eb.and({ memberId: actor?.id }))
		.execute();
}

export async function sweepOverdueTrips(system: System): Promise<void> {
	const orgs = await system.ownerDb
		.selectFrom("trips")
		.select("orgId")
		.distinct()
		.where("status", "=", sql.lit("active"))
		.where("startAt", "<=", overdueIfStartedBy(system.clock()))
		.execute();
	for (const { orgId } of orgs) await inOrg(system, orgId, endOverdueTrips);
}

/** Every way to a trip or its trace starts here, and no role widens it. */
export const ownTrips = ({ db, actor }: MemberContext) =>
	db.selectFrom("trips").where("memberId", "=", actor.id);

async function findOwnTrip(context: MemberContext, id: string, { lock }: { lock: boolean }) {
	// The deadline holds even when the sweep runs late.
	await endOverdueTrips(context);
	return ownTrips(context)
		.selectAll()
		.where("id", "=", id)
		.$if(lock, (select) => select.forUpdate())
		.executeTakeFirst();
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
