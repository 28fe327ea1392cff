import { z } from "zod";

export const dormitoryRoutes = {};

export const dormitoryHome = z.object({});
