import { type SheetFormat, sheetTypes } from "@purser/contract";
import Papa from "papaparse";

import type { OrgContext } from "../context";
import type { FileContent } from "../http/handler";
import { getToday } from "../org-values";
import { escapeCsvText, escapeWorkbookText } from "./formulas";
import { inTurns } from "./in-turns";
import { writeWorkbook } from "./workbook";

export interface ExportColumn<Item> {
	header: string;
	value: (item: Item) => string | number | null | undefined;
	/** Its text is a decimal number, such as an amount of money, and is written as a number. */
	decimal?: boolean;
}

async function toCsv<Item>(items: readonly Item[], columns: readonly ExportColumn<Item>[]) {
	const cellsOf = (item: Item) =>
		columns.map(({ value, decimal }) => {
			const cell = value(item);
			return typeof cell === "string" && !decimal ? escapeCsvText(cell) : cell;
		});
	// Quoted too where another region's spreadsheet program would start a new cell.
	const toText = (rows: unknown[][]) =>
		`${Papa.unparse(rows, { quotes: (cell) => /[;\t]/.test(String(cell)) })}\r\n`;
	// Without a byte-order mark, Excel doesn't read the file as UTF-8.
	let text = `\uFEFF${toText([columns.map(({ header }) => header)])}`;
	for await (const batch of inTurns(items)) text += toText(batch.map(cellsOf));
	return Buffer.from(text);
}

const rowsMeasured = 200;
const widestColumn = 50;

function toWorkbook<Item>(items: readonly Item[], columns: readonly ExportColumn<Item>[]) {
	const cellsOf = (item: Item) =>
		columns.map(({ value, decimal }) => {
			const cell = value(item) ?? null;
			if (typeof cell !== "string") return cell;
			if (!decimal) return escapeWorkbookText(cell);
			return {
				value: Number(cell),
				format: `#,##0${cell.replace(/^[^.]*/, "").replace(/\d/g, "0")}`,
			};
		});
	const widthOf = ({ header, value }: ExportColumn<Item>) => {
		const lengths = items.slice(0, rowsMeasured).map((item) => String(value(item) ?? "").length);
		return { width: Math.min(widestColumn, Math.max(header.length, ...lengths) + 3) };
	};
	const headers = columns.map(({ header }) => ({ value: header, fontWeight: "bold" as const }));
	return writeWorkbook([headers, ...items.map(cellsOf)], {
		columns: columns.map(widthOf),
		stickyRowsCount: 1,
	});
}

/** A download in the format that the call asks for. None of its cells runs as a formula. */
export async function exportSheet<Item>(
	call: OrgContext & { query: { format: SheetFormat } },
	name: string,
	items: readonly Item[],
	columns: readonly ExportColumn<Item>[],
): Promise<FileContent> {
	const { format } = call.query;
	return {
		name: `${name}-${getToday(call)}.${format}`,
		type: format === "csv" ? `${sheetTypes.csv}; charset=utf-8` : sheetTypes.xlsx,
		bytes: await (format === "csv" ? toCsv : toWorkbook)(items, columns),
	};
}
