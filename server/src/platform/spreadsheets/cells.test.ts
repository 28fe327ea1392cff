import fc from "fast-check";
import { expect, test } from "vitest";

import { Problem } from "./cell-reader";
import { cells } from "./cells";

const plain = { currency: "EUR" };

test("an amount is read as any region writes it", () => {
	const locales = fc.constantFrom(
		"en-US",
		"en-IN",
		"de-DE",
		"de-CH",
		"fr-FR",
		"nl-NL",
		"pt-BR",
		"sv-SE",
	);
	const styles = fc.constantFrom("decimal", "currency");
	fc.assert(
		fc.property(fc.nat(), locales, styles, (cents, locale, style) => {
			const written = (cents / 100).toLocaleString(locale, {
				style,
				currency: "EUR",
				minimumFractionDigits: 2,
			});
			expect(cells.money().read(written, plain)).toBe((cents / 100).toFixed(2));
		}),
	);
});

test("no text makes a cell reader throw", () => {
	const readers = [cells.money(), cells.day(), cells.month(), cells.choices({ a: ["A"] })];
	const numberLike = fc.string({ unit: fc.constantFrom(..."0019.,- '/€e(") });
	fc.assert(
		fc.property(fc.oneof(fc.string({ unit: "binary" }), numberLike, fc.double()), (cell) => {
			for (const reader of readers) expect(reader.read(cell, plain)).toBeDefined();
		}),
		{ numRuns: 1000 },
	);
});

test.each(["1.2.3", "12,34,5", "1e3", "10-20", "(5.00)", "5-", "5k", "50%", "1,250", "0.125"])(
	"%s is no amount",
	(text) => {
		expect(cells.money().read(text, plain)).toBeInstanceOf(Problem);
	},
);

test.each([
	"2027-01-25",
	"2027/1/25",
	"20270125",
	"25.01.27",
	"25/1/2027",
	"1/25/2027 10:30",
	"25 Jan 2027",
	"January 25th, 2027",
	"25-Jan-27",
	"2027-01-25T00:00:00.000Z",
])("%s is a day", (text) => {
	expect(cells.day().read(text, plain)).toBe("2027-01-25");
});

test.each([
	"2027-03",
	"2027/3",
	"03/2027",
	"3.2027",
	202703,
	"March 2027",
	"Mar-27",
	"01.03.2027",
	"2027-03-01T00:00:00.000Z",
])("%s is a month", (text) => {
	expect(cells.month().read(text, plain)).toBe("2027-03");
});

test("a date that is impossible or ambiguous isn't guessed", () => {
	expect(cells.day().read("30/02/2027", plain)).toEqual(new Problem("Write it like 2027-01-31."));
	expect(cells.day().read("01/02/2027", plain)).toMatchObject({ question: "dateOrder" });
	expect(cells.day().read("01/02/2027", { ...plain, dateOrder: "dayFirst" })).toBe("2027-02-01");
});

test("choices are read in people's own words", () => {
	const kinds = cells.choices({ water: ["Water"], power: ["Power", "Electricity"] });
	expect(kinds.read("ELECTRICITY; water, power", plain)).toEqual(["power", "water"]);
	expect(kinds.read("gas", plain)).toEqual(new Problem("Use one of: Water, Power."));
});
