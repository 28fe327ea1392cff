import type { Area } from "../../app/area";

export const placesArea: Area = { screens: {} };
