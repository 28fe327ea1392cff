import type { Fix } from "@purser/contract";
import type { Person } from "@purser/dev/server/staff";

const metresPerDegree = (6_371_000 * Math.PI) / 180;

/** An accurate fix so many metres due north of one place. */
export const fixAt = (metres: number, at: number, accuracyM: number | null = 5): Fix => ({
	lat: 40 + metres / metresPerDegree,
	lng: -122.123456,
	accuracyM,
	at,
});

/** One fix a second, 30 m apart, so that each becomes a point. */
export const straightDrive = (count: number, startAt: number): Fix[] =>
	Array.from({ length: count }, (_, index) => fixAt(index * 30, startAt + index * 1000));

/** Every page of a trip's stored points, with times in milliseconds. */
export async function fetchAllPoints(driver: Person, params: { id: string }, { limit = 200 } = {}) {
	const points: Fix[] = [];
	let cursor: string | undefined;
	do {
		const page = await driver.listTripPoints({ params, query: { cursor, limit } });
		points.push(...page.items.map((point) => ({ ...point, at: Date.parse(point.at) })));
		cursor = page.nextCursor ?? undefined;
	} while (cursor);
	return points;
}
