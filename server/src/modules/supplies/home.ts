import { actsAs, type Home, type RequestSummary } from "@purser/contract";
import { sql } from "kysely";

import { hideFromPlanner, type MemberContext, type Slots, statement } from "../../platform";
import { isAwaitingPickup } from "./pickups";

const maxPickupCount = 3;

interface HomeParameters {
	memberId: string;
	isStorekeeper: boolean;
	isAdmin: boolean;
}

interface HomeRow {
	pickups: Omit<RequestSummary, "requesterName">[];
	pickupsWaiting: number | null;
	catalogIsEmpty: boolean | null;
}

// PostgreSQL skips the subquery of a CASE branch that is not taken.
const selectHome = statement(
	(_db, { memberId, isStorekeeper, isAdmin }: Slots<HomeParameters>) => sql<HomeRow>`
		select
			array(
				select json_build_object(
					'id', id, 'kind', kind, 'number', number, 'status', status, 'title', title,
					'partCount', part_count, 'startsAt', null, 'requesterId', requester_id,
					'createdAt', iso(created_at))
				from requests r where requester_id = ${memberId} and ${isAwaitingPickup}
				order by created_at limit ${sql.lit(maxPickupCount)}
			) as pickups,
			case when ${hideFromPlanner(isStorekeeper, "boolean")} then (
				select count(*) from requests r where ${isAwaitingPickup}
			) end as pickups_waiting,
			case when ${hideFromPlanner(isAdmin, "boolean")} then not exists (
				select from supply_items where not archived
			) end as catalog_is_empty`,
);

export async function getSuppliesHome({ db, actor }: MemberContext): Promise<Home> {
	const [row] = await selectHome(db, {
		memberId: actor.id,
		isStorekeeper: actsAs(actor, "storekeeper"),
		isAdmin: actsAs(actor, "admin"),
	});
	return {
		readyForPickup: row?.pickups.map((pickup) => ({ ...pickup, requesterName: actor.name })),
		pickupsWaiting: row?.pickupsWaiting ?? undefined,
		catalogIsEmpty: row?.catalogIsEmpty ?? undefined,
	};
}
