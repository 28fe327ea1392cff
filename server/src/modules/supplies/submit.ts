import { type BodyOf, exceedsStock, mergeLines, type Routes } from "@purser/contract";
import { sql } from "kysely";

import { invalid, type MemberContext, randomCode, type Slots, statement } from "../../platform";
import { submitRequest } from "../requests";
import { selectItems } from "./items";

const pickupCodeLength = 8;

const lockRequestedItems = statement((db, { itemIds }: Slots<{ itemIds: string[] }>) =>
	selectItems(db, itemIds)
		.select(["id", "name", "stock", "archived"])
		// Keeps the items from being archived meanwhile, and holds up no approval.
		.forKeyShare(),
);

interface SupplyRequestValues {
	requestId: string;
	reason: string;
	pickupCode: string;
	itemIds: string[];
	quantities: number[];
}

const insertSupplyRequest = statement(
	(_db, { requestId, reason, pickupCode, itemIds, quantities }: Slots<SupplyRequestValues>) => sql`
		with saved as (
			insert into supply_requests (request_id, reason, pickup_code)
			values (${requestId}, ${reason}, ${pickupCode}))
		insert into supply_lines (request_id, item_id, qty, position)
		select ${requestId}, * from unnest(${itemIds}::uuid[], ${quantities}::int[]) with ordinality`,
);

/** Checks stock but takes none: that happens on approval. */
export async function submitSupplyRequest(
	context: MemberContext,
	body: BodyOf<Routes["createSupplyRequest"]>,
) {
	const { db } = context;
	const lines = mergeLines(body.lines);
	const itemIds = lines.map((line) => line.itemId);
	const items = await lockRequestedItems(db, { itemIds });
	const itemOf = (itemId: string | undefined) => items.find(({ id }) => id === itemId);

	const problems: Record<string, string> = {};
	for (const { itemId, qty } of lines) {
		const item = itemOf(itemId);
		const line = `lines.${body.lines.findIndex((sent) => sent.itemId === itemId)}`;
		if (!item || item.archived) {
			problems[`${line}.itemId`] = `${item?.name ?? "This item"} is not in the catalog.`;
		} else if (exceedsStock({ qty, stock: item.stock })) {
			problems[`${line}.qty`] = `${item.name}: ${qty} requested, only ${item.stock} in stock.`;
		}
	}
	if (Object.keys(problems).length > 0) throw invalid(problems);

	const title = itemOf(itemIds[0])?.name ?? body.reason;
	return submitRequest(context, { kind: "supply", title, partCount: lines.length }, (requestId) =>
		insertSupplyRequest(db, {
			requestId,
			reason: body.reason,
			pickupCode: randomCode(pickupCodeLength),
			itemIds,
			quantities: lines.map((line) => line.qty),
		}),
	);
}
