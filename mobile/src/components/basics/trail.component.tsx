import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { color, type ColorName } from "../../app/app-theme";
import { Icon } from "./icon.component";
import { Text } from "./text.component";

export interface Stop {
	icon: IconName;
	color: ColorName;
	title: string;
	/** Grey lines under the title. Missing ones are left out. */
	notes?: readonly (string | false | null | undefined)[];
	time?: string;
}

/** Marks joined by a line, from top to bottom: a timeline, or the stops of a route. */
export function Trail({ label, stops }: { label: string; stops: readonly Stop[] }) {
	const styles = useStyleSheet(themedStyles);
	return (
		<View role="list" aria-label={label}>
			{stops.map((stop, index) => {
				const isLast = index === stops.length - 1;
				const notes = stop.notes?.filter(Boolean).join("\n");
				return (
					<View key={index} role="listitem" accessible style={styles.stop}>
						<View style={styles.rail}>
							<Icon name={stop.icon} color={stop.color} />
							{!isLast && <View style={styles.line} />}
						</View>
						<View style={[styles.texts, !isLast && styles.spaced]}>
							<View style={styles.heading}>
								<Text variant="strong">{stop.title}</Text>
								{!!stop.time && <Text variant="caption">{stop.time}</Text>}
							</View>
							{!!notes && <Text variant="caption">{notes}</Text>}
						</View>
					</View>
				);
			})}
		</View>
	);
}

const themedStyles = StyleService.create({
	stop: { flexDirection: "row", gap: 10 },
	rail: { alignItems: "center" },
	line: { flex: 1, width: 2, backgroundColor: color.line },
	texts: { flex: 1, paddingTop: 2 },
	spaced: { paddingBottom: 12 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: 8,
	},
});
