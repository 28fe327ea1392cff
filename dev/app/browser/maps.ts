import { PlainMap } from "@purser/mobile/src/components/maps/plain-map.component";
import {
	fixTimeoutMs,
	type Maps,
	PositionUnavailable,
} from "@purser/mobile/src/services/maps/maps";

const positionOf = ({ coords }: GeolocationPosition) => ({
	lat: coords.latitude,
	lng: coords.longitude,
});
const problemOf = (error: GeolocationPositionError) =>
	error.code === error.PERMISSION_DENIED ? "denied" : "noFix";

export const browserMaps: Maps = {
	View: PlainMap,
	currentPosition: () =>
		new Promise((resolve, reject) =>
			navigator.geolocation.getCurrentPosition(
				(fix) => resolve(positionOf(fix)),
				(error) => reject(new PositionUnavailable(problemOf(error))),
				{ timeout: fixTimeoutMs },
			),
		),
	watchPosition(onPosition, onProblem) {
		const watch = navigator.geolocation.watchPosition(
			(fix) => onPosition(positionOf(fix)),
			(error) => onProblem(problemOf(error)),
		);
		return () => navigator.geolocation.clearWatch(watch);
	},
};
