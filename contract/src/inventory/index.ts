import { z } from "zod";

import { spreadsheetRoutes } from "../spreadsheets";
import { itemSheetRoutes } from "./item-sheets";
import { lowStockRoutes } from "./low-stock";
import { supplyReportRoutes } from "./reports";

export * from "./item-sheets";
export * from "./low-stock";
export * from "./reports";

export const inventoryRoutes = {
	...spreadsheetRoutes,
	...itemSheetRoutes,
	...lowStockRoutes,
	...supplyReportRoutes,
};

export const inventoryHome = z.object({ lowStockCount: z.number() });
