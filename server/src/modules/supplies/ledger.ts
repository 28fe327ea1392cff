import type { StockMovement } from "@purser/contract";
import { sql } from "kysely";

import type { OrgContext } from "../../platform";
import type { RequestRecord } from "../requests";
import { alertLowStock, type LowItem } from "./low-stock-alert";

interface Cause {
	kind: StockMovement["kind"];
	request?: RequestRecord;
	note?: string | null;
	reversesId?: number;
}

export interface Move {
	itemId: string;
	/** The change in stock. */
	delta: number;
	/** The change in what awaits pickup. */
	pickupDelta?: number;
	/** A request's moves name their cost, or are unpriced. Others default to the item's. */
	unitCost?: string | null;
}

/**
 * The only way that stock changes: each item's figures and its ledger entry, in one statement
 * however many there are. Takes one move per item. With several items, lock them in order of id first.
 */
export async function moveStock(
	context: OrgContext,
	cause: Cause,
	moves: readonly Move[],
): Promise<void> {
	const { db, actor, now } = context;
	const { kind, request, note = null, reversesId = null } = cause;
	const real = moves.filter((move) => move.delta !== 0 || move.pickupDelta);
	if (real.length === 0) return;
	const { rows: nowLow } = await sql<LowItem>`
		with moved as (
			update supply_items item
			set stock = stock + move.delta, awaiting_pickup = awaiting_pickup + move.pickup_delta
			from unnest(
				${real.map((move) => move.itemId)}::uuid[],
				${real.map((move) => move.delta)}::int[],
				${real.map((move) => move.pickupDelta ?? 0)}::int[],
				${real.map((move) => move.unitCost ?? null)}::numeric[]
			) move (item_id, delta, pickup_delta, unit_cost)
			where item.id = move.item_id
			returning move.*, item.unit_cost as item_cost, stock, name, unit, reorder_level, archived),
		recorded as (
			insert into stock_movements (
				item_id, delta, pickup_delta, stock_after, unit_cost, cost_before,
				request_id, recipient_id, department_id, kind, note, reverses_id, actor_id, at)
			select item_id, delta, pickup_delta, stock,
				${request ? sql`unit_cost` : sql`coalesce(unit_cost, item_cost)`},
				${kind === "delivery" ? sql`item_cost` : sql`null`},
				${request?.id ?? null}, ${request?.requesterId ?? null}, ${request?.departmentId ?? null},
				${kind}, ${note}, ${reversesId}, ${actor?.id ?? null}, ${now}
			from moved)
		select name, unit, stock, reorder_level from moved
		where stock <= reorder_level and stock - delta > reorder_level and not archived
	`.execute(db);
	await alertLowStock(context, nowLow);
}
