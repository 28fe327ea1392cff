import type { ServerModule } from "../../platform";

export const dormitoryModule: ServerModule = { name: "dormitory", handlers: [] };
