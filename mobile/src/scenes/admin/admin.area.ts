import type { Area } from "../../app/area";

export const adminArea: Area = { screens: {} };
