import { StyleSheet, View } from "react-native";

import { Text } from "./text.component";

/** A few large numbers side by side, each over its label. */
interface FiguresProps {
	figures: readonly { value: string; label: string }[];
	large?: boolean;
}

export function Figures({ figures, large }: FiguresProps) {
	return (
		<View style={styles.row}>
			{figures.map(({ value, label }) => (
				<View
					key={label}
					accessible
					role="group"
					aria-label={`${label}: ${value}`}
					style={styles.figure}
				>
					<Text variant="title" style={large && styles.large}>
						{value}
					</Text>
					<Text variant="caption" centred>
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	large: { fontSize: 30, lineHeight: 38, fontVariant: ["tabular-nums"] },
	figure: { flexGrow: 1, alignItems: "center" },
});
