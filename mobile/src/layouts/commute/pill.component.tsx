import type { PressableProps } from "react-native";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { radius, touchTarget, useColors } from "../../app/app-theme";
import { Icon, Text, Touchable } from "../../components";

interface PillProps extends Omit<PressableProps, "style"> {
	text: string;
	icon?: IconName;
	filled?: boolean;
	/** As narrow as a touch target allows, so that seven fit on one line. */
	compact?: boolean;
	busy?: boolean;
}

/** A compact control, for where several stand in one card. */
export function Pill({ text, icon, filled, compact, busy, ...pressable }: PillProps) {
	const colors = useColors();
	const ink = pressable.disabled ? "hint" : filled ? "onPrimary" : "primary";
	const fill = pressable.disabled ? "muted" : filled ? "primary" : "tint";
	return (
		<Touchable
			{...pressable}
			aria-busy={busy}
			style={[styles.pill, compact && styles.compact, { backgroundColor: colors[fill] }]}
		>
			{busy ? (
				<ActivityIndicator color={colors[ink]} aria-hidden />
			) : (
				<Text variant={compact ? "label" : "strong"} color={ink}>
					{text}
				</Text>
			)}
			{icon && <Icon name={icon} color={ink} size={18} />}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	pill: {
		minWidth: 72,
		minHeight: touchTarget,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		marginVertical: 2,
		paddingHorizontal: 14,
		borderRadius: radius.pill,
	},
	compact: { minWidth: touchTarget, paddingHorizontal: 4 },
});
