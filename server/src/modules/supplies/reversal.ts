import { reversibleKinds, routes } from "@purser/contract";
import { type Selectable, sql } from "kysely";

import { conflict, found, handle, type OrgDb } from "../../platform";
import type { Tables } from "../../platform/database";
import { lockRequest } from "../requests";
import { lockItem, readItem } from "./items";
import { moveStock } from "./ledger";
import { isReversed } from "./movements";
import { addToReturned } from "./returns";

/** Takes back the price that a delivery set, unless an edit or a later delivery has set one since. */
async function restoreCost(db: OrgDb, delivery: Selectable<Tables["stockMovements"]>) {
	await sql`
		update supply_items set unit_cost = ${delivery.costBefore}
		where id = ${delivery.itemId} and unit_cost = ${delivery.unitCost} and not exists (
			select from stock_movements m
			where m.item_id = ${delivery.itemId} and m.id > ${delivery.id} and m.kind = 'delivery'
				and not ${isReversed})
	`.execute(db);
}

export const reversalHandler = handle(routes.reverseStockMovement, async (call) => {
	const { db, params, body } = call;
	const entry = db
		.selectFrom("stockMovements as m")
		.where((eb) => eb.and({ itemId: params.id, id: Number(body.movementId) }));
	const mistake = found(await entry.selectAll().executeTakeFirst(), "movement");
	const { itemId, kind, delta, unitCost } = mistake;
	if (!reversibleKinds.includes(kind)) {
		const instead =
			kind === "reversal"
				? "Enter the movement again."
				: "Release the request, or take a return on it.";
		throw conflict("not_reversible", `This entry can't be reversed. ${instead}`);
	}

	const request = mistake.requestId ? await lockRequest(call, mistake.requestId) : undefined;
	const item = await lockItem(db, itemId);
	if (await entry.select("id").where(isReversed).executeTakeFirst()) {
		throw conflict("already_reversed", "This entry has already been reversed.");
	}
	if (delta > item.stock) {
		throw conflict(
			"stock_dropped",
			`Reversing takes ${delta} out, and only ${item.stock} are in stock. Count the shelf instead.`,
		);
	}

	await moveStock(call, { kind: "reversal", request, note: body.reason, reversesId: mistake.id }, [
		{ itemId, delta: -delta, unitCost },
	]);
	if (request) await addToReturned(db, request.id, [{ itemId, qty: -delta, unitCost }]);
	if (kind === "delivery") await restoreCost(db, mistake);
	return readItem(db, itemId);
});
