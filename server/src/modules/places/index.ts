import type { ServerModule } from "../../platform";

export const placesModule: ServerModule = { handlers: [] };
