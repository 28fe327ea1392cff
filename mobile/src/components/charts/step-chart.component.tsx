import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import { useColors } from "../../app/app-theme";
import { formatNumber } from "../../locales/format";
import { Text } from "../basics/text.component";

interface StepChartProps {
	/** What a screen reader says in place of the picture. */
	summary: string;
	/** Zero or more each, evenly spaced from left to right. */
	values: readonly number[];
	startLabel: string;
	endLabel: string;
	/** Drawn as a dashed line. */
	threshold?: number | null;
}

const height = 120;
const markHeight = 18;

/** A level that holds until it changes, such as stock. */
export function StepChart({ summary, values, startLabel, endLabel, threshold }: StepChartProps) {
	const colors = useColors();
	const [width, setWidth] = useState(0);
	const top = Math.max(1, threshold ?? 0, ...values);
	const yOf = (value: number) => markHeight / 2 + (1 - value / top) * (height - markHeight);
	const steps = values.map(
		(value, index) => `V${yOf(value)}H${((index + 1) / values.length) * width}`,
	);
	const outline = `M0 ${yOf(values[0] ?? 0)}${steps.join("")}`;
	const marks = [top, threshold ?? 0, 0].filter((mark, index, all) =>
		all.slice(0, index).every((above) => yOf(mark) - yOf(above) >= markHeight),
	);

	return (
		<View accessible role="img" aria-label={summary} style={styles.chart}>
			<View>
				{marks.map((mark) => (
					<Text
						key={mark}
						variant="caption"
						allowFontScaling={false}
						style={mark !== top && [styles.mark, { top: yOf(mark) - markHeight / 2 }]}
					>
						{formatNumber(mark)}
					</Text>
				))}
			</View>
			<View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
				<Svg width="100%" height={height}>
					<Path d={`${outline}V${yOf(0)}H0Z`} fill={colors.tint} />
					{!!threshold && (
						<Line
							x2={width}
							y1={yOf(threshold)}
							y2={yOf(threshold)}
							stroke={colors.waiting}
							strokeDasharray="4 4"
						/>
					)}
					<Path d={outline} fill="none" stroke={colors.primary} strokeWidth={2} />
				</Svg>
				<View style={styles.ends}>
					<Text variant="caption">{startLabel}</Text>
					<Text variant="caption">{endLabel}</Text>
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	chart: { flexDirection: "row", gap: 8 },
	mark: { position: "absolute", right: 0 },
	plot: { flex: 1 },
	ends: { flexDirection: "row", justifyContent: "space-between" },
});
