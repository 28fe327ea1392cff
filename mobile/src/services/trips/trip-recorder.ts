import { type Fix, tripDeadline } from "@purser/contract";
import pLimit from "p-limit";

import { ended, isRunning, newRecording, withFixes } from "./recording";
import type { TripQueue } from "./trip-queue";

export interface RecorderServices {
	startLocation: () => Promise<void>;
	stopLocation: () => Promise<void>;
	now: () => number;
	newId: () => string;
}

export type TripRecorder = ReturnType<typeof createTripRecorder>;

/** Keeps location running exactly while a trip is, and turns its fixes into points. */
export function createTripRecorder(queue: TripQueue, services: RecorderServices) {
	const { startLocation, stopLocation, now, newId } = services;
	// Runs of the background task can overlap each other, and a tap on Start or End.
	const oneAtATime = pLimit(1);
	const runningTrip = async () => (await queue.list()).find(isRunning);

	async function endAt(moment: number) {
		try {
			const trip = await runningTrip();
			if (trip) await queue.change(trip.id, (running) => ended(running, moment));
		} finally {
			// Also when the disk fails: nothing is recorded after End.
			await stopLocation();
		}
	}

	/** Whether a trip is running. If none is, or its time is up, location is stopped. */
	async function goesOn(moment: number) {
		const trip = await runningTrip();
		if (trip && moment < tripDeadline(trip)) return true;
		await endAt(moment);
		return false;
	}

	return {
		start: (memberId: string) =>
			oneAtATime(async () => {
				if (await goesOn(now())) return;
				const trip = newRecording({ id: newId(), memberId, startAt: now() });
				await queue.add(trip);
				await startLocation().catch(async (error: unknown) => {
					await queue.forget(trip.id);
					throw error;
				});
			}),

		/** Waits for a Start or an End that is under way. */
		settled: () => oneAtATime(() => undefined),

		/** Does nothing unless that trip is the one running. */
		end: (id: string) => {
			const tappedAt = now();
			return oneAtATime(async () => {
				if ((await runningTrip())?.id === id) await endAt(tappedAt);
			});
		},

		hear(fixes: Fix[]) {
			// Read before waiting for a turn, as it shows how far the phone's clock is off.
			const heardAt = now();
			return oneAtATime(async () => {
				const trip = await runningTrip();
				if (trip) await queue.change(trip.id, (running) => withFixes(running, fixes, heardAt));
				await goesOn(heardAt);
			});
		},

		/**
		 * For each return to the foreground. After a kill or a reboot the task is still registered
		 * but silent, so it is started again without asking whether it runs.
		 */
		reconcile: () =>
			oneAtATime(async () => {
				if (await goesOn(now())) await startLocation();
			}),

		/** Drops a trip from the phone, sent or not. */
		discard: (id: string) =>
			oneAtATime(async () => {
				await queue.forget(id);
				await goesOn(now());
			}),
	};
}
