import { z } from "zod";

import { day, id, timeOfDay } from "../core";

/** A run is one departure of a route on one day, both in the organisation's time zone. */
export const runKey = z.object({ routeId: id, date: day, departure: timeOfDay });
export type RunKey = z.infer<typeof runKey>;
