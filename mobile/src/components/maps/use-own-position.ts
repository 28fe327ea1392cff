import type { Position } from "@purser/contract";
import { useEffect, useState } from "react";

import type { PositionProblemName } from "../../services/maps/maps";
import { useServices } from "../../services/services-context";

interface OwnPosition {
	/** `at` is when it arrived, by the phone's clock. */
	position?: Position & { at: number };
	problem?: PositionProblemName;
}

/** Follows the phone while it is switched on and the app is in front. */
export function useOwnPosition(isOn: boolean): OwnPosition {
	const { maps } = useServices();
	const [latest, setLatest] = useState<OwnPosition>({});
	useEffect(() => {
		if (!isOn) return undefined;
		const stop = maps.watchPosition(
			(position) => setLatest({ position: { ...position, at: Date.now() } }),
			(problem) => setLatest({ problem }),
		);
		return () => {
			stop();
			setLatest({});
		};
	}, [maps, isOn]);
	return isOn ? latest : {};
}
