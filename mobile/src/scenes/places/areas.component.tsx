import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { placeIcons } from "../../components/places";
import { RecordListScreen } from "../../components/records";
import { AreaRow } from "../../layouts/places/area-rows.component";
import type { SceneProps } from "../../navigation/stack-params";

export function AreasScene({ navigation }: SceneProps<"Areas">) {
	const { t } = useTranslation("places", { keyPrefix: "area" });
	return (
		<RecordListScreen
			title={t("title")}
			route={routes.listAreas}
			searchLabel={t("search")}
			create={{ label: t("create"), onPress: () => navigation.navigate("NewArea") }}
			empty={{ icon: placeIcons.area, title: t("empty"), text: t("emptyHint") }}
			renderItem={(area) => <AreaRow area={area} namesBuilding />}
		/>
	);
}
