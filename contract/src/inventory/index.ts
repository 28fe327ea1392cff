import { z } from "zod";

export const inventoryRoutes = {};

export const inventoryHome = z.object({});
