import { z } from "zod";

import { id, pageOf, route, searchQuery, text } from "../core";
import { requestSummary } from "../requests/request";
import { forMembers, forStorekeepers } from "./access";
import { quantity, supplyCategories, supplyItem, supplyItemInput } from "./item";
import { pickupRoutes } from "./pickup-routes";
import { stockRoutes } from "./stock-routes";
import { linesInput, maxSupplyLines, supplyRequest } from "./supply-request";

const commaSeparatedIds = z
	.string()
	.transform((ids) => ids.split(","))
	.pipe(z.array(id).max(maxSupplyLines));

export const supplyRoutes = {
	listSupplyItems: route({
		method: "GET",
		path: "/supply-items",
		summary: "Search the catalog by part of a name, code or barcode",
		...forMembers,
		query: searchQuery.extend({
			category: z.enum(supplyCategories).optional(),
			ids: commaSeparatedIds.optional(),
		}),
		response: pageOf(supplyItem),
	}),
	findSupplyItem: route({
		method: "GET",
		path: "/supply-items/lookup",
		summary: "The item with exactly this code or barcode",
		...forMembers,
		query: z.object({ code: text(2000, "Enter a code.") }),
		response: supplyItem,
	}),
	listSupplyItemsByShelf: route({
		method: "GET",
		path: "/supply-items/by-shelf",
		summary:
			"The catalog in shelf order. A search matches an aisle or shelf or, if none does, names and codes",
		...forStorekeepers,
		query: searchQuery,
		response: pageOf(supplyItem),
	}),
	listArchivedSupplyItems: route({
		method: "GET",
		path: "/supply-items/archived",
		summary: "Search the archived items",
		...forStorekeepers,
		query: searchQuery,
		response: pageOf(supplyItem),
	}),
	createSupplyItem: route({
		method: "POST",
		path: "/supply-items",
		summary: "Create an item with its opening stock",
		...forStorekeepers,
		body: supplyItemInput.extend({ stock: quantity.default(0) }),
		response: supplyItem,
		creates: true,
	}),
	getSupplyItem: route({
		method: "GET",
		path: "/supply-items/:id",
		summary: "Read an item",
		...forMembers,
		response: supplyItem,
	}),
	updateSupplyItem: route({
		method: "PATCH",
		path: "/supply-items/:id",
		summary: "Change an item's details",
		...forStorekeepers,
		body: supplyItemInput
			.extend({ stock: z.never("Stock changes only through deliveries, counts and requests.") })
			.partial(),
		response: supplyItem,
	}),
	archiveSupplyItem: route({
		method: "DELETE",
		path: "/supply-items/:id",
		summary: "Archive an item that is on no open request",
		...forStorekeepers,
	}),
	restoreSupplyItem: route({
		method: "POST",
		path: "/supply-items/:id/restore",
		summary: "Return an archived item to the catalog, with its stock and history",
		...forStorekeepers,
		response: supplyItem,
	}),
	createSupplyRequest: route({
		method: "POST",
		path: "/supply-requests",
		summary: "Request supplies",
		...forMembers,
		body: z.object({
			lines: linesInput(1).min(1, "Add at least one item."),
			reason: text(500, "Say what you need it for."),
		}),
		response: supplyRequest,
		creates: true,
	}),
	...stockRoutes,
	...pickupRoutes,
};

export const suppliesHome = z.object({
	readyForPickup: z.array(requestSummary),
	/** For storekeepers: how many requests wait to be collected. */
	pickupsWaiting: z.number(),
	/** For admins, who are led through setting up. */
	catalogIsEmpty: z.boolean(),
});
