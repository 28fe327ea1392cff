import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { loadSample } from "@purser/dev/server/sample";

import { test as base, expect } from "../support/browser";
import { repoRoot } from "../support/commands";

export const test = base.extend({
	sample: [
		async ({ server }, provide) => provide(await loadSample(server)),
		{ scope: "worker", timeout: 300_000 },
	],
	people: async ({ server, sample }, provide) => {
		// The same people sign in for every test, more often than a person may.
		await server.system.ownerDb.deleteFrom("budgets").execute();
		await provide(sample.people);
	},
});

const looks = [
	{ colorScheme: "dark", width: 390, height: 844 },
	{ colorScheme: "dark", width: 320, height: 640 },
	{ colorScheme: "light", width: 320, height: 640 },
	{ colorScheme: "light", width: 390, height: 844 },
];

/** react-native-web removes `role` from a modal under another, and leaves its `aria-modal`. */
const coveredModalSelector = "[aria-modal]:not([role])";

/** Saves the screen in each look under screens/, and checks it with axe. QUICK=1 takes only the last. */
export async function capture(page, name) {
	await expect(page.getByRole("progressbar", { name: "Loading" }).first()).not.toBeInViewport();
	for (const { colorScheme, width, height } of looks.slice(process.env.QUICK ? -1 : 0)) {
		await page.emulateMedia({ colorScheme });
		await page.setViewportSize({ width, height });
		// Sheets slide and lists measure themselves, and neither says when it has finished.
		await page.waitForTimeout(300);
		await page.screenshot({
			path: path.join(repoRoot, "screens", `${colorScheme}-${width}`, `${name}.png`),
		});
		if (width !== 390) continue;

		const { violations } = await new AxeBuilder({ page })
			.exclude(coveredModalSelector)
			.setLegacyMode()
			.analyze();
		const faults = violations
			.filter(({ impact }) => impact === "serious" || impact === "critical")
			.map(
				({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, "").slice(0, 200)}`,
			);
		expect.soft(faults, `${name} in ${colorScheme}`).toEqual([]);
	}
}
