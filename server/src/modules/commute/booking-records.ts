import { isRunClosed } from "@purser/contract";
import { type InferResult, sql } from "kysely";

import { found, type MemberContext, type OrgContext, type OrgDb } from "../../platform";
import { isBefore, timingOf } from "./deadlines";

/** Spelled as the index one_seat_each spells it, so that a prepared plan can use that. */
export const holdsSeat = sql<boolean>`b.status <> 'cancelled'`;

/** For `selectBookings`: the run has neither been ended nor run out of time. */
export const isNotOver = (context: OrgContext) =>
	sql<boolean>`(${isBefore(context, "over")} and closed.driver_id is null)`;

export const selectBookings = (db: OrgDb) =>
	db
		.selectFrom("seatBookings as b")
		.innerJoin("busRoutes as r", "r.id", "b.routeId")
		.innerJoin("members as rider", "rider.id", "b.memberId")
		.leftJoin("closedBusRuns as closed", (join) =>
			join
				.onRef("closed.routeId", "=", "b.routeId")
				.onRef("closed.date", "=", "b.date")
				.onRef("closed.departure", "=", "b.departure"),
		)
		.select(["b.id", "b.routeId", "b.memberId", "b.date", "b.departure", "b.status"])
		.select(["b.boardedAt", "b.boardMethod", "b.cancelReason", "b.codePrefix"])
		.select(["r.name as routeName", "rider.name"])
		.select(["closed.cancelReason as runCancelReason", "closed.driverId"])
		.select(
			sql<number | null>`(
				select stars from ratings where author_id = b.member_id and target_id = b.id)`.as("stars"),
		);

export type BookingRow = InferResult<ReturnType<typeof selectBookings>>[number];
export type Booking = ReturnType<typeof toBooking>;

/** Adds what follows from the time of day. */
export function toBooking(context: OrgContext, row: BookingRow) {
	const { departsAt, isPast, runState: stateOf } = timingOf(context, row);
	const runState = stateOf({ cancelled: !!row.runCancelReason, ended: !!row.driverId });
	const isWaiting = row.status === "booked";
	return {
		...row,
		departsAt,
		runState,
		status:
			isWaiting && (isPast("noShow") || runState === "over") ? ("noShow" as const) : row.status,
		canCancel: isWaiting && !isPast("cancelBy"),
		completed: row.status === "boarded" && isRunClosed(runState),
	};
}

export async function readBookings(
	context: OrgContext,
	select: { execute: () => Promise<BookingRow[]> },
): Promise<Booking[]> {
	return (await select.execute()).map((row) => toBooking(context, row));
}

export const selectOwnBookings = ({ db, actor }: MemberContext) =>
	selectBookings(db).where("b.memberId", "=", actor.id);

export async function readOwnBooking(context: MemberContext, id: string): Promise<Booking> {
	const [booking] = await readBookings(context, selectOwnBookings(context).where("b.id", "=", id));
	return found(booking, "booking");
}
