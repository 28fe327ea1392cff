import { build } from "esbuild";

import manifest from "./package.json";

await build({
	entryPoints: {
		main: "src/main.ts",
		"workbook-process": "src/platform/spreadsheets/workbook-process.js",
	},
	outdir: "dist",
	bundle: true,
	platform: "node",
	format: "esm",
	sourcemap: true,
	// The contract is TypeScript source, so it is the one dependency that is bundled.
	external: Object.keys(manifest.dependencies).filter((name) => name !== "@purser/contract"),
});
