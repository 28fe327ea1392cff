import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const repoRoot = path.resolve(import.meta.dirname, "../..");

export const run = (command: string, args: string[], env: NodeJS.ProcessEnv = {}, folder = ".") =>
	promisify(execFile)(command, args, {
		cwd: path.join(repoRoot, folder),
		env: { ...process.env, ...env },
		maxBuffer: Infinity,
	});

/** Runs the Expo CLI in `dev` or `mobile` as a release would, without the network. */
export const expo = (project: string, args: string[], env: NodeJS.ProcessEnv = {}) =>
	run(
		"npx",
		["expo", ...args],
		{
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			EXPO_UNSTABLE_HEADLESS: "1",
			NODE_ENV: "production",
			...env,
		},
		project,
	);
