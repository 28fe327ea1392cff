import { routes, stockHistoryDays, type SupplyItem } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, Text } from "../../components";
import { StepChart } from "../../components/charts/step-chart.component";
import { formatDay, formatNumber } from "../../locales/format";
import { useRecord } from "../../store/queries";

export function StockChart({ item }: { item: SupplyItem }) {
	const { t } = useTranslation("supplies");
	const days = useRecord(routes.getStockHistory, { params: { id: item.id } }).data?.days ?? [];
	const [first] = days;
	if (!first || days.every(({ stock }) => stock === 0)) return null;
	const values = days.map(({ stock }) => stock);
	return (
		<Card>
			<Text variant="strong" role="heading" aria-level={2}>
				{t("chart.title", { days: stockHistoryDays })}
			</Text>
			<StepChart
				values={values}
				threshold={item.reorderLevel}
				startLabel={formatDay(first.day)}
				endLabel={t("chart.today")}
				summary={t("chart.summary", {
					day: formatDay(first.day),
					first: formatNumber(first.stock),
					last: formatNumber(item.stock),
					least: formatNumber(Math.min(...values)),
					most: formatNumber(Math.max(...values)),
				})}
			/>
		</Card>
	);
}
