import { exceedsStock, type ItemQuantity, type StepBody } from "@purser/contract";
import { sql } from "kysely";

import { conflict, invalid, type OrgContext } from "../../platform";
import type { RequestRecord } from "../requests";
import { moveStock } from "./ledger";
import { defineLineUpdate, type Line, lockLines, quantitiesWithin } from "./lines";

const saveApprovedLines = defineLineUpdate(
	sql`approved_qty = given.qty, unit_cost = given.unit_cost`,
);

/** The lines with the approver's lower quantities in place of the requested ones. */
function asApproved(requested: Line[], changes: ItemQuantity[]): Line[] {
	const lowered = quantitiesWithin(
		requested,
		changes,
		(line) => line.qty,
		(limit) => `approve no more than the ${limit} requested.`,
	);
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
	const moves = lines.map(({ itemId, qty, unitCost }) => ({
		itemId,
		delta: -qty,
		pickupDelta: qty,
		unitCost,
	}));
	const save = () =>
		Promise.all([
			saveApprovedLines(context.db, request.id, lines),
			moveStock(context, { kind: "approval", request }, moves),
		]);
	return { save };
}
