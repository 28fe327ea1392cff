import fc from "fast-check";
import { expect, test } from "vitest";

import { lowSignalPctOf, noMileage } from "./mileage";
import { emptyOutlinedMileage, extendOutlinedMileage, maxOutlinePoints, traceOf } from "./outline";

const metresPerDegree = (6_371_000 * Math.PI) / 180;

/** Takes points as `[metres north, second, accuracy]`. */
const measure = (...points) =>
	points
		.map(([metres, second, accuracyM = 5]) => ({
			lat: metres / metresPerDegree,
			lng: 0,
			at: second * 1000,
			accuracyM,
		}))
		.reduce(extendOutlinedMileage, emptyOutlinedMileage);

test("only points with an accuracy from 0 to 50 m count", () => {
	const mileage = measure([0, 0, 0], [90, 5, 50.1], [70, 6, null], [80, 7, -1], [100, 10, 50]);
	expect(mileage.metres).toBeCloseTo(100);
	expect(lowSignalPctOf(mileage)).toBe(60);
	expect(lowSignalPctOf(noMileage)).toBe(0);
});

test("a step above 200 km/h adds nothing and counts as one rejected point", () => {
	expect(measure([0, 0], [555, 10]).metres).toBeCloseTo(555);
	expect(measure([0, 0], [556, 10])).toMatchObject({ metres: 0, rejected: 1, gapCount: 1 });
});

test("one bad first point doesn't erase the trip", () => {
	const mileage = measure([90_000, 0], [0, 1], [30, 2], [60, 3]);
	expect(mileage.metres).toBeCloseTo(60);
	expect(mileage.rejected).toBe(1);
});

test("a gap is over 500 m and 60 s, is drawn apart, and leaves the distance as it is", () => {
	expect(measure([0, 0], [499, 600], [2000, 660]).gapCount).toBe(0);

	const mileage = measure([0, 0], [30, 1], [2030, 93], [2060, 94]);
	expect(mileage.metres).toBeCloseTo(2060);
	expect(mileage.gaps).toEqual([{ from: 1000, to: 93_000, metres: expect.closeTo(2000) }]);
	const { stretches, gaps } = traceOf(mileage.outline);
	expect(gaps).toEqual([[stretches[0].at(-1), stretches[1][0]]]);
	expect(gaps[0].map(({ lat }) => Math.round(lat * metresPerDegree))).toEqual([30, 2030]);
});

test("poor points neither hide a gap nor make it count twice", () => {
	expect(measure([0, 0], [400, 40, 90], [800, 80, 90], [1200, 120]).gapCount).toBe(1);
	expect(measure([0, 0], [30, 1, 90], [4000, 400, 90], [4030, 401]).gapCount).toBe(1);
});

test("any trace is drawn with a bounded number of points, from its first to its last", () => {
	const drives = fc.tuple(fc.integer({ min: 2, max: 5000 }), fc.integer({ min: 1, max: 5000 }));
	fc.assert(
		fc.property(drives, ([count, gapEvery]) => {
			const points = Array.from({ length: count }, (_, index) => {
				const gaps = Math.floor(index / gapEvery);
				return [index * 30 + gaps * 900, index + gaps * 90];
			});
			const { outline, gapCount, last } = measure(...points);
			const { stretches, gaps } = traceOf(outline);
			const drawn = stretches.flat();
			expect(drawn.length).toBeLessThanOrEqual(maxOutlinePoints);
			expect(drawn.length).toBeGreaterThanOrEqual(Math.min(count, maxOutlinePoints / 2));
			expect([drawn[0].lat, drawn.at(-1).lat]).toEqual([0, last.lat]);
			expect(gaps.length > 0).toBe(gapCount > 0);
		}),
		{ numRuns: 30 },
	);
});
