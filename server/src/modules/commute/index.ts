import type { ServerModule } from "../../platform";

export const commuteModule: ServerModule = { name: "commute", handlers: [] };
