import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, fonts, useColors } from "../../app/app-theme";

// Each weight is its own font family. With a `fontWeight`, Android falls back to the system font.
const variants = StyleSheet.create({
	title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
	heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
	strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
	body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
	label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
	caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
});

interface TextProps extends NativeTextProps {
	variant?: keyof typeof variants;
	/** Captions and labels are grey unless told otherwise. */
	color?: ColorName;
	centred?: boolean;
}

/** Not UI Kitten's Text, which searches the Eva mapping on every render. */
export function Text({ variant = "body", color, centred, style, ...rest }: TextProps) {
	const defaultColor = variant === "caption" || variant === "label" ? "hint" : "text";
	const colorStyle = { color: useColors()[color ?? defaultColor] };
	return (
		<NativeText
			style={[styles.text, variants[variant], colorStyle, centred && styles.centred, style]}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({
	text: { flexShrink: 1 },
	centred: { textAlign: "center" },
});
