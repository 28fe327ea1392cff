import type { ServerModule } from "../../platform";
import { importProgressHandler } from "../../platform/spreadsheets";

export const inventoryModule: ServerModule = {
	name: "supplies",
	handlers: [importProgressHandler],
};
