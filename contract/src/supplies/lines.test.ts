import fc from "fast-check";
import { expect, test } from "vitest";

import { inShelfOrder, mergeLines } from "./lines";

const anyLines = fc.array(fc.record({ itemId: fc.constantFrom("a", "b", "c"), qty: fc.nat(1000) }));

test("merging leaves one line per item, with its total, in order of first mention", () => {
	fc.assert(
		fc.property(anyLines, (lines) => {
			const totalOf = (itemId) =>
				lines.reduce((sum, line) => sum + (line.itemId === itemId ? line.qty : 0), 0);
			const itemIds = [...new Set(lines.map(({ itemId }) => itemId))];
			expect(mergeLines(lines)).toEqual(
				itemIds.map((itemId) => ({ itemId, qty: totalOf(itemId) })),
			);
		}),
	);
});

test("shelf order counts numbers as numbers, and puts lines without a shelf last", () => {
	const walk = ["a1", "A2", "A10", "B1", null].map((shelf) => ({ shelf }));
	fc.assert(
		fc.property(fc.shuffledSubarray(walk, { minLength: walk.length }), (lines) => {
			expect(inShelfOrder(lines)).toEqual(walk);
		}),
	);
});
