import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { Linking, PermissionsAndroid, Platform } from "react-native";

import type { LocationAccess, TripLocation } from "./trip-location";

/** Phones keep a task's registration across updates of the app, so its name must not change. */
const taskName = "purser-trip";
const firstAndroidAskingForNotifications = 33;

const isUnasked = ({ status }: Location.PermissionResponse) =>
	status === Location.PermissionStatus.UNDETERMINED;

// Starting updates checks none of these, and then records nothing or too little.
async function checkAccess(): Promise<LocationAccess> {
	if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";

	const foreground = await Location.getForegroundPermissionsAsync();
	if (!foreground.granted) return isUnasked(foreground) ? "unasked" : "denied";
	if (foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse") {
		return "approximate";
	}

	const background = await Location.getBackgroundPermissionsAsync();
	if (background.granted) return "granted";
	return isUnasked(background) ? "unasked" : "foregroundOnly";
}

export const phoneTripLocation: TripLocation = {
	checkAccess,

	// Android's location switch isn't on the app's settings page. iOS has no public link to its own.
	openSettings: (problem) =>
		problem === "servicesOff" && Platform.OS === "android"
			? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
			: Linking.openSettings(),

	async requestAccess() {
		const { granted } = await Location.requestForegroundPermissionsAsync();
		if (granted) await Location.requestBackgroundPermissionsAsync();
		if (
			granted &&
			Platform.OS === "android" &&
			Platform.Version >= firstAndroidAskingForNotifications
		) {
			// Recording works without it, but its notice would be hidden.
			await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
		}
		const access = await checkAccess();
		// After "Allow Once", iOS refuses the background without asking.
		if (access === "unasked") return granted ? "foregroundOnly" : "denied";
		return access;
	},

	listen(onFixes) {
		// A run that reports an error has no fixes, but may still find that the trip is over.
		defineTask<{ locations?: Location.LocationObject[] } | null>(taskName, ({ data }) =>
			onFixes(
				(data?.locations ?? []).map(({ coords, timestamp }) => ({
					lat: coords.latitude,
					lng: coords.longitude,
					accuracyM: coords.accuracy,
					at: timestamp,
				})),
			),
		);
	},

	start: ({ title, text }) =>
		Location.startLocationUpdatesAsync(taskName, {
			// iOS defaults to 100 m, at which no fix counts.
			accuracy: Location.Accuracy.Highest,
			timeInterval: 1000,
			// Android ignores any other value in the background, so the recorder does the thinning.
			distanceInterval: 0,
			// Documented as false by default, but true: iOS would stop at the first long halt.
			pausesUpdatesAutomatically: false,
			activityType: Location.ActivityType.AutomotiveNavigation,
			showsBackgroundLocationIndicator: true,
			foregroundService: { notificationTitle: title, notificationBody: text },
		}),

	async stop() {
		// Stopping a task that isn't registered throws.
		if (await Location.hasStartedLocationUpdatesAsync(taskName)) {
			await Location.stopLocationUpdatesAsync(taskName);
		}
	},
};
