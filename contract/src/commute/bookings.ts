import { z } from "zod";

import { instant, pageOf, pageQuery, route } from "../core";
import { forRiders } from "./bus-routes";
import { runKey, runStates } from "./run-key";

export const passSlotMs = 30_000;

export const seatBooking = z.object({
	id: z.string(),
	routeId: z.string(),
	routeName: z.string(),
	memberId: z.string(),
	date: z.string(),
	departure: z.string(),
	departsAt: instant,
	status: z.enum(["booked", "boarded", "cancelled", "noShow"]),
	boardedAt: instant.nullable(),
	boardMethod: z.enum(["card", "qr"]).nullable(),
	/** Given when it wasn't the rider who cancelled. */
	cancelReason: z.string().nullable(),
	runState: z.enum(runStates),
	canCancel: z.boolean(),
	/** The rider was aboard and the run is over, so it can be rated. */
	completed: z.boolean(),
	stars: z.number().nullable(),
});
export type SeatBooking = z.infer<typeof seatBooking>;

const boardingPass = z.object({
	payload: z.string(),
	shortCode: z.string(),
	/** The server's time, for a countdown that doesn't depend on the phone's clock. */
	issuedAt: instant,
	/** When the next code takes over. This one passes for one more slot. */
	expiresAt: instant,
});
export type BoardingPass = z.infer<typeof boardingPass>;

export const seatBookingRoutes = {
	listSeatBookings: route({
		method: "GET",
		path: "/seat-bookings",
		summary: "The caller's coming rides, soonest first, or past ones, latest first",
		...forRiders,
		query: pageQuery.extend({ view: z.enum(["coming", "past"]).default("coming") }),
		response: pageOf(seatBooking),
	}),
	bookSeat: route({
		method: "POST",
		path: "/seat-bookings",
		summary: "Book a seat on a run that hasn't left",
		...forRiders,
		body: runKey,
		response: seatBooking,
		creates: true,
	}),
	getSeatBooking: route({
		method: "GET",
		path: "/seat-bookings/:id",
		summary: "Read one of the caller's bookings",
		...forRiders,
		response: seatBooking,
	}),
	cancelSeatBooking: route({
		method: "POST",
		path: "/seat-bookings/:id/cancel",
		summary: "Give a seat up, until 30 minutes before departure",
		...forRiders,
		response: seatBooking,
	}),
	getBoardingPass: route({
		method: "GET",
		path: "/seat-bookings/:id/pass",
		summary: "The signed boarding code for the current 30 seconds",
		...forRiders,
		response: boardingPass,
	}),
};

export const commuteHome = z.object({
	bookedSeats: z.number(),
	nextBusRide: seatBooking.nullable(),
	busRideToRate: seatBooking.nullable(),
});
