import { isUtf8 } from "node:buffer";

import Papa from "papaparse";

import {
	type Grid,
	headerSearchLines,
	type Line,
	maxLines,
	toLine,
	tooManyRows,
	unreadable,
} from "./grid";

// A tab comes first so that a file of one column, in which none does better, keeps its commas.
const delimiters = ["\t", ";", ",", "|"];
const sampleLength = 64 * 1024;
/** As many rows as Excel has. It writes the empty ones too, once they have been formatted. */
const maxRowsWithEmpty = 1_048_576;

function decode(bytes: Buffer): string {
	if (!isUtf8(bytes) || bytes.includes(0)) {
		throw unreadable(
			"This file is neither UTF-8 text nor a workbook. Save it as “CSV UTF-8” or as .xlsx.",
		);
	}
	const text = new TextDecoder().decode(bytes).replace(/\r{1,2}\n|\r/g, "\n");
	if (/^\s*(?:<(?:\?xml|!doctype|html|table)|%PDF|\{\\rtf|\[?\s?\{\s*")/i.test(text)) {
		throw unreadable("This file isn't a spreadsheet. Open it and save it as .xlsx or “CSV UTF-8”.");
	}
	return text;
}

/** Papa Parse takes a quote for text unless it comes straight after the delimiter. */
const withoutSpaceAroundQuotes = (text: string, delimiter: string) =>
	text.replace(
		new RegExp(`(?<=^|[\n${delimiter}]) *((?:"[^"]*"){1,2000}) *(?=[\n${delimiter}]|$)`, "g"),
		"$1",
	);

/** Stops after `limit` lines, or at the first row with a stray quote. */
function parse(text: string, delimiter: string, limit: number) {
	const lines: Line[] = [];
	let rows = 0;
	let brokenRow: number | undefined;
	Papa.parse<string[]>(withoutSpaceAroundQuotes(text, delimiter), {
		delimiter,
		newline: "\n",
		// The fast mode splits the whole text before the first step.
		fastMode: false,
		step({ data, errors }, parser) {
			const line = toLine(++rows, data);
			if (line) lines.push(line);
			if (errors.length > 0) brokenRow = rows;
			if (brokenRow ?? (lines.length > limit || rows > maxRowsWithEmpty + 1)) parser.abort();
		},
	});
	return { lines, brokenRow, cutShort: lines.length > limit || rows > maxRowsWithEmpty + 1 };
}

/**
 * The delimiter is the one under which the headers fit best. Counting delimiters, as Papa Parse
 * would, goes wrong with title rows and decimal commas.
 */
export function readCsv(bytes: Buffer, headerFit: (lines: Line[]) => number): Grid {
	const text = decode(bytes);
	const fits = delimiters.map((candidate) =>
		headerFit(parse(text.slice(0, sampleLength), candidate, headerSearchLines).lines),
	);
	const delimiter = delimiters[fits.indexOf(Math.max(...fits))] ?? ",";

	const { lines, brokenRow, cutShort } = parse(text, delimiter, maxLines);
	if (cutShort) throw tooManyRows();
	if (brokenRow) {
		throw unreadable(
			`Row ${brokenRow} has a quotation mark that isn't closed. Remove it, or save the file again from a spreadsheet program.`,
		);
	}
	return { name: "", lines, delimiter };
}
