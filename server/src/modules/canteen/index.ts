import type { ServerModule } from "../../platform";

export const canteenModule: ServerModule = { name: "canteen", handlers: [] };
