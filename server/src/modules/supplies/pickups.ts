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

// Each is spelled as its index on requests is.
const views = {
	waiting: sql<boolean>`r.kind = 'supply' and r.waiting and r.status = 'approved'`,
	collected: sql<boolean>`r.kind = 'supply' and not r.waiting and r.status = 'completed'`,
};

type PickupQuery = QueryOf<Routes["listSupplyPickups"]>;

/** By default, every request whose goods wait on the shelf. */
export function selectPickups(db: OrgDb, { view = "waiting", itemId }: Partial<PickupQuery> = {}) {
	const pickups = selectRequests(db).where(views[view]);
	if (!itemId) return pickups;
	return pickups.where(sql<boolean>`exists (
		select from supply_lines
		where request_id = r.id and item_id = ${itemId} and coalesce(handed_qty, approved_qty) > 0)`);
}

const since = sql<string>`(
	select min(at) from request_events where request_id = r.id and status = r.status)`.as("since");

const goods = sql<SupplyPickup["lines"]>`(
	select json_agg(json_build_object(
		'itemId', item.id, 'name', item.name, 'unit', item.unit, 'shelf', item.shelf,
		'qty', coalesce(handed_qty, approved_qty)
	) order by line.position)
	from supply_lines line join supply_items item on item.id = line.item_id
	where line.request_id = r.id and coalesce(handed_qty, approved_qty) > 0)`.as("lines");

async function listPickups(db: OrgDb, query: PickupQuery) {
	const matching = selectPickups(db, query)
		.select([since, goods])
		.where((eb) =>
			eb.or([matchesSearch("r.search", query.q), matchesSearch("requester.search", query.q)]),
		);
	const direction = query.view === "waiting" ? "asc" : "desc";
	const { items, nextCursor } = await paginate(matching, query, ["r.createdAt", "r.id"], direction);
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
