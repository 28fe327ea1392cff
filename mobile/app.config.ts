import type { ExpoConfig } from "expo/config";

const navy = "#1C2C7B";
const appId = String(process.env.APP_ID ?? "app.purser.mobile");
const buildNumber = Number(process.env.BUILD_NUMBER ?? 1);
const androidMapKey = process.env.GOOGLE_MAPS_API_KEY as string | undefined;

const cameraPermission =
	"Purser uses the camera to scan passes and labels, and to photograph receipts, items and repairs.";
const tripPermission =
	"Purser records your route from Start to End of a business trip, also while the phone is locked, to work out your mileage.";

export const config: ExpoConfig = {
	name: "Purser",
	slug: "purser",
	scheme: "purser",
	version: "1.0.1",
	platforms: ["ios", "android"],
	userInterfaceStyle: "automatic",
	icon: "./src/assets/icon.png",
	ios: {
		bundleIdentifier: appId,
		buildNumber: String(buildNumber),
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: appId,
		versionCode: buildNumber,
		// Cached lists and unsent trips belong to one person on one phone.
		allowBackup: false,
		permissions: [
			// expo-task-manager crashes on the first fix without it, and doesn't declare it.
			"android.permission.RECEIVE_BOOT_COMPLETED",
			// For the notice that shows while a trip is recorded.
			"android.permission.POST_NOTIFICATIONS",
		],
		blockedPermissions: [
			"android.permission.SYSTEM_ALERT_WINDOW",
			"android.permission.READ_EXTERNAL_STORAGE",
		],
		adaptiveIcon: {
			foregroundImage: "./src/assets/mark.png",
			monochromeImage: "./src/assets/mark.png",
			backgroundColor: navy,
		},
	},
	plugins: [
		[
			"expo-splash-screen",
			{ image: "./src/assets/mark.png", imageWidth: 200, backgroundColor: navy },
		],
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-location",
			{
				locationWhenInUsePermission:
					"Purser uses your location during a business trip or a bus run that you start, and when you tap Use my position.",
				locationAlwaysAndWhenInUsePermission: tripPermission,
				locationAlwaysPermission: tripPermission,
				motionUsagePermission: false,
				isIosBackgroundLocationEnabled: true,
				isAndroidBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: true,
				// Android draws only the alpha channel, so the opaque launcher icon would be a white square.
				androidForegroundServiceIcon: "./src/assets/mark.png",
			},
		],
		["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
		[
			"expo-image-picker",
			{
				cameraPermission,
				photosPermission:
					"Purser attaches the photos that you choose to expenses, items and repairs.",
				microphonePermission: false,
			},
		],
		["react-native-maps", { androidGoogleMapsApiKey: androidMapKey }],
		"./plugins/with-storage-size.js",
		"./plugins/without-background-fetch.js",
	],
	// Android's map crashes without a key, so such a build draws the plain map.
	extra: { hasAndroidMapKey: !!androidMapKey },
};

/** Every production build and export passes through here, and the dev app's doesn't. */
export default function productionConfig(): ExpoConfig {
	const apiUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
	// Tools that only read the config, such as `expo prebuild`, need no address.
	const isRequired = process.env.NODE_ENV === "production";
	if ((apiUrl || isRequired) && URL.parse(apiUrl ?? "")?.protocol !== "https:") {
		throw new Error(
			`EXPO_PUBLIC_API_URL must be an https:// URL, but is ${apiUrl ? `"${apiUrl}"` : "not set"}.`,
		);
	}
	return config;
}
