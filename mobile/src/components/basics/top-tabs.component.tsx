import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";

import { color, touchTarget } from "../../app/app-theme";
import { Text } from "./text.component";
import { Touchable } from "./touchable.component";

interface TopTabsProps<Value> {
	tabs: readonly { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
}

export function TopTabs<const Value>({ tabs, value, onChange }: TopTabsProps<Value>) {
	const styles = useStyleSheet(themedStyles);
	return (
		<View role="tablist" style={styles.bar}>
			{tabs.map((tab) => {
				const selected = tab.value === value;
				return (
					<Touchable
						key={String(tab.value)}
						role="tab"
						aria-selected={selected}
						style={[styles.tab, selected && styles.selected]}
						onPress={() => onChange(tab.value)}
					>
						<Text
							variant="strong"
							color={selected ? "primary" : "hint"}
							centred
							maxFontSizeMultiplier={1.3}
						>
							{tab.label}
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
		borderBottomWidth: 1,
		borderColor: color.line,
		backgroundColor: color.card,
	},
	tab: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: touchTarget,
		justifyContent: "center",
		paddingTop: 3,
		borderBottomWidth: 3,
		borderColor: "transparent",
	},
	selected: { borderColor: color.primary },
});
