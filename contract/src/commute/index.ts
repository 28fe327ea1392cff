import { z } from "zod";

export const commuteRoutes = {};

export const commuteHome = z.object({});
