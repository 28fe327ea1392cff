import {
	type BodyOf,
	busPositionLiveMs,
	type BusRoute,
	type LiveBus,
	type Routes,
	routes,
	takesRiders,
} from "@purser/contract";
import {
	differenceInMilliseconds,
	differenceInSeconds,
	subMilliseconds,
	subMinutes,
} from "date-fns";
import { sql } from "kysely";

import {
	conflict,
	handle,
	instantAt,
	type MemberContext,
	type OrgDb,
	type Slots,
	statement,
	type System,
	type ValueOrSlot,
} from "../../platform";
import { advance, atStart, minutesToStops } from "./progress";
import { readRoute, requireRouteDriver } from "./route-records";
import { readRun } from "./timetable";

/** After a longer silence, the last position says nothing about which way the bus is going. */
const progressKeptMinutes = 20;

const selectPositions = (db: OrgDb, routeId: ValueOrSlot<string>, since: ValueOrSlot<Date>) =>
	db
		.selectFrom("busPositions")
		.selectAll()
		.where("routeId", "=", routeId)
		.where(sql<boolean>`at >= ${since}`);

/** Prefers the bus of `departure`, then the one that departed first. */
const selectLivePosition = statement(
	(db, slots: Slots<{ routeId: string; since: Date; departure: string | null }>) =>
		selectPositions(db, slots.routeId, slots.since)
			.orderBy(sql`(departure = ${slots.departure}) is true desc, date, departure, at desc`)
			.limit(sql.lit(1)),
);

type StoredPosition = Awaited<ReturnType<ReturnType<typeof selectPositions>["execute"]>>[number];

function toLiveBus({ org, now }: MemberContext, { stops }: BusRoute, bus: StoredPosition): LiveBus {
	const departsAt = bus.date && bus.departure ? instantAt(org, bus.date, bus.departure) : now;
	const stopMinutes = minutesToStops(stops, bus, differenceInSeconds(departsAt, now));
	const next = stopMinutes.findIndex((minutes) => minutes !== null);
	return {
		...bus,
		live: true,
		stopMinutes,
		nextStop: stops[next]?.name ?? null,
		etaMinutes: stopMinutes[next] ?? null,
	};
}

async function publish(
	context: MemberContext,
	routeId: string,
	{ run: key, ...position }: BodyOf<Routes["publishBusPosition"]>,
) {
	const { db, actor, now } = context;
	const route = await readRoute(db, routeId);
	requireRouteDriver(context, route);
	const run = key && (await readRun(context, route, { routeId, ...key }));
	if (run && !takesRiders(run.state)) throw conflict("wrong_state", "This run isn't on the road.");

	const { date = null, departure = null } = key ?? {};
	const last = await selectPositions(db, routeId, subMinutes(now, progressKeptMinutes))
		.where("driverId", "=", actor.id)
		.where("departure", "is not distinct from", departure)
		.executeTakeFirst();
	const previous = last && { ...last, secondsAgo: differenceInMilliseconds(now, last.at) / 1000 };
	// On its way to the first stop, a bus may pass any of the others.
	const progress = run?.state === "boarding" ? atStart : advance(route.stops, position, previous);

	const bus = {
		routeId,
		driverId: actor.id,
		at: now.toISOString(),
		date,
		departure,
		...position,
		...progress,
	};
	await db
		.insertInto("busPositions")
		.values(bus)
		.onConflict((existing) => existing.constraint("bus_positions_pkey").doUpdateSet(bus))
		.execute();
	return toLiveBus(context, route, bus);
}

/** A phone that goes offline in bus mode never withdraws its driver's last position. */
export async function deleteStalePositions({ ownerDb, clock }: System): Promise<void> {
	const cutoff = subMinutes(clock(), progressKeptMinutes).toISOString();
	await ownerDb.deleteFrom("busPositions").where("at", "<", cutoff).execute();
}

export const liveHandlers = [
	handle(routes.getBusPosition, async (call) => {
		const { db, now, params, query } = call;
		const [route, [bus]] = await Promise.all([
			readRoute(db, params.routeId),
			selectLivePosition(db, {
				routeId: params.routeId,
				since: subMilliseconds(now, busPositionLiveMs),
				departure: query.departure ?? null,
			}),
		]);
		return bus ? toLiveBus(call, route, bus) : { live: false as const, routeId: route.id };
	}),
	handle(routes.publishBusPosition, (call) => publish(call, call.params.routeId, call.body)),
	handle(routes.withdrawBusPosition, async ({ db, actor, params }) => {
		const { id: routeId } = await readRoute(db, params.routeId);
		await db
			.deleteFrom("busPositions")
			.where((eb) => eb.and({ routeId, driverId: actor.id }))
			.execute();
	}),
];
