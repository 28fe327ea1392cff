import { z } from "zod";

export type { RunKey } from "./run-key";

export const commuteRoutes = {};

export const commuteHome = z.object({});
