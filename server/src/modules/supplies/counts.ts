import { onShelf, routes, stockAfterCount, type SupplyItem } from "@purser/contract";
import { sql } from "kysely";

import { conflict, handle, type OrgDb } from "../../platform";
import { lockItem, readItem } from "./items";
import { type Move, moveStock } from "./ledger";
import { selectMovements } from "./movements";
import { selectPickups } from "./pickups";

type Counted = Pick<SupplyItem, "id" | "stock" | "awaitingPickup">;

const maxRequestsNamed = 5;

/** Why a count of the shelf can't be recorded, if it can't. */
export function countProblem(item: Counted, counted: number): string | undefined {
	if (stockAfterCount(item, counted) >= 0) return undefined;
	return `A count of ${counted} is below the ${item.awaitingPickup} awaiting pickup.`;
}

/** The move that brings an item in line with a count. `moveStock` skips one that changes nothing. */
export const countMove = (item: Counted, counted: number): Move => ({
	itemId: item.id,
	delta: counted - onShelf(item),
});

async function shelfMoved(db: OrgDb, item: SupplyItem, expected: number) {
	const latest = await selectMovements(db, item.id)
		.where(sql<boolean>`m.delta + m.pickup_delta <> 0`)
		.orderBy("m.id", "desc")
		.limit(1)
		.executeTakeFirst();
	const cause = [latest?.kind, latest?.requestNumber, latest?.actorName].filter(Boolean).join(", ");
	return conflict(
		"shelf_moved",
		`The shelf figure went from ${expected} to ${onShelf(item)} while you counted${cause && ` (${cause})`}. Count again.`,
	);
}

async function belowAwaitingPickup(db: OrgDb, item: SupplyItem, problem: string) {
	const waiting = await selectPickups(db, { itemId: item.id })
		.orderBy("r.createdAt")
		.limit(maxRequestsNamed + 1)
		.execute();
	const numbers = waiting.map(({ number }, index) =>
		index < maxRequestsNamed ? number : "others",
	);
	return conflict(
		"below_awaiting_pickup",
		`${problem} First release or hand over fewer on ${numbers.join(", ")}.`,
	);
}

export const countHandler = handle(routes.countSupplyItem, async (call) => {
	const { db, params, body } = call;
	const item = await lockItem(db, params.id);
	if (body.expected !== onShelf(item)) throw await shelfMoved(db, item, body.expected);
	const problem = countProblem(item, body.counted);
	if (problem) throw await belowAwaitingPickup(db, item, problem);
	await moveStock(call, { kind: "count", note: body.reason }, [countMove(item, body.counted)]);
	return readItem(db, item.id);
});
