import { actsAs, type CarLeg, type Home, legsAsDriven, mergeLegs } from "@purser/contract";
import { sql } from "kysely";

import { type MemberContext, type Slots, statement } from "../../platform";
import { getNextMidnight } from "../../platform/next-midnight";
import { isRider, needsCar, selectCarRequests } from "./car-request";
import { isOpenRide } from "./rides";

const rowCount = sql<number>`count(*)`.as("count");

const selectNextCar = statement((db, { memberId, now }: Slots<{ memberId: string; now: Date }>) =>
	selectCarRequests(db)
		.innerJoin("rides as ride", "ride.id", "car.rideId")
		.select([
			"r.id as requestId",
			"car.legs",
			sql<string>`(select plate from vehicles where id = ride.vehicle_id)`.as("plate"),
			sql<string>`(select name from members where id = ride.driver_id)`.as("driverName"),
			sql<CarLeg[][]>`(select json_agg(legs) from car_requests where ride_id = ride.id)`.as(
				"legsByRequest",
			),
		])
		.where(isRider(memberId))
		.where(sql<boolean>`r.kind = 'car' and r.status = 'dispatched' and car.back_by > ${now}`)
		.where(sql<boolean>`r.starts_at < ${now}::timestamptz + interval '24 hours'`)
		.orderBy("r.startsAt")
		.limit(sql.lit(1)),
);

const countDriverJobs = statement(
	(db, { driverId, until }: Slots<{ driverId: string; until: Date }>) =>
		db
			.selectFrom("rides as ride")
			.select([
				rowCount,
				sql<string | null>`min(starts_at)`.as("nextAt"),
				sql<boolean>`bool_or(status = 'inProgress') is true`.as("underWay"),
			])
			.where("driverId", "=", driverId)
			.where(sql<boolean>`${isOpenRide} and (starts_at < ${until} or status = 'inProgress')`),
);

const countRequestsToDispatch = statement((db) =>
	db.selectFrom("requests as r").select(rowCount).where(needsCar),
);

async function readNextCar({ db, actor, now }: MemberContext): Promise<Home["nextCar"]> {
	const [row] = await selectNextCar(db, { memberId: actor.id, now });
	if (!row) return undefined;
	const { legs, legsByRequest, ...car } = row;
	const [firstLeg] = legsAsDriven(legs, mergeLegs(legsByRequest));
	return firstLeg && { ...car, at: firstLeg.at };
}

export async function readCarsHome(context: MemberContext): Promise<Home> {
	const { db, actor } = context;
	const home: Home = { nextCar: await readNextCar(context) };
	if (actsAs(actor, "driver")) {
		const until = getNextMidnight(context);
		[home.driverJobs] = await countDriverJobs(db, { driverId: actor.id, until });
	}
	if (actsAs(actor, "dispatcher")) {
		const [queue] = await countRequestsToDispatch(db, {});
		home.carsToDispatch = queue?.count;
	}
	return home;
}
