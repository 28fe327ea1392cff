import type { ServerModule } from "../../platform";

export const announcementsModule: ServerModule = { name: "announcements", handlers: [] };
