import { distanceM } from "@purser/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

import { fitted, panned, pathOf, pointOf, positionAt, scaleBarOf } from "./viewport";

const size = { width: 390, height: 260 };
const degrees = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((n) => n / 1e5);
const position = fc.record({ lat: degrees(80), lng: degrees(180) });

test("a fitted map shows every position, and a tap on one gives it back", () => {
	fc.assert(
		fc.property(fc.array(position, { minLength: 1 }), (positions) => {
			const viewport = fitted(positions, size);
			for (const each of positions) {
				const point = pointOf(viewport, each);
				expect(Math.min(point.x, point.y, 390 - point.x, 260 - point.y)).toBeGreaterThan(40);
				expect(distanceM(positionAt(viewport, point), each)).toBeLessThan(0.01);
			}
		}),
	);
});

test("the scale bar is as long as it says, and a drag moves the ground with the finger", () => {
	fc.assert(
		fc.property(position, (centre) => {
			const viewport = fitted([centre], size);
			const { metres, length } = scaleBarOf(viewport);
			const end = positionAt(viewport, { x: 195 + length, y: 130 });
			expect(distanceM(centre, end) / metres).toBeCloseTo(1, 2);

			const dragged = pointOf(panned(viewport, { x: 30, y: -20 }), centre);
			expect(dragged).toEqual({ x: expect.closeTo(225), y: expect.closeTo(110) });
		}),
	);
});

test("a trace crosses the date line the short way", () => {
	const viewport = fitted(
		[
			{ lat: -16.8, lng: 179.99 },
			{ lat: -16.8, lng: -179.99 },
		],
		size,
	);
	expect(scaleBarOf(viewport).metres).toBe(500);
});

test("a long trace is drawn with no more points than the screen can show", () => {
	const trace = Array.from({ length: 40_000 }, (_, n) => ({ lat: 53, lng: 9 + n / 4000 }));
	const points = pathOf(fitted(trace, size), [trace]).split("L");
	expect(points.length).toBeLessThan(size.width);
	expect(parseFloat(points.at(-1))).toBeGreaterThan(340);
});
