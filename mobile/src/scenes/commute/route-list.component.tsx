import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row } from "../../components";
import { RecordListScreen } from "../../components/records";
import { formatCourse } from "../../layouts/commute/commute-words";
import { RouteFacts } from "../../layouts/commute/route-parts.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useNoRoutes } from "./use-no-routes";

export function RouteListScene({ navigation }: SceneProps<"BusRoutes">) {
	const { t } = useTranslation("commute");
	return (
		<RecordListScreen
			{...useNoRoutes()}
			title={t("route.many")}
			route={routes.listBusRoutes}
			searchLabel={t("timetable.searchBy")}
			separateCards
			renderItem={(route) => (
				<>
					<Row
						icon="bus"
						title={route.name}
						subtitle={formatCourse(route)}
						onPress={() => navigation.navigate("BusRoute", { id: route.id })}
					/>
					<View style={styles.facts}>
						<RouteFacts route={route} />
					</View>
				</>
			)}
		/>
	);
}

const styles = StyleSheet.create({ facts: { gap: 12, paddingBottom: 14 } });
