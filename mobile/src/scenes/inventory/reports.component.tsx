import { dayIn, monthOf, monthsAfter, routes, type SupplyUseRow } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListScreen, TopTabs } from "../../components";
import { ExportSheet } from "../../components/spreadsheets";
import { type ReportFilter, ReportFilters } from "../../layouts/inventory/report-filters.component";
import { ReportRow } from "../../layouts/inventory/report-row.component";
import { ReportSummary } from "../../layouts/inventory/report-summary.component";
import { formatMonth } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useList, useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

const views = ["month", "department", "item", "person"] as const;

export function ReportsScene({ navigation }: SceneProps<"SupplyReports">) {
	const { t } = useTranslation("inventory");
	const { org } = useMembership();
	const [thisMonth] = useState(() => monthOf(dayIn(org.timeZone, Date.now())));
	const [by, setBy] = useState<(typeof views)[number]>("month");
	const [filter, setFilter] = useState<ReportFilter>({
		from: monthsAfter(thisMonth, -5),
		to: thisMonth,
	});
	const [exporting, setExporting] = useState(false);

	const query = { from: filter.from, to: filter.to, departmentId: filter.department?.id };
	const summary = useRecord(routes.getSupplyReport, { query });
	const report = summary.data;
	const breakdown = useList(
		routes.listSupplyUse,
		by === "month" ? { skip: true } : { query: { ...query, by } },
	);
	const months = report?.months
		.filter(({ qty, cost, unpricedQty }) => qty !== 0 || unpricedQty !== 0 || Number(cost) !== 0)
		.map(({ month, ...use }) => ({ ...use, id: month, name: formatMonth(month) }))
		.reverse();
	const list = by === "month" ? { ...summary, data: months, loadMore: undefined } : breakdown;

	/** A row leads one step further in: from a month to its departments, and on to their items. */
	function opener({ id, name }: SupplyUseRow) {
		if (by === "item") return () => navigation.navigate("SupplyItem", { id });
		if (by === "person" || name === null) return undefined;
		return () => {
			setFilter(
				by === "month" ? { ...filter, from: id, to: id } : { ...filter, department: { id, name } },
			);
			setBy(by === "month" && !filter.department ? "department" : "item");
		};
	}

	const emptiness = report?.ownDepartments?.length === 0 ? "noDepartments" : "nothing";
	return (
		<ListScreen<SupplyUseRow>
			title={t("reports.title")}
			headerButtons={[
				!!list.data?.length && {
					icon: "export-variant",
					label: t("reports.export"),
					onPress: () => setExporting(true),
				},
			]}
			top={
				<>
					<ReportFilters
						filter={filter}
						thisMonth={thisMonth}
						ownDepartments={report?.ownDepartments}
						onChange={setFilter}
					/>
					<TopTabs
						tabs={views.map((value) => ({ value, label: t(`reports.by.${value}`) }))}
						value={by}
						onChange={setBy}
					/>
				</>
			}
			list={list}
			header={report && <ReportSummary report={report} withChart={by === "month"} />}
			empty={{
				icon: "chart-box-outline",
				title: t(`reports.${emptiness}`),
				text: t(`reports.${emptiness}Hint`),
			}}
			renderItem={(row) => (
				<ReportRow
					row={row}
					largest={by === "month" ? undefined : list.data?.[0]}
					onPress={opener(row)}
				/>
			)}
		>
			{exporting && (
				<ExportSheet
					route={routes.exportSupplyReport}
					query={{ ...query, by }}
					name={`supplies-by-${by}`}
					title={t("reports.export")}
					onClose={() => setExporting(false)}
				/>
			)}
		</ListScreen>
	);
}
