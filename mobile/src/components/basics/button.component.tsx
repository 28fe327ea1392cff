import { Button as EvaButton } from "@ui-kitten/components";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { type ColorName, radius, touchTarget, useColors } from "../../app/app-theme";
import { selectOnline } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";
import { Icon } from "./icon.component";
import { Text } from "./text.component";
import { Touchable } from "./touchable.component";

export interface ButtonProps {
	label: string;
	onPress: () => void;
	look?: "filled" | "outline" | "ghost";
	danger?: boolean;
	icon?: IconName;
	disabled?: boolean;
	/** The write that it sets off. The button shows when that is busy, and is disabled offline. */
	action?: { busy: boolean; worksOffline?: boolean };
	/** Disabled offline, as it leads to a write. */
	needsServer?: boolean;
}

export function Button(props: ButtonProps) {
	const { label, onPress, look = "filled", danger, icon, disabled, action } = props;
	const { needsServer = !!action && !action.worksOffline } = props;
	const offline = useAppSelector((state) => needsServer && !selectOnline(state));
	const isDisabled = disabled === true || offline;
	const accent = danger ? "refused" : "primary";
	const ink = isDisabled ? "hint" : look === "filled" ? "onPrimary" : accent;
	const colors = useColors();
	return (
		<EvaButton
			appearance={look}
			status={danger ? "danger" : "primary"}
			style={[
				styles.button,
				look === "filled" && styles.main,
				look === "ghost" && isDisabled && styles.bare,
			]}
			accessibilityRole="button"
			accessibilityLabel={label}
			aria-busy={action?.busy}
			disabled={isDisabled}
			onPress={() => !action?.busy && onPress()}
		>
			{() => (
				<View style={styles.content}>
					{action?.busy ? (
						<ActivityIndicator color={colors[ink]} aria-hidden />
					) : (
						icon && <Icon name={icon} color={ink} size={20} />
					)}
					<Text variant="strong" color={ink} centred>
						{label}
					</Text>
				</View>
			)}
		</EvaButton>
	);
}

/** Buttons side by side, or one above the other where they don't fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
	return <View style={styles.row}>{children}</View>;
}

export interface IconButtonProps {
	icon: IconName;
	label: string;
	onPress: () => void;
	color?: ColorName;
}

export function IconButton({ icon, label, onPress, color = "text" }: IconButtonProps) {
	return (
		<Touchable aria-label={label} style={styles.iconButton} onPress={() => onPress()}>
			<Icon name={icon} color={color} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexGrow: 1,
		minHeight: 52,
		maxWidth: "100%",
		paddingHorizontal: 20,
		borderRadius: radius.pill,
	},
	bare: { backgroundColor: "transparent" },
	main: { flexGrow: 2 },
	content: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 8 },
	row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
	iconButton: {
		width: touchTarget,
		height: touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
});
