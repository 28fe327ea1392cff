import type { Area } from "../../app/area";

export const gateArea: Area = { screens: {} };
