import { Big, decimalsOf, inCurrency } from "@purser/contract";
import type { z } from "zod";

import { type CellReader, checked, Problem, type Spelling } from "./cell-reader";
import type { Cell } from "./grid";
import { meansCurrency, readDigits, splitNumber } from "./numbers";

const maxAmount = 999_999_999_999;
const notANumber = new Problem("Enter a number, with nothing else in the cell.");
const scientificNotation = /^\d(?:[.,]\d+)?E[+-]\d+$/i;

function readDecimal(text: string, spelling: Spelling, decimals: number): Big | Problem {
	// A CSV file holds the displayed digits only, so 1.23E+03 may stand for 1234.
	if (scientificNotation.test(text)) {
		return new Problem(
			"Scientific notation may have dropped digits. Format the column as a number and save it again.",
		);
	}
	const parts = splitNumber(text);
	if (!parts) return notANumber;
	const withPoint = readDigits(parts.digits, "point");
	const withComma = readDigits(parts.digits, "comma");
	let decimal = withPoint ?? withComma;
	if (withPoint && withComma && withPoint !== withComma) {
		// Where commas part the cells, the point is taken on trust if the value then has just the
		// decimals that it should: 1,250 pieces, or 1.250 dinars.
		const fitsPoint = spelling.delimiter === "," && decimals === (text.includes(",") ? 0 : 3);
		const mark = spelling.decimalMark ?? (fitsPoint ? "point" : undefined);
		if (!mark) {
			const [one, other] = [withPoint, withComma].map((reading) => new Big(reading).toFixed());
			return new Problem(
				`This can mean ${one} or ${other}. Choose the decimal mark, or leave out thousands separators.`,
				"decimalMark",
			);
		}
		decimal = mark === "point" ? withPoint : withComma;
	}
	return decimal ? new Big(decimal).times(parts.negative ? -1 : 1) : notANumber;
}

function readNumber(cell: Cell, spelling: Spelling, decimals: number): Big | Problem {
	if (typeof cell === "string") return readDecimal(cell, spelling, decimals);
	// A workbook shows 15 digits. Beyond them is the noise of its formulas.
	return Number.isFinite(cell) ? new Big(cell).prec(15) : notANumber;
}

const labelOf = (cell: Cell) => (typeof cell === "string" ? splitNumber(cell)?.label : "");

export const whole = (schema: z.ZodType<number>): CellReader<number> => ({
	reveals: "decimalMark",
	read(cell, spelling) {
		if (/^\d{1,15}$/.test(String(cell))) return checked(schema, Number(cell));
		const value = labelOf(cell) ? notANumber : readNumber(cell, spelling, 0);
		return value instanceof Problem ? value : checked(schema, value.toNumber());
	},
});

/** Zero or more, in the organisation's currency and with its decimals. Nothing is rounded. */
export const money = (): CellReader<string> => ({
	reveals: "decimalMark",
	read(cell, spelling) {
		const { currency } = spelling;
		const decimals = decimalsOf(currency);
		const label = labelOf(cell);
		if (label && !meansCurrency(label, currency)) {
			return new Problem(`Enter an amount in ${currency}, with nothing else in the cell.`);
		}
		const amount = readNumber(cell, spelling, decimals);
		if (amount instanceof Problem) return amount;
		if (amount.lt(0)) return new Problem("Enter 0 or more.");
		if (amount.gt(maxAmount)) return new Problem(`Enter ${maxAmount} or less.`);
		return amount.round(decimals).eq(amount)
			? inCurrency(amount.abs(), currency)
			: new Problem(`${currency} has ${decimals || "no"} decimals. Round the amount.`);
	},
});
