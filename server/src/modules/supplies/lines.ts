import { type ItemQuantity, mergeLines } from "@purser/contract";
import { type RawBuilder, sql } from "kysely";

import { invalid, type OrgDb, type Slots, statement, type ValueOrSlot } from "../../platform";

export const selectLines = (db: OrgDb, requestId: ValueOrSlot<string>) =>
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

const selectLinesForUpdate = statement((db, { requestId }: Slots<{ requestId: string }>) =>
	selectLines(db, requestId).orderBy("item.id").forNoKeyUpdate("item"),
);

/** A request's lines in their own order. The items are locked in order of id, so none deadlock. */
export async function lockLines(db: OrgDb, requestId: string) {
	const lines = await selectLinesForUpdate(db, { requestId });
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

interface LineValues {
	requestId: string;
	itemIds: string[];
	quantities: number[];
	unitCosts: (string | null)[];
}

/** Defines an update of several lines of a request. `assignments` read each line's values from `given`. */
export function defineLineUpdate(assignments: RawBuilder<unknown>) {
	const updateLines = statement(
		(_db, { requestId, itemIds, quantities, unitCosts }: Slots<LineValues>) => sql`
			update supply_lines line set ${assignments}
			from unnest(${itemIds}::uuid[], ${quantities}::int[], ${unitCosts}::numeric[]) given (item_id, qty, unit_cost)
			where line.request_id = ${requestId} and line.item_id = given.item_id`,
	);
	return (
		db: OrgDb,
		requestId: string,
		lines: readonly Pick<Line, "itemId" | "qty" | "unitCost">[],
	) =>
		updateLines(db, {
			requestId,
			itemIds: lines.map((line) => line.itemId),
			quantities: lines.map((line) => line.qty),
			unitCosts: lines.map((line) => line.unitCost),
		});
}
