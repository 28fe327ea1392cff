import { button, expect, sheet, text } from "./browser";

/** Sets what the preview's panel sets. */
export const setPhone = (page, controls = {}) =>
	page.evaluate(
		(json) => sessionStorage.setItem("dev.phone", json),
		JSON.stringify({ source: "sampleRoute", kmh: 36, ...controls }),
	);

/** With a reload, since a fake clock can't clear timers that the real one set. */
export async function takeOverClock(page) {
	await page.clock.install();
	await page.reload();
}

/** Starts a trip on the sample route, with a clock that `drive` can wind on. */
export async function startSampleTrip(page) {
	await setPhone(page);
	await takeOverClock(page);
	await button(page, "Start business trip").click();
	await expect(text(page, "Good signal")).toBeVisible();
}

/** A fix every 10 seconds and 100 m. */
export async function drive(page, metres) {
	for (let driven = 0; driven < metres; driven += 100) await page.clock.fastForward(10_000);
}

export async function endTrip(page) {
	await button(page, "End trip").click();
	await button(sheet(page), "End trip").click();
}
