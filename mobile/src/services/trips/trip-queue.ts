import mitt from "mitt";
import pLimit from "p-limit";

import type { Failure } from "../api/failure";
import type { Recording } from "./recording";
import { type KeyValueStorage, tripStorageIn } from "./trip-storage";

export interface TripQueueState {
	loaded: boolean;
	/** Oldest first, whoever recorded them. */
	trips: readonly Recording[];
	/** Why each trip's last upload stopped short, by its id. */
	failures: Readonly<Record<string, Failure | undefined>>;
}

export type TripQueue = ReturnType<typeof createTripQueue>;

/** The trips on this phone. Changes take turns, and each is on disk before anyone hears of it. */
export function createTripQueue(keyValueStorage: KeyValueStorage) {
	const storage = tripStorageIn(keyValueStorage);
	const events = mitt<{ changed: undefined }>();
	const oneAtATime = pLimit(1);
	let state: TripQueueState = { loaded: false, trips: [], failures: {} };

	function publish(change: Partial<TripQueueState>) {
		state = { ...state, ...change };
		events.emit("changed");
	}

	const inTurn = <Result>(work: () => Result | Promise<Result>) =>
		oneAtATime(async () => {
			if (!state.loaded) publish({ trips: await storage.load(), loaded: true });
			return work();
		});

	/** Does nothing for a trip that has gone meanwhile. */
	const withTrip = <Result>(id: string, work: (trip: Recording) => Promise<Result>) =>
		inTurn(() => {
			const trip = state.trips.find((candidate) => candidate.id === id);
			return trip && work(trip);
		});

	return {
		getState: () => state,
		subscribe: (onChange: () => void) => {
			events.on("changed", onChange);
			return () => events.off("changed", onChange);
		},

		list: () => inTurn(() => state.trips),

		add: (trip: Recording) =>
			inTurn(async () => publish({ trips: [...state.trips, await storage.save(trip, trip)] })),

		change: (id: string, change: (trip: Recording) => Recording) =>
			withTrip(id, async (before) => {
				const saved = await storage.save(before, change(before));
				publish({ trips: state.trips.map((trip) => (trip === before ? saved : trip)) });
			}),

		forget: (id: string) =>
			withTrip(id, async (gone) => {
				await storage.forget(gone);
				publish({ trips: state.trips.filter((trip) => trip !== gone) });
			}),

		/** A trip as it stands, with the points of it that are ready to send. */
		nextUpload: (id: string) =>
			withTrip(id, async (trip) => ({ trip, points: await storage.nextPoints(trip) })),

		noteFailure(id: string, failure: Failure | undefined) {
			if (state.failures[id] !== failure)
				publish({ failures: { ...state.failures, [id]: failure } });
		},
	};
}
