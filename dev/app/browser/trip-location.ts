import type { Fix } from "@purser/contract";
import type { LocationAccess, TripLocation } from "@purser/mobile/src/services/trips/trip-location";

import { driveOn } from "../../server/sample/drive";
import { readControls } from "./phone-controls";

const progressKey = "dev.routeProgress";
/** From the sample organisation's head office to its Central station. */
const route = [
	{ lat: 53.5212, lng: 9.9685 },
	{ lat: 53.5528, lng: 10.0067 },
] as const;

let deliver: (fixes: Fix[]) => Promise<void>;
let stopSource: (() => void) | undefined;
let browserRefused = false;

/** One fix a second. The car keeps its place on the road when the page is reloaded. */
function driveSampleRoute() {
	let lastAt = Date.now();
	const timer = setInterval(() => {
		const at = Date.now();
		const { kmh, signal, access } = readControls();
		const before = Number(sessionStorage.getItem(progressKey));
		const { progress, position } = driveOn(...route, before, (kmh * (at - lastAt)) / 3600);
		lastAt = at;
		sessionStorage.setItem(progressKey, String(progress));
		if (signal === "none" || access !== "granted") return;
		void deliver([{ ...position, accuracyM: signal === "good" ? 5 : 120, at }]);
	}, 1000);
	return () => {
		clearInterval(timer);
		sessionStorage.removeItem(progressKey);
	};
}

function followBrowser() {
	const watch = navigator.geolocation.watchPosition(
		({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM } }) =>
			void deliver([{ lat, lng, accuracyM, at: Date.now() }]),
		null,
		{ enableHighAccuracy: true },
	);
	return () => navigator.geolocation.clearWatch(watch);
}

async function checkAccess(): Promise<LocationAccess> {
	const { access, source } = readControls();
	if (access !== "granted" || source === "sampleRoute") return access;
	const { state } = await navigator.permissions.query({ name: "geolocation" });
	if (state !== "prompt") return state;
	return browserRefused ? "denied" : "unasked";
}

export const browserTripLocation: TripLocation = {
	checkAccess,

	async requestAccess() {
		browserRefused = await new Promise((resolve) =>
			navigator.geolocation.getCurrentPosition(
				() => resolve(false),
				(error) => resolve(error.code === error.PERMISSION_DENIED),
			),
		);
		return browserRefused ? "denied" : "granted";
	},

	openSettings: () =>
		Promise.resolve(alert("Allow location in the preview's panel or the browser's site settings.")),

	listen(onFixes) {
		deliver = onFixes;
	},

	start() {
		stopSource ??= readControls().source === "browser" ? followBrowser() : driveSampleRoute();
		return Promise.resolve();
	},

	stop() {
		stopSource?.();
		stopSource = undefined;
		return Promise.resolve();
	},
};
