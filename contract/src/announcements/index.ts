import { z } from "zod";

export const announcementRoutes = {};

export const announcementsHome = z.object({});
