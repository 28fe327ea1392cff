import { z } from "zod";

export const canteenRoutes = {};

export const canteenHome = z.object({});
