import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "@purser/dev/server/chromium";

export default defineConfig({
	// KEEP_EXPORT=1 saves the export's time when only tests have changed.
	globalSetup: process.env.KEEP_EXPORT ? undefined : "./support/export-web-app.ts",
	outputDir: "../test-results",
	reporter: "list",
	forbidOnly: true,
	// Each worker has a server of its own, and PostgreSQL allows 100 connections.
	workers: Math.min(4, Math.max(2, availableParallelism())),
	timeout: 120_000,
	// Longer than one poll, which is how a screen hears of someone else's change.
	expect: { timeout: 15_000 },
	use: { launchOptions: chromiumOptions(), actionTimeout: 15_000, screenshot: "only-on-failure" },
	projects: [
		{ name: "flows", testDir: "flows" },
		{ name: "screens", testDir: "screens", timeout: 300_000 },
	],
});
