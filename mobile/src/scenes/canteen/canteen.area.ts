import type { Area } from "../../app/area";

export const canteenArea: Area = { screens: {} };
