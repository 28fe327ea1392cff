import { z } from "zod";

import { pageOf, pageQuery, route, searchQuery, text } from "../core";
import { requestSummary } from "../requests/request";
import { stepRoute } from "../requests/routes";
import { roomRequest, roomRequestInput } from "./room-request";
import { bookableRoomRoutes } from "./rooms";
import { visitInput, visitRequest, visitSummary, walkInInput } from "./visit-request";

const forMembers = { access: "member", module: "visitors" } as const;
const forGuards = { access: ["guard"], module: "visitors" } as const;

export const visitorRoutes = {
	...bookableRoomRoutes,
	createRoomRequest: route({
		method: "POST",
		path: "/room-requests",
		summary: "Request a guest or meeting room, which holds it until the request is decided",
		...forMembers,
		body: roomRequestInput,
		response: roomRequest,
		creates: true,
	}),
	createVisit: route({
		method: "POST",
		path: "/visits",
		summary: "Invite a visitor",
		...forMembers,
		body: visitInput,
		response: visitRequest,
		creates: true,
	}),
	registerWalkIn: route({
		method: "POST",
		path: "/visits/walk-ins",
		summary: "Register someone who came without an invitation. It goes to the host's approver",
		...forGuards,
		body: walkInInput,
		response: visitRequest,
		creates: true,
	}),
	listMyVisits: route({
		method: "GET",
		path: "/visits",
		summary: "The visits that the caller hosts or asked for",
		...forMembers,
		query: pageQuery.extend({ view: z.enum(["upcoming", "past"]).default("upcoming") }),
		response: pageOf(visitSummary),
	}),
	listLinkableRequests: route({
		method: "GET",
		path: "/visits/linkable-requests",
		summary: "The caller's car and room requests that a new visit can link to",
		...forMembers,
		query: searchQuery,
		response: pageOf(requestSummary),
	}),
	listGateVisits: route({
		method: "GET",
		path: "/visits/at-gate",
		summary: "Who is still expected today, or who is on site",
		...forGuards,
		query: searchQuery.extend({ view: z.enum(["expected", "onSite"]).default("expected") }),
		response: pageOf(visitSummary),
	}),
	revokeVisitPass: stepRoute("revoke", {
		summary: "Revoke a visitor's pass, which cancels the visit",
		access: ["approver"],
		body: z.object({ reason: text(500, "Give a reason. The host will see it.") }),
	}),
	checkVisitorIn: stepRoute("check-in", {
		summary: "Record that a visitor with a valid pass has come in",
		access: ["guard"],
		body: z.object({}),
	}),
	checkVisitorOut: stepRoute("check-out", {
		summary: "Record that a visitor has left",
		access: ["guard"],
		body: z.object({}),
	}),
};

export const visitorsHome = z.object({
	/** The caller's own guests who are on site. */
	guestsOnSite: z.array(visitSummary),
	/** For guards. */
	gateVisits: z.object({ expected: z.number(), onSite: z.number() }),
});
