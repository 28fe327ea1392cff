import { z } from "zod";

import { id, named, pageOf, route, searchQuery, text, timeOfDay } from "../core";
import { position } from "../places/position";

export const forRiders = { access: "member", module: "commute" } as const;
export const forBusAdmins = { access: ["admin"], module: "commute" } as const;
export const forBusDrivers = { access: ["driver"], module: "commute" } as const;

/** 1 for Monday to 7 for Sunday. */
export const everyWeekday = [1, 2, 3, 4, 5, 6, 7];

export const busStop = position.extend({ name: text(100, "Enter a name.") });
export type BusStop = z.infer<typeof busStop>;

export const busRoute = z.object({
	id: z.string(),
	name: z.string(),
	stops: z.array(position.extend({ name: z.string() })),
	/** When the bus leaves the first stop, on the organisation's clock. */
	departures: z.array(z.string()),
	runningDays: z.array(z.number()),
	capacity: z.number(),
	drivers: z.array(named),
	archived: z.boolean(),
});
export type BusRoute = z.infer<typeof busRoute>;

const sortedOnce = <Value>(values: Value[]) => [...new Set(values)].sort();

const busRouteInput = z.object({
	name: text(100, "Enter a name."),
	stops: z.array(busStop).min(2, "Add at least two stops.").max(50),
	departures: z.array(timeOfDay).min(1, "Add a departure.").max(96).overwrite(sortedOnce),
	/** Every day, unless given. */
	runningDays: z
		.array(z.int().min(1).max(7))
		.min(1, "Pick at least one day.")
		.max(7)
		.overwrite(sortedOnce)
		.optional(),
	capacity: z.int("Enter the number of seats.").min(1).max(1000),
	driverIds: z.array(id).max(50).overwrite(sortedOnce).optional(),
	/** Lets a change remove runs that have riders, whose seats are then cancelled. */
	cancelBookings: z.boolean().optional(),
});

export const busRouteRoutes = {
	listBusRoutes: route({
		method: "GET",
		path: "/bus-routes",
		summary: "Search bus routes by their name or a stop's",
		...forRiders,
		query: searchQuery,
		response: pageOf(busRoute),
	}),
	createBusRoute: route({
		method: "POST",
		path: "/bus-routes",
		summary: "Create a bus route",
		...forBusAdmins,
		body: busRouteInput,
		response: busRoute,
		creates: true,
	}),
	getBusRoute: route({
		method: "GET",
		path: "/bus-routes/:id",
		summary: "Read a bus route",
		...forRiders,
		response: busRoute,
	}),
	updateBusRoute: route({
		method: "PATCH",
		path: "/bus-routes/:id",
		summary: "Change a bus route. Dropping runs that have riders needs cancelBookings",
		...forBusAdmins,
		body: busRouteInput.partial(),
		response: busRoute,
	}),
	archiveBusRoute: route({
		method: "DELETE",
		path: "/bus-routes/:id",
		summary: "Archive a bus route, cancel its coming bookings and tell their riders",
		...forBusAdmins,
	}),
};
