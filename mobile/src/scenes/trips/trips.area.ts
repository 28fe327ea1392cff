import type { Area } from "../../app/area";

export const tripsArea: Area = { screens: {} };
