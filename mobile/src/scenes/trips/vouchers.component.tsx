import { dayIn, monthOf, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListScreen, MonthStepper, Row, RowFigure } from "../../components";
import { ExportSheet } from "../../components/spreadsheets";
import { formatKm } from "../../layouts/trips/trip-texts";
import { formatDay, formatMoney, formatMonth, joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useMembership } from "../../store/session";

export function VouchersScene({ navigation }: SceneProps<"Vouchers">) {
	const { t } = useTranslation("trips");
	const { org } = useMembership();
	const [month, setMonth] = useState(() => monthOf(dayIn(org.timeZone, Date.now())));
	const [exporting, setExporting] = useState(false);
	return (
		<ListScreen
			title={t("vouchers.title")}
			headerButtons={[
				{ icon: "tray-arrow-down", label: t("vouchers.export"), onPress: () => setExporting(true) },
			]}
			top={<MonthStepper value={month} onChange={setMonth} />}
			list={useList(routes.listVouchers, { query: { month } })}
			renderItem={({ id, memberName, number, createdAt, total, currency, trip }) => (
				<Row
					icon={trip.flags.length > 0 ? "file-alert-outline" : "file-document-outline"}
					title={memberName}
					subtitle={joinParts(
						number,
						formatDay(createdAt),
						trip.flags.length > 0 && t("vouchers.flagged"),
					)}
					trailing={
						<RowFigure value={formatMoney(total, currency)} note={formatKm(trip.distanceKm)} />
					}
					onPress={() => navigation.navigate("Voucher", { id })}
				/>
			)}
			empty={{
				icon: "file-document-outline",
				title: t("vouchers.empty"),
				text: t("vouchers.emptyText"),
			}}
		>
			{exporting && (
				<ExportSheet
					route={routes.exportVouchers}
					query={{ month }}
					name={`vouchers-${month}`}
					title={t("vouchers.exportOf", { month: formatMonth(month) })}
					onClose={() => setExporting(false)}
				/>
			)}
		</ListScreen>
	);
}
