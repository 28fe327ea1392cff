import {
	type CarLeg,
	mergeLegs,
	type Named,
	type QueryOf,
	type Ride,
	type Routes,
	type Vehicle,
} from "@purser/contract";
import { type InferResult, sql } from "kysely";

import { type OrgDb, paginate } from "../../platform";

type RequestOnRide = Ride["requests"][number] & { legs: CarLeg[]; carpool: boolean };

const requestsOnRide = sql<RequestOnRide[]>`(
	select json_agg(json_build_object(
		'id', r.id, 'number', r.number, 'purpose', r.title,
		'passengers', car.passengers, 'legs', car.legs, 'carpool', car.carpool,
		'requesterName', (select name from members where id = r.requester_id),
		'coRiderNames', array(
			select name from co_riders join members on members.id = member_id
			where request_id = r.id order by members.search)
	) order by r.starts_at, r.id)
	from car_requests car join requests r on r.id = car.request_id
	where car.ride_id = ride.id)`;

const hitch = sql<Ride["hitch"]>`case
	when ride.status <> 'planned' then null
	when vehicle.status = 'maintenance' then 'maintenance'
	when 'driver' <> all (driver.roles) then 'noDriver' end`;

/** Spelled as the partial indexes spell it. */
export const isOpenRide = sql<boolean>`ride.status <> 'completed'`;

export const selectRides = (db: OrgDb) =>
	db
		.selectFrom("rides as ride")
		.innerJoin("fleet as vehicle", "vehicle.id", "ride.vehicleId")
		.innerJoin("members as driver", "driver.id", "ride.driverId")
		.select(["ride.id", "ride.status", "ride.startsAt", "ride.endsAt"])
		.select([
			sql<Vehicle>`to_json(vehicle)`.as("vehicle"),
			sql<Named>`json_build_object('id', driver.id, 'name', driver.name)`.as("driver"),
			requestsOnRide.as("requests"),
			hitch.as("hitch"),
		]);

type RideQuery = ReturnType<typeof selectRides>;

const withTotals = (ride: InferResult<RideQuery>[number]) => ({
	...ride,
	legs: mergeLegs(ride.requests.map(({ legs }) => legs)),
	passengers: ride.requests.reduce((sum, { passengers }) => sum + passengers, 0),
});
export type RideRecord = ReturnType<typeof withTotals>;

export const readRides = async (query: RideQuery) => (await query.execute()).map(withTotals);

export async function rideOf(db: OrgDb, requestId: string): Promise<RideRecord | undefined> {
	const rideId = db.selectFrom("carRequests").select("rideId").where("requestId", "=", requestId);
	return (await readRides(selectRides(db).where("ride.id", "=", rideId)))[0];
}

export async function listRides(db: OrgDb, query: QueryOf<Routes["listRides"]>, driverId?: string) {
	const open = query.view === "open";
	const matching = selectRides(db)
		.where((eb) => (open ? isOpenRide : eb.not(isOpenRide)))
		.where((eb) => eb.and({ "ride.driverId": driverId }));
	const page = await paginate(matching, query, ["ride.startsAt", "ride.id"], open ? "asc" : "desc");
	return { ...page, items: page.items.map(withTotals) };
}
