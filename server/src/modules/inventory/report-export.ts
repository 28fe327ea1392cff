import {
	routes,
	type SupplyUse,
	type SupplyUseGrouping,
	type SupplyUseRow,
} from "@purser/contract";

import { handle } from "../../platform";
import { type ExportColumn, exportSheet } from "../../platform/spreadsheets";
import { scopeOf } from "./report-scope";
import { reportByMonth, selectUseBy, withNames } from "./reports";

const subjectColumns: Record<SupplyUseGrouping, ExportColumn<SupplyUseRow>[]> = {
	department: [{ header: "Department", value: (row) => row.name ?? "No department" }],
	person: [{ header: "Person", value: (row) => row.name }],
	item: [
		{ header: "Code", value: (row) => row.code },
		{ header: "Item", value: (row) => row.name },
		{ header: "Unit", value: (row) => row.unit },
	],
};

const figureColumns = (currency: string): ExportColumn<SupplyUse>[] => [
	{ header: "Units used", value: (row) => row.qty },
	{ header: `Total cost (${currency})`, value: (row) => row.cost, decimal: true },
	{ header: "Unpriced units", value: (row) => row.unpricedQty },
];

export const reportExportHandler = handle(routes.exportSupplyReport, async (call) => {
	const { by } = call.query;
	const scope = await scopeOf(call);
	const name = `supplies-by-${by}`;
	const figures = figureColumns(call.org.currency);
	if (by === "month") {
		const { months } = await reportByMonth(call, scope);
		return exportSheet(call, name, months, [
			{ header: "Month", value: (row) => row.month },
			...figures,
		]);
	}
	const used = await selectUseBy(call, scope, by)
		.orderBy("rank", "desc")
		.orderBy("id", "desc")
		.execute();
	return exportSheet(call, name, await withNames(call, by, used), [
		...subjectColumns[by],
		...figures,
	]);
});
