import { z } from "zod";

import { type Route, route } from "../core";

export const maxImportRows = 50_000;

export const sheetTypes = {
	csv: "text/csv",
	xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};
export type SheetFormat = keyof typeof sheetTypes;

export const exportQuery = z.object({
	format: z.enum(["csv", "xlsx"], "Choose csv or xlsx.").default("csv"),
});

/** A yes or no in an import's address. Left out or empty, it is no. */
export const importFlag = z
	.union(
		[z.boolean(), z.stringbool({ truthy: ["true", "1"], falsy: ["false", "0", ""] })],
		"Use true or false.",
	)
	.default(false);

export const importQuery = z.object({
	dryRun: importFlag,
	/** Overrules matched columns, as in `name:0,shelf:`. They count from 0; none leaves a field out. */
	columns: z
		.string()
		.max(1000)
		.regex(/^\w+:\d*(,\w+:\d*)*$/, "Name columns like name:0,shelf:3.")
		.optional(),
	/** The name of a workbook's sheet. Left out, it is the one whose headers fit best. */
	sheet: z.string().max(200).optional(),
	noHeaders: importFlag,
	/** These two settle only what the file leaves open, such as 1,250 or 01/02/2027. */
	decimalMark: z.enum(["point", "comma"]).optional(),
	dateOrder: z.enum(["dayFirst", "monthFirst"]).optional(),
});
export type ImportQuery = z.infer<typeof importQuery>;

const importedRow = z.object({
	row: z.number(),
	outcome: z.enum(["created", "updated", "unchanged", "error"]),
	title: z.string(),
	detail: z.string().optional(),
});
export type ImportedRow = z.infer<typeof importedRow>;

const importResult = z.object({
	/** False after a dry run, and whenever there is an error: then nothing was changed. */
	applied: z.boolean(),
	created: z.number(),
	updated: z.number(),
	unchanged: z.number(),
	/** Rows are numbered as a spreadsheet program shows them. */
	errors: z.array(z.object({ row: z.number(), message: z.string() })),
	notes: z.array(z.string()),
	/** The options that would settle some of the errors. */
	questions: z.array(z.enum(["decimalMark", "dateOrder"])),
	sheet: z.string(),
	sheets: z.array(z.string()),
	/** The file's columns, each with its first value. */
	columns: z.array(z.object({ header: z.string(), sample: z.string() })),
	fields: z.array(
		z.object({
			key: z.string(),
			label: z.string(),
			column: z.number().nullable(),
			missing: z.boolean(),
		}),
	),
	/** Every row's outcome, in a dry run only. */
	rows: z.array(importedRow),
});
export type ImportResult = z.infer<typeof importResult>;

/** What every import route has in common. One with options of its own extends the query. */
export const importing = {
	method: "POST",
	upload: true,
	query: importQuery,
	response: importResult,
} as const;
export type ImportRoute = Route & Omit<typeof importing, "query">;

export const exporting = { method: "GET", download: true, query: exportQuery } as const;
export type ExportRoute = Route & Omit<typeof exporting, "query">;

export const spreadsheetRoutes = {
	getImportProgress: route({
		method: "GET",
		path: "/imports/progress",
		summary: "How much of the caller's running import has been written",
		access: "member",
		response: z.object({ percent: z.number().nullable() }),
	}),
};
