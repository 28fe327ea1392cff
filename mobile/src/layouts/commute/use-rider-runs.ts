import { type BusRun, isYetToLeave } from "@purser/contract";

import { useNow } from "../../components";

/** The `runs` that a rider is shown: those yet to depart, and a departed one they have a seat on. */
export function useRiderRuns(runs: readonly BusRun[]): BusRun[] {
	const now = useNow(60_000);
	return runs.filter(
		({ state, departsAt, ownBookingId }) =>
			isYetToLeave(state) ||
			(state === "underWay" && ownBookingId !== null) ||
			(state === "cancelled" && Date.parse(departsAt) > now),
	);
}
