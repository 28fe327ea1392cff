import { routes } from "@purser/contract";
import pLimit from "p-limit";

import type { ApiClient } from "../api/api-client.service";
import { failureOf } from "../api/failure";
import type { TripQueue } from "./trip-queue";
import type { TripRecorder } from "./trip-recorder";

const iso = (moment: number) => new Date(moment).toISOString();
const deletedByOwner = 410;

/** Sends each trip in order: the trip, its batches, its End. Every step can be repeated. */
export function createTripUploader(
	queue: TripQueue,
	recorder: TripRecorder,
	client: Pick<ApiClient, "call" | "events" | "hasSession">,
) {
	const oneAtATime = pLimit(1);
	let signOuts = 0;
	client.events.on("signedOut", () => (signOuts += 1));

	/** The next call that a trip needs, if it needs one now. */
	async function nextStep(id: string) {
		const upload = await queue.nextUpload(id);
		if (!upload) return undefined;
		const { trip, points } = upload;
		const params = { id };
		const endAt = trip.endAt === undefined ? undefined : iso(trip.endAt);

		async function create() {
			await client.call(routes.startTrip, { body: { id, startAt: iso(trip.startAt), endAt } });
			await queue.change(id, (current) => ({ ...current, onServer: true }));
		}

		async function sendBatch() {
			const body = { points: points.map((point) => ({ ...point, at: iso(point.at) })) };
			const { status, autoEnded } = await client.call(routes.addTripPoints, { params, body });
			const pointsSent = trip.pointsSent + points.length;
			await queue.change(id, (current) => ({ ...current, pointsSent }));
			// The driver has ended it from another phone.
			if (status !== "active" && !autoEnded) await recorder.end(id);
		}

		async function sendEnd() {
			await client.call(routes.endTrip, { params, body: { endAt } });
			await queue.forget(id);
		}

		if (!trip.onServer) return create;
		if (points.length > 0) return sendBatch;
		return endAt ? sendEnd : undefined;
	}

	async function sendAll() {
		const signOutsAtStart = signOuts;
		let me: Promise<{ member: { id: string } | null }> | undefined;
		let complete = true;
		await recorder.settled();

		for (const { id, memberId } of await queue.list()) {
			try {
				for (let step = await nextStep(id); step; step = await nextStep(id)) {
					if (!(await client.hasSession())) break;
					// The server says whose session this is, as the app's state isn't there in the background.
					const { member } = await (me ??= client.call(routes.getMe, {}));
					if (member?.id !== memberId || signOuts !== signOutsAtStart) break;
					await step();
					queue.noteFailure(id, undefined);
				}
			} catch (error) {
				const failure = failureOf(error);
				if (failure.kind === "refused" && failure.status === deletedByOwner) {
					await recorder.discard(id);
				} else {
					queue.noteFailure(id, failure);
					complete = false;
				}
			}
		}
		return complete;
	}

	let latestRun = Promise.resolve(true);
	/** Resolves with whether nothing failed. One run that is still waiting serves every caller. */
	return () => (oneAtATime.pendingCount > 0 ? latestRun : (latestRun = oneAtATime(sendAll)));
}
