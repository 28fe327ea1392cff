import { z } from "zod";

import { money } from "../core";
import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";

/**
 * The `payer` is the requester, or the approver when the organisation pays. An accepted quote waits
 * for its `debtor`, unless it is zero: then it skips paid, and goes to the `technicianOfFreeJob`.
 */
export const repairWorkflow: Workflow = {
	module: "repairs",
	prefix: "REP",
	news: { complete: "is done" },
	steps: [
		...decisionSteps,
		{ action: "quote", from: ["approved"], to: "quoted", by: ["technician"], todo: true },
		{ action: "quote", from: ["quoted"], to: "quoted", by: ["technician"] },
		{ action: "accept", from: ["quoted"], to: "accepted", by: ["payer"], todo: true },
		{ action: "decline", from: ["quoted"], to: "approved", by: ["payer"] },
		{ action: "cancel", from: ["approved", "quoted"], to: "cancelled", by: ["requester"] },
		// Only the server takes this one, when the debtor leaves the organisation.
		{ action: "cancel", from: ["accepted"], to: "cancelled", by: [] },
		{ action: "pay", from: ["accepted"], to: "paid", by: ["debtor"], todo: true },
		{ action: "complete", from: ["paid"], to: "done", by: ["technician"], todo: true },
		{ action: "complete", from: ["accepted"], to: "done", by: ["technicianOfFreeJob"], todo: true },
	],
};

export const repairPayers = ["requester", "organisation"] as const;
export type RepairPayer = (typeof repairPayers)[number];

const quoteLine = z.object({ item: z.string(), cost: money });
export type QuoteLine = z.infer<typeof quoteLine>;

export const repairRequest = requestBase.extend({
	kind: z.literal("repair"),
	areaId: z.string(),
	areaName: z.string(),
	buildingName: z.string(),
	point: z.string(),
	description: z.string(),
	photoIds: z.array(z.string()),
	photoUrls: z.array(z.string()),
	/** Null while the repair goes to all service staff. */
	technicianName: z.string().nullable(),
	/** Null until it is approved. */
	payer: z.enum(repairPayers).nullable(),
	quote: z.array(quoteLine),
	quoteTotal: money.nullable(),
	/** The quote that was sent back, until another takes its place. */
	declinedQuote: z.array(quoteLine),
	/** The payment on the requester's statement. Null when the organisation paid. */
	paidRef: z.string().nullable(),
});

/** The requester pays unless the approver says otherwise. */
export const repairApproval = z.object({ payer: z.enum(repairPayers).optional() });
