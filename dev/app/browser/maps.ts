import type { Maps } from "@purser/mobile/src/services/maps/maps";

export const browserMaps: Maps = {};
