import { kilometresOf, type TripSummary } from "@purser/contract";
import { useSyncExternalStore } from "react";

import { useServices } from "../../services/services-context";
import { isRunning } from "../../services/trips/recording";
import type { TripQueueState } from "../../services/trips/trip-queue";
import { selectForeground } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";

const skipSubscription = () => () => undefined;

/** Subscribes only in the foreground, so that a locked phone doesn't render once per fix. */
function useTripQueue<Value>(select: (state: TripQueueState) => Value): Value {
	const { tracking } = useServices();
	const subscribe = useAppSelector(selectForeground) ? tracking.subscribe : skipSubscription;
	return useSyncExternalStore(subscribe, () => select(tracking.getState()));
}

/** The signed-in member's trips on this phone. Anyone else's stay out of sight. */
export function useRecordings() {
	const memberId = useAppSelector((state) => state.session.me?.member?.id);
	const { loaded, trips, failures } = useTripQueue((state) => state);
	const own = trips.filter((trip) => trip.memberId === memberId);
	return {
		loaded,
		failures,
		own,
		running: own.find(isRunning),
		waiting: own.filter((trip) => !isRunning(trip)),
	};
}

/** The server's distance lags while points are queued, so this phone's takes precedence. */
export function useCurrentDistanceKm({ id, status, distanceKm }: TripSummary): number {
	const recordedMetres = useTripQueue(
		({ trips }) => trips.find((trip) => trip.id === id)?.mileage.metres,
	);
	return recordedMetres === undefined || status === "claimed"
		? distanceKm
		: kilometresOf(recordedMetres);
}
