import type { z } from "zod";

import { type CellReader, checked, Problem } from "./cell-reader";
import { readDay, readMonth } from "./dates";
import type { Cell } from "./grid";
import { wordKey } from "./headers";
import { money, whole } from "./number-cells";

const singleSpacedAscii = /^[!-~]+(?: [!-~]+){0,100}$/;

/** Collapses whitespace, and removes zero-width and control characters. */
export function tidyText(text: string, multiline = false): string {
	// Most cells need nothing, and normalizing them dominated the profile of a large import.
	if (singleSpacedAscii.test(text)) return text;
	return text
		.replace(/[\u200B\u2060\uFEFF]|(?!\s)\p{Cc}/gu, "")
		.replace(/\r\n?/g, "\n")
		.replace(multiline ? /[^\S\n]+/g : /\s+/g, " ")
		.trim()
		.normalize();
}

/** The same for two spellings of a name that differ only in case or spacing. */
export const nameKey = (name: string): string => tidyText(name).toLowerCase();

const workbookDate = /^(\d{4}-\d\d-\d\d)T00:00:00\.000Z$/;

const asText = (cell: Cell) =>
	typeof cell === "string" ? cell.replace(workbookDate, "$1") : String(+cell.toPrecision(15));

const text = <Value>(schema: z.ZodType<Value>, { multiline = false } = {}): CellReader<Value> => ({
	read: (cell) => checked(schema, tidyText(asText(cell), multiline)),
});

/** Text that a spreadsheet program may have taken for a number or a date, and so spoiled. */
const code = <Value>(schema: z.ZodType<Value>): CellReader<Value> => ({
	read(cell) {
		const retype = "Format the column as text and enter it again.";
		if (typeof cell === "number" ? cell >= 1e15 : /^\d(?:[.,]\d+)?E\+\d\d$/i.test(cell)) {
			return new Problem(`The spreadsheet program has dropped some of its digits. ${retype}`);
		}
		if (workbookDate.test(String(cell))) {
			return new Problem(`The spreadsheet program has turned it into a date. ${retype}`);
		}
		return checked(schema, tidyText(asText(cell)));
	},
});

const calendar = (read: typeof readDay, example: string) => (): CellReader<string> => ({
	reveals: "dateOrder",
	read(cell, { dateOrder }) {
		const dayFirst = read(String(cell), "dayFirst");
		const monthFirst = read(String(cell), "monthFirst");
		if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
			return dayFirst ?? monthFirst ?? new Problem(`Write it like ${example}.`);
		}
		if (dateOrder) return { dayFirst, monthFirst }[dateOrder];
		return new Problem(
			`This can mean ${dayFirst} or ${monthFirst}. Choose the order of dates, or write it like ${example}.`,
			"dateOrder",
		);
	},
});

/** What people write for each value. The first spelling is the one that messages offer. */
type Spellings<Value extends string> = Record<Value, readonly string[]>;

function choice<Value extends string>(spellings: Spellings<Value>): CellReader<Value> {
	const entries = Object.entries(spellings) as [Value, string[]][];
	const values = new Map(
		entries.flatMap(([value, words]) => [value, ...words].map((word) => [wordKey(word), value])),
	);
	const offered = entries.map(([value, [first = value]]) => first).join(", ");
	return { read: (cell) => values.get(wordKey(cell)) ?? new Problem(`Use one of: ${offered}.`) };
}

/** Several choices in one cell, as in “Approver, Driver”. */
function choices<Value extends string>(spellings: Spellings<Value>): CellReader<Value[]> {
	const one = choice(spellings);
	return {
		read(cell, spelling) {
			const values = [...new Set(String(cell).split(/[,;/|+&\n]| and /))]
				.filter((part) => part.trim() !== "")
				.map((part) => one.read(part, spelling));
			return values.find((value) => value instanceof Problem) ?? [...new Set(values as Value[])];
		},
	};
}

export const cells = {
	text,
	code,
	whole,
	money,
	day: calendar(readDay, "2027-01-31"),
	month: calendar(readMonth, "2027-01"),
	choice,
	choices,
};
