import type { Fix } from "@purser/contract";

import { createTripQueue } from "./trip-queue";
import { createTripRecorder, type RecorderServices } from "./trip-recorder";
import type { KeyValueStorage } from "./trip-storage";
import { createTripUploader } from "./trip-uploader";

export const uploadRetryMs = 30_000;
/** Android allows a run of the task 15 seconds. */
const uploadWaitMs = 10_000;

export interface TrackingServices extends RecorderServices {
	storage: KeyValueStorage;
	client: Parameters<typeof createTripUploader>[2];
}

export type TripTracking = ReturnType<typeof createTripTracking>;

/** Records trips and gets them to the server. Free of React and Redux, to run with no screen. */
export function createTripTracking({ storage, client, ...services }: TrackingServices) {
	const queue = createTripQueue(storage);
	const recorder = createTripRecorder(queue, services);
	const upload = createTripUploader(queue, recorder, client);
	const { start, end, reconcile, discard } = recorder;
	let uploading = false;
	let failedAt = -Infinity;

	async function uploadOnce() {
		uploading = true;
		const complete = await upload().finally(() => (uploading = false));
		if (!complete) failedAt = services.now();
	}

	/** Stops waiting after some seconds, though the upload goes on. */
	async function uploadBriefly() {
		let timer: ReturnType<typeof setTimeout> | undefined;
		const timeIsUp = new Promise((resolve) => (timer = setTimeout(resolve, uploadWaitMs)));
		await Promise.race([uploadOnce(), timeIsUp]).finally(() => clearTimeout(timer));
	}

	/** One run of the location task: store first, then upload with the time that is left. */
	async function onFixes(fixes: Fix[]) {
		await recorder.hear(fixes);
		if (!uploading && Math.abs(services.now() - failedAt) >= uploadRetryMs) await uploadBriefly();
	}

	/** For a deleted account, whose trips can never upload. */
	async function discardAllOf(memberId: string) {
		for (const trip of await queue.list()) if (trip.memberId === memberId) await discard(trip.id);
	}

	const { getState, subscribe, list } = queue;
	return {
		getState,
		subscribe,
		list,
		start,
		end,
		reconcile,
		discard,
		discardAllOf,
		upload,
		uploadBriefly,
		onFixes,
	};
}
