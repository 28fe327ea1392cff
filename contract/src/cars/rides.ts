import { z } from "zod";

import { id, instant, named } from "../core";
import { carRequest } from "./car-request";
import { carLeg } from "./itinerary";
import { vehicle } from "./vehicles";

/** One outing of a vehicle and a driver, for one request or a carpool of several. */
export const ride = z.object({
	id: z.string(),
	status: z.enum(["planned", "inProgress", "completed"]),
	vehicle,
	driver: named,
	startsAt: instant,
	endsAt: instant,
	passengers: z.number(),
	legs: z.array(carLeg),
	requests: z.array(
		z.object({
			id: z.string(),
			number: z.string(),
			purpose: z.string(),
			passengers: z.number(),
			requesterName: z.string(),
			coRiderNames: z.array(z.string()),
		}),
	),
	/** What has come up since dispatch that keeps the ride from starting. */
	hitch: z.enum(["maintenance", "noDriver"]).nullable(),
});
export type Ride = z.infer<typeof ride>;

/** Why a vehicle or a driver can't take a ride. */
const obstacle = z.discriminatedUnion("reason", [
	z.object({ reason: z.literal(["seats", "maintenance"]) }),
	z.object({ reason: z.literal("busy"), number: z.string(), from: instant, to: instant }),
]);
export type DispatchObstacle = z.infer<typeof obstacle>;

export const dispatchOptions = z.object({
	request: carRequest,
	/** Free ones first, and of those the smallest. */
	vehicles: z.array(vehicle.extend({ obstacle: obstacle.nullable() })),
	drivers: z.array(named.extend({ obstacle: obstacle.nullable() })),
	/** Rides that go the same way. Some may lack the seats. */
	carpools: z.array(ride),
});
export type DispatchOptions = z.infer<typeof dispatchOptions>;

export const assignment = z
	.object({
		vehicleId: id.optional(),
		driverId: id.optional(),
		/** A carpool to join, in place of a vehicle and a driver. */
		rideId: id.optional(),
		/** Takes the request out of its carpool. Otherwise the whole ride is reassigned. */
		alone: z.boolean().optional(),
	})
	.refine((body) => body.rideId ?? body.vehicleId, {
		path: ["vehicleId"],
		error: "Choose a vehicle.",
	})
	.refine((body) => body.rideId ?? body.driverId, {
		path: ["driverId"],
		error: "Choose a driver.",
	});
