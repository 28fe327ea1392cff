import type { Area } from "../../app/area";

export const inventoryArea: Area = { screens: {} };
