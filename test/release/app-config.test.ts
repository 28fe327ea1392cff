import path from "node:path";

import sharp from "sharp";
import { expect, test } from "vitest";

import { expo, repoRoot } from "../support/commands";

async function introspect(project, env) {
	const { stdout } = await expo(project, ["config", "--type", "introspect", "--json"], env);
	const { extra, _internal, ...config } = JSON.parse(stdout);
	const { ios, android } = _internal.modResults;
	const { manifest } = android.manifest;
	const named = (elements) => Object.fromEntries(elements.map(({ $ }) => [$["android:name"], $]));
	return {
		config,
		extra,
		mainActivity: manifest.application[0].activity[0],
		infoPlist: ios.infoPlist,
		gradleProperties: android.gradleProperties,
		permissions: Object.entries(named(manifest["uses-permission"])),
		mapKey: named(manifest.application[0]["meta-data"])["com.google.android.geo.API_KEY"],
	};
}

const requiredEnv = { EXPO_PUBLIC_API_URL: "https://purser.example.org" };
const built = await introspect("mobile", { ...requiredEnv, GOOGLE_MAPS_API_KEY: undefined });
const customBuild = await introspect("mobile", {
	...requiredEnv,
	APP_ID: "org.example.staff",
	BUILD_NUMBER: "12",
	GOOGLE_MAPS_API_KEY: "a-key",
});

test("APP_ID and BUILD_NUMBER identify the build on both platforms", () => {
	expect(customBuild.config).toMatchObject({
		ios: { bundleIdentifier: "org.example.staff", buildNumber: "12" },
		android: { package: "org.example.staff", versionCode: 12 },
	});
});

test("both platforms open purser:// links", () => {
	const iosSchemes = built.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
	const androidSchemes = built.mainActivity["intent-filter"]
		.flatMap(({ data = [] }) => data)
		.map(({ $ }) => $["android:scheme"]);
	expect(iosSchemes).toContain("purser");
	expect(androidSchemes).toContain("purser");
});

test("the icons and the splash image are 1024 pixels square", async () => {
	const { icon, android, plugins } = built.config;
	const [, splash] = plugins.find(([name]) => name === "expo-splash-screen");
	for (const imagePath of [icon, android.adaptiveIcon.foregroundImage, splash.image]) {
		const metadata = await sharp(path.join(repoRoot, "mobile", imagePath)).metadata();
		expect(metadata, imagePath).toMatchObject({ format: "png", width: 1024, height: 1024 });
	}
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
	expect(built.infoPlist.UIBackgroundModes).toEqual(["location"]);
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

test("the app knows whether Android has a map key", () => {
	expect([built.extra.hasAndroidMapKey, built.mapKey]).toEqual([false, undefined]);
	const { extra, mapKey } = customBuild;
	expect([extra.hasAndroidMapKey, mapKey["android:value"]]).toEqual([true, "a-key"]);
});

test("only the dev app can be built for a server without https", async () => {
	const plain = { EXPO_PUBLIC_API_URL: "http://purser.example.org" };
	await expect(expo("mobile", ["export", "-p", "ios"], plain)).rejects.toThrow("must be an https");
	expect((await introspect("dev", plain)).infoPlist.UIBackgroundModes).toContain("location");
});

test("a production build without a server address is refused", async () => {
	const exportResult = expo("mobile", ["export", "-p", "ios"], { EXPO_PUBLIC_API_URL: undefined });
	await expect(exportResult).rejects.toThrow("but is not set");
});
