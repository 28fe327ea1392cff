import {
	actsAs,
	type Home,
	inShelfOrder,
	type QueryOf,
	type Routes,
	routes,
	type SupplyPickup,
} from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	handle,
	matchesSearch,
	type MemberContext,
	type OrgDb,
	paginate,
	Refusal,
	tidyCode,
} from "../../platform";
import { selectRequests } from "../requests";

const pickupsOnHome = 3;

/** Requests whose goods wait on the shelf: all of them, or those that hold some of one item. */
export function selectPickups(db: OrgDb, itemId?: string) {
	const pickups = selectRequests(db).where(
		sql<boolean>`r.waiting and r.kind = 'supply' and r.status = 'approved'`,
	);
	if (!itemId) return pickups;
	return pickups.where(sql<boolean>`exists (
		select from supply_lines where request_id = r.id and item_id = ${itemId} and approved_qty > 0)`);
}

const approvedAt = sql<string>`(
	select at from request_events where request_id = r.id and action = 'approve')`.as("approvedAt");

const approvedLines = sql<SupplyPickup["lines"]>`(
	select json_agg(json_build_object(
		'itemId', item.id, 'name', item.name, 'unit', item.unit, 'shelf', item.shelf, 'qty', line.approved_qty
	) order by line.position)
	from supply_lines line join supply_items item on item.id = line.item_id
	where line.request_id = r.id and line.approved_qty > 0)`.as("lines");

async function listPickups(db: OrgDb, query: QueryOf<Routes["listSupplyPickups"]>) {
	const matching = selectPickups(db, query.itemId)
		.select([approvedAt, approvedLines])
		.where((eb) =>
			eb.or([matchesSearch("r.search", query.q), matchesSearch("requester.search", query.q)]),
		);
	const { items, nextCursor } = await paginate(matching, query, ["r.createdAt", "r.id"]);
	return {
		items: items.map((pickup) => ({ ...pickup, lines: inShelfOrder(pickup.lines) })),
		nextCursor,
	};
}

async function findPickup(db: OrgDb, code: string) {
	const request = await selectRequests(db)
		.innerJoin("supplyRequests as own", "own.requestId", "r.id")
		.where("own.pickupCode", "=", tidyCode(code))
		.executeTakeFirst();
	if (!request) throw new Refusal(404, "not_found", "No request has this pickup code.");
	if (request.status === "approved") return request;
	const why =
		request.status === "completed" ? "has already been picked up" : "is not waiting for pickup";
	throw conflict("wrong_status", `${request.number} ${why}.`);
}

export async function pickupsAtHome({ db, actor }: MemberContext): Promise<Home> {
	const readyForPickup = await selectPickups(db)
		.where("r.requesterId", "=", actor.id)
		.orderBy("r.createdAt")
		.limit(pickupsOnHome)
		.execute();
	if (!actsAs(actor, "storekeeper")) return { readyForPickup };
	const { count } = await selectPickups(db)
		.clearSelect()
		.select(sql<number>`count(*)`.as("count"))
		.executeTakeFirstOrThrow();
	return { readyForPickup, pickupsWaiting: count };
}

export const pickupHandlers = [
	handle(routes.listSupplyPickups, ({ db, query }) => listPickups(db, query)),
	handle(routes.findSupplyPickup, ({ db, body }) => findPickup(db, body.code)),
];
