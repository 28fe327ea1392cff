import type { ServerModule } from "../../platform";

export const visitorsModule: ServerModule = { name: "visitors", handlers: [] };
