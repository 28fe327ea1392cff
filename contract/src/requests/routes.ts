import { z } from "zod";

import { type Access, named, optionalText, pageOf, route, searchQuery, text } from "../core";
import { approveBody, completeBody, requestDetail } from "./kinds";
import { requestSummary } from "./request";
import { standInRoutes } from "./stand-in";
import { type RequestAction, requestKinds, requestStatuses } from "./workflow";

/** Declares the route of a workflow step. The server serves every such route by itself. */
export const stepRoute = <const Action extends RequestAction, Body extends z.ZodType>(
	action: Action,
	rest: { summary: string; access: Exclude<Access, "public" | "account">; body: Body },
) =>
	({
		method: "POST",
		path: `/requests/:id/${action}`,
		action,
		response: requestDetail,
		...rest,
	}) as const;

export const requestRoutes = {
	listRequests: route({
		method: "GET",
		path: "/requests",
		summary: "The caller's own requests, newest first, or those that wait for them, oldest first",
		access: "member",
		query: searchQuery.extend({
			view: z.enum(["mine", "todo"]).default("mine"),
			kind: z.enum(requestKinds).optional(),
			status: z.enum(requestStatuses).optional(),
		}),
		response: pageOf(requestSummary),
	}),
	getRequest: route({
		method: "GET",
		path: "/requests/:id",
		summary: "Read a request with its timeline and the actions open to the caller",
		access: "member",
		response: requestDetail,
	}),
	getMyApprover: route({
		method: "GET",
		path: "/me/approver",
		summary: "Who would decide a request that the caller made now",
		access: "member",
		response: z.object({
			goesTo: z.enum(["approver", "admins", "self"]),
			approver: named.nullable(),
			standInName: z.string().nullable(),
		}),
	}),
	...standInRoutes,
	approveRequest: stepRoute("approve", {
		summary: "Approve a request",
		access: ["approver"],
		body: approveBody,
	}),
	rejectRequest: stepRoute("reject", {
		summary: "Reject a request",
		access: ["approver"],
		body: z.object({ reason: text(500, "Give a reason. The requester will see it.") }),
	}),
	cancelRequest: stepRoute("cancel", {
		summary: "Cancel a request",
		access: "member",
		body: z.object({ reason: optionalText(500) }),
	}),
	completeRequest: stepRoute("complete", {
		summary: "Complete a request",
		access: "member",
		body: completeBody,
	}),
};

export const requestsHome = z.object({
	todo: z.object({ count: z.number(), oldestAt: z.string().nullable() }),
	/** How many of the caller's own requests still wait for someone, by kind. */
	openRequests: z.partialRecord(z.enum(requestKinds), z.number()),
});
