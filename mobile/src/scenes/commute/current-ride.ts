import { type SeatBooking, takesRiders } from "@purser/contract";

/** The ride that is about to be boarded, or else the first that still stands. */
export const currentRide = (coming: readonly SeatBooking[] = []): SeatBooking | undefined =>
	coming.find(({ status, runState }) => status === "booked" && takesRiders(runState)) ??
	coming.find(({ status }) => status !== "cancelled");
