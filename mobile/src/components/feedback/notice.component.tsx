import { PixelRatio, StyleSheet, View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { radius, touchTarget, useColors } from "../../app/app-theme";
import { type Tone, tones } from "../basics/chip.component";
import { Icon } from "../basics/icon.component";
import { Text } from "../basics/text.component";
import { Touchable } from "../basics/touchable.component";

const toneIcons: Record<Tone, IconName> = {
	neutral: "information-outline",
	info: "information-outline",
	waiting: "alert-outline",
	done: "check-circle-outline",
	refused: "alert-circle-outline",
};

/** At 100% text size. With less space than this, the button wraps below. */
const minTextWidth = 96;

export interface NoticeProps {
	tone: Tone;
	title?: string;
	text?: string;
	icon?: IconName;
	button?: { label: string; onPress: () => void };
}

export function Notice({ tone, title, text, icon = toneIcons[tone], button }: NoticeProps) {
	const { fill, ink } = tones[tone];
	return (
		<View
			role={tone === "refused" ? "alert" : "status"}
			aria-live="polite"
			style={[styles.notice, { backgroundColor: useColors()[fill] }]}
		>
			<Icon name={icon} color={ink} size={22} />
			<View style={styles.content}>
				<View style={[styles.texts, { flexBasis: minTextWidth * PixelRatio.getFontScale() }]}>
					{!!title && (
						<Text variant="strong" color={ink}>
							{title}
						</Text>
					)}
					{!!text && (
						<Text variant="caption" color={ink}>
							{text}
						</Text>
					)}
				</View>
				{button && (
					<Touchable style={styles.button} onPress={() => button.onPress()}>
						<Text variant="strong" color={ink}>
							{button.label}
						</Text>
					</Touchable>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		gap: 12,
		paddingHorizontal: 14,
		paddingVertical: 12,
		borderRadius: radius.card,
	},
	content: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 12 },
	texts: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
	button: {
		minWidth: touchTarget,
		minHeight: touchTarget,
		justifyContent: "center",
		marginVertical: -11,
	},
});
