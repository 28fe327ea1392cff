import type { ExpoConfig } from "expo/config";

const navy = "#1C2C7B";
const appId = String(process.env.APP_ID ?? "app.purser.mobile");

const config: ExpoConfig = {
	name: "Purser",
	slug: "purser",
	scheme: "purser",
	version: "1.0.0",
	platforms: ["ios", "android"],
	userInterfaceStyle: "automatic",
	icon: "./src/assets/icon.png",
	ios: {
		bundleIdentifier: appId,
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: appId,
		// Cached lists belong to one person on one phone.
		allowBackup: false,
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
	],
};

export default config;
