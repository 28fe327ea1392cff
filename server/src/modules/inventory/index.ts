import "./tables";

import { sql } from "kysely";

import type { ServerModule, System } from "../../platform";
import { importProgressHandler } from "../../platform/spreadsheets";
import { itemSheetHandlers } from "./item-sheets";
import { getInventoryHome, lowStockHandlers } from "./low-stock";
import { reportExportHandler } from "./report-export";
import { reportHandlers } from "./reports";

/** Small enough that a backlog never reaches the statement timeout. */
const sweepBatchSize = 10_000;

/** Moves recent use into the monthly totals. Reports give the same figures before and after. */
async function sweepSupplyUse({ ownerDb }: System): Promise<void> {
	const totalBatch = ownerDb.selectNoFrom(
		sql<number>`total_supply_use(${sweepBatchSize})`.as("rowCount"),
	);
	let rowCount = sweepBatchSize;
	while (rowCount === sweepBatchSize) {
		rowCount = (await totalBatch.executeTakeFirstOrThrow()).rowCount;
	}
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
