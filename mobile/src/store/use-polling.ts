import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "react-redux";

import type { AppState } from "./store";

const pollIntervalMs = 10_000;

/**
 * Reloads while the screen is visible: every 10 seconds if `onTimer`, on returning to it, after each
 * write, and when connectivity changes. A covered screen or a backgrounded app requests nothing.
 */
export function usePolling(reload: () => unknown, onTimer: boolean): void {
	const navigation = useNavigation();
	const store = useStore<AppState>();
	const reloadNow = useEffectEvent(reload);

	// Subscriptions instead of state, so that covering a screen doesn't re-render it.
	useEffect(() => {
		/** Changes whenever a reload is due. Undefined while the screen isn't visible. */
		function getReloadKey() {
			const { foreground, revision, online } = store.getState().connection;
			return foreground && navigation.isFocused() ? `${revision} ${online}` : undefined;
		}

		let reloadKey = getReloadKey();
		let pendingReload: ReturnType<typeof setTimeout> | undefined;
		function reloadIfDue() {
			const previousKey = reloadKey;
			reloadKey = getReloadKey();
			if (reloadKey === previousKey) return;
			clearTimeout(pendingReload);
			// Deferred, since the write may also close this screen, as deleting its record does.
			if (reloadKey) pendingReload = setTimeout(() => getReloadKey() && reloadNow());
		}

		const timer = setInterval(() => onTimer && getReloadKey() && reloadNow(), pollIntervalMs);
		const unsubscribers = [
			store.subscribe(reloadIfDue),
			navigation.addListener("focus", reloadIfDue),
			navigation.addListener("blur", reloadIfDue),
		];
		return () => {
			clearInterval(timer);
			clearTimeout(pendingReload);
			for (const unsubscribe of unsubscribers) unsubscribe();
		};
	}, [navigation, store, onTimer]);
}
