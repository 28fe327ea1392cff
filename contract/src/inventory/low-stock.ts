import { z } from "zod";

import { money, pageOf, pageQuery, route } from "../core";
import { exporting } from "../spreadsheets";
import { supplyItem } from "../supplies";

/** A suggested order lasts this long before the item is low again. */
export const daysAnOrderCovers = 30;

const lowStockItem = supplyItem
	.pick({
		id: true,
		code: true,
		name: true,
		unit: true,
		icon: true,
		photoId: true,
		stock: true,
		unitCost: true,
	})
	.extend({
		reorderLevel: z.number(),
		/** How long the stock lasts at the recent rate of use. Null if some is left and none was used. */
		daysOfCover: z.number().nullable(),
		suggestedQty: z.number(),
		suggestedCost: money.nullable(),
	});
export type LowStockItem = z.infer<typeof lowStockItem>;

export const lowStockRoutes = {
	listLowStock: route({
		method: "GET",
		path: "/supply-items/low-stock",
		summary: "Items at or below their reorder level, those that run out soonest first",
		access: ["storekeeper"],
		module: "supplies",
		query: pageQuery,
		response: pageOf(lowStockItem),
	}),
	exportLowStock: route({
		...exporting,
		path: "/supply-items/low-stock/export",
		summary: "The low-stock list as a spreadsheet to order from",
		access: ["storekeeper"],
		module: "supplies",
	}),
};
