import { routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, type OrgDb, paginate } from "../../platform";
import { selectListedItems } from "./items";

/** A shelf match takes precedence: “B” means aisle B, not every name that contains a “b”. */
async function buildSearchCondition(db: OrgDb, searchText: string | undefined) {
	if (!searchText) return sql<boolean>`true`;
	// U+FFFF sorts after all text. In the numeric collation, A1 covers A1-3 but not A10.
	const matchesShelf = sql<boolean>`shelf_key between ${searchText} and ${`${searchText}\uFFFF`}`;
	const itemOnShelf = await selectListedItems(db)
		.select("id")
		.where(matchesShelf)
		.orderBy("shelfKey")
		.limit(1)
		.executeTakeFirst();
	if (itemOnShelf) return matchesShelf;
	return sql<boolean>`id = any (array(
		select id from search_supply_items(
			patterns => search_patterns(${searchText}), only_category => null, only_ids => null,
			after_search => null, after_id => null, page_size => null)))`;
}

export const shelfListHandler = handle(routes.listSupplyItemsByShelf, async ({ db, query }) => {
	const items = selectListedItems(db)
		.selectAll()
		.where(await buildSearchCondition(db, query.q));
	return paginate(items, query, ["shelfKey", "id"]);
});
