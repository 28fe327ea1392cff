import "./tables";

import { sql } from "kysely";

import type { ServerModule, System } from "../../platform";
import { importProgressHandler } from "../../platform/spreadsheets";
import { itemSheetHandlers } from "./item-sheets";
import { getInventoryHome, lowStockHandlers } from "./low-stock";
import { reportExportHandler } from "./report-export";
import { reportHandlers } from "./reports";

/** Moves recent use into the monthly totals. Reports give the same figures before and after. */
async function sweepSupplyUse({ ownerDb }: System): Promise<void> {
	await sql`call total_supply_use()`.execute(ownerDb);
}

export const inventoryModule: ServerModule = {
	name: "supplies",
	handlers: [
		...itemSheetHandlers,
		...lowStockHandlers,
		...reportHandlers,
		reportExportHandler,
		importProgressHandler,
	],
	home: getInventoryHome,
	sweeps: [sweepSupplyUse],
};
