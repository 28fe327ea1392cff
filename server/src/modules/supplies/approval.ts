import {
	exceedsStock,
	type ItemQuantity,
	mergeLines,
	type StepBody,
	type SupplyLine,
} from "@purser/contract";
import { sql } from "kysely";

import { conflict, invalid, type OrgContext } from "../../platform";
import type { RequestRecord } from "../requests";
import { moveStock } from "./ledger";
import { lockLines } from "./lines";

type Line = Pick<SupplyLine, "itemId" | "name" | "qty" | "stock">;

/** The lines with the approver's lower quantities in place of the requested ones. */
function asApproved(requested: Line[], changes: ItemQuantity[]): Line[] {
	const lowered = new Map<string, number>();
	for (const { itemId, qty } of mergeLines(changes)) {
		const field = `lines.${changes.findIndex((change) => change.itemId === itemId)}`;
		const line = requested.find((candidate) => candidate.itemId === itemId);
		if (!line) throw invalid({ [`${field}.itemId`]: "This item is not on the request." });
		if (qty > line.qty) {
			throw invalid({
				[`${field}.qty`]: `${line.name}: approve no more than the ${line.qty} requested.`,
			});
		}
		lowered.set(itemId, qty);
	}
	const approved = requested.map((line) => ({
		...line,
		qty: lowered.get(line.itemId) ?? line.qty,
	}));
	if (approved.every((line) => line.qty === 0)) {
		throw invalid({ lines: "Approve at least one item, or reject the request." });
	}
	return approved;
}

function requireStock(lines: Line[]) {
	const shortages = lines.flatMap((line, index) =>
		exceedsStock(line)
			? [
					[
						`lines.${index}.qty`,
						`${line.name}: ${line.qty} requested, ${line.stock} left.`,
					] as const,
				]
			: [],
	);
	if (shortages.length === 0) return;
	const message = ["Stock has dropped.", ...shortages.map(([, shortage]) => shortage)].join(" ");
	throw conflict("stock_dropped", message, Object.fromEntries(shortages));
}

/** Takes stock for every line or for none, and sets it aside for pickup. */
export async function takeStock(
	context: OrgContext,
	request: RequestRecord,
	body: StepBody<"approve">,
) {
	const lines = asApproved(await lockLines(context.db, request.id), body.lines ?? []);
	requireStock(lines);
	await sql`
		update supply_lines line set approved_qty = approved.qty
		from unnest(${lines.map((line) => line.itemId)}::uuid[], ${lines.map((line) => line.qty)}::int[])
			approved (item_id, qty)
		where line.request_id = ${request.id} and line.item_id = approved.item_id
	`.execute(context.db);
	await moveStock(
		context,
		{ kind: "approval", requestId: request.id },
		lines.map(({ itemId, qty }) => ({ itemId, delta: -qty, pickupDelta: qty })),
	);
}
