import { z } from "zod";

import { instant } from "../core";

export const stockMovement = z.object({
	id: z.string(),
	kind: z.enum(["opening", "approval", "handover"]),
	delta: z.number(),
	stockAfter: z.number(),
	at: instant,
	actorName: z.string().nullable(),
	requestId: z.string().nullable(),
	requestNumber: z.string().nullable(),
});
export type StockMovement = z.infer<typeof stockMovement>;
