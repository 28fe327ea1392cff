import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import type { Browser, BrowserContextOptions } from "@playwright/test";
import type { Tokens } from "@purser/contract";
import sirv from "sirv";

import { expo, repoRoot } from "./commands";

const exportFolder = path.join(repoRoot, "dev/dist");

export async function exportWebApp(): Promise<void> {
	await expo("dev", ["export", "--platform", "web", "--output-dir", exportFolder], {
		EXPO_PUBLIC_API_URL: undefined,
	});
}

/** Serves the exported app, which will talk to the API at this address. */
export async function serveWebApp(apiUrl: string) {
	const host = createServer(sirv(exportFolder, { single: true })).listen(0, "127.0.0.1");
	await once(host, "listening");
	const origin = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;

	return {
		/** A phone-sized browser with nothing stored but, if given, a sign-in. */
		newPhone: (browser: Browser, tokens: Tokens | null, options?: BrowserContextOptions) =>
			browser.newContext({
				baseURL: origin,
				viewport: { width: 390, height: 844 },
				locale: "en-GB",
				storageState: {
					cookies: [],
					origins: [
						{
							origin,
							localStorage: [
								{ name: "dev.apiUrl", value: apiUrl },
								{ name: "purser.tokens", value: JSON.stringify(tokens) },
							],
						},
					],
				},
				...options,
			}),
		close: () => host.close(),
	};
}
