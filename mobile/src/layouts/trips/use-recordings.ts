import { useSyncExternalStore } from "react";

import { useServices } from "../../services/services-context";
import { isRunning } from "../../services/trips/recording";
import { useAppSelector } from "../../store/store";

/** The signed-in member's trips on this phone. Anyone else's stay out of sight. */
export function useRecordings() {
	const { tracking } = useServices();
	const memberId = useAppSelector((state) => state.session.me?.member?.id);
	const { loaded, trips, failures } = useSyncExternalStore(tracking.subscribe, tracking.getState);
	const own = trips.filter((trip) => trip.memberId === memberId);
	return {
		loaded,
		failures,
		own,
		running: own.find(isRunning),
		waiting: own.filter((trip) => !isRunning(trip)),
	};
}
