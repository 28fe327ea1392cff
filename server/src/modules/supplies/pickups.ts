import {
	inShelfOrder,
	type QueryOf,
	type Routes,
	routes,
	type SupplyPickup,
	workflows,
} from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	handle,
	matchesSearch,
	type OrgDb,
	paginate,
	Refusal,
	tidyCode,
} from "../../platform";
import { selectRequests } from "../requests";

// Both repeat the predicate of a partial index on requests, so that the planner can use it.
export const isAwaitingPickup = sql<boolean>`r.kind = 'supply' and r.waiting and r.status = 'approved'`;
const isCollected = sql<boolean>`r.kind = 'supply' and not r.waiting and r.status = 'completed'`;

const maxRequesterCount = 100;

type PickupQuery = QueryOf<Routes["listSupplyPickups"]>;

/** By default, every request whose goods wait on the shelf. */
export function selectPickups(db: OrgDb, { view = "waiting", itemId }: Partial<PickupQuery> = {}) {
	const pickups = selectRequests(db).where(view === "waiting" ? isAwaitingPickup : isCollected);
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

/** Matches a request number, with or without its prefix and zeros, or else the requester's name. */
async function buildSearchCondition(db: OrgDb, searchText: string | undefined) {
	if (!searchText) return sql<boolean>`true`;
	const { prefix } = workflows.supply;
	const digits = new RegExp(`^(?:${prefix})?[- ]?0*(\\d+)$`, "i").exec(searchText)?.[1];
	if (digits) return sql<boolean>`r.number = ${`${prefix}-${digits.padStart(4, "0")}`}`;

	const requesters = await db
		.selectFrom("members")
		.select("id")
		.where(matchesSearch("search", searchText))
		.limit(maxRequesterCount + 1)
		.execute();
	// A common name fills a page from the newest requests. A rare one needs the requester index.
	return requesters.length > maxRequesterCount
		? matchesSearch("requester.search", searchText)
		: sql<boolean>`r.requester_id = any (${requesters.map(({ id }) => id)})`;
}

async function listPickups(db: OrgDb, query: PickupQuery) {
	const matching = selectPickups(db, query)
		.select([since, goods])
		.where(await buildSearchCondition(db, query.q));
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

export const pickupHandlers = [
	handle(routes.listSupplyPickups, ({ db, query }) => listPickups(db, query)),
	handle(routes.findSupplyPickup, ({ db, body }) => findPickup(db, body.code)),
];
