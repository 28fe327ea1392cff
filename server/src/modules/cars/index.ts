import type { ServerModule } from "../../platform";

export const carsModule: ServerModule = { name: "cars", handlers: [] };
