import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";

import { color, radius, touchTarget } from "../../app/app-theme";
import { Text } from "../basics/text.component";
import { Touchable } from "../basics/touchable.component";

interface ChoiceGridProps {
	label: string;
	columns: number;
	/** `false` leaves a cell empty. */
	choices: readonly ({ value: string; text: string; label?: string; disabled?: boolean } | false)[];
	value: string | undefined;
	onPick: (value: string) => void;
}

/** One of many short choices, such as a day or an hour. */
export function ChoiceGrid({ label, columns, choices, value, onPick }: ChoiceGridProps) {
	const styles = useStyleSheet(themedStyles);
	// Rounded down, or the last cell of a row could wrap.
	const cell = [styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` as const }];
	return (
		<View role="radiogroup" aria-label={label} style={styles.grid}>
			{choices.map((choice, index) => {
				if (!choice) return <View key={index} style={cell} />;
				const chosen = choice.value === value;
				return (
					<Touchable
						key={index}
						role="radio"
						aria-label={choice.label}
						aria-checked={chosen}
						disabled={choice.disabled}
						style={[cell, chosen && styles.chosen]}
						onPress={() => onPick(choice.value)}
					>
						<Text
							variant={choice.disabled ? "body" : "strong"}
							color={chosen ? "onPrimary" : choice.disabled ? "fieldBorder" : "text"}
							maxFontSizeMultiplier={1.2}
						>
							{choice.text}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const themedStyles = StyleService.create({
	grid: { flexDirection: "row", flexWrap: "wrap" },
	cell: {
		minHeight: touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
	},
	chosen: { backgroundColor: color.primary },
});
