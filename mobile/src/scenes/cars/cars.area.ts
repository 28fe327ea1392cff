import type { Area } from "../../app/area";

export const carsArea: Area = { screens: {} };
