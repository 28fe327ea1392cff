import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, Row, RowCard, ScrollScreen, Section } from "../../components";
import { type Destination, useOpen } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

export function StoreroomScene() {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const to =
		(...destination: Destination) =>
		() =>
			open(destination);
	const query = useRecord(routes.getHome);
	const { pickupsWaiting, lowStockCount } = query.data ?? {};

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
					subtitle={pickupsWaiting !== undefined && t("hub.waiting", { count: pickupsWaiting })}
					onPress={to("SupplyPickups")}
				/>
				<Row
					icon="trending-down"
					title={t("hub.lowStock")}
					subtitle={lowStockCount !== undefined && t("hub.lowItems", { count: lowStockCount })}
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
						title={t("stocktake.title")}
						subtitle={t("hub.countHint")}
						onPress={to("Stocktake")}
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
					<Row
						icon="archive-outline"
						title={t("archive.title")}
						subtitle={t("hub.archiveHint")}
						onPress={to("ArchivedSupplyItems")}
					/>
				</RowCard>
			</Section>
		</ScrollScreen>
	);
}
