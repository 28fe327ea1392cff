import { routes } from "@purser/contract";
import pLimit from "p-limit";

import type { ApiClient } from "../api/api-client.service";
import { type Failure, failureOf } from "../api/failure";
import type { Recording } from "./recording";
import type { TripQueue } from "./trip-queue";
import type { TripRecorder } from "./trip-recorder";

const iso = (moment: number) => new Date(moment).toISOString();
const deletedByOwner = 410;
/** Refusal codes of a trip that accepts no further points. */
const closedTripCodes = ["trip_claimed", "trip_sealed"];

/** The sign-in under which one upload run started. */
interface UploadSession {
	getMemberId: () => Promise<string | undefined>;
	hasEnded: () => boolean;
}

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

	/** Returns false if the trip has to wait for its driver to sign in. Throws if a call fails. */
	async function uploadTrip({ id, memberId }: Recording, session: UploadSession) {
		for (let step = await nextStep(id); step; step = await nextStep(id)) {
			if (!(await client.hasSession())) return false;
			const sessionMemberId = await session.getMemberId();
			if (session.hasEnded()) return false;
			if (sessionMemberId !== memberId) {
				// Its driver was deactivated or replaced, and can no longer reach End.
				await recorder.end(id);
				return false;
			}
			await step();
			queue.noteFailure(id, undefined);
		}
		return true;
	}

	/** Returns whether the failure resolves the trip, so that no retry is needed. */
	async function handleFailure(id: string, failure: Failure) {
		if (failure.kind === "refused" && failure.status === deletedByOwner) {
			await recorder.discard(id);
			return true;
		}
		if (failure.kind === "refused" && closedTripCodes.includes(failure.code))
			await recorder.end(id);
		queue.noteFailure(id, failure);
		return false;
	}

	async function uploadAll() {
		const signOutsAtStart = signOuts;
		let me: Promise<{ member: { id: string } | null }> | undefined;
		const session: UploadSession = {
			// Asked of the server, because the Redux store isn't loaded in a background launch.
			getMemberId: async () => (await (me ??= client.call(routes.getMe, {}))).member?.id,
			hasEnded: () => signOuts !== signOutsAtStart,
		};
		await recorder.settled();

		let isComplete = true;
		for (const trip of await queue.list()) {
			const isUploaded = await uploadTrip(trip, session).catch((error: unknown) =>
				handleFailure(trip.id, failureOf(error)),
			);
			isComplete &&= isUploaded;
		}
		return isComplete;
	}

	let latestRun = Promise.resolve(true);
	/** Resolves with false if a trip needs a retry. Callers share a run that is still queued. */
	return () => (oneAtATime.pendingCount > 0 ? latestRun : (latestRun = oneAtATime(uploadAll)));
}
