import { maxImportRows } from "@purser/contract";

import { invalid, Refusal } from "../refusal";

/** A number is one that a workbook holds as a number. A workbook's dates arrive as ISO 8601 text. */
export type Cell = string | number;

/** A row that isn't empty, numbered as a spreadsheet program shows it. It ends at its last value. */
export interface Line {
	row: number;
	cells: Cell[];
	/** How many cells it had, with the empty ones at its end. */
	span: number;
}

export interface Grid {
	name: string;
	lines: Line[];
	/** Only a text file has one. */
	delimiter?: string;
}

/** How far down the headers may stand, under title rows. */
export const headerSearchLines = 50;
export const maxLines = maxImportRows + 2 * headerSearchLines;
const maxColumns = 500;

export const unreadable = (message: string) => invalid({ file: message });
export const tooLarge = (message: string) => new Refusal(413, "too_large", message);
export const tooManyRows = () =>
	tooLarge(`A file may have ${maxImportRows.toLocaleString("en")} rows. Split this one up.`);

/** Undefined for an empty row. */
export function toLine(row: number, values: readonly Cell[]): Line | undefined {
	const width = values.findLastIndex((value) => String(value).trim() !== "") + 1;
	if (width > maxColumns) throw tooLarge(`Row ${row} has more than ${maxColumns} columns.`);
	const cells = values
		.slice(0, width)
		.map((value) => (typeof value === "string" ? value.trim() : value));
	return width > 0 ? { row, cells, span: values.length } : undefined;
}

const longestShown = 60;

/** A cell as a message or a preview repeats it. */
export function excerpt(cell: Cell = ""): string {
	const text = String(cell);
	return text.length > longestShown
		? `${text.slice(0, longestShown).replace(/\p{Surrogate}$/u, "")}…`
		: text;
}
