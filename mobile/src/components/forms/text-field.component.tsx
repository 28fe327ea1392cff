import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type Ref, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";

import { useColors } from "../../app/app-theme";
import { useMembership } from "../../store/session";
import { FieldFrame, inputText } from "./field-frame.component";
import { type FieldProps, useField } from "./use-route-form";

interface OutlinedInputProps extends TextInputProps {
	label: string;
	error?: string;
	hint?: string;
	ref?: Ref<TextInput>;
}

const lineHeight = 24;
const inputPadding = 12;

/** A text box that belongs to no form. */
export function OutlinedInput({ label, error, hint, ...input }: OutlinedInputProps) {
	const styles = useStyleSheet(themedStyles);
	const colors = useColors();
	const [focused, setFocused] = useState(false);
	// On a phone, `numberOfLines` sets only the maximum height.
	const minHeight = (input.numberOfLines ?? 3) * lineHeight + 2 * inputPadding;
	return (
		<FieldFrame label={label} error={error} hint={hint} focused={focused}>
			<TextInput
				aria-label={label}
				accessibilityHint={error ?? hint}
				placeholderTextColor={colors.hint}
				style={[styles.input, input.multiline && [styles.multiline, { minHeight }]]}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				{...input}
			/>
		</FieldFrame>
	);
}

export function TextField<Values extends FieldValues>({
	form,
	name,
	...input
}: FieldProps<Values> & TextInputProps) {
	const { value, onChange, focusTarget, error } = useField({ form, name });
	return (
		<OutlinedInput
			ref={focusTarget}
			value={typeof value === "string" ? value : ""}
			onChangeText={onChange}
			error={error}
			{...input}
		/>
	);
}

/** An amount in the organisation's currency, kept as the text that was typed. */
export function MoneyField<Values extends FieldValues>({
	label,
	...field
}: FieldProps<Values> & TextInputProps) {
	return (
		<TextField
			label={`${label} (${useMembership().org.currency})`}
			inputMode="decimal"
			{...field}
		/>
	);
}

/** Anything but digits is no number here: 1.000 and 1,000 mean different things in different places. */
const wholeNumberIn = (typed: string) =>
	typed.trim() === "" ? null : /^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN;

/** A whole number, or null while it is empty. */
export function NumberField<Values extends FieldValues>({
	form,
	name,
	...input
}: FieldProps<Values> & TextInputProps) {
	const { value, onChange, focusTarget, error } = useField({ form, name });
	const [typed, setTyped] = useState("");
	const shown = Object.is(wholeNumberIn(typed), value)
		? typed
		: typeof value === "number"
			? String(value)
			: "";
	return (
		<OutlinedInput
			ref={focusTarget}
			inputMode="numeric"
			selectTextOnFocus
			value={shown}
			error={error}
			onChangeText={(text) => {
				setTyped(text);
				onChange(wholeNumberIn(text));
			}}
			{...input}
		/>
	);
}

const themedStyles = StyleService.create({
	input: { ...inputText, minHeight: 48, padding: inputPadding },
	multiline: { textAlignVertical: "top" },
});
