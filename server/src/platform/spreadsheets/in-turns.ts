import { setImmediate } from "node:timers/promises";

const batchSize = 2000;

/** Hands out a long list in batches, and lets the server answer other calls between them. */
export async function* inTurns<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
	for (let start = 0; start < items.length; start += batchSize) {
		await setImmediate();
		yield items.slice(start, start + batchSize);
	}
}
