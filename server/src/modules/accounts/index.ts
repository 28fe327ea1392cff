import type { ServerModule } from "../../platform";

export const accountsModule: ServerModule = { handlers: [] };
