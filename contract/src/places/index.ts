export * from "./position";

export const placeRoutes = {};
