import type { ServerModule } from "../../platform";

export const inventoryModule: ServerModule = { name: "supplies", handlers: [] };
