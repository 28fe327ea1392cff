import { signInCodeLength } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";

import { color, fonts, radius, useColors } from "../../app/app-theme";
import { FieldNote, type FieldProps, useField } from "../../components";

export function CodeField<Values extends FieldValues>({
	onFilled,
	...field
}: FieldProps<Values> & { onFilled: () => void }) {
	const styles = useStyleSheet(themedStyles);
	const { primary } = useColors();
	const { onChange, error } = useField(field);
	const boxes = useRef<OtpInputRef>(null);

	// The library would refuse or cut a pasted code that has spaces in it.
	const keepDigits = (typed: string) => boxes.current?.setValue(typed.replace(/\D/g, ""));
	return (
		<View>
			<OtpInput
				ref={boxes}
				numberOfDigits={signInCodeLength}
				type="numeric"
				focusColor={primary}
				onTextChange={onChange}
				onFilled={onFilled}
				textInputProps={{
					accessibilityLabel: field.label,
					maxLength: undefined,
					onChangeText: keepDigits,
				}}
				theme={{
					pinCodeContainerStyle: styles.box,
					focusedPinCodeContainerStyle: styles.focused,
					pinCodeTextStyle: styles.digit,
				}}
			/>
			<FieldNote error={error} />
		</View>
	);
}

const themedStyles = StyleService.create({
	box: { width: "14.6%", height: 58, borderRadius: radius.field, borderColor: color.fieldBorder },
	focused: { borderWidth: 2 },
	digit: { fontFamily: fonts.semibold, fontSize: 24, color: color.text },
});
