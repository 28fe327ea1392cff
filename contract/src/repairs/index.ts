import { z } from "zod";

export const repairRoutes = {};

export const repairsHome = z.object({});
