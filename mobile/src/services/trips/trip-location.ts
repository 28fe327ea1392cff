export type TripLocation = object;
