import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Text } from "./text.component";

export const cardSurface = {
	paddingHorizontal: 14,
	borderWidth: 1,
	borderRadius: radius.card,
	borderColor: color.line,
	backgroundColor: color.card,
} as const;

/** Free content, such as text or form fields. */
export function Card({ children }: PropsWithChildren) {
	return <View style={useStyleSheet(themedStyles).card}>{children}</View>;
}

export function Divider() {
	return <View style={useStyleSheet(themedStyles).divider} />;
}

/** Rows with a line between them. Without rows it draws nothing. */
export function RowCard({ children }: PropsWithChildren) {
	const styles = useStyleSheet(themedStyles);
	const rows = Children.toArray(children).filter(isValidElement);
	if (rows.length === 0) return null;
	return (
		<View style={styles.rows}>
			{rows.map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider />}
					{row}
				</Fragment>
			))}
		</View>
	);
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
	return (
		<View style={useStyleSheet(themedStyles).section}>
			<Text variant="label" role="heading" aria-level={2}>
				{title}
			</Text>
			{children}
		</View>
	);
}

/** Small things on one line, such as a caption and chips. It wraps when it must. */
export function Inline({ centred, children }: PropsWithChildren<{ centred?: boolean }>) {
	const styles = useStyleSheet(themedStyles);
	return <View style={[styles.inline, centred && styles.centred]}>{children}</View>;
}

const themedStyles = StyleService.create({
	card: { ...cardSurface, gap: 12, paddingVertical: 14 },
	rows: cardSurface,
	divider: { height: 1, backgroundColor: color.line },
	section: { gap: 8, marginTop: 4 },
	inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4 },
	centred: { justifyContent: "center" },
});
