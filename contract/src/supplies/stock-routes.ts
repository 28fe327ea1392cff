import { z } from "zod";

import { day, id, optionalText, pageOf, pageQuery, route, text } from "../core";
import { forStorekeepers } from "./access";
import { quantity, supplyItem, supplyItemInput } from "./item";
import { stockMovement } from "./movement";
import { maxSupplyLines } from "./supply-request";

export const stockHistoryDays = 30;

/** A cost, if given, becomes the item's unit cost. */
const received = supplyItemInput.pick({ unitCost: true }).extend({ qty: quantity.min(1) });
const reference = optionalText(120);

export const stockRoutes = {
	listStockMovements: route({
		method: "GET",
		path: "/supply-items/:id/movements",
		summary: "An item's ledger, newest first",
		...forStorekeepers,
		query: pageQuery,
		response: pageOf(stockMovement),
	}),
	getStockHistory: route({
		method: "GET",
		path: "/supply-items/:id/stock-history",
		summary: `An item's stock at the end of each of the last ${stockHistoryDays} days`,
		...forStorekeepers,
		response: z.object({ days: z.array(z.object({ day, stock: z.number() })) }),
	}),
	receiveSupplyItem: route({
		method: "POST",
		path: "/supply-items/:id/receive",
		summary: "Receive a delivery of one item",
		...forStorekeepers,
		body: received.extend({ reference }),
		response: supplyItem,
	}),
	receiveSupplyDelivery: route({
		method: "POST",
		path: "/supply-deliveries",
		summary: "Receive a delivery of several items, all or none",
		...forStorekeepers,
		body: z.object({
			lines: z
				.array(received.extend({ itemId: id }))
				.min(1, "Add at least one item.")
				.max(maxSupplyLines),
			reference,
		}),
		response: z.object({ items: z.array(supplyItem) }),
		creates: true,
	}),
	countSupplyItem: route({
		method: "POST",
		path: "/supply-items/:id/count",
		summary: "Record how many are on the shelf, goods that await pickup included",
		...forStorekeepers,
		body: z
			.object({
				counted: quantity,
				/** The shelf figure that the counter saw. */
				expected: quantity,
				reason: optionalText(500),
			})
			.refine(({ counted, expected, reason }) => counted === expected || !!reason, {
				path: ["reason"],
				message: "Say why the count differs.",
			}),
		response: supplyItem,
	}),
	reverseStockMovement: route({
		method: "POST",
		path: "/supply-items/:id/reverse",
		summary: "Undo an opening stock, delivery, count or return with an opposite entry",
		...forStorekeepers,
		body: z.object({
			movementId: z
				.string()
				.regex(/^\d{1,15}$/, "Pick a movement.")
				.meta({ examples: ["1"] }),
			reason: text(500, "Say what was wrong."),
		}),
		response: supplyItem,
	}),
};
