import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Row, RowCard, ScrollScreen, Section } from "../../components";
import { ItemSheet } from "../../layouts/storeroom/item-sheet.component";
import { useOpenItem } from "../../layouts/supplies/use-open-item";
import { type Destination, useOpen } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

export function StoreroomScene() {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const to =
		(...destination: Destination) =>
		() =>
			open(destination);
	const startCount = useOpenItem("CountSupplyItem");
	const query = useRecord(routes.getHome);
	const waiting = query.data?.pickupsWaiting;
	const [choosing, setChoosing] = useState(false);

	return (
		<ScrollScreen
			title={t("hub.title")}
			query={query}
			headerButtons={[
				{ icon: "barcode-scan", label: t("scan.title"), onPress: to("ScanSupplyItem") },
			]}
			footer={
				<Button
					icon="qrcode-scan"
					label={t("pickups.scan")}
					needsServer
					onPress={to("ScanSupplyPickup")}
				/>
			}
		>
			<RowCard>
				<Row
					icon="package-variant-closed-check"
					title={t("pickups.title")}
					subtitle={waiting !== undefined && t("hub.waiting", { count: waiting })}
					onPress={to("SupplyPickups")}
				/>
				<Row
					icon="trending-down"
					title={t("hub.lowStock")}
					subtitle={t("hub.lowStockHint")}
					onPress={to("LowStock")}
				/>
			</RowCard>
			<Section title={t("hub.stock")}>
				<RowCard>
					<Row
						icon="truck-delivery-outline"
						title={t("receive.title")}
						subtitle={t("hub.receiveHint")}
						onPress={to("ReceiveSupplies")}
					/>
					<Row
						icon="keyboard-return"
						title={t("return.button")}
						subtitle={t("hub.returnHint")}
						onPress={to("SupplyPickups", { view: "collected" })}
					/>
					<Row
						icon="clipboard-list-outline"
						title={t("hub.count")}
						subtitle={t("hub.countHint")}
						onPress={() => setChoosing(true)}
					/>
					<Row
						icon="package-variant-closed"
						title={t("hub.items")}
						subtitle={t("hub.itemsHint")}
						onPress={to("Catalog")}
					/>
					<Row
						icon="qrcode"
						title={t("labels.title")}
						subtitle={t("hub.labelsHint")}
						onPress={to("ShelfLabels")}
					/>
				</RowCard>
			</Section>
			<Section title={t("hub.records")}>
				<RowCard>
					<Row
						icon="chart-bar"
						title={t("hub.reports")}
						subtitle={t("hub.reportsHint")}
						onPress={to("SupplyReports")}
					/>
					<Row
						icon="file-import-outline"
						title={t("hub.import")}
						subtitle={t("hub.importHint")}
						onPress={to("ImportSupplyItems")}
					/>
					<Row
						icon="file-export-outline"
						title={t("hub.export")}
						subtitle={t("hub.exportHint")}
						onPress={to("ExportSupplyItems")}
					/>
				</RowCard>
			</Section>
			{choosing && (
				<ItemSheet title={t("hub.count")} onPick={startCount} onClose={() => setChoosing(false)} />
			)}
		</ScrollScreen>
	);
}
