import { showFailure } from "../components/feedback/flash.component";
import { failureOf } from "../services/api/failure";
import { isRunning } from "../services/trips/recording";
import { type TripTracking, uploadRetryMs } from "../services/trips/trip-tracking.service";
import { serverDataChanged } from "./connection.slice";
import type { AppStore } from "./store";

/** Keeps trip tracking in step with the app's state and the network, until stopped. */
export function watchTrips(store: AppStore, tracking: TripTracking): () => void {
	function situation() {
		const { session, connection } = store.getState();
		const known = session.status === "signedOut" || (session.status === "signedIn" && !!session.me);
		return {
			inView: connection.foreground && known,
			online: connection.online,
			memberId: session.me?.member?.id,
		};
	}

	async function catchUp() {
		// A trip outlives a session that expires on the road. Once the app is in view without its
		// driver, though, nobody could reach End.
		const running = (await tracking.list()).find(isRunning);
		const { inView, memberId } = situation();
		if (inView && running && running.memberId !== memberId) await tracking.end(running.id);
		// It fails when the permission is gone, which the live screen and the bar show.
		await tracking.reconcile().catch(() => undefined);
		await tracking.upload();
	}

	function whileInView(work: () => Promise<unknown>) {
		if (situation().inView) work().catch((error: unknown) => showFailure(failureOf(error)));
	}

	let lastSituation = "";
	function onStoreChange() {
		const current = JSON.stringify(situation());
		if (current === lastSituation) return;
		lastSituation = current;
		whileInView(catchUp);
	}

	let lastOnServer = "";
	function onQueueChange() {
		const { trips } = tracking.getState();
		const onServer = trips.flatMap((trip) => (trip.onServer ? trip.id : [])).join();
		if (onServer !== lastOnServer) store.dispatch(serverDataChanged());
		lastOnServer = onServer;
	}

	// A car's Wi-Fi counts as connected without any internet, so no event may come to retry on. An
	// empty run also ends a trip whose time is up while no fixes arrive.
	const timer = setInterval(() => whileInView(() => tracking.onFixes([])), uploadRetryMs / 3);
	const stops = [store.subscribe(onStoreChange), tracking.subscribe(onQueueChange)];
	onStoreChange();

	return () => {
		clearInterval(timer);
		for (const stop of stops) stop();
	};
}
