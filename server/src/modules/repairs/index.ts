import type { ServerModule } from "../../platform";

export const repairsModule: ServerModule = { name: "repairs", handlers: [] };
