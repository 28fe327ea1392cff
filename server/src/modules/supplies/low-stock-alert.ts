import type { SupplyItem } from "@purser/contract";

import type { OrgContext } from "../../platform";
import { notify } from "../notifications";
import { holdersOf } from "../people";

export type LowItem = Pick<SupplyItem, "name" | "unit" | "stock" | "reorderLevel">;

const maxItemsNamed = 20;

/** One message for all the items that have just fallen to their reorder level. */
export async function alertLowStock(context: OrgContext, items: readonly LowItem[]): Promise<void> {
	const [first] = items;
	if (!first) return;
	const lines = items
		.slice(0, maxItemsNamed)
		.map(
			({ name, unit, stock, reorderLevel }) =>
				`${name} (${unit}): ${stock} in stock, reorder at ${reorderLevel}.`,
		);
	const storekeepers = holdersOf(context.db, "storekeeper");
	const adminsInTheirPlace = holdersOf(context.db, "admin").where((eb) =>
		eb.not(eb.exists(storekeepers)),
	);
	// Sent as the server's own doing, since whoever took the stock may not have seen the level.
	await notify(
		{ ...context, actor: null },
		{
			topic: "lowStock",
			to: storekeepers.union(adminsInTheirPlace),
			subject:
				items.length === 1
					? `${first.name} is running low`
					: `${items.length} items are running low`,
			text: [...lines, "", "Storeroom → Low stock lists everything to order."].join("\n"),
		},
	);
}
