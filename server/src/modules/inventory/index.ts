import "./tables";

import type { ServerModule } from "../../platform";
import { importProgressHandler } from "../../platform/spreadsheets";
import { itemSheetHandlers } from "./item-sheets";
import { lowStockAtHome, lowStockHandlers } from "./low-stock";
import { reportExportHandler } from "./report-export";
import { reportHandlers } from "./reports";
import { sweepSupplyUse } from "./monthly-totals";

export const inventoryModule: ServerModule = {
	name: "supplies",
	handlers: [
		...itemSheetHandlers,
		...lowStockHandlers,
		...reportHandlers,
		reportExportHandler,
		importProgressHandler,
	],
	home: lowStockAtHome,
	sweeps: [sweepSupplyUse],
};
