import { randomUUID } from "node:crypto";

import type { Fix } from "@purser/contract";
import { createTripQueue } from "@purser/mobile/src/services/trips/trip-queue";
import { createTripRecorder } from "@purser/mobile/src/services/trips/trip-recorder";
import type { KeyValueStorage } from "@purser/mobile/src/services/trips/trip-storage";

/** What outlives the app on a phone: a disk, a clock that can be set, and the location switch. */
export function pretendPhone(now: number) {
	const disk = new Map<string, string>();
	const storage: KeyValueStorage = {
		getAllKeys: () => Promise.resolve([...disk.keys()]),
		getItem: (key) => Promise.resolve(disk.get(key) ?? null),
		setItem: (key, value) => Promise.resolve(void disk.set(key, value)),
		removeItem: (key) => Promise.resolve(void disk.delete(key)),
	};
	const phone = { now, locating: false, disk };
	const services = {
		storage,
		now: () => phone.now,
		newId: randomUUID,
		startLocation: () => Promise.resolve(void (phone.locating = true)),
		stopLocation: () => Promise.resolve(void (phone.locating = false)),
	};
	return Object.assign(phone, { services });
}

/** The real recorder on such a phone, with no server. Launching it again is a restart of the app. */
export function launchRecorder(phone: ReturnType<typeof pretendPhone>) {
	const queue = createTripQueue(phone.services.storage);
	const recorder = createTripRecorder(queue, phone.services);

	async function trip() {
		const newest = (await queue.list()).at(-1);
		if (!newest) throw new Error("The phone holds no trip.");
		return newest;
	}

	return {
		...recorder,
		queue,
		trip,
		/** Delivers each fix at its own time, on a phone whose clock is so much ahead. */
		async drive(fixes: Fix[], aheadMs = 0) {
			for (const fix of fixes) {
				phone.now = Math.max(phone.now, fix.at + aheadMs);
				await recorder.hear([fix]);
			}
		},
		async finish() {
			await recorder.end((await trip()).id);
			return trip();
		},
	};
}
