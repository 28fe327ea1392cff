import type { Position } from "@purser/contract";
import * as Location from "expo-location";
import { AppState } from "react-native";

import { fixTimeoutMs, type Maps, positionProblemOf, PositionUnavailable } from "./maps";

const options = { accuracy: Location.Accuracy.High, timeInterval: 3000, distanceInterval: 0 };

const positionOf = ({ coords }: Location.LocationObject): Position => ({
	lat: coords.latitude,
	lng: coords.longitude,
});

async function requireLocation(permission: Promise<Location.LocationPermissionResponse>) {
	const { granted, android, ios } = await permission;
	if (!(await Location.hasServicesEnabledAsync())) throw new PositionUnavailable("off");
	// An approximate position is kilometres out, which is no use for a door or a bus.
	if (!granted || android?.accuracy === "coarse" || ios?.accuracy === "reduced") {
		throw new PositionUnavailable("denied");
	}
}

export const currentPosition: Maps["currentPosition"] = async () => {
	await requireLocation(Location.requestForegroundPermissionsAsync());
	// Indoors, the library can wait for ever.
	const fix = await new Promise<Location.LocationObject>((resolve, reject) => {
		setTimeout(() => reject(new PositionUnavailable("noFix")), fixTimeoutMs);
		Location.getCurrentPositionAsync(options).then(resolve, reject);
	});
	return positionOf(fix);
};

export const watchPosition: Maps["watchPosition"] = (onPosition, onProblem) => {
	const start = (permission: Promise<Location.LocationPermissionResponse>) =>
		requireLocation(permission)
			.then(() =>
				Location.watchPositionAsync(
					options,
					(fix) => onPosition(positionOf(fix)),
					() => onProblem("noFix"),
				),
			)
			.catch((error) => onProblem(positionProblemOf(error)));

	let watch = start(Location.requestForegroundPermissionsAsync());
	// Back from Settings it looks again without asking: on Android, asking is itself a return.
	const returns = AppState.addEventListener("change", (state) => {
		if (state !== "active") return;
		watch = watch.then((running) => {
			running?.remove();
			return start(Location.getForegroundPermissionsAsync());
		});
	});
	return () => {
		returns.remove();
		void watch.then((running) => running?.remove());
	};
};
