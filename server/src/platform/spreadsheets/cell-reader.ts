import type { ImportQuery, ImportResult } from "@purser/contract";
import type { z } from "zod";

import type { Cell } from "./grid";

/** What is known of how a file spells its values. */
export interface Spelling extends Pick<ImportQuery, "decimalMark" | "dateOrder"> {
	currency: string;
	delimiter: string | undefined;
}

/** Why a cell can't be read. The field and the cell's text are put before it. */
export class Problem {
	constructor(
		readonly advice: string,
		/** The option that would settle it. */
		readonly question?: ImportResult["questions"][number],
	) {}
}

export interface CellReader<Value> {
	/** What the column's values can tell about the file's spelling. */
	reveals?: "decimalMark" | "dateOrder";
	/** Never given an empty cell. */
	read: (cell: Cell, spelling: Spelling) => Value | Problem;
}

/** Holds a value to the same schema as the record's own form. */
export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value | Problem {
	const result = schema.safeParse(input);
	return result.success ? result.data : new Problem(result.error.issues[0]?.message ?? "");
}
