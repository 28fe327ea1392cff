import type { Home } from "@purser/contract";
import { addHours, subHours } from "date-fns";
import { sql } from "kysely";

import { hideFromPlanner, type MemberContext, type Slots, statement } from "../../platform";
import { type BookingRow, holdsSeat, selectBookings, toBooking } from "./booking-records";

/** Home shows a booking from this many hours before its departure. */
const reminderHours = 3;
/** Home asks for a rating until this many hours after the departure. */
const ratingPromptHours = 24;

interface HomeQuery {
	memberId: string;
	from: Date;
	until: Date;
	timeZone: string;
}

/**
 * The bookings that depart between `from` and `until`, each with the number of later bookings.
 * If there are none, one row carries that number and its `id` is null.
 */
const selectHomeBookings = statement(
	(db, { memberId, from, until, timeZone }: Slots<HomeQuery>) => {
		const departsAfter = (instant: typeof from) =>
			sql<boolean>`(b.departs_locally > ${hideFromPlanner(instant, "timestamptz")} at time zone ${timeZone})`;
		const later = db
			.selectFrom("seatBookings as b")
			.select(sql<number>`count(*)`.as("laterCount"))
			.where("b.memberId", "=", memberId)
			.where(holdsSeat)
			.where(departsAfter(until));
		const inRange = selectBookings(db)
			.where("b.memberId", "=", memberId)
			.where(holdsSeat)
			.where(departsAfter(from))
			.where((eb) => eb.not(departsAfter(until)));
		return sql<{ laterCount: number } & (BookingRow | { id: null })>`
		select * from ${later} later left join ${inRange} booking on true order by date, departure`;
	},
);

export async function readCommuteHome(context: MemberContext): Promise<Home> {
	const { db, actor, org, now } = context;
	const rows = await selectHomeBookings(db, {
		memberId: actor.id,
		from: subHours(now, ratingPromptHours),
		until: addHours(now, reminderHours),
		timeZone: org.timeZone,
	});
	const bookings = rows.flatMap((row) => (row.id === null ? [] : toBooking(context, row)));
	const booked = bookings.filter(({ status }) => status === "booked");
	const lastCompleted = bookings.findLast(({ completed }) => completed);
	return {
		bookedSeats: booked.length + (rows[0]?.laterCount ?? 0),
		nextBusRide: booked[0] ?? null,
		busRideToRate: lastCompleted?.stars === null ? lastCompleted : null,
	};
}
