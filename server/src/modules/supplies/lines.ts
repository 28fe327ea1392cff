import { type ItemQuantity, mergeLines } from "@purser/contract";
import { type RawBuilder, sql } from "kysely";

import { invalid, type OrgDb } from "../../platform";

export const selectLines = (db: OrgDb, requestId: string) =>
	db
		.selectFrom("supplyLines as line")
		.innerJoin("supplyItems as item", "item.id", "line.itemId")
		.select([
			"line.itemId",
			"line.position",
			"line.qty",
			"line.approvedQty",
			"line.handedQty",
			"line.returnedQty",
		])
		.select(["item.code", "item.name", "item.unit", "item.icon", "item.photoId"])
		.select(["item.shelf", "item.stock"])
		.select(
			sql<
				string | null
			>`case when line.approved_qty is null then item.unit_cost else line.unit_cost end`.as(
				"unitCost",
			),
		)
		.where("line.requestId", "=", requestId);

/** A request's lines in their own order. The items are locked in order of id, so none deadlock. */
export async function lockLines(db: OrgDb, requestId: string) {
	const lines = await selectLines(db, requestId)
		.orderBy("item.id")
		.forNoKeyUpdate("item")
		.execute();
	return lines.sort((one, other) => one.position - other.position);
}

export type Line = Awaited<ReturnType<typeof lockLines>>[number];

/** The quantities that a step was sent, by item. Each must be on the request and within its limit. */
export function quantitiesWithin(
	lines: readonly Line[],
	sent: readonly ItemQuantity[],
	limitOf: (line: Line) => number,
	advice: (limit: number) => string,
): Map<string, number> {
	const merged = mergeLines(sent);
	for (const { itemId, qty } of merged) {
		const field = `lines.${sent.findIndex((each) => each.itemId === itemId)}`;
		const line = lines.find((each) => each.itemId === itemId);
		if (!line) throw invalid({ [`${field}.itemId`]: "This item is not on the request." });
		if (qty > limitOf(line)) {
			throw invalid({ [`${field}.qty`]: `${line.name}: ${advice(limitOf(line))}` });
		}
	}
	return new Map(merged.map(({ itemId, qty }) => [itemId, qty]));
}

/** Updates a request's lines at once. The assignments read each line's values from `given`. */
export async function updateLines(
	db: OrgDb,
	requestId: string,
	assignments: RawBuilder<unknown>,
	given: readonly Pick<Line, "itemId" | "qty" | "unitCost">[],
): Promise<void> {
	await sql`
		update supply_lines line set ${assignments}
		from unnest(
			${given.map((line) => line.itemId)}::uuid[],
			${given.map((line) => line.qty)}::int[],
			${given.map((line) => line.unitCost)}::numeric[]
		) given (item_id, qty, unit_cost)
		where line.request_id = ${requestId} and line.item_id = given.item_id
	`.execute(db);
}
