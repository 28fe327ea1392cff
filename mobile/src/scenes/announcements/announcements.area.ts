import type { Area } from "../../app/area";

export const announcementsArea: Area = { screens: {} };
