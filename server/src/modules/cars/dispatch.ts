import type { DispatchObstacle, StepBody } from "@purser/contract";
import { sql } from "kysely";

import { conflict, found, invalid, type OrgContext, type OrgDb } from "../../platform";
import { followWithStep, type RequestRecord } from "../requests";
import { type CarRequestRecord, readCarRequest } from "./car-request";
import { refuseIfExpired } from "./lapses";
import { tellOfAssignment, tellOfWithdrawal } from "./notices";
import { carpoolsFor, crewOptions, needOf } from "./options";
import { rideOf } from "./rides";

type Assignment = StepBody<"assign">;

/** Fits a ride's times to the requests that are on it now. An empty ride goes. */
const refit = (db: OrgDb, rideId: string) =>
	sql`
		with needed as (
			select min(r.starts_at) as starts_at, max(car.back_by) as ends_at
			from car_requests car join requests r on r.id = car.request_id where car.ride_id = ${rideId}),
		emptied as (delete from rides using needed where id = ${rideId} and needed.ends_at is null)
		update rides set starts_at = needed.starts_at, ends_at = needed.ends_at
		from needed where id = ${rideId} and needed.ends_at is not null
	`.execute(db);

async function move(db: OrgDb, requestId: string, from: string | null, to: string | null) {
	if (from === to) return;
	await db
		.updateTable("carRequests")
		.set("rideId", to)
		.where("requestId", "=", requestId)
		.execute();
	if (from) await refit(db, from);
	if (to) await refit(db, to);
}

function refuseFor(field: string, name: string, obstacle: DispatchObstacle | null) {
	if (!obstacle) return;
	const why =
		obstacle.reason === "busy"
			? `has another job at that time, ${obstacle.number}`
			: { seats: "has too few seats", maintenance: "is in maintenance" }[obstacle.reason];
	const message = `${name} ${why}.`;
	throw conflict("not_free", message, { [field]: message });
}

async function giveCrew(context: OrgContext, request: CarRequestRecord, body: Assignment) {
	const { db } = context;
	const need = needOf(request, body.alone);
	const { vehicles, drivers } = await crewOptions(context, need, body);
	const vehicle = vehicles.find(({ id }) => id === body.vehicleId);
	const driver = drivers.find(({ id }) => id === body.driverId);
	if (!vehicle) throw invalid({ vehicleId: "Choose one of your vehicles." });
	if (!driver) throw invalid({ driverId: "Choose a member who has the driver role." });
	refuseFor("vehicleId", vehicle.plate, vehicle.obstacle);
	refuseFor("driverId", driver.name, driver.obstacle);

	const crew = { vehicleId: vehicle.id, driverId: driver.id };
	if (need.rideId) {
		await db.updateTable("rides").set(crew).where("id", "=", need.rideId).execute();
		return;
	}
	const ride = await db
		.insertInto("rides")
		.values({ ...crew, startsAt: need.startsAt, endsAt: need.endsAt })
		.returning("id")
		.executeTakeFirstOrThrow();
	await move(db, request.id, request.rideId, ride.id);
}

async function joinCarpool(context: OrgContext, request: CarRequestRecord, rideId: string) {
	const ride = (await carpoolsFor(context, request)).find(({ id }) => id === rideId);
	if (!ride) {
		throw conflict(
			"no_carpool",
			"A carpool needs a ride that hasn't started, with everyone opted in and going the same way at about the same time.",
		);
	}
	const { plate, seats, status } = ride.vehicle;
	if (status === "maintenance") refuseFor("rideId", plate, { reason: status });
	if (ride.passengers + request.passengers > seats) refuseFor("rideId", plate, { reason: "seats" });
	await move(context.db, request.id, request.rideId, rideId);
}

export async function assign(context: OrgContext, { id }: RequestRecord, body: Assignment) {
	const request = await readCarRequest(context.db, id);
	const before = request.ride;
	// Joining the ride that it is on changes nothing, and only adds to the request's timeline.
	if (before && body.rideId === before.id) return { note: before.vehicle.plate };
	if (!before) refuseIfExpired(context, request);

	if (body.rideId) await joinCarpool(context, request, body.rideId);
	else await giveCrew(context, request, body);

	const ride = found(await rideOf(context.db, id), "ride");
	const alsoReassigned = ride.id === before?.id ? ride.requests : [];
	for (const other of alsoReassigned) {
		if (other.id !== id) await followWithStep(context, other.id, "assign", { rideId: ride.id });
	}
	await tellOfAssignment(context, id, ride, before);
	return { note: ride.vehicle.plate };
}

/** Gives up the request's place on its ride, if it has one. The rest of a carpool drives on. */
export async function withdraw(
	context: OrgContext,
	{ id, number }: RequestRecord,
	{ reason }: { reason?: string | null },
) {
	const request = await readCarRequest(context.db, id);
	await move(context.db, id, request.rideId, null);
	await tellOfWithdrawal(context, { ...request, number }, reason);
}
