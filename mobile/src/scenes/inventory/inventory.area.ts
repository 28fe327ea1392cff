import { t } from "i18next";

import type { Area } from "../../app/area";
import { ExportItemsScene } from "./export-items.component";
import { ImportItemsScene } from "./import-items.component";
import { LowStockScene } from "./low-stock.component";
import { ReportsScene } from "./reports.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		ImportSupplyItems: undefined;
		ExportSupplyItems: undefined;
		LowStock: undefined;
		SupplyReports: undefined;
	}
}

export const inventoryArea: Area = {
	screens: {
		ImportSupplyItems: { component: ImportItemsScene, path: "supplies/import" },
		ExportSupplyItems: { component: ExportItemsScene, path: "supplies/export" },
		LowStock: { component: LowStockScene, path: "supplies/low-stock" },
		SupplyReports: { component: ReportsScene, path: "supplies/reports" },
	},
	tiles: [
		{
			module: "supplies",
			roles: ["approver", "storekeeper"],
			icon: "chart-box-outline",
			label: () => t("inventory:reports.tile"),
			to: ["SupplyReports"],
		},
	],
};
