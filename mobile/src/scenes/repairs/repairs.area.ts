import type { Area } from "../../app/area";

export const repairsArea: Area = { screens: {} };
