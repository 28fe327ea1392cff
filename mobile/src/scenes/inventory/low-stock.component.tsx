import { daysAnOrderCovers, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListScreen, Text } from "../../components";
import { ExportSheet } from "../../components/spreadsheets";
import { LowStockRow } from "../../layouts/inventory/low-stock-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

export function LowStockScene({ navigation }: SceneProps<"LowStock">) {
	const { t } = useTranslation("inventory");
	const list = useList(routes.listLowStock);
	const [exporting, setExporting] = useState(false);
	return (
		<ListScreen
			title={t("low.title")}
			list={list}
			header={<Text variant="caption">{t("low.intro", { days: daysAnOrderCovers })}</Text>}
			empty={{
				icon: "check-circle-outline",
				title: t("low.none"),
				text: t("low.noneHint"),
				buttons: [
					{
						label: t("low.openCatalog"),
						look: "outline",
						onPress: () => navigation.navigate("Catalog"),
					},
				],
			}}
			renderItem={(item) => (
				<LowStockRow
					item={item}
					onPress={() => navigation.navigate("SupplyItem", { id: item.id })}
				/>
			)}
			footer={
				!!list.data?.length && (
					<Button
						label={t("low.export")}
						icon="export-variant"
						needsServer
						onPress={() => setExporting(true)}
					/>
				)
			}
		>
			{exporting && (
				<ExportSheet
					route={routes.exportLowStock}
					name="low-stock"
					title={t("low.export")}
					onClose={() => setExporting(false)}
				/>
			)}
		</ListScreen>
	);
}
