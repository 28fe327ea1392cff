import { z } from "zod";

export const carRoutes = {};

export const carsHome = z.object({});
