import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { expo } from "../support/commands";

const outputDirectory = await mkdtemp(path.join(tmpdir(), "purser-export-"));
const read = (file) => readFile(path.join(outputDirectory, file), "utf8");
const apiUrl = "https://purser.example.org";

beforeAll(async () => {
	// Hermes's compiler ships no build for Linux on Arm.
	const bytecode =
		process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
	const options = [
		"-p",
		"ios",
		"-p",
		"android",
		"--source-maps",
		"--output-dir",
		outputDirectory,
		...bytecode,
	];
	await expo("mobile", ["export", ...options], { EXPO_PUBLIC_API_URL: apiUrl });
});
afterAll(() => rm(outputDirectory, { recursive: true }));

test.each(["ios", "android"])(
	"the %s bundle holds the app, and nothing from dev/",
	async (platform) => {
		const { bundle, assets } = JSON.parse(await read("metadata.json")).fileMetadata[platform];
		const { sources } = JSON.parse(await read(`${bundle}.map`));
		expect(sources).toContain("/mobile/src/app/create-app.tsx");
		expect(
			sources.filter((source) => /^\/(dev|test|server|bench)\/|react-native-web\//.test(source)),
		).toEqual([]);
		expect(
			await read(bundle).then((code) => [code.includes(apiUrl), code.includes("dev/mailbox")]),
		).toEqual([true, false]);
		expect(
			assets.filter(({ ext }) => ext === "ttf"),
			"one icon font and three text weights",
		).toHaveLength(4);
	},
);
