import fc from "fast-check";
import { expect, test } from "vitest";

import { Big, decimalsOf, sumMoney } from "../core";
import { splitByNights } from "./split";

const split = (total, nights, currency = "EUR") =>
	splitByNights(
		total,
		nights.map((count) => ({ nights: count })),
		currency,
	).map(({ amount }) => amount);

test("odd cents go to those who lost most by rounding down, then to the first", () => {
	expect(split("100.00", [31, 31, 31])).toEqual(["33.34", "33.33", "33.33"]);
	expect(split("100.00", [31, 31, 20])).toEqual(["37.81", "37.80", "24.39"]);
	expect(split("0.01", [1, 30])).toEqual(["0.00", "0.01"]);
	expect(split("1000", [1, 2], "JPY")).toEqual(["333", "667"]);
});

test("shares add up to the total, and each is within a cent of its exact part", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 1, max: 10 ** 14 }),
			fc.array(fc.integer({ min: 1, max: 31 }), { minLength: 1, maxLength: 50 }),
			fc.constantFrom("EUR", "JPY", "KWD"),
			(cents, nights, currency) => {
				const cent = new Big(10).pow(-decimalsOf(currency));
				const total = cent.times(cents).toFixed(decimalsOf(currency));
				const shares = split(total, nights, currency);
				expect(sumMoney(shares, currency)).toBe(total);

				const allNights = nights.reduce((sum, count) => sum + count);
				shares.forEach((share, index) => {
					const exact = new Big(total).times(nights[index]).div(allNights);
					expect(exact.minus(share).abs().lt(cent)).toBe(true);
				});
			},
		),
	);
});
