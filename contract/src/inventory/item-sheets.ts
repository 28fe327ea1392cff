import { z } from "zod";

import { route } from "../core";
import { exporting, importFlag, importing, importQuery } from "../spreadsheets";
import { supplyCategories, supplyItemInput } from "../supplies";

/** For a new item whose row has no unit, or a category that is none of ours. */
export const itemImportDefaults = { unit: "piece", category: "office" } as const;

export const itemSheetRoutes = {
	importSupplyItems: route({
		...importing,
		path: "/supply-items/import",
		summary: "Create and update items from a spreadsheet, all or nothing",
		access: ["storekeeper"],
		module: "supplies",
		query: importQuery.extend({
			/** Without it, a quantity only opens the stock of a new item. */
			stockCount: importFlag,
			defaultUnit: supplyItemInput.shape.unit.default(itemImportDefaults.unit),
			defaultCategory: z.enum(supplyCategories).default(itemImportDefaults.category),
		}),
	}),
	exportSupplyItems: route({
		...exporting,
		path: "/supply-items/export",
		summary: "Every item as a spreadsheet that imports back unchanged",
		access: ["storekeeper"],
		module: "supplies",
	}),
};
