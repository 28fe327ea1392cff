import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, ListScreen, Row, ScrollScreen, Text, useSearch } from "../../components";
import { describeItem } from "../../layouts/storeroom/describe-item";
import { ItemScanner } from "../../layouts/supplies/item-scanner.component";
import { useEmptyCatalog } from "../../layouts/supplies/use-empty-catalog";
import { useOpenItem } from "../../layouts/supplies/use-open-item";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

export function StocktakeScene({ navigation }: SceneProps<"Stocktake">) {
	const { t } = useTranslation("supplies");
	const search = useSearch(t("searchByShelf"));
	const list = useList(routes.listSupplyItemsByShelf, { query: { q: search.q } });
	const emptyState = useEmptyCatalog();
	const startCount = useOpenItem("CountSupplyItem");
	const isCatalogEmpty = list.data?.length === 0 && !search.q;
	return (
		<ListScreen
			title={t("stocktake.title")}
			search={isCatalogEmpty ? undefined : search}
			list={list}
			header={<Text variant="caption">{t("stocktake.hint")}</Text>}
			renderItem={(item) => <Row {...describeItem(item)} onPress={() => startCount(item)} />}
			empty={emptyState}
			footer={
				!isCatalogEmpty && (
					<Button
						icon="barcode-scan"
						label={t("stocktake.scan")}
						needsServer
						onPress={() => navigation.navigate("ScanToCount")}
					/>
				)
			}
		/>
	);
}

/** Each recorded count returns here, ready for the next label. */
export function ScanToCountScene() {
	const { t } = useTranslation("supplies");
	return (
		<ScrollScreen title={t("stocktake.scan")}>
			<ItemScanner onFound={useOpenItem("CountSupplyItem")} />
		</ScrollScreen>
	);
}
