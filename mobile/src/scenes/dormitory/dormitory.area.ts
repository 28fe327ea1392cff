import type { Area } from "../../app/area";

export const dormitoryArea: Area = { screens: {} };
