import { requestsArea } from "../scenes/requests/requests.area";
import { suppliesArea } from "../scenes/supplies/supplies.area";
import type { Area } from "./area";

/** In the order of their tiles and prompts on Home. */
export const areas: readonly Area[] = [requestsArea, suppliesArea];
