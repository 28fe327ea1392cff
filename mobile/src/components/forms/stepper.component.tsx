import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, TextInput, View } from "react-native";

import { color, fonts, radius, touchTarget } from "../../app/app-theme";
import { Icon } from "../basics/icon.component";
import { Touchable } from "../basics/touchable.component";
import { inputText } from "./field-frame.component";

interface StepButtonProps {
	sign: "plus" | "minus";
	label: string;
	solid?: boolean;
	disabled?: boolean;
	onPress: () => void;
}

export function StepButton({ sign, label, solid, disabled, onPress }: StepButtonProps) {
	const styles = useStyleSheet(themedStyles);
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			style={styles.target}
			onPress={() => onPress()}
		>
			<View style={[styles.circle, solid && styles.solid, disabled && styles.disabled]}>
				<Icon
					name={sign}
					size={20}
					color={disabled ? "fieldBorder" : solid ? "onPrimary" : "primary"}
				/>
			</View>
		</Touchable>
	);
}

interface StepperProps {
	/** What is being counted, for screen readers. */
	name: string;
	value: number;
	onChange: (value: number) => void;
	min?: number;
	/** Stops the plus button. A larger number can still be typed, so the caller must say what's wrong. */
	max?: number;
}

export function Stepper({ name, value, onChange, min = 0, max = Infinity }: StepperProps) {
	const { t } = useTranslation();
	const styles = useStyleSheet(themedStyles);
	// An empty box or a 0 is on the way to another number, so it counts only once the box is left.
	const [unfinished, setUnfinished] = useState<string>();
	const shown = unfinished ?? String(value);

	function change(next: number) {
		setUnfinished(undefined);
		onChange(next);
	}

	function type(text: string) {
		if (!/^\d*$/.test(text)) return;
		if (Number(text) > 0) change(Number(text));
		else setUnfinished(text);
	}

	return (
		<View style={styles.stepper}>
			<StepButton
				sign="minus"
				label={t("fewer", { name })}
				disabled={value <= min}
				onPress={() => change(value - 1)}
			/>
			<TextInput
				aria-label={t("quantityOf", { name })}
				inputMode="numeric"
				selectTextOnFocus
				maxLength={9}
				style={[
					styles.input,
					{ width: Math.max(touchTarget, (shown.length * 9 + 8) * PixelRatio.getFontScale()) },
				]}
				value={shown}
				onChangeText={type}
				onBlur={() => (unfinished ? change(min) : setUnfinished(undefined))}
			/>
			<StepButton
				sign="plus"
				solid
				label={t("more", { name })}
				disabled={value >= max}
				onPress={() => change(value + 1)}
			/>
		</View>
	);
}

const themedStyles = StyleService.create({
	stepper: { flexDirection: "row", alignItems: "center" },
	target: {
		width: touchTarget,
		height: touchTarget,
		marginHorizontal: -4,
		alignItems: "center",
		justifyContent: "center",
	},
	circle: {
		width: 34,
		height: 34,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
		backgroundColor: color.tint,
	},
	solid: { backgroundColor: color.primary },
	disabled: { backgroundColor: color.muted },
	input: {
		...inputText,
		minHeight: touchTarget,
		padding: 0,
		fontFamily: fonts.semibold,
		textAlign: "center",
	},
});
