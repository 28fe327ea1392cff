import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, TextInput, View } from "react-native";

import { color, fonts, radius, touchTarget, useColors } from "../../app/app-theme";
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
	/** Set where 0 unmounts the stepper: a typed 0 is ignored, and only the minus button reaches it. */
	removesAtZero?: boolean;
}

/**
 * Reports each keystroke, because tapping a button doesn't blur the input on a phone. While the
 * input is cleared, its placeholder shows the value that still applies.
 */
export function Stepper(props: StepperProps) {
	const { name, value, onChange, min = 0, max = Infinity, removesAtZero = false } = props;
	const { t } = useTranslation();
	const styles = useStyleSheet(themedStyles);
	const colors = useColors();
	const [isCleared, setIsCleared] = useState(false);
	const acceptsTypedZero = min === 0 && !removesAtZero;

	function changeValue(nextValue: number) {
		setIsCleared(false);
		onChange(nextValue);
	}

	function changeText(text: string) {
		if (!/^\d*$/.test(text)) return;
		if (text === "" || (Number(text) === 0 && !acceptsTypedZero)) setIsCleared(true);
		else changeValue(Number(text));
	}

	return (
		<View style={styles.stepper}>
			<StepButton
				sign="minus"
				label={t("fewer", { name })}
				disabled={value <= min}
				onPress={() => changeValue(Math.max(min, Math.min(value - 1, max)))}
			/>
			<TextInput
				aria-label={t("quantityOf", { name })}
				inputMode="numeric"
				selectTextOnFocus
				maxLength={9}
				style={[
					styles.input,
					{
						width: Math.max(
							touchTarget,
							(String(value).length * 9 + 8) * PixelRatio.getFontScale(),
						),
					},
				]}
				value={isCleared ? "" : String(value)}
				placeholder={String(value)}
				placeholderTextColor={colors.hint}
				onChangeText={changeText}
				onBlur={() => setIsCleared(false)}
			/>
			<StepButton
				sign="plus"
				solid
				label={t("more", { name })}
				disabled={value >= max}
				onPress={() => changeValue(value + 1)}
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
