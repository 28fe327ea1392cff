import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { selectForeground, selectOnline, selectRevision } from "./connection.slice";
import { useAppSelector } from "./store";

const pollEveryMs = 10_000;

/**
 * Reloads while the screen is in view: every 10 seconds, on coming back to it, after each write,
 * and when the connection comes or goes. A covered screen or a backgrounded app asks for nothing.
 */
export function usePolling(reload: () => unknown, onTimer: boolean): void {
	const focused = useIsFocused();
	const inView = useAppSelector(selectForeground) && focused;
	const occasion = useAppSelector(
		(state) => inView && `${selectRevision(state)} ${selectOnline(state)}`,
	);
	const reloadNow = useEffectEvent(reload);

	const lastOccasion = useRef(occasion);
	useEffect(() => {
		if (occasion && occasion !== lastOccasion.current) reloadNow();
		lastOccasion.current = occasion;
	}, [occasion]);

	useEffect(() => {
		if (!inView || !onTimer) return;
		const timer = setInterval(() => reloadNow(), pollEveryMs);
		return () => clearInterval(timer);
	}, [inView, onTimer]);
}
