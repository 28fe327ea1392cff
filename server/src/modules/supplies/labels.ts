import { routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, matchesSearch, paginate } from "../../platform";
import { selectListedItems } from "./items";

/** U+FFFF sorts after all text, which puts items without a shelf last. */
const place = sql<string>`(coalesce(shelf, chr(65535)) || ' ' || name) collate shelf_order`;

export const labelHandler = handle(routes.listShelfLabels, ({ db, query }) => {
	const items = selectListedItems(db)
		.select(["id", "code", "name", "unit", "shelf", place.as("place")])
		.where((eb) =>
			eb.or([
				matchesSearch("search", query.q),
				sql<boolean>`starts_with(lower(shelf), lower(${query.q ?? ""} collate shelf_order))`,
			]),
		);
	return paginate(db.selectFrom(items.as("label")).selectAll(), query, ["place", "id"]);
});
