import { z } from "zod";

import { instant, pageOf, pageQuery, route, text } from "../core";
import { requestSummary } from "../requests/request";
import { stepRoute } from "../requests/routes";
import { carRequest, carRequestInput } from "./car-request";
import { assignment, dispatchOptions, ride } from "./rides";
import { vehicleRoutes } from "./vehicles";

const forDispatchers = { access: ["dispatcher"], module: "cars" } as const;

const rideList = {
	query: pageQuery.extend({ view: z.enum(["open", "done"]).default("open") }),
	response: pageOf(ride),
};

export const carRoutes = {
	...vehicleRoutes,
	createCarRequest: route({
		method: "POST",
		path: "/car-requests",
		summary: "Request an official car",
		access: "member",
		module: "cars",
		body: carRequestInput,
		response: carRequest,
		creates: true,
	}),
	listCarRequestsToDispatch: route({
		method: "GET",
		path: "/car-requests/to-dispatch",
		summary: "Approved requests that have no car yet, soonest first",
		...forDispatchers,
		query: pageQuery,
		response: pageOf(requestSummary),
	}),
	getDispatchOptions: route({
		method: "GET",
		path: "/car-requests/:id/options",
		summary: "The vehicles, drivers and carpools for a request, and why some can't take it",
		...forDispatchers,
		query: z.object({ alone: z.stringbool().optional() }),
		response: dispatchOptions,
	}),
	assignCar: stepRoute("assign", {
		summary: "Give a request a vehicle and a driver or a place in a carpool, or change them",
		access: ["dispatcher"],
		body: assignment,
	}),
	callOffCar: stepRoute("call-off", {
		summary: "Call off a car request that hasn't started",
		access: ["dispatcher"],
		body: z.object({ reason: text(500, "Give a reason. The riders will see it.") }),
	}),
	startRide: stepRoute("start", {
		summary: "Start a request's ride, and so every request on it",
		access: ["driver"],
		body: z.object({}),
	}),
	listRides: route({
		method: "GET",
		path: "/rides",
		summary: "Open rides, soonest first, or finished ones, latest first",
		...forDispatchers,
		...rideList,
	}),
	listDriverJobs: route({
		method: "GET",
		path: "/me/jobs",
		summary: "The rides that the caller drives",
		access: ["driver"],
		module: "cars",
		...rideList,
	}),
};

export const carsHome = z.object({
	carsToDispatch: z.number(),
	/** The caller's open jobs as a driver, up to the end of today. */
	driverJobs: z.object({ count: z.number(), nextAt: instant.nullable(), underWay: z.boolean() }),
	/** The caller's next ride as a passenger, if it leaves within a day. */
	nextCar: z.object({
		requestId: z.string(),
		at: instant,
		plate: z.string(),
		driverName: z.string(),
	}),
});
