import { z } from "zod";

import { id, money, month, named, pageOf, pageQuery, route } from "../core";
import { exporting, exportQuery } from "../spreadsheets";

export const maxSupplyReportMonths = 36;

/** Without months, a report covers the last twelve. */
const supplyReportQuery = z.object({
	from: month.optional(),
	to: month.optional(),
	departmentId: id.optional(),
});
export type SupplyReportQuery = z.infer<typeof supplyReportQuery>;

const groupings = ["department", "item", "person"] as const;
export type SupplyUseGrouping = (typeof groupings)[number];

const supplyUse = z.object({
	/** Units approved, less those that came back. */
	qty: z.number(),
	/** The cost of the units that had a price. Null if none had one. */
	cost: money.nullable(),
	/** How many of the units had no price. */
	unpricedQty: z.number(),
});
export type SupplyUse = z.infer<typeof supplyUse>;

const supplyUseRow = supplyUse.extend({
	id: z.string(),
	/** Null for the use of people without a department. */
	name: z.string().nullable(),
	code: z.string().optional(),
	unit: z.string().optional(),
});
export type SupplyUseRow = z.infer<typeof supplyUseRow>;

const supplyReport = z.object({
	from: month,
	to: month,
	total: supplyUse,
	months: z.array(supplyUse.extend({ month })),
	/** The departments that an approver is confined to. Null for those who see all. */
	ownDepartments: z.array(named).nullable(),
});
export type SupplyReport = z.infer<typeof supplyReport>;

const forReaders = { access: ["storekeeper", "approver"], module: "supplies" } as const;

export const supplyReportRoutes = {
	getSupplyReport: route({
		method: "GET",
		path: "/supply-reports",
		summary: "Use and cost of supplies, in all and by month",
		...forReaders,
		query: supplyReportQuery,
		response: supplyReport,
	}),
	listSupplyUse: route({
		method: "GET",
		path: "/supply-reports/breakdown",
		summary: "Use and cost by department, item or person, dearest first",
		...forReaders,
		query: supplyReportQuery.extend({ ...pageQuery.shape, by: z.enum(groupings) }),
		response: pageOf(supplyUseRow),
	}),
	exportSupplyReport: route({
		...exporting,
		path: "/supply-reports/export",
		summary: "A whole report as a spreadsheet",
		...forReaders,
		query: supplyReportQuery.extend({
			...exportQuery.shape,
			by: z.enum(["month", ...groupings]).default("month"),
		}),
	}),
};
