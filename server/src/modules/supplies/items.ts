import type { Org, SupplyItem } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	exactAmount,
	found,
	hideFromPlanner,
	type OrgDb,
	type ValueOrSlot,
} from "../../platform";

export const selectItem = (db: OrgDb, id: string) =>
	db.selectFrom("supplyItems").selectAll().where("id", "=", id);

export const selectListedItems = (db: OrgDb) =>
	db.selectFrom("supplyItems").where(sql<boolean>`not archived`);

/** In order of id, which is the order to lock them in. */
export const selectItems = (db: OrgDb, ids: ValueOrSlot<readonly string[]>) =>
	db
		.selectFrom("supplyItems")
		.where("id", "=", sql<string>`any (${hideFromPlanner(ids, "uuid[]")})`)
		.orderBy("id");

export async function readItem(db: OrgDb, id: string): Promise<SupplyItem> {
	return found(await selectItem(db, id).executeTakeFirst(), "item");
}

/** An item whose stock is about to change. */
export async function lockItem(db: OrgDb, id: string): Promise<SupplyItem> {
	const item = found(await selectItem(db, id).forNoKeyUpdate().executeTakeFirst(), "item");
	if (item.archived) throw conflict("archived", `${item.name} is no longer in the catalog.`);
	return item;
}

/** A cost that is cleared or left out stays so. */
export const exactCost = (org: Org, cost: string | null | undefined, field = "unitCost") =>
	cost && exactAmount(org, cost, field);
