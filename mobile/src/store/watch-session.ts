import NetInfo from "@react-native-community/netinfo";
import { addListener } from "@reduxjs/toolkit";
import { AppState } from "react-native";
import type { Persistor } from "redux-persist";

import type { Services } from "../services/services-context";
import { foregroundChanged, onlineChanged } from "./connection.slice";
import { knownVersions, serverCache } from "./server-cache";
import { loadMe } from "./session";
import { memberGone, signedIn, signedOut } from "./session.slice";
import type { AppStore } from "./store";

const reconnectEveryMs = 5000;
const recheckRolesEveryMs = 60_000;

/** Keeps the store in step with the tokens, the network and the app's state, until stopped. */
export function watchSession(
	store: AppStore,
	persistor: Persistor,
	{ client, documents }: Services,
): () => void {
	const { dispatch } = store;

	function recheck() {
		const { session, connection } = store.getState();
		if (session.status === "signedIn" && connection.foreground) void dispatch(loadMe());
	}

	const onSignedOut = () => {
		dispatch(signedOut());
		dispatch(memberGone());
	};
	const onReachable = (reachable: boolean) => dispatch(onlineChanged(reachable));
	client.events.on("signedOut", onSignedOut);
	client.events.on("reachable", onReachable);
	client.events.on("forbidden", recheck);

	// What counts is whether our server answers, so NetInfo need not ask a third party's.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	// iOS mounts the app's views even when it launches it in the background for a location update.
	dispatch(foregroundChanged(AppState.currentState !== "background"));
	const appState = AppState.addEventListener("change", (state) => {
		dispatch(foregroundChanged(state === "active"));
		if (state === "active") recheck();
		else void persistor.flush();
	});
	const timers = [
		setInterval(() => !store.getState().connection.online && recheck(), reconnectEveryMs),
		setInterval(recheck, recheckRolesEveryMs),
	];
	const stops = [
		NetInfo.addEventListener(({ isConnected }) =>
			isConnected === false ? onReachable(false) : recheck(),
		),
		dispatch(
			addListener({
				actionCreator: memberGone,
				async effect() {
					knownVersions.clear();
					dispatch(serverCache.util.resetApiState());
					await persistor.flush();
					documents.clearCache();
				},
			}),
		),
	];

	void client
		.hasSession()
		// A keychain that can't be read just now is not a sign-out.
		.catch(() => store.getState().session.me !== null)
		.then((hasSession) => {
			if (!hasSession) return onSignedOut();
			dispatch(signedIn());
			recheck();
		});

	return () => {
		client.events.off("signedOut", onSignedOut);
		client.events.off("reachable", onReachable);
		client.events.off("forbidden", recheck);
		appState.remove();
		timers.forEach(clearInterval);
		for (const stop of stops) stop();
	};
}
