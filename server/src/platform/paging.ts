import type { Page, PageQuery } from "@purser/contract";
import { type SelectQueryBuilder, sql, type StringReference } from "kysely";
import { z } from "zod";

import { invalid } from "./refusal";
import type { ValueOrSlot } from "./statement";

/** The sort value and id of the last row seen. Unlike an offset, it costs the same at any depth. */
const position = z.tuple([z.string(), z.string()]);
type Position = z.infer<typeof position>;

export function readCursor(cursor: string | undefined): Position | undefined {
	if (!cursor) return undefined;
	try {
		return position.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
	} catch {
		throw invalid({ cursor: "This cursor can't be read. Start from the first page." });
	}
}

/** Takes one row more than the limit, which shows whether another page follows. */
export function toPage<Row>(
	rows: Row[],
	limit: number,
	positionOf: (row: Row) => Position,
): Page<Row> {
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows.slice(0, limit),
		nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString("base64url") : null,
	};
}

type SortColumns<DB, From extends keyof DB> = [
	sortBy: StringReference<DB, From>,
	id: StringReference<DB, From>,
];

interface PageBounds {
	direction: "asc" | "desc";
	after: [sortValue: ValueOrSlot<string>, id: ValueOrSlot<string>] | undefined;
	rowLimit: ValueOrSlot<number>;
}

/** The query that `paginate` runs, for use in a `statement`. */
export function selectPage<DB, From extends keyof DB, Row>(
	select: SelectQueryBuilder<DB, From, Row>,
	order: SortColumns<DB, From>,
	{ direction, after, rowLimit }: PageBounds,
) {
	const [sortBy, id] = [sql.ref(order[0]), sql.ref(order[1])];
	const comparison = sql.raw(direction === "asc" ? ">" : "<");
	const remaining = after
		? select.where(sql<boolean>`(${sortBy}, ${id}) ${comparison} (${after[0]}, ${after[1]})`)
		: select;
	return remaining
		.select(sql`array[${sortBy}::text, ${id}::text]`.as("pagePosition"))
		.orderBy(sortBy, direction)
		.orderBy(id, direction)
		.limit(rowLimit)
		.$castTo<Row & { pagePosition: Position }>();
}

/** One page of a query, sorted by a column and then by a unique one. Neither may be null. */
export async function paginate<DB, From extends keyof DB, Row>(
	select: SelectQueryBuilder<DB, From, Row>,
	{ cursor, limit }: PageQuery,
	order: SortColumns<DB, From>,
	direction: "asc" | "desc" = "asc",
): Promise<Page<Row>> {
	const bounds = { direction, after: readCursor(cursor), rowLimit: limit + 1 };
	const rows = await selectPage(select, order, bounds).execute();
	return toPage(rows as (Row & { pagePosition: Position })[], limit, (row) => row.pagePosition);
}

/** Whether a `fold`ed column holds every word of a search. An empty search matches everything. */
export const matchesSearch = (column: string, words: ValueOrSlot<string> | undefined) =>
	words
		? sql<boolean>`${sql.ref(column)} like all ((select search_patterns(${words}))::text[])`
		: sql<boolean>`true`;
