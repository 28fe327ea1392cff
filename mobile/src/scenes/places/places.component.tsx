import { routesOfPlaceKind } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Row } from "../../components";
import { formatCoordinates } from "../../components/maps";
import { placeIcons } from "../../components/places";
import { RecordListScreen } from "../../components/records";
import { type SceneProps, useOpen } from "../../navigation/stack-params";

export function PlacesScene({ route }: Pick<SceneProps<"Buildings" | "SavedPlaces">, "route">) {
	const { t } = useTranslation("places");
	const open = useOpen();
	const ofBuildings = route.name === "Buildings";
	const kind = ofBuildings ? "building" : "saved";
	const icon = placeIcons[kind];
	return (
		<RecordListScreen
			title={t(`${kind}.title`)}
			route={routesOfPlaceKind[kind].list}
			searchLabel={t(`${kind}.search`)}
			create={{
				label: t(`${kind}.create`),
				onPress: () => open([ofBuildings ? "NewBuilding" : "NewSavedPlace"]),
			}}
			empty={{ icon, title: t(`${kind}.empty`), text: t(`${kind}.emptyHint`) }}
			renderItem={({ id, name, position }) => (
				<Row
					icon={icon}
					title={name}
					subtitle={position ? formatCoordinates(position) : t("noPosition")}
					onPress={() => open([ofBuildings ? "EditBuilding" : "EditSavedPlace", { id }])}
				/>
			)}
		/>
	);
}
