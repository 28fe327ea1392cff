import { z } from "zod";

import { id, instant, instantInput, optionalText, pageOf, pageQuery, route } from "../core";
import { maxPlaceLabelLength, position } from "../places";
import { claimRoutes } from "./claim-routes";
import { pointsPerBatch, privateTrip, tripSummary } from "./trip";

const forDrivers = { access: "member", module: "trips" } as const;

/** A phone's clock may be far off, but no further than this. */
const startInput = instantInput.refine(
	(at) => at >= "1970" && at < "3000",
	"No clock shows this year.",
);

export const tripRoutes = {
	...claimRoutes,
	listTrips: route({
		method: "GET",
		path: "/trips",
		summary: "The caller's own trips, newest first",
		...forDrivers,
		query: pageQuery,
		response: pageOf(tripSummary),
	}),
	startTrip: route({
		method: "POST",
		path: "/trips",
		summary: "Start a trip, or hand in one that finished offline. Repeatable by its id",
		...forDrivers,
		body: z.object({ id, startAt: startInput, endAt: instantInput }).partial(),
		response: privateTrip,
		creates: true,
	}),
	getTrip: route({
		method: "GET",
		path: "/trips/:id",
		summary: "Read one's own trip",
		...forDrivers,
		response: privateTrip,
	}),
	updateTrip: route({
		method: "PATCH",
		path: "/trips/:id",
		summary: "Give an unclaimed trip its purpose and places",
		...forDrivers,
		body: z.object({
			purpose: optionalText(200),
			startAddress: optionalText(maxPlaceLabelLength),
			endAddress: optionalText(maxPlaceLabelLength),
		}),
		response: privateTrip,
	}),
	deleteTrip: route({
		method: "DELETE",
		path: "/trips/:id",
		summary: "Delete an unclaimed trip. Later uploads to it are answered with 410",
		...forDrivers,
	}),
	endTrip: route({
		method: "POST",
		path: "/trips/:id/end",
		summary: "End a trip and seal it. A second End can only shorten it",
		...forDrivers,
		body: z.object({
			endAt: instantInput.optional(),
			/** Leaves the trip unsealed, so that the recording phone can still send what it holds. */
			fromOtherPhone: z.boolean().optional(),
		}),
		response: privateTrip,
	}),
	addTripPoints: route({
		method: "POST",
		path: "/trips/:id/points",
		summary: "Store a batch of points, apart from repeats and those outside Start to End",
		...forDrivers,
		body: z.object({
			points: z
				.array(
					position.extend({ accuracyM: z.number().nullable().default(null), at: instantInput }),
				)
				.max(pointsPerBatch),
		}),
		response: tripSummary,
	}),
	listTripPoints: route({
		method: "GET",
		path: "/trips/:id/points",
		summary: "The points of one's own trip, in time order",
		...forDrivers,
		query: pageQuery,
		response: pageOf(position.extend({ accuracyM: z.number().nullable(), at: instant })),
	}),
	getTripTrace: route({
		method: "GET",
		path: "/trips/:id/trace",
		summary: "One's own trip thinned for a map, as solid stretches and gaps",
		...forDrivers,
		response: z.object({
			stretches: z.array(z.array(position)),
			gaps: z.array(z.tuple([position, position])),
		}),
	}),
};

export const tripsHome = z.object({ tripsToClaim: z.number() });
