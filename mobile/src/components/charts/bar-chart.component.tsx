import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useState } from "react";
import { View } from "react-native";

import { color } from "../../app/app-theme";
import { Text } from "../basics/text.component";

interface Bar {
	/** Stands under the bar, so a few letters: "Jan". */
	label: string;
	/** What a screen reader calls the bar, if more than its label: "January 2027". */
	name?: string;
	/** Below zero, the bar hangs from the baseline. */
	value: number;
}

interface BarChartProps {
	/** Names the chart for screen readers, which then read each bar with its value. */
	label: string;
	bars: readonly Bar[];
	format: (value: number) => string;
}

const height = 132;
const labelWidth = 40;
const valueWidth = 76;

/** Amounts side by side. Where bars are narrow, labels thin out and a scale replaces the values. */
export function BarChart({ label, bars, format }: BarChartProps) {
	const styles = useStyleSheet(themedStyles);
	const [width, setWidth] = useState(0);
	const values = bars.map((bar) => bar.value);
	const [top, bottom] = [Math.max(0, ...values), Math.min(0, ...values)];
	const lengthOf = (value: number) =>
		value > 0 ? Math.max(2, (value / (top - bottom)) * height) : 0;
	const slot = width / bars.length;
	const showsValues = slot >= valueWidth;
	const labelEvery = Math.ceil(labelWidth / slot);

	return (
		<View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
			{!showsValues && (
				<View aria-hidden style={styles.scale}>
					<Text variant="caption">{format(top)}</Text>
				</View>
			)}
			<View role="list" aria-label={label} style={styles.bars}>
				{bars.map(({ label: short, name = short, value }, index) => (
					<View
						key={index}
						accessible
						role="listitem"
						aria-label={`${name}: ${format(value)}`}
						style={styles.slot}
					>
						{showsValues && (
							<Text variant="label" color="text" maxFontSizeMultiplier={1.2}>
								{format(value)}
							</Text>
						)}
						<View style={[styles.bar, styles.rising, { height: lengthOf(value) }]} />
						<View style={[styles.belowZero, { height: lengthOf(-bottom) + 5 }]}>
							<View style={[styles.bar, { height: lengthOf(-value) }]} />
						</View>
						<Text variant="caption" centred allowFontScaling={false} style={styles.label}>
							{(bars.length - 1 - index) % labelEvery === 0 ? short : ""}
						</Text>
					</View>
				))}
			</View>
		</View>
	);
}

const themedStyles = StyleService.create({
	scale: { borderBottomWidth: 1, borderColor: color.line },
	bars: { flexDirection: "row", alignItems: "flex-end" },
	slot: { flex: 1, alignItems: "center" },
	bar: { width: "64%", maxWidth: 48, backgroundColor: color.primary },
	rising: { borderTopLeftRadius: 4, borderTopRightRadius: 4 },
	belowZero: {
		alignSelf: "stretch",
		alignItems: "center",
		borderTopWidth: 1,
		borderColor: color.fieldBorder,
	},
	label: { width: labelWidth, height: 18 },
});
