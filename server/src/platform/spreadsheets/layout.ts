import type { ImportQuery } from "@purser/contract";

import { excerpt } from "./grid";
import { type Columns, wordKey } from "./headers";
import type { Table } from "./table";

const linesSampled = 200;

/** How a file was understood, and what about its columns keeps its rows from being read. */
export function describeLayout(
	{ name, sheets, headers, headerRow, lines, matches, notes }: Table,
	columns: Columns,
	identifiedBy: readonly string[],
	query: ImportQuery,
) {
	const unidentified = !identifiedBy.some((key) => matches.has(key));
	const fields = Object.entries(columns).map(
		([
			key,
			{
				headers: [label],
				required,
			},
		]) => ({
			key,
			label,
			column: matches.get(key) ?? null,
			missing: !matches.has(key) && (required ?? (unidentified && key === identifiedBy[0])),
		}),
	);

	const chosen = query.columns?.split(",").map((pair) => pair.split(":")[0]) ?? [];
	const headerKeys = headers.map((header) => wordKey(excerpt(header)));
	const problems = fields.flatMap(({ key, label, column, missing }) => {
		if (missing) return `No column was recognised as ${label}. Choose one, or head it “${label}”.`;
		if (column === null || chosen.includes(key)) return [];
		return headerKeys.lastIndexOf(headerKeys[column] ?? "") > column
			? `Two columns are headed “${excerpt(headers[column])}”. Choose the one for ${label}, or rename the other.`
			: [];
	});

	const sampled = lines.slice(0, linesSampled);
	return {
		sheet: name,
		sheets,
		fields,
		notes,
		errors: problems.map((message) => ({ row: headerRow, message })),
		columns: headers.map((header, position) => ({
			header: excerpt(header),
			sample: sampled.map(({ cells }) => excerpt(cells[position])).find(Boolean) ?? "",
		})),
	};
}
