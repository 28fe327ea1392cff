import { z } from "zod";

import { anyText, clearable, id, instant, text } from "../core";
import { requestBase, requestSummary } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";
import { lastsAtMost, windowInput } from "./window";

export const visitWorkflow: Workflow = {
	module: "visitors",
	prefix: "VIS",
	steps: [
		...decisionSteps,
		{ action: "cancel", from: ["submitted"], to: "cancelled", by: ["host"] },
		{ action: "revoke", from: ["approved"], to: "cancelled", by: ["decider"] },
		{ action: "check-in", from: ["approved"], to: "approved", by: ["guard"] },
		{ action: "check-out", from: ["approved"], to: "approved", by: ["guard"] },
		// For a visitor whose pass was revoked while they were inside.
		{ action: "check-out", from: ["cancelled"], to: "cancelled", by: ["guard"] },
		// Follows by itself once the window has passed and the visitor is out.
		{ action: "complete", from: ["approved"], to: "completed", by: [] },
	],
	sharedWith: ["host"],
};

export const maxVisitDays = 7;
const maxLinkedRequests = 10;

const visitor = {
	visitorName: text(100, "Enter the visitor's name."),
	visitorCompany: anyText(100).default(""),
};

export const visitInput = z
	.object({
		...visitor,
		...windowInput,
		visitorEmail: clearable(z.email().max(254).toLowerCase()),
		/** The caller, unless they invite for a colleague. */
		hostId: id.optional(),
		linkedRequestIds: z.array(id).max(maxLinkedRequests).default([]),
	})
	.superRefine(lastsAtMost(maxVisitDays));
export type VisitInput = z.input<typeof visitInput>;

export const walkInInput = z.object({
	...visitor,
	hostId: id,
	/** How long the pass lasts from now. */
	hours: z.int().min(1).max(24).default(4),
});

export const visitSummary = requestSummary.pick({ id: true, number: true, status: true }).extend({
	visitorName: z.string(),
	visitorCompany: z.string(),
	hostId: z.string(),
	hostName: z.string(),
	from: instant,
	to: instant,
	/** Of the latest stay. A new check-in empties `checkOutAt`. */
	checkInAt: instant.nullable(),
	checkOutAt: instant.nullable(),
	onSite: z.boolean(),
	/** Whether the pass admits its holder now. */
	passValid: z.boolean(),
});
export type VisitSummary = z.infer<typeof visitSummary>;

export const visitRequest = requestBase.extend({
	...visitSummary.shape,
	kind: z.literal("visit"),
	// A guard reads a visit without these last four.
	visitorEmail: z.string().nullable(),
	passCode: z.string().nullable(),
	linkedRequestIds: z.array(z.string()),
	linkedRequests: z.array(requestSummary),
});
