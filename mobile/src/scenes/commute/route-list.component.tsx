import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row, Text } from "../../components";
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
				<Row
					icon="bus"
					title={route.name}
					subtitle={
						<View style={styles.summary}>
							<Text variant="caption">{formatCourse(route)}</Text>
							<RouteFacts route={route} />
						</View>
					}
					onPress={() => navigation.navigate("BusRoute", { id: route.id })}
				/>
			)}
		/>
	);
}

const styles = StyleSheet.create({ summary: { gap: 6 } });
