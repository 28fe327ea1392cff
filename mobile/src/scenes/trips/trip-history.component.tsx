import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { ListScreen } from "../../components";
import { TripRow } from "../../layouts/trips/trip-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

export function TripHistoryScene({ navigation }: SceneProps<"TripHistory">) {
	const { t } = useTranslation("trips");
	const openStart = () => navigation.navigate("Trips", undefined, { pop: true });
	return (
		<ListScreen
			title={t("history.title")}
			list={useList(routes.listTrips)}
			renderItem={(trip) => <TripRow trip={trip} />}
			empty={{
				icon: "map-marker-path",
				title: t("history.empty"),
				text: t("history.emptyText"),
				buttons: [{ label: t("history.first"), onPress: openStart }],
			}}
		/>
	);
}
