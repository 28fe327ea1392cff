import type { OrgDb } from "../../platform";

export const selectLines = (db: OrgDb, requestId: string) =>
	db
		.selectFrom("supplyLines as line")
		.innerJoin("supplyItems as item", "item.id", "line.itemId")
		.select(["line.itemId", "line.position", "line.qty", "line.approvedQty"])
		.select(["item.code", "item.name", "item.unit", "item.icon", "item.stock"])
		.where("line.requestId", "=", requestId);

/** A request's lines in their own order. The items are locked in order of id, so none deadlock. */
export async function lockLines(db: OrgDb, requestId: string) {
	const lines = await selectLines(db, requestId)
		.orderBy("item.id")
		.forNoKeyUpdate("item")
		.execute();
	return lines.sort((one, other) => one.position - other.position);
}
