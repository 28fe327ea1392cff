import { z } from "zod";

export const tripRoutes = {};

export const tripsHome = z.object({});
