/** Android's storage fails on a row over 2 MB. A character takes up to three bytes. */
const maxOfflineCharacters = 300_000;

interface CacheEntry {
	endpointName?: string;
	originalArgs?: unknown;
	data?: unknown;
	fulfilledTimeStamp?: number;
}

interface Pages {
	pages: unknown[];
	pageParams: unknown[];
}

const pagesKept = 3;

const firstPages = ({ pages, pageParams }: Pages): Pages => ({
	pages: pages.slice(0, pagesKept),
	pageParams: pageParams.slice(0, pagesKept),
});

/** What of the cache to keep on disk: the most recently loaded that fit, without searches. */
export function offlineCopy(entries: Record<string, CacheEntry>): Record<string, CacheEntry> {
	const newestFirst = Object.entries(entries)
		.filter(([, entry]) => entry.data !== undefined && !/[?&]q=/.test(String(entry.originalArgs)))
		.sort(([, one], [, other]) => (other.fulfilledTimeStamp ?? 0) - (one.fulfilledTimeStamp ?? 0));

	const copy: Record<string, CacheEntry> = {};
	let room = maxOfflineCharacters;
	for (const [key, entry] of newestFirst) {
		const data = entry.endpointName === "list" ? firstPages(entry.data as Pages) : entry.data;
		// A list whose reload is under way, or has failed, is still the last one loaded.
		const loaded = { ...entry, data, status: "fulfilled", error: undefined };
		const size = JSON.stringify({ [key]: loaded }).length;
		if (size > room) continue;
		copy[key] = loaded;
		room -= size;
	}
	return copy;
}
