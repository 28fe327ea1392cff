import { lowSignalWarningPct, maxTripMs, type TripFlag, type TripSummary } from "@purser/contract";

import type { TripRow } from "./tables";

/** Start and End in milliseconds, as the distance formula takes them. */
export const spanOf = ({ startAt, endAt }: TripRow) => ({
	startAt: Date.parse(startAt),
	endAt: endAt === null ? undefined : Date.parse(endAt),
});

export function summaryOf(trip: TripRow): TripSummary {
	const { startAt, endAt } = spanOf(trip);
	const flagged: Record<TripFlag, boolean> = {
		lowSignal: trip.lowSignalPct > lowSignalWarningPct,
		gaps: trip.gapCount > 0,
		autoEnded: endAt === startAt + maxTripMs,
		endMissing: trip.status !== "active" && !trip.sealed,
	};
	return {
		autoEnded: flagged.autoEnded,
		...trip,
		distanceKm: Number(trip.distanceKm),
		startAddress: trip.startAddress ?? trip.startPlace ?? "",
		endAddress: trip.endAddress ?? trip.endPlace ?? "",
		flags: (Object.keys(flagged) as TripFlag[]).filter((flag) => flagged[flag]),
	};
}
