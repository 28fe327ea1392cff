import { canShareRide, type DispatchObstacle, type DispatchOptions } from "@purser/contract";
import { sql } from "kysely";

import type { OrgContext } from "../../platform";
import { holdersOf } from "../people";
import type { CarRequestRecord } from "./car-request";
import { isOpenRide, readRides, selectRides } from "./rides";
import { selectVehicles } from "./vehicles";

/** What a vehicle and a driver must be found for. */
interface Need {
	startsAt: string;
	endsAt: string;
	passengers: number;
	/** The ride that gets them. Without one, a new ride is made. */
	rideId?: string;
}

export function needOf(request: CarRequestRecord, alone = false): Need {
	const { ride, startsAt, backBy, passengers } = request;
	const keepsRide = ride && !(alone && ride.requests.length > 1);
	return keepsRide ? { ...ride, rideId: ride.id } : { startsAt, endsAt: backBy, passengers };
}

/** A ride under way holds its vehicle and driver now, even if it started early or is running late. */
function ridesInTheWay({ db, now }: OrgContext, need: Need) {
	const heldNow = sql`case when ride.status = 'inProgress' then ${now}::timestamptz end`;
	return db
		.selectFrom("rides as ride")
		.select(["vehicleId", "driverId", "startsAt as from", "endsAt as to"])
		.select([
			sql.lit("busy" as const).as("reason"),
			sql<string>`(
				select min(number) from car_requests join requests on requests.id = request_id
				where ride_id = ride.id)`.as("number"),
		])
		.where(isOpenRide)
		.where("ride.id", "is distinct from", need.rideId ?? null)
		.where(sql`least(ride.starts_at, ${heldNow})`, "<", need.endsAt)
		.where(sql`greatest(ride.ends_at, ${heldNow})`, ">", need.startsAt)
		.orderBy("ride.startsAt")
		.execute();
}

const freeFirst = <Option extends { obstacle: DispatchObstacle | null }>(options: Option[]) =>
	options.toSorted((a, b) => Number(!!a.obstacle) - Number(!!b.obstacle));

/** `filter` narrows the result to one vehicle and one driver, for checking an assignment. */
export async function crewOptions(
	context: OrgContext,
	need: Need,
	filter: { vehicleId?: string; driverId?: string } = {},
): Promise<Pick<DispatchOptions, "vehicles" | "drivers">> {
	const { db } = context;
	const rides = await ridesInTheWay(context, need);
	const vehicles = await selectVehicles(db)
		.where((eb) => eb.and({ "vehicle.id": filter.vehicleId }))
		.orderBy("seats")
		.orderBy("search")
		.execute();
	const drivers = await holdersOf(db, "driver")
		.select("name")
		.where((eb) => eb.and({ "holder.id": filter.driverId }))
		.orderBy("search")
		.execute();

	function obstacleOf({ id, status, seats }: (typeof vehicles)[number]): DispatchObstacle | null {
		if (status === "maintenance") return { reason: "maintenance" };
		if (seats < need.passengers) return { reason: "seats" };
		return rides.find(({ vehicleId }) => vehicleId === id) ?? null;
	}
	const otherJobOf = (id: string) => rides.find(({ driverId }) => driverId === id) ?? null;
	return {
		vehicles: freeFirst(vehicles.map((vehicle) => ({ ...vehicle, obstacle: obstacleOf(vehicle) }))),
		drivers: freeFirst(drivers.map((driver) => ({ ...driver, obstacle: otherJobOf(driver.id) }))),
	};
}

/** Planned rides on which every request opted in and goes this request's way. */
export async function carpoolsFor({ db }: OrgContext, request: CarRequestRecord) {
	if (!request.carpool) return [];
	const rides = await readRides(
		selectRides(db)
			.where(isOpenRide)
			.where("ride.status", "=", "planned")
			.where("ride.id", "is distinct from", request.rideId)
			.where("ride.startsAt", "<", request.backBy)
			.where("ride.endsAt", ">", request.startsAt)
			.orderBy("ride.startsAt"),
	);
	return rides.filter(({ requests }) =>
		requests.every(({ carpool, legs }) => carpool && canShareRide(legs, request.legs)),
	);
}
