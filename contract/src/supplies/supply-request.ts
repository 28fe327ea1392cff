import { z } from "zod";

import { id, money, optionalText } from "../core";
import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";
import { quantity, supplyItem } from "./item";

export const supplyWorkflow: Workflow = {
	module: "supplies",
	prefix: "SUP",
	news: { approve: "is ready for pickup", complete: "was handed over" },
	steps: [
		...decisionSteps,
		{ action: "complete", from: ["approved"], to: "completed", by: ["storekeeper"], todo: true },
		{ action: "release", from: ["approved"], to: "cancelled", by: ["storekeeper"] },
		{ action: "return", from: ["completed"], to: "completed", by: ["storekeeper"] },
	],
};

export const maxSupplyLines = 100;

/** How far back an approver sees what the requester has had. */
export const recentUseDays = 90;

export const linesInput = (leastQty: number) =>
	z.array(z.object({ itemId: id, qty: quantity.min(leastQty) })).max(maxSupplyLines);

const supplyLine = supplyItem
	.pick({ code: true, name: true, unit: true, icon: true, photoId: true, shelf: true, stock: true })
	.extend({
		itemId: z.string(),
		/** What the requester asked for. */
		qty: z.number(),
		approvedQty: z.number().nullable(),
		handedQty: z.number().nullable(),
		returnedQty: z.number(),
		/** Today's cost until the line is approved, and from then on the cost at approval. */
		unitCost: money.nullable(),
		/** What the requester has had of it lately. Only approvers get it, until they decide. */
		recentQty: z.number().nullable(),
	});
export type SupplyLine = z.infer<typeof supplyLine>;

export const supplyRequest = requestBase.extend({
	kind: z.literal("supply"),
	reason: z.string(),
	lines: z.array(supplyLine),
	/** Only the requester gets it, while the goods wait. */
	pickupCode: z.string().nullable(),
});

/** Lines that are left out are approved in full. A quantity of 0 strikes a line. */
export const supplyApproval = z.object({ lines: linesInput(0).optional() });

/** Lines that are left out are handed over in full. Handing over fewer needs a reason. */
export const supplyHandover = supplyApproval.extend({ reason: optionalText(500) });
