import type { StockMovement } from "@purser/contract";
import { sql } from "kysely";

import { hideFromPlanner, type OrgContext, type Slots, statement } from "../../platform";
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

interface MovementValues {
	itemIds: string[];
	deltas: number[];
	pickupDeltas: number[];
	unitCosts: (string | null)[];
	kind: StockMovement["kind"];
	requestId: string | null;
	recipientId: string | null;
	departmentId: string | null;
	note: string | null;
	reversesId: number | null;
	actorId: string | null;
	now: Date;
}

/** Returns the items whose stock has just fallen to their reorder level. */
const applyMovements = statement(
	(_db, values: Slots<MovementValues>) => sql<LowItem>`
		with moved as (
			update supply_items item
			set stock = stock + move.delta, awaiting_pickup = awaiting_pickup + move.pickup_delta
			from unnest(
				${hideFromPlanner(values.itemIds, "uuid[]")},
				${values.deltas}::int[], ${values.pickupDeltas}::int[], ${values.unitCosts}::numeric[]
			) move (item_id, delta, pickup_delta, unit_cost)
			where item.id = move.item_id
			returning move.*, item.unit_cost as item_cost, stock, name, unit, reorder_level, archived),
		recorded as (
			insert into stock_movements (
				item_id, delta, pickup_delta, stock_after, unit_cost, cost_before,
				request_id, recipient_id, department_id, kind, note, reverses_id, actor_id, at)
			select item_id, delta, pickup_delta, stock,
				case when ${values.requestId}::uuid is null then coalesce(unit_cost, item_cost) else unit_cost end,
				case when ${values.kind} = 'delivery' then item_cost end,
				${values.requestId}, ${values.recipientId}, ${values.departmentId},
				${values.kind}, ${values.note}, ${values.reversesId}, ${values.actorId}, ${values.now}
			from moved)
		select name, unit, stock, reorder_level from moved
		where stock <= reorder_level and stock - delta > reorder_level and not archived`,
);

/**
 * The only way that an existing item's stock changes: each item's figures and its ledger entry, in one statement
 * however many there are. Takes one move per item. With several items, lock them in order of id first.
 */
export async function moveStock(
	context: OrgContext,
	cause: Cause,
	moves: readonly Move[],
): Promise<void> {
	const { db, actor, now } = context;
	const { kind, request, note = null, reversesId = null } = cause;
	const nonZeroMoves = moves.filter((move) => move.delta !== 0 || move.pickupDelta);
	if (nonZeroMoves.length === 0) return;
	const lowItems = await applyMovements(db, {
		itemIds: nonZeroMoves.map((move) => move.itemId),
		deltas: nonZeroMoves.map((move) => move.delta),
		pickupDeltas: nonZeroMoves.map((move) => move.pickupDelta ?? 0),
		unitCosts: nonZeroMoves.map((move) => move.unitCost ?? null),
		kind,
		requestId: request?.id ?? null,
		recipientId: request?.requesterId ?? null,
		departmentId: request?.departmentId ?? null,
		note,
		reversesId,
		actorId: actor?.id ?? null,
		now,
	});
	await alertLowStock(context, lowItems);
}
