import type { Area } from "../../app/area";

export const commuteArea: Area = { screens: {} };
