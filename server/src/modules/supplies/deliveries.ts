import { type BodyOf, type Routes, routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, invalid, type OrgContext } from "../../platform";
import { exactCost, lockItem, readItem, selectItems } from "./items";
import { moveStock } from "./ledger";

type Delivery = BodyOf<Routes["receiveSupplyDelivery"]>;

/** Takes items that are locked already. The latest price paid becomes each one's unit cost. */
async function receive(context: OrgContext, { lines, reference }: Delivery) {
	await moveStock(
		context,
		{ kind: "delivery", note: reference },
		lines.map((line) => ({ ...line, delta: line.qty })),
	);
	const priced = lines.filter((line) => line.unitCost);
	if (priced.length === 0) return;
	await sql`
		update supply_items item set unit_cost = paid.unit_cost
		from unnest(${priced.map((line) => line.itemId)}::uuid[], ${priced.map((line) => line.unitCost)}::numeric[])
			paid (item_id, unit_cost)
		where item.id = paid.item_id
	`.execute(context.db);
}

async function receiveSeveral(context: OrgContext, delivery: Delivery) {
	const itemIds = delivery.lines.map((line) => line.itemId);
	const selected = selectItems(context.db, itemIds).selectAll();
	const items = await selected.forNoKeyUpdate().execute();
	const lines = delivery.lines.map((line, index) => {
		const item = items.find(({ id }) => id === line.itemId);
		const field = `lines.${index}`;
		if (!item || item.archived) {
			throw invalid({ [`${field}.itemId`]: `${item?.name ?? "This item"} is not in the catalog.` });
		}
		if (itemIds.indexOf(item.id) < index) {
			throw invalid({ [`${field}.itemId`]: `${item.name} is listed twice. Give it one line.` });
		}
		return { ...line, unitCost: exactCost(context.org, line.unitCost, `${field}.unitCost`) };
	});
	await receive(context, { ...delivery, lines });
	return { items: await selected.execute() };
}

export const deliveryHandlers = [
	handle(routes.receiveSupplyItem, async (call) => {
		const { qty, unitCost, reference } = call.body;
		const { id } = await lockItem(call.db, call.params.id);
		await receive(call, {
			reference,
			lines: [{ itemId: id, qty, unitCost: exactCost(call.org, unitCost) }],
		});
		return readItem(call.db, id);
	}),
	handle(routes.receiveSupplyDelivery, (call) => receiveSeveral(call, call.body)),
];
