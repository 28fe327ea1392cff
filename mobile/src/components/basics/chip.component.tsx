import { StyleSheet, View } from "react-native";

import { type ColorName, radius, useColors } from "../../app/app-theme";
import { Text } from "./text.component";

export const tones = {
	neutral: { fill: "muted", ink: "hint" },
	info: { fill: "tint", ink: "primary" },
	waiting: { fill: "waitingFill", ink: "onWaiting" },
	done: { fill: "doneFill", ink: "onDone" },
	refused: { fill: "refusedFill", ink: "onRefused" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;
export type Tone = keyof typeof tones;

export function Chip({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
	const { fill, ink } = tones[tone];
	return (
		<View style={[styles.chip, { backgroundColor: useColors()[fill] }]}>
			<Text variant="label" color={ink}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	chip: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 2, borderRadius: radius.pill },
});
