import { areaRoutes } from "./areas";
import { knownPlaceRoutes } from "./known-places";

export { type BuildingArea, maxPointLength } from "./areas";
export { type KnownPlace, routesOfPlaceKind } from "./known-places";
export * from "./position";

export const placeRoutes = { ...knownPlaceRoutes, ...areaRoutes };
