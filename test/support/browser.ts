import { test as base, expect } from "@playwright/test";
import { fetchTokens } from "@purser/dev/server/staff";

import { startTestServer } from "./test-server";
import { serveWebApp } from "./web-app";

export { expect } from "@playwright/test";
export { staffedOrg } from "./staffed-org";

export const test = base.extend({
	server: [
		async ({}, provide) => {
			const server = await startTestServer();
			await provide(server);
			await server.close();
		},
		{ scope: "worker" },
	],

	webApp: [
		async ({ server }, provide) => {
			const webApp = await serveWebApp(server.apiUrl);
			await provide(webApp);
			webApp.close();
		},
		{ scope: "worker" },
	],

	/**
	 * Any console error fails the test. Chromium logs one for each refused or dropped call, so a test
	 * names those it causes: `expectedFailures.push("409", "ERR_INTERNET_DISCONNECTED")`.
	 */
	expectedFailures: ({}, provide) => provide([]),

	/** `openApp(person, path)` gives a page on that person's own phone; without one, signed out. */
	openApp: async ({ browser, server, webApp, expectedFailures }, provide) => {
		const phones = [];
		const errors = [];
		await provide(async (person, path = "/", options = {}) => {
			const tokens = person ? await fetchTokens(server, person.address) : null;
			const phone = await webApp.newPhone(browser, tokens, options);
			phones.push(phone);
			const page = await phone.newPage();
			page.on("pageerror", (error) => errors.push(error.stack));
			page.on("console", (message) => {
				if (message.type() === "error")
					errors.push({ text: message.text(), url: message.location().url });
			});
			await page.goto(path);
			return page;
		});

		await Promise.all(phones.map((phone) => phone.close()));
		server.clock.reset();
		const isExpected = ({ text }) =>
			text?.startsWith("Failed to load resource") &&
			expectedFailures.some((part) => text.includes(part));
		expect(errors.filter((error) => !isExpected(error))).toEqual([]);
	},
});

// Covered screens stay in the page, so each of these finds only what can be seen.
export const button = (within, name) => within.getByRole("button", { name, exact: true });
export const tab = (within, name) => within.getByRole("tab", { name, exact: true });
export const field = (within, name) => within.getByRole("textbox", { name, exact: true });
export const sheet = (page) => page.getByRole("dialog");
export function text(within, words) {
	const page = "page" in within ? within.page() : within;
	return within
		.getByText(words, { exact: true })
		.and(page.locator(":visible:not([aria-hidden=true] *)"));
}
