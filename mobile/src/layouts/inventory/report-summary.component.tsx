import type { SupplyReport } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, Divider, Figures, Notice, Text } from "../../components";
import { BarChart } from "../../components/charts/bar-chart.component";
import { formatMoney, formatMonth, formatNumber } from "../../locales/format";
import { useMembership } from "../../store/session";
import { shortMonth } from "./periods";

export function ReportSummary({ report, withChart }: { report: SupplyReport; withChart: boolean }) {
	const { t } = useTranslation("inventory");
	const { currency } = useMembership().org;
	const { total, months } = report;
	const isPriced = total.cost !== null;
	const chartTitle = t(isPriced ? "reports.costByMonth" : "reports.unitsByMonth");
	const cost = total.cost === null ? t("reports.unpriced") : formatMoney(total.cost, currency);
	return (
		<>
			<Card>
				<Figures
					figures={[
						{ value: cost, label: t("reports.cost") },
						{ value: formatNumber(total.qty), label: t("reports.unitsUsed") },
					]}
				/>
				{withChart && months.length > 1 && (
					<>
						<Divider />
						<Text variant="strong">{chartTitle}</Text>
						<BarChart
							label={chartTitle}
							bars={months.map((use) => ({
								label: shortMonth(use.month),
								name: formatMonth(use.month),
								value: isPriced ? Number(use.cost) : use.qty,
							}))}
							format={(value) =>
								isPriced ? formatMoney(String(value), currency) : formatNumber(value)
							}
						/>
					</>
				)}
			</Card>
			{total.unpricedQty > 0 && (
				<Notice tone="info" text={t("reports.unpricedNote", { count: total.unpricedQty })} />
			)}
		</>
	);
}
