import { z } from "zod";

import { instant, route, timeOfDay } from "../core";
import { position } from "../places/position";
import { forBusDrivers, forRiders } from "./bus-routes";
import { runKey } from "./run-key";

export const busPositionLiveMs = 2 * 60_000;

const liveBus = position.extend({
	live: z.literal(true),
	routeId: z.string(),
	driverId: z.string(),
	at: instant,
	departure: z.string().nullable(),
	/** Null, as is the ETA, once the bus has reached its last stop. */
	nextStop: z.string().nullable(),
	etaMinutes: z.number().nullable(),
	/** For each of the route's stops, the minutes until the bus is there, or null if it has been. */
	stopMinutes: z.array(z.number().nullable()),
});
export type LiveBus = z.infer<typeof liveBus>;

const busPosition = z.discriminatedUnion("live", [
	liveBus,
	z.object({ live: z.literal(false), routeId: z.string() }),
]);

export const busPositionRoutes = {
	getBusPosition: route({
		method: "GET",
		path: "/bus/:routeId/position",
		summary: "Where the bus is, with its next stop and ETA, unless that is over 2 minutes old",
		...forRiders,
		/** Which bus to prefer while the route has several on the road. */
		query: z.object({ departure: timeOfDay.optional() }),
		response: busPosition,
	}),
	publishBusPosition: route({
		method: "PUT",
		path: "/bus/:routeId/position",
		summary: "Replace the bus's position. Only for the route's drivers",
		...forBusDrivers,
		body: position.extend({ run: runKey.omit({ routeId: true }).optional() }),
		response: liveBus,
	}),
	withdrawBusPosition: route({
		method: "DELETE",
		path: "/bus/:routeId/position",
		summary: "Erase the position that the caller published",
		...forBusDrivers,
	}),
};
