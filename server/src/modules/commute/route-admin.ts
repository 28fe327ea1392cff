import { isDeepStrictEqual } from "node:util";

import { type BodyOf, type BusRoute, type Routes, routes, runIdOf } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	handle,
	hasChanges,
	invalid,
	matchesSearch,
	type MemberContext,
	type OrgDb,
	paginate,
} from "../../platform";
import type { Booking } from "./booking-records";
import { callOff, openSeatsOn, tellRiders } from "./call-off";
import { isTimetabled, lockRoute, readRoute, selectActiveRoutes } from "./route-records";
import { describeRun } from "./run-words";

async function setDrivers(db: OrgDb, routeId: string, driverIds: string[] | undefined) {
	if (!driverIds) return;
	const drivers = db
		.selectFrom("members")
		.select([sql`${routeId}::uuid`.as("routeId"), "id"])
		.where(sql<boolean>`id = any (${driverIds}) and active and 'driver' = any (roles)`);
	await db
		.deleteFrom("busDrivers")
		.where(sql<boolean>`route_id = ${routeId} and driver_id <> all (${driverIds})`)
		.execute();
	await db
		.insertInto("busDrivers")
		.columns(["routeId", "driverId"])
		.expression(drivers)
		.onConflict((existing) => existing.doNothing())
		.execute();
	if ((await readRoute(db, routeId)).drivers.length < driverIds.length) {
		throw invalid({ driverIds: "Choose members who have the driver role." });
	}
}

const refuseAt = (field: string, message: string) =>
	conflict("has_bookings", message, { [field]: message });

function requireRoomFor(seats: readonly Booking[], { capacity }: BusRoute) {
	const counts: Record<string, number> = {};
	for (const seat of seats) {
		const taken = (counts[runIdOf(seat)] = (counts[runIdOf(seat)] ?? 0) + 1);
		if (taken > capacity) {
			throw refuseAt("capacity", `More seats than that are booked on ${describeRun(seat)}.`);
		}
	}
}

async function updateRoute(
	context: MemberContext,
	id: string,
	body: BodyOf<Routes["updateBusRoute"]>,
) {
	const { db } = context;
	const { driverIds, cancelBookings, stops, ...details } = body;
	const before = await lockRoute(db, id);
	const changes = { ...details, stops: stops && JSON.stringify(stops) };
	if (hasChanges(changes))
		await db.updateTable("busRoutes").set(changes).where("id", "=", id).execute();
	await setDrivers(db, id, driverIds);
	const route = await readRoute(db, id);

	const seats = await openSeatsOn(context, id);
	const kept = seats.filter((seat) => isTimetabled(route, seat));
	const dropped = seats.filter((seat) => !isTimetabled(route, seat) && seat.status !== "boarded");
	requireRoomFor(kept, route);
	if (dropped.length > 0 && !cancelBookings) {
		const count = dropped.length === 1 ? "A seat is" : `${dropped.length} seats are`;
		throw refuseAt("cancelBookings", `${count} booked on runs that this change removes.`);
	}
	await callOff(context, dropped, {
		subject: `New timetable for ${route.name}`,
		reason: "The timetable has changed, and this departure no longer runs.",
	});
	if (!isDeepStrictEqual(route.stops, before.stops)) {
		await tellRiders(context, kept, {
			subject: `The stops of ${route.name} have changed`,
			text: `Your seat is kept. The bus now stops at:\n${route.stops.map(({ name }) => name).join("\n")}`,
		});
	}
	return route;
}

async function archiveRoute(context: MemberContext, id: string) {
	const { db } = context;
	const { name } = await lockRoute(db, id);
	await callOff(context, await openSeatsOn(context, id), {
		subject: `${name} no longer runs`,
		reason: "This route has been closed.",
	});
	await db.updateTable("busRoutes").set({ archived: true }).where("id", "=", id).execute();
	await setDrivers(db, id, []);
}

export const routeHandlers = [
	handle(routes.listBusRoutes, ({ db, query }) =>
		paginate(selectActiveRoutes(db).where(matchesSearch("r.search", query.q)), query, [
			"r.sortName",
			"r.id",
		]),
	),
	handle(routes.createBusRoute, async ({ db, body }) => {
		const { name, stops, departures, runningDays, capacity, driverIds } = body;
		const { id } = await db
			.insertInto("busRoutes")
			.values({ name, departures, runningDays, capacity, stops: JSON.stringify(stops) })
			.returning("id")
			.executeTakeFirstOrThrow();
		await setDrivers(db, id, driverIds);
		return readRoute(db, id);
	}),
	handle(routes.getBusRoute, ({ db, params }) => readRoute(db, params.id)),
	handle(routes.updateBusRoute, (call) => updateRoute(call, call.params.id, call.body)),
	handle(routes.archiveBusRoute, (call) => archiveRoute(call, call.params.id)),
];
