import { z } from "zod";

import { day, id, timeOfDay } from "../core";

/** A run is one departure of a route on one day, both in the organisation's time zone. */
export const runKey = z.object({ routeId: id, date: day, departure: timeOfDay });
export type RunKey = z.infer<typeof runKey>;

/** Boarding opens an hour before departure, and goes on while the run is under way. */
export const runStates = ["upcoming", "boarding", "underWay", "over", "cancelled"] as const;
export type RunState = (typeof runStates)[number];

export const isYetToLeave = (state: RunState) => state === "upcoming" || state === "boarding";
export const takesRiders = (state: RunState) => state === "boarding" || state === "underWay";
export const isRunClosed = (state: RunState) => state === "over" || state === "cancelled";

export const runIdOf = ({ routeId, date, departure }: Partial<RunKey>): string =>
	`${routeId} ${date} ${departure}`;

export const runKeyOf = ({ routeId, date, departure }: RunKey): RunKey => ({
	routeId,
	date,
	departure,
});
