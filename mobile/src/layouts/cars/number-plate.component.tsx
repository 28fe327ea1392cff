import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";

import { color } from "../../app/app-theme";
import { Text } from "../../components";

export function NumberPlate({ plate }: { plate: string }) {
	const styles = useStyleSheet(themedStyles);
	return (
		<View style={styles.plate}>
			<Text variant="label" color="onAccent" style={styles.text}>
				{plate}
			</Text>
		</View>
	);
}

const themedStyles = StyleService.create({
	plate: {
		maxWidth: "100%",
		paddingHorizontal: 6,
		paddingVertical: 1,
		borderWidth: 1,
		borderRadius: 4,
		borderColor: color.onAccent,
		backgroundColor: color.accent,
	},
	text: { letterSpacing: 0.5 },
});
