import type { ServerModule } from "../../platform";

export const ratingsModule: ServerModule = { handlers: [] };
