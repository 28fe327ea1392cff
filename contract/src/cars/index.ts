export { type CarRequestInput, hoursBackAfterLastLeg, maxCarLegs } from "./car-request";
export { canShareRide, type CarLeg, legsAsDriven, mergeLegs } from "./itinerary";
export type { DispatchObstacle, DispatchOptions, Ride } from "./rides";
export * from "./routes";
export { maxVehicleSeats, type Vehicle } from "./vehicles";
