import { Text as EvaText } from "@ui-kitten/components";
import type { TextProps as NativeTextProps } from "react-native";

import { type ColorName, useColors } from "../../app/app-theme";

const variants = {
	title: { category: "h4", lineHeight: 32 },
	heading: { category: "h6", lineHeight: 26 },
	strong: { category: "s1", lineHeight: 21 },
	body: { category: "p1", lineHeight: 21 },
	label: { category: "s2", lineHeight: 18 },
	caption: { category: "p2", lineHeight: 18 },
};

interface TextProps extends NativeTextProps {
	variant?: keyof typeof variants;
	/** Captions and labels are grey unless told otherwise. */
	color?: ColorName;
	centred?: boolean;
}

export function Text({ variant = "body", color, centred, style, children, ...rest }: TextProps) {
	const { category, lineHeight } = variants[variant];
	const shade =
		useColors()[color ?? (variant === "caption" || variant === "label" ? "hint" : "text")];
	return (
		<EvaText
			category={category}
			style={[
				{ color: shade, lineHeight, flexShrink: 1 },
				centred && { textAlign: "center" },
				style,
			]}
			{...rest}
		>
			{children as string}
		</EvaText>
	);
}
