import { actsAs, daysAfter, type Home } from "@purser/contract";
import { addHours } from "date-fns";
import { sql } from "kysely";

import { instantAt, type MemberContext, todayIn } from "../../platform";
import { describeCarRequest, isCoRider, selectCarRequests } from "./car-request";
import { isOpenRide } from "./rides";

export const needsCar = sql<boolean>`r.waiting and r.kind = 'car' and r.status = 'approved'`;

const count = sql<number>`count(*)`.as("count");

async function nextCarOf(context: MemberContext): Promise<Home["nextCar"]> {
	const { db, actor, now } = context;
	const next = await selectCarRequests(db)
		.select("r.id")
		.where((eb) => eb.or([eb("r.requesterId", "=", actor.id), isCoRider(actor.id)]))
		.where(sql<boolean>`r.status = 'dispatched'`)
		.where(sql<boolean>`car.back_by > ${now} and r.starts_at < ${addHours(now, 24)}`)
		.orderBy("r.startsAt")
		.limit(1)
		.executeTakeFirst();
	const ride = next && (await describeCarRequest(context, next)).ride;
	if (!next || !ride?.legs[0]) return undefined;
	return {
		requestId: next.id,
		at: ride.legs[0].at,
		plate: ride.vehicle.plate,
		driverName: ride.driver.name,
	};
}

function jobsOf(context: MemberContext) {
	const midnight = instantAt(context.org, daysAfter(todayIn(context), 1));
	return context.db
		.selectFrom("rides as ride")
		.select([
			count,
			sql<string | null>`min(starts_at)`.as("nextAt"),
			sql<boolean>`bool_or(status = 'inProgress') is true`.as("underWay"),
		])
		.where("driverId", "=", context.actor.id)
		.where(sql<boolean>`${isOpenRide} and (starts_at < ${midnight} or status = 'inProgress')`)
		.executeTakeFirstOrThrow();
}

export async function carsOnHome(context: MemberContext): Promise<Home> {
	const { db, actor } = context;
	const home: Home = { nextCar: await nextCarOf(context) };
	if (actsAs(actor, "driver")) home.driverJobs = await jobsOf(context);
	if (actsAs(actor, "dispatcher")) {
		const waiting = db.selectFrom("requests as r").select(count).where(needsCar);
		home.carsToDispatch = (await waiting.executeTakeFirstOrThrow()).count;
	}
	return home;
}
