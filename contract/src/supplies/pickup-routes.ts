import { z } from "zod";

import { id, instant, optionalText, pageOf, route, searchQuery, text } from "../core";
import { requestSummary } from "../requests/request";
import { stepRoute } from "../requests/routes";
import { forStorekeepers } from "./access";
import { supplyItem } from "./item";
import { linesInput } from "./supply-request";

const supplyPickup = requestSummary.extend({
	/** When it was approved or, once collected, handed over. */
	since: instant,
	/** What was approved or handed over, in shelf order. */
	lines: z.array(
		supplyItem
			.pick({ name: true, unit: true, shelf: true })
			.extend({ itemId: z.string(), qty: z.number() }),
	),
});
export type SupplyPickup = z.infer<typeof supplyPickup>;

export const pickupRoutes = {
	listSupplyPickups: route({
		method: "GET",
		path: "/supply-pickups",
		summary:
			"Approved requests that wait to be collected, oldest first, or collected ones, newest first",
		...forStorekeepers,
		query: searchQuery.extend({
			view: z.enum(["waiting", "collected"]).default("waiting"),
			itemId: id.optional(),
		}),
		response: pageOf(supplyPickup),
	}),
	findSupplyPickup: route({
		method: "POST",
		path: "/supply-pickups/lookup",
		summary: "The waiting request that a pickup code belongs to",
		...forStorekeepers,
		body: z.object({ code: text(2000, "Enter the pickup code.") }),
		response: requestSummary,
	}),
	releaseSupplyRequest: stepRoute("release", {
		summary: "Put goods that nobody collects back in stock",
		access: ["storekeeper"],
		body: z.object({ reason: text(500, "Give a reason. The requester will see it.") }),
	}),
	returnSupplies: stepRoute("return", {
		summary: "Take back goods, up to what was handed over",
		access: ["storekeeper"],
		body: z.object({
			lines: linesInput(0).min(1, "Return at least one item."),
			reason: optionalText(500),
		}),
	}),
};
