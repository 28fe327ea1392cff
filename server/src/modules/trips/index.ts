import type { ServerModule } from "../../platform";

export const tripsModule: ServerModule = { name: "trips", handlers: [] };
