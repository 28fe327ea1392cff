import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);

const project = (platform) => ({
	preset: `jest-expo/${platform}`,
	rootDir: path.resolve(import.meta.dirname, "../.."),
	roots: ["<rootDir>/test/native"],
	testMatch: ["**/*.test.{ts,tsx}"],
	setupFiles: [
		"<rootDir>/test/native/remove-non-hermes-apis.ts",
		"<rootDir>/test/native/mock-native-modules.ts",
	],
	setupFilesAfterEnv: ["<rootDir>/test/native/fail-on-console-error.ts"],
	transform: {
		"\\.m?[jt]sx?$": [
			"babel-jest",
			{
				presets: [require.resolve("expo/internal/babel-preset")],
				caller: { name: "metro", bundler: "metro", platform },
			},
		],
	},
	// Many React Native libraries ship untranspiled source, as Metro compiles everything.
	transformIgnorePatterns: ["/node_modules/(@babel|react|react-test-renderer|zod|date-fns)/"],
});

export default {
	projects: [project("ios"), project("android")],
	globalSetup: "./start-server.js",
	globalTeardown: "./stop-server.js",
	testTimeout: 180_000,
	maxWorkers: 2,
	// The app's cache keeps timers running for a day.
	forceExit: true,
};
