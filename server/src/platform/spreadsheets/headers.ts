import type { CellReader } from "./cell-reader";
import { type Cell, headerSearchLines, type Line } from "./grid";

export interface Column {
	/** What people call it, the likeliest first. The first is also its label. */
	headers: readonly [string, ...string[]];
	cell: CellReader<unknown>;
	/** The file must have this column, and every row a value in it. */
	required?: true;
}
export type Columns = Record<string, Column>;

/** The position of each field's column in the file. */
export type Matches = Map<string, number>;

/** Words without case, accents, spacing or punctuation. */
export const wordKey = (words: Cell): string =>
	String(words)
		.normalize("NFKD")
		.toLowerCase()
		.replace(/#|number/g, "no")
		.replace(/[^\p{L}\p{N}]/gu, "");

const longestHeader = 100;

/** Without a remark or a currency, as in “Qty (pcs)” or “Price EUR”. */
const withoutRemark = (header: string) => header.replace(/[([].*|(?: in)?[ _][A-Z]{3}$/s, "");

export function headerMatcher(columns: Columns): (cells: readonly Cell[]) => Matches {
	const fields = Object.entries(columns).map(([key, { headers }]) => ({
		key,
		names: headers.map(wordKey),
	}));
	return (cells) => {
		const headers = cells.map((cell) => String(cell).slice(0, longestHeader));
		const matches: Matches = new Map();
		for (const spelled of [headers, headers.map(withoutRemark)]) {
			const free = spelled.map(wordKey);
			for (const taken of matches.values()) free[taken] = "";
			for (const { key, names } of fields) {
				const name = matches.has(key) ? undefined : names.find((known) => free.includes(known));
				if (name === undefined) continue;
				matches.set(key, free.indexOf(name));
				free[free.indexOf(name)] = "";
			}
		}
		return matches;
	};
}

/**
 * The first line with the most known headers, and among those the widest, since a title may be a
 * known word too. `fit` compares one reading of a file with another.
 */
export function findHeaders(lines: readonly Line[], match: ReturnType<typeof headerMatcher>) {
	const candidates = lines.slice(0, headerSearchLines);
	const widths = candidates.map(({ cells }) => cells.length).sort((a, b) => a - b);
	// Capped at the usual width, so that one long row further down doesn't pass for the headers.
	const usualWidth = Math.max(2, widths[Math.floor(widths.length / 2)] ?? 0);
	const fits = candidates.map(({ cells }) => {
		const known = match(cells).size;
		return known + 1 - 1 / Math.min(cells.length, known > 0 ? 2 : usualWidth);
	});
	const fit = Math.max(-1, ...fits);
	return { index: fits.indexOf(fit), fit };
}
