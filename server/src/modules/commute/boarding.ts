import {
	runIdOf,
	type RunKey,
	type RunState,
	type ScanInput,
	type ScanResult,
} from "@purser/contract";

import type { MemberContext } from "../../platform";
import { holdsSeat, readBookings, selectBookings } from "./booking-records";
import { findPass, type ShownPass } from "./pass";
import { describeRun } from "./run-words";
import { isOnRun } from "./timetable";

const closedDoors: Partial<Record<RunState, string>> = {
	upcoming: "Boarding hasn't opened",
	over: "This run is over",
	cancelled: "Run cancelled",
};
const noRunPicked = "Choose the bus first";
const alreadyBoarded = "Already boarded";

function objectionTo({ booking, expired }: ShownPass, run: RunKey | undefined) {
	if (expired) return "Code expired";
	if (!run) return noRunPicked;
	if (runIdOf(run) !== runIdOf(booking)) return "Wrong bus";
	return (
		closedDoors[booking.runState] ?? (booking.status === "cancelled" ? "Seat cancelled" : undefined)
	);
}

async function board(
	{ db, now }: MemberContext,
	pass: ShownPass,
	run: RunKey | undefined,
	boardMethod: "card" | "qr",
): Promise<ScanResult> {
	const { id, name } = pass.booking;
	const rider = {
		kind: "boarding",
		name,
		detail: describeRun(pass.booking),
		recordId: id,
	} as const;
	const reason = objectionTo(pass, run);
	if (reason) return { ...rider, valid: false, reason };

	// Of two scanners that read one pass at once, only the first finds the seat still booked.
	const boarded = await db
		.updateTable("seatBookings")
		.set({ status: "boarded", boardedAt: now, boardMethod })
		.where((eb) => eb.and({ id, status: "booked" }))
		.returning("id")
		.executeTakeFirst();
	return boarded ? { ...rider, valid: true } : { ...rider, valid: false, reason: alreadyBoarded };
}

async function boardByCard(context: MemberContext, { code, run }: ScanInput) {
	const { db } = context;
	const holder = await db
		.selectFrom("members")
		.select(["id", "name", "active"])
		// Readers differ in how they spell hexadecimal ids, and the scan field types capitals.
		.where("cardId", "in", [code, code.toUpperCase(), code.toLowerCase()])
		.orderBy((eb) => eb("cardId", "=", code), "desc")
		.executeTakeFirst();
	if (!holder) return undefined;

	const refuse = (reason: string): ScanResult => ({
		valid: false,
		kind: "boarding",
		name: holder.name,
		reason,
	});
	if (!holder.active) return refuse("No longer a member");
	if (!run) return refuse(noRunPicked);
	const seat = selectBookings(db).where("b.memberId", "=", holder.id).where(isOnRun(run));
	const [booking] = await readBookings(context, seat.where(holdsSeat));
	return booking
		? board(context, { booking, expired: false }, run, "card")
		: refuse("No seat on this bus");
}

export async function readBoardingScan(
	context: MemberContext,
	scan: ScanInput,
): Promise<ScanResult | undefined> {
	const pass = await findPass(context, scan.code);
	return pass ? board(context, pass, scan.run, "qr") : boardByCard(context, scan);
}
