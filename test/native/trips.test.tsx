import { createApp } from "@purser/mobile/src/app/create-app";
import { phoneServices } from "@purser/mobile/src/services/phone-services";
import { newRecording } from "@purser/mobile/src/services/trips/recording";
import { createTripQueue } from "@purser/mobile/src/services/trips/trip-queue";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Accuracy, ActivityType } from "expo-location";
import { defineTask, isTaskDefined } from "expo-task-manager";
import { Linking, Platform } from "react-native";

import { straightDrive } from "../support/fixes";

jest.mock("expo-task-manager", () => {
	const actual = jest.requireActual("expo-task-manager");
	return { ...actual, defineTask: jest.fn(actual.defineTask) };
});

// expo-location's own code runs, down to its native module. Under jest-expo, requireNativeModule
// returns a new instance on each call, so this takes the instance that the library holds.
const native = require("expo-location/build/ExpoLocation").default;
const { tripLocation } = phoneServices;
const answer = (status, more) => ({ status, granted: status === "granted", ...more });

function phoneSays({
	services = true,
	foreground = answer("granted"),
	background = answer("granted"),
	registered = true,
}) {
	const answers = {
		hasServicesEnabledAsync: services,
		getForegroundPermissionsAsync: foreground,
		requestForegroundPermissionsAsync: foreground,
		getBackgroundPermissionsAsync: background,
		requestBackgroundPermissionsAsync: background,
		hasStartedLocationUpdatesAsync: registered,
		startLocationUpdatesAsync: undefined,
		stopLocationUpdatesAsync: undefined,
	};
	for (const [name, value] of Object.entries(answers)) native[name] = jest.fn(async () => value);
}

/** What the entry does when the system wakes the app for a fix: no view is mounted. */
function launchInBackground() {
	createApp({ ...phoneServices, apiUrl: process.env.SAMPLE_API_URL });
	const [name, task] = defineTask.mock.lastCall;
	const toLocation = ({ lat, lng, accuracyM, at }) => ({
		timestamp: at,
		coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
	});
	return { name, task, deliver: (fixes) => task({ data: { locations: fixes.map(toLocation) } }) };
}

beforeEach(async () => {
	phoneSays({});
	await AsyncStorage.clear();
});

test("updates start precise, unpaused and visible, for the task that the entry defines", async () => {
	launchInBackground();
	expect(native.startLocationUpdatesAsync).not.toHaveBeenCalled();
	await tripLocation.start({ title: "Recording", text: "Until End" });
	const [name, options] = native.startLocationUpdatesAsync.mock.lastCall;
	expect(isTaskDefined(name)).toBe(true);
	expect(options).toEqual({
		accuracy: Accuracy.Highest,
		timeInterval: 1000,
		distanceInterval: 0,
		pausesUpdatesAutomatically: false,
		activityType: ActivityType.AutomotiveNavigation,
		showsBackgroundLocationIndicator: true,
		foregroundService: { notificationTitle: "Recording", notificationBody: "Until End" },
	});
});

test("a task that isn't registered is not stopped, which would throw", async () => {
	phoneSays({ registered: false });
	await tripLocation.stop();
	expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

const approximate = Platform.select({
	ios: { ios: { accuracy: "reduced" } },
	android: { android: { accuracy: "coarse" } },
});

test.each([
	["granted", {}],
	["servicesOff", { services: false }],
	["unasked", { foreground: answer("undetermined") }],
	["denied", { foreground: answer("denied") }],
	["approximate", { foreground: answer("granted", approximate) }],
	["foregroundOnly", { background: answer("denied") }],
])("access can be %s", async (access, answers) => {
	phoneSays(answers);
	expect(await tripLocation.checkAccess()).toBe(access);
});

test("a background request that shows no prompt counts as refused", async () => {
	phoneSays({ background: answer("undetermined") });
	expect(await tripLocation.requestAccess()).toBe("foregroundOnly");
});

test("with location switched off, Settings opens Android's location page, or the app's on iOS", async () => {
	const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
	const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
	await tripLocation.openSettings("servicesOff");
	if (Platform.OS === "android") {
		expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
	} else {
		expect(openSettings).toHaveBeenCalled();
	}
});

test("with no screen mounted, the task adds fixes to the trip in storage", async () => {
	const startAt = Date.now() - 150_000;
	await createTripQueue(AsyncStorage).add(newRecording({ id: "trip", memberId: "mei", startAt }));
	const { task, deliver } = launchInBackground();
	await task({ data: null, error: { code: 0, message: "Location unknown" } });
	await deliver(straightDrive(150, startAt));

	const [{ mileage, endAt }] = await createTripQueue(AsyncStorage).list();
	expect([mileage.points, Math.round(mileage.metres), endAt]).toEqual([150, 149 * 30, undefined]);
	expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("with no trip, the task stores nothing and stops itself", async () => {
	const { name, deliver } = launchInBackground();
	await deliver(straightDrive(20, Date.now()));
	expect(await createTripQueue(AsyncStorage).list()).toEqual([]);
	expect(native.stopLocationUpdatesAsync).toHaveBeenCalledWith(name);
});
