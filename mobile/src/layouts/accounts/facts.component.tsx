import { StyleSheet, View } from "react-native";

import { Text } from "../../components";

type Fact = readonly [label: string, value: string | false | null | undefined];

/** The lines of a receipt. Those without a value are left out. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
	return facts.map(
		([label, value]) =>
			!!value && (
				<View key={label} accessible style={styles.line}>
					<Text color="hint">{label}</Text>
					<Text variant="strong" selectable>
						{value}
					</Text>
				</View>
			),
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 16 },
});
