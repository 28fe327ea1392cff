import type { TripLocation } from "./trip-location";

export const phoneTripLocation: TripLocation = {};
