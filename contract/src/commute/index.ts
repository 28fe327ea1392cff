import { seatBookingRoutes } from "./bookings";
import { busRouteRoutes } from "./bus-routes";
import { busPositionRoutes } from "./live";
import { busRunRoutes } from "./runs";

export { type BoardingPass, commuteHome, passSlotMs, type SeatBooking } from "./bookings";
export { type BusRoute, type BusStop, busStop, everyWeekday } from "./bus-routes";
export { busPositionLiveMs, type LiveBus } from "./live";
export * from "./run-key";
export type { BusManifest, BusRouteOnDay, BusRun } from "./runs";

export const commuteRoutes = {
	...busRouteRoutes,
	...busRunRoutes,
	...seatBookingRoutes,
	...busPositionRoutes,
};
