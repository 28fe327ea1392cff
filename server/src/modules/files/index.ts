import type { ServerModule } from "../../platform";

export const filesModule: ServerModule = { handlers: [] };
