import { daysAfter, routes, stockHistoryDays } from "@purser/contract";
import { sql } from "kysely";

import { handle, instantAt, type OrgContext, type OrgDb, paginate, getToday } from "../../platform";
import { readItem } from "./items";

export const selectMovements = (db: OrgDb, itemId: string) =>
	db
		.selectFrom("stockMovements as m")
		.leftJoin("members as actor", "actor.id", "m.actorId")
		.leftJoin("members as recipient", "recipient.id", "m.recipientId")
		.leftJoin("requests as r", "r.id", "m.requestId")
		.select([
			sql<string>`m.id::text`.as("id"),
			"m.kind",
			"m.delta",
			"m.pickupDelta",
			"m.stockAfter",
		])
		.select(["m.unitCost", "m.note", "m.at", "m.requestId", "r.number as requestNumber"])
		.select([
			"actor.name as actorName",
			"recipient.name as recipientName",
			isReversed.as("reversed"),
		])
		.where("m.itemId", "=", itemId);

/** Whether a later entry has undone `stock_movements as m`. */
export const isReversed = sql<boolean>`(select count(*) > 0 from stock_movements where reverses_id = m.id)`;

async function closingStock(context: OrgContext, itemId: string) {
	const { db, org } = context;
	const today = getToday(context);
	const days = Array.from({ length: stockHistoryDays }, (_, n) =>
		daysAfter(today, n + 1 - stockHistoryDays),
	);
	const starts = days.map((day) => instantAt(org, day));
	const ledger = db.selectFrom("stockMovements").where("itemId", "=", itemId);
	// Read backwards from the newest entry, so that older years cost nothing.
	const before = await ledger
		.select(["id", "stockAfter"])
		.where("at", "<", sql<string>`${starts[0]}`)
		.orderBy("id", "desc")
		.limit(1)
		.executeTakeFirst();
	const changes = await ledger
		.select([
			sql<number>`greatest(width_bucket(at, ${starts}::timestamptz[]) - 1, 0)`.as("dayIndex"),
			sql<number>`sum(delta)`.as("delta"),
		])
		.where("id", ">", before?.id ?? 0)
		.groupBy("dayIndex")
		.execute();

	let stock = before?.stockAfter ?? 0;
	return days.map((day, index) => {
		stock += changes.find(({ dayIndex }) => dayIndex === index)?.delta ?? 0;
		return { day, stock };
	});
}

export const movementHandlers = [
	handle(routes.listStockMovements, async ({ db, params, query }) => {
		const item = await readItem(db, params.id);
		return paginate(selectMovements(db, item.id), query, ["m.id", "m.id"], "desc");
	}),
	handle(routes.getStockHistory, async (call) => {
		const item = await readItem(call.db, call.params.id);
		return { days: await closingStock(call, item.id) };
	}),
];
