import { z } from "zod";

import { day, id, instant, pageOf, route, searchQuery, text } from "../core";
import { seatBooking } from "./bookings";
import { busRoute, forBusAdmins, forBusDrivers, forRiders } from "./bus-routes";
import { runKey, runStates } from "./run-key";

const busRun = z.object({
	id: z.string(),
	routeId: z.string(),
	routeName: z.string(),
	date: z.string(),
	departure: z.string(),
	departsAt: instant,
	state: z.enum(runStates),
	cancelReason: z.string().nullable(),
	booked: z.number(),
	aboard: z.number(),
	seatsLeft: z.number(),
	ownBookingId: z.string().nullable(),
});
export type BusRun = z.infer<typeof busRun>;

const routeOnDay = busRoute.extend({ runs: z.array(busRun) });
export type BusRouteOnDay = z.infer<typeof routeOnDay>;

const manifest = busRun.extend({
	route: busRoute,
	riders: z.array(
		seatBooking
			.pick({ id: true, status: true, boardedAt: true, boardMethod: true })
			.extend({ name: z.string() }),
	),
});
export type BusManifest = z.infer<typeof manifest>;

export const busRunRoutes = {
	listBusTimetable: route({
		method: "GET",
		path: "/bus-timetable",
		summary: "The routes that run on a day, with the seats left on each departure",
		...forRiders,
		query: searchQuery.extend({ date: day, routeId: id.optional() }),
		response: pageOf(routeOnDay),
	}),
	listBoardingRuns: route({
		method: "GET",
		path: "/bus-runs/boarding",
		summary: "The runs that can be boarded now, nearest to their departure first",
		access: ["guard", "driver"],
		module: "commute",
		query: searchQuery.pick({ q: true }).extend({ routeId: id.optional() }),
		response: pageOf(busRun),
	}),
	listDrivenRuns: route({
		method: "GET",
		path: "/bus-runs/driven",
		summary: "The open runs of the caller's routes, up to the end of tomorrow",
		...forBusDrivers,
		response: pageOf(busRun),
	}),
	getBusManifest: route({
		method: "GET",
		path: "/bus-runs/manifest",
		summary: "Who is booked and aboard, for the route's drivers and for admins",
		access: ["driver", "admin"],
		module: "commute",
		query: runKey,
		response: manifest,
	}),
	cancelBusRun: route({
		method: "POST",
		path: "/bus-runs/cancel",
		summary: "Cancel a run, or all of its route's open runs that day, and tell the riders",
		...forBusAdmins,
		body: runKey.extend({
			reason: text(200, "Tell the riders why."),
			wholeDay: z.boolean().optional(),
		}),
		response: busRun,
	}),
	restoreBusRun: route({
		method: "POST",
		path: "/bus-runs/restore",
		summary: "Open a cancelled run for booking again",
		...forBusAdmins,
		body: runKey,
		response: busRun,
	}),
	endBusRun: route({
		method: "POST",
		path: "/bus-runs/end",
		summary: "End a run that is under way, which closes boarding and opens rating",
		...forBusDrivers,
		body: runKey,
		response: busRun,
	}),
};
