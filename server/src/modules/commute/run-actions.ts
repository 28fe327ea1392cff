import {
	type BodyOf,
	isRunClosed,
	type Routes,
	routes,
	type RunKey,
	runIdOf,
} from "@purser/contract";
import { sql } from "kysely";

import { conflict, handle, type MemberContext } from "../../platform";
import { notify } from "../notifications";
import { callOff, openSeatsOn, tellRiders } from "./call-off";
import { timingOf } from "./deadlines";
import { lockRoute, requireRouteDriver } from "./route-records";
import { describeRun } from "./run-words";
import { readRun, runsOf } from "./timetable";

const alreadyClosed = () => conflict("wrong_state", "This run is already over or cancelled.");

async function cancelRun(context: MemberContext, body: BodyOf<Routes["cancelBusRun"]>) {
	const { reason, wholeDay } = body;
	const route = await lockRoute(context.db, body.routeId);
	const run = await readRun(context, route, body);
	if (isRunClosed(run.state)) throw alreadyClosed();

	const chosen = wholeDay ? await runsOf(context, [route], [run.date]) : [run];
	const runs = chosen.filter(({ state }) => !isRunClosed(state));
	const runIds = new Set(runs.map(({ id }) => id));
	const seats = (await openSeatsOn(context, route.id)).filter((seat) => runIds.has(runIdOf(seat)));
	await sql`
		insert into closed_bus_runs (route_id, date, departure, cancel_reason)
		select ${route.id}, ${run.date}, unnest(${runs.map((each) => each.departure)}::text[]), ${reason}
	`.execute(context.db);

	const subject = `Bus cancelled: ${describeRun(wholeDay ? { ...run, departure: "all day" } : run)}`;
	await callOff(context, seats, { subject, reason });
	const drivers = route.drivers.map(({ id }) => id);
	await notify(context, { topic: "commute", to: drivers, subject, text: reason });
	return readRun(context, route, body);
}

async function restoreRun(context: MemberContext, key: RunKey) {
	const { db } = context;
	const route = await lockRoute(db, key.routeId);
	const run = await readRun(context, route, key);
	if (run.state !== "cancelled") throw conflict("wrong_state", "This run isn't cancelled.");
	if (timingOf(context, key).isPast("departs")) {
		throw conflict("departed", "The time of this run has passed.");
	}
	await db
		.deleteFrom("closedBusRuns")
		.where((eb) => eb.and(key))
		.execute();

	// They may have made other plans, so their seats are offered and not given back.
	const formerRiders = await db
		.updateTable("seatBookings")
		.set({ cancelReason: null })
		.where((eb) => eb.and(key))
		.where("cancelReason", "is not", null)
		.returning("memberId")
		.execute();
	await tellRiders(context, formerRiders, {
		subject: `Bus running after all: ${describeRun(run)}`,
		text: "Open Commute to book your seat again.",
	});
	return readRun(context, route, key);
}

async function endRun(context: MemberContext, key: RunKey) {
	const { db, actor } = context;
	const route = await lockRoute(db, key.routeId);
	requireRouteDriver(context, route);
	const { state } = await readRun(context, route, key);
	if (isRunClosed(state)) throw alreadyClosed();
	if (state !== "underWay") throw conflict("wrong_state", "This run hasn't left yet.");

	await db
		.insertInto("closedBusRuns")
		.values({ ...key, driverId: actor.id })
		.execute();
	await db
		.deleteFrom("busPositions")
		.where((eb) => eb.and(key))
		.execute();
	return readRun(context, route, key);
}

export const runHandlers = [
	handle(routes.cancelBusRun, (call) => cancelRun(call, call.body)),
	handle(routes.restoreBusRun, (call) => restoreRun(call, call.body)),
	handle(routes.endBusRun, (call) => endRun(call, call.body)),
];
