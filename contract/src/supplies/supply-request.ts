import { z } from "zod";

import { id } from "../core";
import { requestBase } from "../requests/request";
import { decisionSteps, type Workflow } from "../requests/workflow";
import { quantity, supplyItem } from "./item";

export const supplyWorkflow: Workflow = {
	module: "supplies",
	prefix: "SUP",
	steps: [
		...decisionSteps,
		{ action: "complete", from: ["approved"], to: "completed", by: ["storekeeper"], todo: true },
	],
};

export const maxSupplyLines = 100;

export const linesInput = (leastQty: number) =>
	z.array(z.object({ itemId: id, qty: quantity.min(leastQty) })).max(maxSupplyLines);

const supplyLine = supplyItem
	.pick({ code: true, name: true, unit: true, icon: true, stock: true })
	.extend({
		itemId: z.string(),
		/** What the requester asked for. */
		qty: z.number(),
		approvedQty: z.number().nullable(),
	});
export type SupplyLine = z.infer<typeof supplyLine>;

export const supplyRequest = requestBase.extend({
	kind: z.literal("supply"),
	reason: z.string(),
	lines: z.array(supplyLine),
});

/** Lines that are left out are approved in full. A quantity of 0 strikes a line. */
export const supplyApproval = z.object({ lines: linesInput(0).optional() });
export const supplyHandover = z.object({});
