import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";

import { color, touchTarget } from "../app/app-theme";
import { Text, Touchable } from "../components";

/** Unlike the stock bar, it gives each tab the width its label needs, so five fit at 320 points. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
	const styles = useStyleSheet(themedStyles);
	const safeArea = {
		paddingBottom: insets.bottom,
		paddingLeft: insets.left,
		paddingRight: insets.right,
	};
	return (
		<View role="tablist" style={[styles.bar, safeArea]}>
			{state.routes.map(({ key, name, params }, index) => {
				const focused = index === state.index;
				const { title, tabBarIcon } = descriptors[key]?.options ?? {};
				return (
					<Touchable
						key={key}
						role="tab"
						aria-selected={focused}
						style={styles.tab}
						onPress={() => navigation.navigate(name, params)}
					>
						{tabBarIcon?.({ focused, color: "", size: 24 })}
						<Text
							variant="label"
							color={focused ? "primary" : "hint"}
							style={styles.label}
							maxFontSizeMultiplier={1.1}
						>
							{title}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const themedStyles = StyleService.create({
	bar: {
		flexDirection: "row",
		backgroundColor: color.card,
		borderTopWidth: 1,
		borderColor: color.line,
	},
	tab: { flexGrow: 1, minWidth: touchTarget, alignItems: "center", gap: 2, paddingVertical: 8 },
	label: { fontSize: 11, lineHeight: 16 },
});
