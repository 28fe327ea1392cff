import { z } from "zod";

import { id, moneyInput, pageOf, route, searchQuery, text } from "../core";
import { photoId } from "../files";
import { maxPointLength } from "../places";
import { requestSummary } from "../requests/request";
import { stepRoute } from "../requests/routes";
import { repairRequest } from "./repair-request";

export const maxRepairPhotos = 6;
export const maxQuoteLines = 30;
export const repairJobViews = ["todo", "waiting", "done"] as const;

const repairJob = requestSummary.extend(
	repairRequest.pick({
		buildingName: true,
		areaName: true,
		point: true,
		photoIds: true,
		quoteTotal: true,
	}).shape,
);
export type RepairJob = z.infer<typeof repairJob>;

export const repairRoutes = {
	createRepair: route({
		method: "POST",
		path: "/repairs",
		summary: "Report something that needs repair",
		access: "member",
		module: "repairs",
		body: z.object({
			/** If it is given, the area must lie in it. */
			buildingId: id.optional(),
			areaId: id,
			point: text(maxPointLength, "Say where exactly it is."),
			description: text(2000, "Say what is wrong."),
			photoIds: z.array(photoId).max(maxRepairPhotos).default([]),
		}),
		response: repairRequest,
		creates: true,
	}),
	listRepairJobs: route({
		method: "GET",
		path: "/repair-jobs",
		summary: "The caller's jobs: those to quote or fix, those that wait for others, or those done",
		access: ["service"],
		module: "repairs",
		query: searchQuery.extend({ view: z.enum(repairJobViews).default("todo") }),
		response: pageOf(repairJob),
	}),
	quoteRepair: stepRoute("quote", {
		summary: "Quote for a repair, or replace a quote that hasn't been accepted",
		access: ["service"],
		body: z.object({
			quote: z
				.array(z.object({ item: text(200, "Name the part or the work."), cost: moneyInput }))
				.min(1)
				.max(maxQuoteLines),
		}),
	}),
	acceptQuote: stepRoute("accept", {
		summary: "Accept a repair's quote. With `quoteTotal`, only if that is still its total",
		access: "member",
		body: z.object({ quoteTotal: moneyInput.optional() }),
	}),
	declineQuote: stepRoute("decline", {
		summary: "Send a repair's quote back for another",
		access: "member",
		body: z.object({ reason: text(500, "Give a reason. The technician will see it.") }),
	}),
	payRepair: route({
		method: "POST",
		path: "/repairs/:id/pay",
		summary: "Pay an accepted quote from the caller's staff account",
		access: "member",
		module: "repairs",
		body: z.object({}),
		response: repairRequest,
	}),
};

export const repairsHome = z.object({
	/** How many jobs wait for the caller's quote or work. */
	repairJobs: z.number(),
	repairsToRate: z.array(requestSummary.pick({ id: true, title: true })),
});
