import type { PageQuery, StockMovement } from "@purser/contract";
import { sql } from "kysely";

import { type OrgContext, type OrgDb, paginate } from "../../platform";

interface Cause {
	kind: StockMovement["kind"];
	requestId?: string;
}

interface Move {
	itemId: string;
	/** The change in stock. */
	delta: number;
	/** The change in what awaits pickup. */
	pickupDelta?: number;
}

/**
 * The only way that stock changes: each item's figures and its ledger entry, in one statement.
 * Takes one move per item. With several items, lock them in order of id first.
 */
export async function moveStock(
	{ db, actor, now }: OrgContext,
	cause: Cause,
	moves: readonly Move[],
): Promise<void> {
	const real = moves.filter((move) => move.delta !== 0 || move.pickupDelta);
	if (real.length === 0) return;
	await sql`
		with moved as (
			update supply_items item
			set stock = stock + move.delta, awaiting_pickup = awaiting_pickup + move.pickup_delta
			from unnest(
				${real.map((move) => move.itemId)}::uuid[],
				${real.map((move) => move.delta)}::int[],
				${real.map((move) => move.pickupDelta ?? 0)}::int[]
			) move (item_id, delta, pickup_delta)
			where item.id = move.item_id
			returning move.*, item.stock)
		insert into stock_movements (item_id, delta, pickup_delta, stock_after, kind, request_id, actor_id, at)
		select *, ${cause.kind}, ${cause.requestId ?? null}, ${actor?.id ?? null}, ${now} from moved
	`.execute(db);
}

export function listMovements(db: OrgDb, itemId: string, query: PageQuery) {
	const movements = db
		.selectFrom("stockMovements as m")
		.leftJoin("members as actor", "actor.id", "m.actorId")
		.leftJoin("requests as r", "r.id", "m.requestId")
		.select([sql<string>`m.id::text`.as("id"), "m.kind", "m.delta", "m.stockAfter", "m.at"])
		.select(["m.requestId", "r.number as requestNumber", "actor.name as actorName"])
		.where("m.itemId", "=", itemId);
	return paginate(movements, query, ["m.id", "m.id"], "desc");
}
