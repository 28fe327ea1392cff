import { expect, test } from "vitest";

import { expo } from "../support/commands";

async function introspect(project, env) {
	const { stdout } = await expo(project, ["config", "--type", "introspect", "--json"], env);
	const { extra, _internal } = JSON.parse(stdout);
	const { ios, android } = _internal.modResults;
	const { manifest } = android.manifest;
	const named = (elements) => Object.fromEntries(elements.map(({ $ }) => [$["android:name"], $]));
	return {
		extra,
		infoPlist: ios.infoPlist,
		gradleProperties: android.gradleProperties,
		permissions: Object.entries(named(manifest["uses-permission"])),
		mapKey: named(manifest.application[0]["meta-data"])["com.google.android.geo.API_KEY"],
	};
}

const built = await introspect("mobile", {
	EXPO_PUBLIC_API_URL: "https://purser.example.org",
	GOOGLE_MAPS_API_KEY: undefined,
});

test("Android may locate in the background, and may not listen or read storage", () => {
	const names = (removed) =>
		built.permissions
			.filter(([, attributes]) => (attributes["tools:node"] === "remove") === removed)
			.map(([name]) => name.replace("android.permission.", ""))
			.sort();
	expect(names(false)).toEqual([
		"ACCESS_BACKGROUND_LOCATION",
		"ACCESS_COARSE_LOCATION",
		"ACCESS_FINE_LOCATION",
		"CAMERA",
		"FOREGROUND_SERVICE",
		"FOREGROUND_SERVICE_LOCATION",
		"INTERNET",
		"POST_NOTIFICATIONS",
		"RECEIVE_BOOT_COMPLETED",
		"VIBRATE",
		// Taking a photo needs it up to Android 9.
		"WRITE_EXTERNAL_STORAGE",
	]);
	expect(names(true)).toEqual(["READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]);
});

test("iOS may locate in the background, and gives our own reason for each permission", () => {
	expect(built.infoPlist.UIBackgroundModes).toContain("location");
	const reasons = Object.entries(built.infoPlist).filter(([key]) =>
		/^NS(?!LocalNetwork).*UsageDescription$/.test(key),
	);
	const ourOwn = expect.stringMatching(/^Purser /);
	expect(Object.fromEntries(reasons)).toEqual({
		NSCameraUsageDescription: ourOwn,
		NSLocationAlwaysAndWhenInUseUsageDescription: ourOwn,
		NSLocationAlwaysUsageDescription: ourOwn,
		NSLocationWhenInUseUsageDescription: ourOwn,
		NSPhotoLibraryUsageDescription: ourOwn,
	});
});

test("Android has room for many unsent trips", () => {
	const size = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "100" };
	expect(built.gradleProperties).toContainEqual(size);
});

test("the app knows whether Android has a map key", async () => {
	expect([built.extra.hasAndroidMapKey, built.mapKey]).toEqual([false, undefined]);
	const { extra, mapKey } = await introspect("mobile", { GOOGLE_MAPS_API_KEY: "a-key" });
	expect([extra.hasAndroidMapKey, mapKey["android:value"]]).toEqual([true, "a-key"]);
});

test("only the dev app can be built for a server without https", async () => {
	const plain = { EXPO_PUBLIC_API_URL: "http://purser.example.org" };
	await expect(expo("mobile", ["export", "-p", "ios"], plain)).rejects.toThrow("must be an https");
	expect((await introspect("dev", plain)).infoPlist.UIBackgroundModes).toContain("location");
});
