import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { PropsWithChildren } from "react";
import { PixelRatio, View } from "react-native";

import { color, fonts, radius, useColors } from "../../app/app-theme";
import { Text } from "../basics/text.component";

/** The text of every input. The frame around it shows focus, so a browser's ring is left out. */
export const inputText = {
	minWidth: 0,
	fontFamily: fonts.regular,
	fontSize: 15,
	color: color.text,
	outlineStyle: "solid",
	outlineWidth: 0,
} as const;

interface FieldNoteProps {
	error?: string;
	hint?: string;
}

export function FieldNote({ error, hint }: FieldNoteProps) {
	if (!error && !hint) return null;
	return (
		<Text
			variant="caption"
			color={error ? "refused" : "hint"}
			role={error ? "alert" : undefined}
			style={themedStyles.note}
		>
			{error || hint}
		</Text>
	);
}

interface FieldFrameProps extends FieldNoteProps {
	label: string;
	focused?: boolean;
}

/** An outline with the label notched into it, and the error below. It belongs on a card or sheet. */
export function FieldFrame({
	label,
	error,
	hint,
	focused,
	children,
}: PropsWithChildren<FieldFrameProps>) {
	const styles = useStyleSheet(themedStyles);
	const borderColor = useColors()[error ? "refused" : focused ? "primary" : "fieldBorder"];
	// Half of the label's line height, so that the outline crosses its middle at any text size.
	const labelOverlap = 9 * PixelRatio.getFontScale();
	return (
		<View>
			<Text
				aria-hidden
				variant="label"
				color={error ? "refused" : "primary"}
				style={[styles.label, { marginBottom: -labelOverlap }]}
			>
				{label}
			</Text>
			<View style={[styles.outline, (!!error || focused) && styles.emphasised, { borderColor }]}>
				{children}
			</View>
			<FieldNote error={error} hint={hint} />
		</View>
	);
}

const themedStyles = StyleService.create({
	label: {
		zIndex: 1,
		alignSelf: "flex-start",
		marginHorizontal: 10,
		paddingHorizontal: 4,
		backgroundColor: color.card,
	},
	outline: { padding: 1, borderWidth: 1, borderRadius: radius.field },
	emphasised: { padding: 0, borderWidth: 2 },
	note: { paddingHorizontal: 14, paddingTop: 4 },
});
