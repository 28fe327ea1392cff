import type { ImportQuery, ImportResult } from "@purser/contract";

import { type CellReader, Problem, type Spelling } from "./cell-reader";
import { dateOrderOf } from "./dates";
import { isFormulaError, unescapeFormula } from "./formulas";
import { type Cell, excerpt, type Line } from "./grid";
import type { Column, Columns } from "./headers";
import { decimalMarkOf } from "./numbers";
import type { Table } from "./table";

type ValueOf<C extends Column> = C["cell"] extends CellReader<infer Value> ? Value : never;

/** A row whose cells could all be read. An empty cell, or a column that the file lacks, is undefined. */
export type SheetRow<Cs extends Columns> = { row: number } & {
	[Key in keyof Cs]: ValueOf<Cs[Key]> | (Cs[Key] extends { required: true } ? never : undefined);
};

/** What all telling values in these columns agree on, if they do. */
function agreedIn<Way>(
	lines: Line[],
	positions: number[],
	tell: (text: string) => Way | undefined,
) {
	const ways = new Set<Way | undefined>();
	for (const position of positions) {
		for (const cell of new Set(lines.map(({ cells }) => cells[position]))) {
			if (typeof cell === "string") ways.add(tell(cell));
		}
	}
	ways.delete(undefined);
	return ways.size === 1 ? [...ways][0] : undefined;
}

function readCell(cell: Cell, { cell: reader, required }: Column, spelling: Spelling): unknown {
	if (typeof cell === "number") return reader.read(cell, spelling);
	if (isFormulaError(cell))
		return new Problem("Its formula has failed. Correct or clear the cell.");
	const text = unescapeFormula(cell);
	// Where a number or a date belongs, people write a dash for none.
	const isEmpty = text === "" || (reader.reveals && /^(?:[-–—]+|n\/?a|null)$/i.test(text));
	return isEmpty ? required && new Problem("This is required.") : reader.read(text, spelling);
}

export function rowReader<Cs extends Columns>(
	{ lines, matches, delimiter, overflows }: Table,
	columns: Cs,
	query: ImportQuery,
	currency: string,
) {
	const fields = Object.entries(columns).flatMap(([key, column]) => {
		const position = matches.get(key);
		return position === undefined ? [] : [{ key, column, position }];
	});
	const revealing = (what: CellReader<unknown>["reveals"]) =>
		fields.filter(({ column }) => column.cell.reveals === what).map(({ position }) => position);
	const spelling: Spelling = {
		currency,
		delimiter,
		decimalMark: query.decimalMark ?? agreedIn(lines, revealing("decimalMark"), decimalMarkOf),
		dateOrder: query.dateOrder ?? agreedIn(lines, revealing("dateOrder"), dateOrderOf),
	};
	const questions = new Set<ImportResult["questions"][number]>();

	/** The row's values, or all that is wrong with it. */
	function read(line: Line): SheetRow<Cs> | string {
		const { row, cells } = line;
		if (overflows(line)) {
			return `This row has more cells than there are headers. Put quotes around a value that holds “${delimiter}”.`;
		}
		const values: Record<string, unknown> = { row };
		const problems = [];
		for (const { key, column, position } of fields) {
			const cell = cells[position] ?? "";
			const value = (values[key] = readCell(cell, column, spelling));
			if (!(value instanceof Problem)) continue;
			problems.push(
				`${column.headers[0]}${cell === "" ? "" : ` “${excerpt(cell)}”`}: ${value.advice}`,
			);
			if (value.question) questions.add(value.question);
		}
		return problems.length > 0 ? problems.join(" ") : (values as SheetRow<Cs>);
	}
	return { read, questions };
}
