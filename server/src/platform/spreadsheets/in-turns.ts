import { setImmediate } from "node:timers/promises";

/** Small, because a concurrent call waits for one batch at each of its database round trips. */
const defaultBatchSize = 250;

/** Yields `items` in batches, and lets the event loop run between them. */
export async function* inTurns<Item>(
	items: readonly Item[],
	batchSize = defaultBatchSize,
): AsyncGenerator<Item[]> {
	for (let start = 0; start < items.length; start += batchSize) {
		await setImmediate();
		yield items.slice(start, start + batchSize);
	}
}
