import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { memo } from "react";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Icon } from "../basics/icon.component";
import type { Mark } from "./marks";

export const markSize = 44;
const pinSize = 36;

/** How far down its box a mark touches the map: a pin with its tip, a dot with its middle. */
export const anchorOf = ({ kind }: Mark): number =>
	kind === "end" || kind === "picked" ? 0.84 : 0.5;

/** The same marks stand on the street map and on the plain one. */
export const MapMark = memo(function MapMark({ kind, icon }: Pick<Mark, "kind" | "icon">) {
	const styles = useStyleSheet(themedStyles);
	return (
		<View collapsable={false} style={styles.box}>
			{kind === "live" && <View style={styles.halo} />}
			{kind === "end" || kind === "picked" ? (
				<Icon name="map-marker" size={pinSize} color={kind === "end" ? "refused" : "primary"} />
			) : (
				<View style={[styles.dot, styles[kind], icon && styles.withIcon]}>
					{icon && <Icon name={icon} size={18} color="onPrimary" />}
				</View>
			)}
		</View>
	);
});

const centred = { alignItems: "center", justifyContent: "center" } as const;
const square = (size: number) => ({ width: size, height: size });

const themedStyles = StyleService.create({
	box: { ...centred, ...square(markSize) },
	halo: {
		...square(markSize),
		position: "absolute",
		borderRadius: radius.pill,
		backgroundColor: color.primary,
		opacity: 0.16,
	},
	dot: { ...centred, borderWidth: 2, borderRadius: radius.pill, borderColor: color.card },
	place: { ...square(12), borderRadius: 4, backgroundColor: color.fieldBorder },
	stop: { ...square(14), borderWidth: 3, borderColor: color.primary, backgroundColor: color.card },
	start: { ...square(18), backgroundColor: color.done },
	live: { ...square(22), borderWidth: 3, backgroundColor: color.primary },
	withIcon: { ...square(32), borderWidth: 2 },
});
