import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { ImportFlow } from "../../components/spreadsheets";

export function ImportRoomsScene() {
	const { t } = useTranslation("dormitory");
	return (
		<ImportFlow route={routes.importDormRooms} title={t("rooms.import")} intro={t("rooms.intro")} />
	);
}

export function ImportBillsScene() {
	const { t } = useTranslation("dormitory");
	return (
		<ImportFlow route={routes.importFees} title={t("bills.import")} intro={t("bills.intro")} />
	);
}
