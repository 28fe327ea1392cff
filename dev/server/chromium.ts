import type { LaunchOptions } from "playwright-core";
import which from "which";

export function chromiumOptions(): LaunchOptions {
	const onPath = ["chromium", "chromium-browser", "google-chrome"].map((name) =>
		which.sync(name, { nothrow: true }),
	);
	const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((found) => found !== null);
	if (!executablePath) throw new Error("Put Chromium on PATH, or set CHROMIUM_PATH.");
	return {
		executablePath,
		args: [
			"--disable-gpu",
			"--disable-quic",
			"--no-first-run",
			"--disable-background-networking",
			"--disable-component-update",
			"--disable-sync",
		],
	};
}

/** Stands in for a phone's printer. The page runs no script and can fetch nothing. */
export async function printToPdf(html: string): Promise<Buffer> {
	// Loaded on demand, since it is slow to load and most runs of the server print nothing.
	const { chromium } = await import("playwright-core");
	const browser = await chromium.launch(chromiumOptions());
	try {
		const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
		await page.route("**", (request) => request.abort());
		await page.setContent(html);
		return await page.pdf({ preferCSSPageSize: true });
	} finally {
		await browser.close();
	}
}
