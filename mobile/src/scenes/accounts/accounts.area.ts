import type { Area } from "../../app/area";

export const accountsArea: Area = { screens: {} };
