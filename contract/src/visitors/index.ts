import { z } from "zod";

export const visitorRoutes = {};

export const visitorsHome = z.object({});
