import { z } from "zod";

import { id, instant, instantInput, named, text } from "../core";
import { placeInput } from "../places/position";
import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";
import { carLeg } from "./itinerary";
import { maxVehicleSeats, vehicle } from "./vehicles";

export const carWorkflow: Workflow = {
	module: "cars",
	prefix: "CAR",
	steps: [
		...decisionSteps,
		{ action: "cancel", from: ["approved"], to: "cancelled", by: ["requester"] },
		{ action: "assign", from: ["approved"], to: "dispatched", by: ["dispatcher"], todo: true },
		{ action: "assign", from: ["dispatched"], to: "dispatched", by: ["dispatcher"] },
		{ action: "call-off", from: ["approved", "dispatched"], to: "cancelled", by: ["dispatcher"] },
		{ action: "start", from: ["dispatched"], to: "inProgress", by: ["rideDriver"] },
		// A dispatcher too, or a driver's flat battery would keep the vehicle in use.
		{ action: "complete", from: ["inProgress"], to: "completed", by: ["rideDriver", "dispatcher"] },
		// Nobody takes these two: they follow when a visit falls through, or a requester or driver leaves.
		{ action: "cancel", from: ["dispatched"], to: "cancelled", by: [] },
		{ action: "release", from: ["dispatched"], to: "approved", by: [] },
	],
	sharedWith: ["coRider"],
	news: { release: "needs another car" },
};

export const maxCarLegs = 10;
export const hoursBackAfterLastLeg = 2;
const maxRideDays = 30;

export const carRequestInput = z
	.object({
		purpose: text(200, "Say what the car is for."),
		legs: z
			.array(z.object({ from: placeInput, to: placeInput, at: instantInput }))
			.min(1, "Add at least one leg.")
			.max(maxCarLegs),
		passengers: z.int().min(1).max(maxVehicleSeats),
		coRiderIds: z.array(id).max(maxVehicleSeats).default([]),
		carpool: z.boolean().default(false),
		backBy: instantInput.nullish(),
	})
	.superRefine(({ legs, backBy }, context) => {
		const times = legs.map(({ at }, index) => ({ at, path: ["legs", index, "at"] }));
		if (backBy) times.push({ at: backBy, path: ["backBy"] });
		const since = (index: number, at: string) =>
			Date.parse(at) - Date.parse(times[index]?.at ?? "");
		for (const [index, { at, path }] of times.entries()) {
			const refuse = (message: string) => context.addIssue({ code: "custom", path, message });
			if (since(index - 1, at) <= 0) refuse(`Pick a time after leg ${index}.`);
			if (since(0, at) > maxRideDays * 86_400_000) {
				refuse(`A car can be booked for ${maxRideDays} days at most.`);
			}
		}
	});
export type CarRequestInput = z.input<typeof carRequestInput>;

export const carRequest = requestBase.extend({
	kind: z.literal("car"),
	purpose: z.string(),
	legs: z.array(carLeg),
	backBy: instant,
	/** Everyone who needs a seat, the requester included. */
	passengers: z.number(),
	coRiderIds: z.array(z.string()),
	coRiders: z.array(named),
	carpool: z.boolean(),
	vehicleId: z.string().nullable(),
	driverId: z.string().nullable(),
	ride: z
		.object({
			id: z.string(),
			vehicle,
			driver: named,
			/** This request's legs. In a carpool they may leave earlier than was asked. */
			legs: z.array(carLeg),
			/** Who made the ride's other requests. */
			sharedWith: z.array(z.string()),
		})
		.nullable(),
});
