import type { TripLocation } from "@purser/mobile/src/services/trips/trip-location";

export const browserTripLocation: TripLocation = {};
