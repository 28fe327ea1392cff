import fc from "fast-check";
import { expect, test } from "vitest";

import { decimalsProblem, moneyInput, sumMoney } from "./money";

const asEuros = (cents, point = ".") =>
	`${cents / 100n}${point}${String(cents % 100n).padStart(2, "0")}`;

test("amounts typed with a point or a comma add up to the cent", () => {
	const typedAmount = fc.tuple(
		fc.bigInt({ min: 0n, max: 10n ** 14n - 1n }),
		fc.constantFrom(".", ","),
	);
	fc.assert(
		fc.property(fc.array(typedAmount), (typed) => {
			const amounts = typed.map(([cents, point]) => moneyInput.parse(asEuros(cents, point)));
			expect(sumMoney(amounts, "EUR")).toBe(
				asEuros(typed.reduce((sum, [cents]) => sum + cents, 0n)),
			);
		}),
	);
});

test.each([
	["12.5", "EUR", true],
	["12.505", "EUR", false],
	["1.000", "EUR", false],
	["1200.00", "JPY", true],
	["1.200", "JPY", false],
	["1.250", "KWD", true],
])("%s fits %s: %s", (amount, currency, fits) => {
	expect(decimalsProblem(amount, currency) === undefined).toBe(fits);
});
