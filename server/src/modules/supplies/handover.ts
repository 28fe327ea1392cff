import { setAsideQty, type StepBody } from "@purser/contract";
import { sql } from "kysely";

import { invalid, type OrgContext } from "../../platform";
import { followWithStep, type RequestRecord } from "../requests";
import { moveStock } from "./ledger";
import { type Line, lockLines, quantitiesWithin, defineLineUpdate } from "./lines";

const saveHandedLines = defineLineUpdate(sql`handed_qty = given.qty`);

/** Each line's `qty` leaves the shelf, and the rest of what was set aside goes back in stock. */
async function endPickup(
	context: OrgContext,
	cause: { kind: "handover" | "release"; request: RequestRecord; note?: string | null },
	lines: readonly Line[],
) {
	await saveHandedLines(context.db, cause.request.id, lines);
	await moveStock(
		context,
		cause,
		lines.map((line) => ({
			...line,
			delta: setAsideQty(line) - line.qty,
			pickupDelta: -setAsideQty(line),
		})),
	);
}

export async function handOver(
	context: OrgContext,
	request: RequestRecord,
	body: StepBody<"complete">,
): Promise<void> {
	const approved = await lockLines(context.db, request.id);
	const lowered = quantitiesWithin(
		approved,
		body.lines ?? [],
		setAsideQty,
		(limit) => `hand over no more than the ${limit} approved.`,
	);
	const lines = approved.map((line) => ({
		...line,
		qty: lowered.get(line.itemId) ?? setAsideQty(line),
	}));
	if (lines.every((line) => line.qty === 0)) {
		throw invalid({ lines: "Hand over at least one item, or release the request." });
	}
	if (!body.reason && lines.some((line) => line.qty < setAsideQty(line))) {
		throw invalid({ reason: "Say why you are handing over fewer." });
	}
	await endPickup(context, { kind: "handover", request, note: body.reason }, lines);
}

export async function release(
	context: OrgContext,
	request: RequestRecord,
	{ reason }: StepBody<"release">,
): Promise<void> {
	const lines = await lockLines(context.db, request.id);
	await endPickup(
		context,
		{ kind: "release", request, note: reason },
		lines.map((line) => ({ ...line, qty: 0 })),
	);
}

/** Nobody will collect what waits for a member who has left. */
export async function releasePickupsOf(context: OrgContext, memberId: string): Promise<void> {
	const { db } = context;
	const waiting = await db
		.selectFrom("requests")
		.select("id")
		.where((eb) => eb.and({ requesterId: memberId, kind: "supply", status: "approved" }))
		.orderBy("id")
		.forNoKeyUpdate()
		.execute();
	const ids = waiting.map(({ id }) => id);
	// The items of all of them at once, as one request after another would lock them out of order.
	await sql`
		select from supply_items where id in (select item_id from supply_lines where request_id = any (${ids}))
		order by id for no key update
	`.execute(db);
	for (const id of ids) {
		await followWithStep(context, id, "release", { reason: "The requester has left." });
	}
}
