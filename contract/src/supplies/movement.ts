import { z } from "zod";

import { instant, money } from "../core";

export const stockMovement = z.object({
	id: z.string(),
	kind: z.enum([
		"opening",
		"delivery",
		"approval",
		"handover",
		"release",
		"return",
		"count",
		"reversal",
	]),
	/** The change in stock. */
	delta: z.number(),
	/** The change in what awaits pickup. The shelf changes by the sum of the two. */
	pickupDelta: z.number(),
	stockAfter: z.number(),
	unitCost: money.nullable(),
	/** A reason, or a delivery's reference. */
	note: z.string().nullable(),
	at: instant,
	actorName: z.string().nullable(),
	requestId: z.string().nullable(),
	requestNumber: z.string().nullable(),
	recipientName: z.string().nullable(),
	/** A later entry has undone it. */
	reversed: z.boolean(),
});
export type StockMovement = z.infer<typeof stockMovement>;

/** The other kinds follow a request's status, and are undone by releasing it or taking a return. */
export const reversibleKinds: readonly StockMovement["kind"][] = [
	"opening",
	"delivery",
	"count",
	"return",
];
