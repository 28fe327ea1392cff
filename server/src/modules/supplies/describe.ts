import { actsAs, recentUseDays } from "@purser/contract";
import { subDays } from "date-fns";
import { sql } from "kysely";

import { type MemberContext, type Slots, statement } from "../../platform";
import type { DescribedRequest } from "../requests";
import { selectLines } from "./lines";

/** What the requester was lately given of each item on a request, less what came back. */
async function recentUse({ db, now }: MemberContext, request: DescribedRequest) {
	// Starts from the person's requests, which are few, and not from a popular item's lines.
	const { rows } = await sql<{ itemId: string; qty: number }>`
		select item_id, sum(coalesce(handed_qty, approved_qty) - returned_qty) as qty
		from supply_lines
		where request_id = any (array(
			select id from requests r
			where requester_id = ${request.requesterId} and kind = 'supply' and ${subDays(now, recentUseDays)} < (
				select max(at) from request_events where request_id = r.id and action in ('approve', 'complete'))))
		group by item_id
	`.execute(db);
	return new Map(rows.map(({ itemId, qty }) => [itemId, qty]));
}

const selectDescribedLines = statement((db, { requestId }: Slots<{ requestId: string }>) =>
	selectLines(db, requestId)
		.innerJoin("supplyRequests as own", "own.requestId", "line.requestId")
		.select(["own.reason", "own.pickupCode"])
		.orderBy("line.position"),
);

export async function describeSupplyRequest(context: MemberContext, request: DescribedRequest) {
	const { db, actor } = context;
	const lines = await selectDescribedLines(db, { requestId: request.id });
	const { reason = "", pickupCode = null } = lines[0] ?? {};
	const isDeciding = request.status === "submitted" && actsAs(actor, "approver");
	const isCollecting = request.status === "approved" && actor.id === request.requesterId;
	const recent = isDeciding ? await recentUse(context, request) : undefined;
	return {
		reason,
		pickupCode: isCollecting ? pickupCode : null,
		lines: lines.map((line) => ({
			recentQty: recent ? (recent.get(line.itemId) ?? 0) : null,
			...line,
		})),
	};
}
