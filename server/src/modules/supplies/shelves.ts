import { routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, matchesSearch, type OrgDb, paginate } from "../../platform";
import { selectListedItems } from "./items";

/** A shelf prefix takes precedence: “B” means aisle B, not every name that contains a “b”. */
async function buildSearchCondition(db: OrgDb, searchText: string | undefined) {
	if (!searchText) return sql<boolean>`true`;
	const matchesShelf = sql<boolean>`starts_with(lower(shelf), (select lower(${searchText} collate shelf_order)))`;
	const itemOnShelf = await selectListedItems(db)
		.select("id")
		.where(matchesShelf)
		.limit(1)
		.executeTakeFirst();
	return itemOnShelf ? matchesShelf : matchesSearch("search", searchText);
}

export const shelfListHandler = handle(routes.listSupplyItemsByShelf, async ({ db, query }) => {
	const items = selectListedItems(db)
		.selectAll()
		.where(await buildSearchCondition(db, query.q));
	return paginate(items, query, ["shelfKey", "id"]);
});
