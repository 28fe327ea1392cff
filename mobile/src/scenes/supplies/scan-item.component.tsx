import { useTranslation } from "react-i18next";

import { ScrollScreen } from "../../components";
import { ItemScanner } from "../../layouts/supplies/item-scanner.component";
import { useOpenItem } from "../../layouts/supplies/use-open-item";

export function ScanItemScene() {
	const { t } = useTranslation("supplies");
	return (
		<ScrollScreen title={t("scan.title")}>
			<ItemScanner onFound={useOpenItem("SupplyItem")} />
		</ScrollScreen>
	);
}
