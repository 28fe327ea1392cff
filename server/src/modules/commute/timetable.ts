import {
	actsAs,
	type BusRoute,
	type BusRun,
	daysAfter,
	isRunClosed,
	routes,
	runIdOf,
	type RunKey,
	takesRiders,
	weekdayOf,
} from "@purser/contract";
import { sql } from "kysely";

import {
	handle,
	invalid,
	matchesSearch,
	type MemberContext,
	paginate,
	getToday,
} from "../../platform";
import { holdsSeat, readBookings, selectBookings } from "./booking-records";
import { boardingDays, timingOf } from "./deadlines";
import { isTimetabled, readRoute, requireRouteDriver, selectActiveRoutes } from "./route-records";

const byRun = <Row extends RunKey>(rows: Row[]) => new Map(rows.map((row) => [runIdOf(row), row]));

/** The timetabled runs of these routes on these days, by route and then by time. */
export async function runsOf(
	context: MemberContext,
	busRoutes: readonly BusRoute[],
	dates: readonly string[],
): Promise<BusRun[]> {
	const { db, actor } = context;
	const departures = busRoutes.flatMap((route) => route.departures).sort();
	const isSelectedRun = sql<boolean>`
		route_id = any (${busRoutes.map(({ id }) => id)}) and date = any (${dates})
		and departure between ${departures.at(0) ?? null} and ${departures.at(-1) ?? null}`;
	const seats = byRun(
		await db
			.selectFrom("seatBookings as b")
			.select(["routeId", "date", "departure"])
			.select([
				sql<number>`count(*)`.as("booked"),
				sql<number>`count(boarded_at)`.as("aboard"),
				sql<string | null>`min(id::text) filter (where member_id = ${actor.id})`.as("ownBookingId"),
			])
			.where(isSelectedRun)
			.where(holdsSeat)
			.groupBy(["routeId", "date", "departure"])
			.execute(),
	);
	const closed = byRun(
		await db.selectFrom("closedBusRuns").selectAll().where(isSelectedRun).execute(),
	);

	// Time zone conversion is the slowest step per run, and routes often share departure times.
	const timingCache: Record<string, ReturnType<typeof timingOf>> = {};

	function toRun(route: BusRoute, key: RunKey): BusRun {
		const id = runIdOf(key);
		const { booked = 0, aboard = 0, ownBookingId = null } = seats.get(id) ?? {};
		const { cancelReason = null, driverId } = closed.get(id) ?? {};
		const { departsAt, runState } = (timingCache[`${key.date} ${key.departure}`] ??= timingOf(
			context,
			key,
		));
		return {
			id,
			...key,
			routeName: route.name,
			departsAt,
			state: runState({ cancelled: !!cancelReason || route.archived, ended: !!driverId }),
			cancelReason,
			booked,
			aboard,
			seatsLeft: Math.max(0, route.capacity - booked),
			ownBookingId,
		};
	}

	return busRoutes.flatMap((route) =>
		dates
			.flatMap((date) =>
				route.departures.map((departure) => ({ routeId: route.id, date, departure })),
			)
			.filter((key) => isTimetabled(route, key))
			.map((key) => toRun(route, key)),
	);
}

export async function readRun(context: MemberContext, route: BusRoute, key: RunKey) {
	if (!route.departures.includes(key.departure)) {
		throw invalid({ departure: "This route has no departure at that time." });
	}
	const [run] = await runsOf(context, [{ ...route, departures: [key.departure] }], [key.date]);
	if (!run) throw invalid({ date: "This route doesn't run on that day." });
	return run;
}

export const isOnRun = ({ routeId, date, departure }: RunKey) =>
	sql<boolean>`(b.route_id = ${routeId} and b.date = ${date} and b.departure = ${departure})`;

const onePage = (runs: BusRun[], rank: (departsAt: number) => number) => ({
	items: runs.toSorted((a, b) => rank(Date.parse(a.departsAt)) - rank(Date.parse(b.departsAt))),
	nextCursor: null,
});

export const timetableHandlers = [
	handle(routes.listBusTimetable, async (call) => {
		const { date, q, routeId } = call.query;
		const running = selectActiveRoutes(call.db)
			.where(matchesSearch("r.search", q))
			.where(sql<boolean>`${weekdayOf(date)} = any (r.running_days)`)
			.where((eb) => eb.and({ "r.id": routeId }));
		const page = await paginate(running, call.query, ["r.sortName", "r.id"]);
		const runs = await runsOf(call, page.items, [date]);
		const items = page.items.map((route) => ({
			...route,
			runs: runs.filter((run) => run.routeId === route.id),
		}));
		return { ...page, items };
	}),
	handle(routes.listBoardingRuns, async (call) => {
		const matching = selectActiveRoutes(call.db)
			.where(matchesSearch("r.search", call.query.q))
			.where((eb) => eb.and({ "r.id": call.query.routeId }));
		const runs = await runsOf(
			call,
			await matching.orderBy("r.sortName").execute(),
			boardingDays(call),
		);
		const boarding = runs.filter(({ state }) => takesRiders(state));
		return onePage(boarding, (departsAt) => Math.abs(departsAt - call.now.getTime()));
	}),
	handle(routes.listDrivenRuns, async (call) => {
		const own = call.db
			.selectFrom("busDrivers")
			.select("routeId")
			.where("driverId", "=", call.actor.id);
		const driven = await selectActiveRoutes(call.db)
			.where("r.id", "in", own)
			.orderBy("r.sortName")
			.execute();
		const days = [-1, 0, 1].map((count) => daysAfter(getToday(call), count));
		const open = (await runsOf(call, driven, days)).filter(({ state }) => !isRunClosed(state));
		return onePage(open, (departsAt) => departsAt);
	}),
	handle(routes.getBusManifest, async (call) => {
		const route = await readRoute(call.db, call.query.routeId);
		if (!actsAs(call.actor, "admin")) requireRouteDriver(call, route);
		const run = await readRun(call, route, call.query);
		const riders = selectBookings(call.db).where(isOnRun(run)).where(holdsSeat);
		return { ...run, route, riders: await readBookings(call, riders.orderBy("rider.search")) };
	}),
];
