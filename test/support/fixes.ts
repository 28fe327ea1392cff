import type { Fix } from "@purser/contract";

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
