import { daysAfter } from "@purser/contract";
import { sql } from "kysely";

import { type OrgContext, getToday } from "../../platform";
import { notify } from "../notifications";
import {
	type Booking,
	holdsSeat,
	isNotOver,
	readBookings,
	selectBookings,
} from "./booking-records";

/** The seats that are held on a route's open runs, soonest first. */
export const openSeatsOn = (context: OrgContext, routeId: string): Promise<Booking[]> =>
	readBookings(
		context,
		selectBookings(context.db)
			.where("b.routeId", "=", routeId)
			.where("b.date", ">=", daysAfter(getToday(context), -1))
			.where(holdsSeat)
			.where(isNotOver(context))
			.where("closed.cancelReason", "is", null)
			.orderBy("b.departsLocally"),
	);

export const tellRiders = (
	context: OrgContext,
	seats: readonly Pick<Booking, "memberId">[],
	message: { subject: string; text: string },
) => notify(context, { topic: "commute", to: seats.map((seat) => seat.memberId), ...message });

/** Cancels seats for their riders, and tells them. Someone who is aboard keeps the ride. */
export async function callOff(
	context: OrgContext,
	seats: readonly Booking[],
	{ subject, reason }: { subject: string; reason: string },
): Promise<void> {
	await context.db
		.updateTable("seatBookings")
		.set({ status: "cancelled", cancelReason: reason })
		.where(sql<boolean>`id = any (${seats.map(({ id }) => id)})`)
		.where("status", "=", "booked")
		.execute();
	const text = `${reason}\n\nOpen Commute to see which of your seats are cancelled, and to book another bus.`;
	await tellRiders(context, seats, { subject, text });
}
