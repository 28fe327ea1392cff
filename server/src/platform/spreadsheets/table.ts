import { type ImportQuery, maxImportRows } from "@purser/contract";

import { invalid } from "../refusal";
import { readCsv } from "./csv";
import { type Cell, type Grid, type Line, tooManyRows, unreadable } from "./grid";
import { type Columns, findHeaders, headerMatcher, type Matches } from "./headers";
import { readWorkbook } from "./workbook";

/** The part of a file that holds records, and which of its columns holds which field. */
export interface Table extends Grid {
	sheets: string[];
	headerRow: number;
	/** One for each column, empty where it has none. */
	headers: Cell[];
	matches: Matches;
	notes: string[];
	/** Whether an unquoted delimiter, as in 12,50, has pushed a line's values out of their columns. */
	overflows: (line: Line) => boolean;
}

const zipSignature = "504b0304";
const oldOfficeSignature = "d0cf11e0";

async function readGrids(bytes: Buffer, headerFit: (lines: Line[]) => number): Promise<Grid[]> {
	const signature = bytes.toString("hex", 0, 4);
	if (signature === oldOfficeSignature) {
		throw unreadable(
			"This is an old .xls workbook, or one with a password. Save it as .xlsx without a password, or as “CSV UTF-8”.",
		);
	}
	return signature === zipSignature ? readWorkbook(bytes) : [readCsv(bytes, headerFit)];
}

function overrule(matches: Matches, columns: Columns, chosen: string, width: number) {
	for (const [key = "", position] of chosen.split(",").map((pair) => pair.split(":"))) {
		if (!Object.hasOwn(columns, key)) throw invalid({ columns: `There is no field “${key}”.` });
		if (Number(position) >= width)
			throw invalid({ columns: `The file has no column ${position}.` });
		matches.delete(key);
		if (!position) continue;
		for (const [other, taken] of matches) if (taken === Number(position)) matches.delete(other);
		matches.set(key, Number(position));
	}
}

function isTotal({ cells }: Line) {
	const first = cells.findIndex((cell) => cell !== "");
	return (
		/^(?:(?:grand |sub-?)?totals?|sum):?$/i.test(String(cells[first])) &&
		cells.slice(first + 1).every((cell) => cell === "" || /\d/.test(String(cell)))
	);
}

export async function readTable(
	bytes: Buffer,
	columns: Columns,
	query: ImportQuery,
): Promise<Table> {
	const match = headerMatcher(columns);
	const headerFit = (lines: Line[]) => findHeaders(lines, match).fit;
	const grids = (await readGrids(bytes, headerFit)).filter(({ lines }) => lines.length > 0);
	if (grids.length === 0) throw unreadable("This file is empty.");

	const fits = grids.map(({ lines }) => headerFit(lines));
	const grid = query.sheet
		? grids.find(({ name }) => name === query.sheet)
		: grids[fits.indexOf(Math.max(...fits))];
	if (!grid) throw invalid({ sheet: "The workbook has no filled sheet of that name." });

	const headerIndex = query.noHeaders ? -1 : findHeaders(grid.lines, match).index;
	const { row: headerRow = 1, cells: named = [], span = Infinity } = grid.lines[headerIndex] ?? {};
	const repeatsHeaders = ({ cells }: Line) =>
		cells.length === named.length && cells.every((cell, index) => cell === named[index]);
	const below = grid.lines.slice(headerIndex + 1);
	const isRecord = (line: Line) => !isTotal(line) && !repeatsHeaders(line);
	const lines = below.filter(isRecord);
	if (lines.length > maxImportRows) throw tooManyRows();

	const width = lines.reduce((widest, { cells }) => Math.max(widest, cells.length), named.length);
	const matches = match(named);
	if (query.columns) overrule(matches, columns, query.columns, width);

	// Some programs end every row but the headers with a delimiter.
	const paddedThroughout = lines.every((line) => line.span > span);
	const skipped = below.filter((line) => !isRecord(line)).map(({ row }) => row);
	const skippedRows = `${skipped.slice(0, 10).join(", ")}${skipped.length > 10 ? " and more" : ""}`;
	return {
		...grid,
		lines,
		sheets: grids.map(({ name }) => name),
		headerRow,
		headers: Array.from({ length: width }, (_, index) => named[index] ?? ""),
		matches,
		overflows: (line) => line.cells.length > span || (line.span > span && !paddedThroughout),
		notes:
			skipped.length > 0 ? [`Left out as totals or repeated headers: row ${skippedRows}.`] : [],
	};
}
