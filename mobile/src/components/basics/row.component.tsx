import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { Icon, IconTile } from "./icon.component";
import { Text } from "./text.component";
import { Touchable } from "./touchable.component";

interface RowProps {
	title: string;
	/** A string becomes a grey caption. */
	subtitle?: ReactNode;
	icon?: IconName;
	/** In place of an icon: an avatar or a photo. */
	leading?: ReactNode;
	/** In place of the chevron: a chip, a figure or a tick. It is part of what is tapped. */
	trailing?: ReactNode;
	/** Something with a tap of its own, such as a stepper. It moves below the text if space is short. */
	control?: ReactNode;
	danger?: boolean;
	/** For a row that is one of several choices. */
	checked?: boolean;
	/** Without space above and below, for a row inside a `Card`. */
	flush?: boolean;
	onPress?: () => void;
}

/** At 100% text size. With less space than this, the control wraps below. */
const minContentWidth = 168;
/** From this font scale on, the text needs the width of the decorative icon. */
const largeFontScale = 1.5;

export function Row({
	title,
	subtitle,
	icon,
	leading,
	trailing,
	control,
	danger,
	checked,
	flush,
	onPress,
}: RowProps) {
	const fontScale = PixelRatio.getFontScale();
	const mainStyle = [styles.main, { flexBasis: minContentWidth * fontScale }];
	const content = (
		<>
			{icon ? fontScale < largeFontScale && <IconTile name={icon} /> : leading}
			<View style={styles.texts}>
				<Text variant="strong" color={danger ? "refused" : "text"}>
					{title}
				</Text>
				{typeof subtitle === "string"
					? subtitle !== "" && <Text variant="caption">{subtitle}</Text>
					: subtitle}
			</View>
			{trailing}
			{checked === undefined ? (
				onPress &&
				trailing === undefined &&
				control === undefined && <Icon name="chevron-right" color="hint" />
			) : (
				<Icon
					name={checked ? "check-circle" : "circle-outline"}
					color={checked ? "primary" : "fieldBorder"}
				/>
			)}
		</>
	);
	return (
		<View style={[styles.row, flush && styles.flush]}>
			{onPress ? (
				<Touchable
					role={checked === undefined ? "button" : "checkbox"}
					aria-checked={checked}
					style={mainStyle}
					onPress={() => onPress()}
				>
					{content}
				</Touchable>
			) : (
				<View style={mainStyle}>{content}</View>
			)}
			{control}
		</View>
	);
}

/** A number at the end of a row, over a grey word or two. */
export function RowFigure({ value, note }: { value: string; note?: string }) {
	return (
		<View style={styles.figure}>
			<Text variant="strong">{value}</Text>
			{!!note && <Text variant="caption">{note}</Text>}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: 4,
	},
	main: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 12,
	},
	flush: { marginVertical: -12 },
	texts: { flex: 1 },
	figure: { maxWidth: "45%", alignItems: "flex-end" },
});
