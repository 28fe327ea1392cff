import type { Area } from "../../app/area";

export const ratingsArea: Area = { screens: {} };
