import type { Area } from "../../app/area";

export const visitorsArea: Area = { screens: {} };
