import { legsAsDriven, type Named } from "@purser/contract";
import { sql } from "kysely";

import { found, type OrgContext, type OrgDb, type ValueOrSlot } from "../../platform";
import { rideOf } from "./rides";

const coRiders = sql<Named[]>`(
	select coalesce(json_agg(json_build_object('id', m.id, 'name', m.name) order by m.search), '[]')
	from co_riders join members m on m.id = member_id where request_id = r.id)`;

export const selectCarRequests = (db: OrgDb) =>
	db.selectFrom("carRequests as car").innerJoin("requests as r", "r.id", "car.requestId");

/** Written so that Mine can combine it with the requester's own index. */
export const isCoRider = (memberId: ValueOrSlot<string>) =>
	sql<boolean>`r.id = any (array(select request_id from co_riders where member_id = ${memberId}))`;

export const isRider = (memberId: ValueOrSlot<string>) =>
	sql<boolean>`(r.requester_id = ${memberId} or ${isCoRider(memberId)})`;

export const needsCar = sql<boolean>`r.waiting and r.kind = 'car' and r.status = 'approved'`;

export type CarRequestRecord = Awaited<ReturnType<typeof readCarRequest>>;

export async function readCarRequest(db: OrgDb, id: string) {
	const row = await selectCarRequests(db)
		.select(["r.id", "r.title as purpose", "legs", "backBy", "passengers", "carpool", "rideId"])
		.select([sql<string>`r.starts_at`.as("startsAt"), coRiders.as("coRiders")])
		.where("r.id", "=", id)
		.executeTakeFirst();
	const request = found(row, "request");
	return { ...request, ride: request.rideId ? await rideOf(db, id) : undefined };
}

export async function describeCarRequest({ db }: OrgContext, { id }: { id: string }) {
	const { ride, ...request } = await readCarRequest(db, id);
	const others = ride?.requests.filter((other) => other.id !== id) ?? [];
	return {
		...request,
		coRiderIds: request.coRiders.map((rider) => rider.id),
		vehicleId: ride?.vehicle.id ?? null,
		driverId: ride?.driver.id ?? null,
		ride: ride
			? {
					...ride,
					legs: legsAsDriven(request.legs, ride.legs),
					sharedWith: others.map(({ requesterName }) => requesterName),
				}
			: null,
	};
}
