import { type BusRoute, type Named, type RunKey, weekdayOf } from "@purser/contract";
import { sql } from "kysely";

import {
	forbidden,
	found,
	type MemberContext,
	type OrgDb,
	type Slots,
	statement,
} from "../../platform";

const selectRoutes = (db: OrgDb) =>
	db
		.selectFrom("busRoutes as r")
		.select([
			"r.id",
			"r.name",
			"r.stops",
			"r.departures",
			"r.runningDays",
			"r.capacity",
			"r.archived",
		])
		.select(
			sql<Named[]>`to_json(array(
				select json_build_object('id', m.id, 'name', m.name)
				from bus_drivers d join members m on m.id = d.driver_id
				where d.route_id = r.id and 'driver' = any (m.roles) order by m.search))`.as("drivers"),
		);

export const selectActiveRoutes = (db: OrgDb) => selectRoutes(db).where("r.archived", "=", false);

const selectRouteById = statement((db, { id }: Slots<{ id: string }>) =>
	selectRoutes(db).where("r.id", "=", id),
);

export async function readRoute(db: OrgDb, id: string): Promise<BusRoute> {
	const [route] = await selectRouteById(db, { id });
	return found(route, "route");
}

/** Whatever adds a booking, closes a run or changes the timetable takes this lock first. */
export async function lockRoute(db: OrgDb, id: string): Promise<BusRoute> {
	const locking = selectActiveRoutes(db).where("r.id", "=", id).forNoKeyUpdate();
	return found(await locking.executeTakeFirst(), "route");
}

export const isTimetabled = (
	route: Pick<BusRoute, "departures" | "runningDays">,
	{ date, departure }: Omit<RunKey, "routeId">,
): boolean => route.runningDays.includes(weekdayOf(date)) && route.departures.includes(departure);

export const notThisRoutesDriver = () => forbidden("You aren't one of this route's drivers.");

export function requireRouteDriver({ actor }: MemberContext, route: BusRoute): void {
	if (!route.drivers.some(({ id }) => id === actor.id)) throw notThisRoutesDriver();
}
