import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		// Each file has a database and a pool of its own, and PostgreSQL allows 100 connections.
		maxWorkers: 4,
		projects: [
			{
				test: {
					name: "rules",
					include: ["{contract,server,mobile}/src/**/*.test.ts"],
					// Importing the server takes longer than most files' tests, so workers reuse modules.
					isolate: false,
					testTimeout: 60_000,
					hookTimeout: 60_000,
					setupFiles: "test/support/seed-property-tests.ts",
				},
			},
			{
				test: {
					name: "release",
					include: ["test/release/*.test.ts"],
					testTimeout: 900_000,
					hookTimeout: 900_000,
				},
			},
			{ test: { name: "backup", include: ["test/backup/*.test.ts"], testTimeout: 300_000 } },
		],
	},
});
