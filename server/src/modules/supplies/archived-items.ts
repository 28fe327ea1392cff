import { routes } from "@purser/contract";
import { sql } from "kysely";

import { conflict, found, handle, matchesSearch, type OrgDb, paginate } from "../../platform";
import { readItem, selectItem, selectListedItems } from "./items";

async function restoreItem(db: OrgDb, id: string) {
	const item = found(await selectItem(db, id).executeTakeFirst(), "item");
	// The unique indexes enforce this too, but can't name the other item.
	const conflictingItem = await selectListedItems(db)
		.select(["name", "code", "codeKey"])
		.where("id", "!=", id)
		.where((eb) => eb("codeKey", "=", item.codeKey).or("barcode", "=", item.barcode))
		.executeTakeFirst();
	if (conflictingItem) {
		const { name, code, codeKey } = conflictingItem;
		const field = codeKey === item.codeKey ? "code" : "barcode";
		throw conflict("taken", `${name} (${code}) now has this ${field}. Change it there first.`);
	}
	await db.updateTable("supplyItems").set({ archived: false }).where("id", "=", id).execute();
	return readItem(db, id);
}

export const archivedItemHandlers = [
	handle(routes.listArchivedSupplyItems, ({ db, query }) => {
		const items = db
			.selectFrom("supplyItems")
			.selectAll()
			.where(sql<boolean>`archived`)
			.where(matchesSearch("search", query.q));
		return paginate(items, query, ["search", "id"]);
	}),
	handle(routes.restoreSupplyItem, ({ db, params }) => restoreItem(db, params.id)),
];
