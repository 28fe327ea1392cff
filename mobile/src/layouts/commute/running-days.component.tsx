import { type BusRoute, everyWeekday } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Text } from "../../components";
import { formatRunningDays, weekdayName } from "./commute-words";

/** The seven weekdays. Those in `route.runningDays` are filled, and the others struck through. */
export function RunningDays({ route }: { route: BusRoute }) {
	const styles = useStyleSheet(themedStyles);
	return (
		<View accessible role="img" aria-label={formatRunningDays(route)} style={styles.week}>
			{everyWeekday.map((weekday) => {
				const isRunningDay = route.runningDays.includes(weekday);
				return (
					<View key={weekday} style={[styles.day, isRunningDay && styles.runningDay]}>
						<Text
							variant={isRunningDay ? "label" : "caption"}
							color={isRunningDay ? "primary" : "hint"}
							style={!isRunningDay && styles.inactiveText}
						>
							{weekdayName(weekday)}
						</Text>
					</View>
				);
			})}
		</View>
	);
}

const themedStyles = StyleService.create({
	week: { flexDirection: "row", flexWrap: "wrap", gap: 3 },
	day: {
		flexGrow: 1,
		minWidth: 34,
		alignItems: "center",
		paddingVertical: 4,
		borderRadius: radius.field,
	},
	runningDay: { backgroundColor: color.tint },
	inactiveText: { textDecorationLine: "line-through" },
});
