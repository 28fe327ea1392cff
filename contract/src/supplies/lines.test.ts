import fc from "fast-check";
import { expect, test } from "vitest";

import { mergeLines } from "./lines";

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
