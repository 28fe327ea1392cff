import fc from "fast-check";
import { expect, test } from "vitest";

import { escapeCsvText, escapeWorkbookText, unescapeFormula } from "./formulas";

const formulaLikeText = fc.string({
	unit: fc.constantFrom("'", "=", '"', "+", "-", "@", "007", "a", "#N/A", '="'),
	maxLength: 4,
});

test.each([
	["CSV", escapeCsvText],
	["workbook", escapeWorkbookText],
])("unescaping reverses the %s escape", (_format, escapeText) => {
	fc.assert(
		fc.property(formulaLikeText, (text) => {
			expect(unescapeFormula(escapeText(text))).toBe(text);
		}),
		{ numRuns: 2000, examples: [['="007"'], ["'007"]] },
	);
});

test("escaped CSV text never starts with a formula character", () => {
	fc.assert(
		fc.property(formulaLikeText, (text) => {
			expect(escapeCsvText(text)).not.toMatch(/^[=+\-@]/);
		}),
	);
});
