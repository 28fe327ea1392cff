import type { ServerModule } from "../../platform";

export const gateModule: ServerModule = { handlers: [] };
