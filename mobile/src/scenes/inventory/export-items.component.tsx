import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Row, RowCard, ScrollScreen, Section } from "../../components";
import { ExportChoices } from "../../components/spreadsheets";
import type { SceneProps } from "../../navigation/stack-params";

export function ExportItemsScene({ navigation }: SceneProps<"ExportSupplyItems">) {
	const { t } = useTranslation("inventory");
	return (
		<ScrollScreen title={t("export.title")}>
			<Section title={t("export.contents")}>
				<ExportChoices route={routes.exportSupplyItems} name="supply-items" />
			</Section>
			<Section title={t("export.afterwards")}>
				<RowCard>
					<Row
						icon="file-upload-outline"
						title={t("export.importBack")}
						subtitle={t("export.importBackHint")}
						onPress={() => navigation.navigate("ImportSupplyItems")}
					/>
				</RowCard>
			</Section>
		</ScrollScreen>
	);
}
