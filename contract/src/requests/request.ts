import { z } from "zod";

import { instant } from "../core";
import { requestActions, requestKinds, requestStatuses } from "./workflow";

export const requestSummary = z.object({
	id: z.string(),
	kind: z.enum(requestKinds),
	number: z.string(),
	status: z.enum(requestStatuses),
	/** What is asked for, in the organisation's own words: an item, a purpose, a visitor. */
	title: z.string(),
	/** How many lines, legs or other parts the request has. */
	partCount: z.number(),
	/** When what is asked for begins, for kinds that have a time. */
	startsAt: instant.nullable(),
	requesterId: z.string(),
	requesterName: z.string(),
	createdAt: instant,
});
export type RequestSummary = z.infer<typeof requestSummary>;

const timelineEntry = z.object({
	action: z.enum(requestActions),
	status: z.enum(requestStatuses),
	at: instant,
	/** Null for a step that the server took by itself. */
	actorId: z.string().nullable(),
	actorName: z.string().nullable(),
	/** The approver whom the actor stood in for. */
	onBehalfOfName: z.string().nullable(),
	note: z.string().nullable(),
	/** The requester decided, because nobody else could. */
	selfDecided: z.boolean(),
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

/** What the detail of every kind of request has. Each kind extends it with its own fields. */
export const requestBase = requestSummary.extend({
	departmentName: z.string().nullable(),
	/** The approver whom the request goes to. Null when it goes to the admins. */
	approverId: z.string().nullable(),
	approverName: z.string().nullable(),
	rejectReason: z.string().nullable(),
	timeline: z.array(timelineEntry),
	/** The steps that the caller may take now. */
	actions: z.array(z.enum(requestActions)),
});
export type RequestBase = z.infer<typeof requestBase>;
