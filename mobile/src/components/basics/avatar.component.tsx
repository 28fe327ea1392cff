import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Text } from "./text.component";

function initialsOf(name: string): string {
	const [first = "", ...others] = name.split(/\s+/).map((word) => [...word][0] ?? "");
	return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }) {
	const size = large ? 72 : 44;
	return (
		<View aria-hidden style={[useStyleSheet(themedStyles).circle, { width: size, height: size }]}>
			<Text variant={large ? "title" : "strong"} color="primary" allowFontScaling={false}>
				{initialsOf(name)}
			</Text>
		</View>
	);
}

const themedStyles = StyleService.create({
	circle: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
		backgroundColor: color.tint,
	},
});
