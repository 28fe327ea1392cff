import type { BusRouteOnDay } from "@purser/contract";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { touchTarget } from "../../app/app-theme";
import { Divider, Row, Text, Touchable } from "../../components";
import { formatCourse } from "./commute-words";
import { type Booker, DepartureRow } from "./departure-row.component";
import { useRiderRuns } from "./use-rider-runs";

const departuresShown = 3;

interface RouteCardProps {
	route: BusRouteOnDay;
	booker: Booker;
	onOpen: () => void;
}

/** A route with its next few departures of the day. */
export function RouteCard({ route, booker, onOpen }: RouteCardProps) {
	const { t } = useTranslation("commute");
	const runs = useRiderRuns(route.runs);
	const count = runs.length - departuresShown;

	return (
		<>
			<Row icon="bus" title={route.name} subtitle={formatCourse(route)} onPress={onOpen} />
			{runs.slice(0, departuresShown).map((run) => (
				<Fragment key={run.departure}>
					<Divider />
					<DepartureRow run={run} booker={booker} />
				</Fragment>
			))}
			{(count > 0 || runs.length === 0) && <Divider />}
			{count > 0 && (
				<Touchable style={styles.foot} onPress={onOpen}>
					<Text variant="label" color="primary" centred>
						{t("timetable.more", { count })}
					</Text>
				</Touchable>
			)}
			{runs.length === 0 && (
				<View style={styles.foot}>
					<Text variant="caption">{t("timetable.allLeft")}</Text>
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({ foot: { minHeight: touchTarget, justifyContent: "center" } });
