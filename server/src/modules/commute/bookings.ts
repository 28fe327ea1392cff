import {
	isRunClosed,
	isYetToLeave,
	type QueryOf,
	type Routes,
	routes,
	type RunKey,
} from "@purser/contract";

import { conflict, handle, type MemberContext, type OrgContext, paginate } from "../../platform";
import {
	holdsSeat,
	isNotOver,
	readOwnBooking,
	selectOwnBookings,
	toBooking,
} from "./booking-records";
import { isBefore } from "./deadlines";
import { issuePass, newCodePrefix } from "./pass";
import { lockRoute } from "./route-records";
import { readRun } from "./timetable";

export const alreadyBooked = () =>
	conflict("already_booked", "You already have a seat on this bus.");

async function bookSeat(context: MemberContext, key: RunKey) {
	const { db, actor } = context;
	const run = await readRun(context, await lockRoute(db, key.routeId), key);
	if (run.state === "cancelled") throw conflict("run_cancelled", "This run has been cancelled.");
	if (!isYetToLeave(run.state)) throw conflict("departed", "This bus has already left.");
	if (run.ownBookingId) throw alreadyBooked();
	if (run.seatsLeft === 0) throw conflict("full", "Full");

	const { id } = await db
		.insertInto("seatBookings")
		.values({ ...key, memberId: actor.id, codePrefix: newCodePrefix() })
		.returning("id")
		.executeTakeFirstOrThrow();
	return readOwnBooking(context, id);
}

async function cancelSeat(context: MemberContext, id: string) {
	const { db } = context;
	await db.selectFrom("seatBookings").select("id").where("id", "=", id).forNoKeyUpdate().execute();
	const { status, canCancel } = await readOwnBooking(context, id);
	if (status === "cancelled" || status === "boarded") {
		throw conflict("wrong_state", `This seat is already ${status}.`);
	}
	if (!canCancel) {
		throw conflict("too_late", "A seat can only be cancelled until 30 minutes before departure.");
	}
	await db.updateTable("seatBookings").set({ status: "cancelled" }).where("id", "=", id).execute();
	return readOwnBooking(context, id);
}

async function listBookings(context: MemberContext, query: QueryOf<Routes["listSeatBookings"]>) {
	const coming = query.view === "coming";
	const select = selectOwnBookings(context)
		.where((eb) => (coming ? isNotOver(context) : eb.not(isNotOver(context))))
		// What riders cancel themselves is gone. What was cancelled for them stays, with its reason.
		.where((eb) => eb.or([holdsSeat, eb("b.cancelReason", "is not", null)]));
	const page = await paginate(select, query, ["b.departsLocally", "b.id"], coming ? "asc" : "desc");
	return { ...page, items: page.items.map((row) => toBooking(context, row)) };
}

/** Also on a bus that has left, or a leaver's card would still board it at a later stop. */
export async function freeSeatsOf(context: OrgContext, memberId: string): Promise<void> {
	await context.db
		.updateTable("seatBookings as b")
		.set({ status: "cancelled" })
		.where((eb) => eb.and({ memberId, status: "booked" }))
		.where(isBefore(context, "over"))
		.execute();
}

export const bookingHandlers = [
	handle(routes.listSeatBookings, (call) => listBookings(call, call.query)),
	handle(routes.bookSeat, (call) => bookSeat(call, call.body)),
	handle(routes.getSeatBooking, (call) => readOwnBooking(call, call.params.id)),
	handle(routes.cancelSeatBooking, (call) => cancelSeat(call, call.params.id)),
	handle(routes.getBoardingPass, async (call) => {
		const booking = await readOwnBooking(call, call.params.id);
		if (booking.status === "cancelled") throw conflict("wrong_state", "This seat is cancelled.");
		if (isRunClosed(booking.runState)) throw conflict("wrong_state", "This run is over.");
		return issuePass(call, booking);
	}),
];
