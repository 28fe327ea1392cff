import { routes } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import type { MapProps } from "../../services/maps/maps";
import { useServices } from "../../services/services-context";
import { useList } from "../../store/queries";

interface MapViewProps extends Omit<MapProps, "places"> {
	/** What a screen reader says in its place. */
	label: string;
	/** With a height it is a still card. Without, it fills its parent and can be moved. */
	height?: number;
	/** Adds the organisation's buildings and saved places. */
	showsPlaces?: boolean;
}

/** Whichever map this device has. Its children are badges, and lie over its top edge. */
export function MapView(props: PropsWithChildren<MapViewProps>) {
	const { label, height, showsPlaces, children, ...content } = props;
	const styles = useStyleSheet(themedStyles);
	const { maps } = useServices();
	const known = useList(routes.listPlaces, { query: { limit: 200 }, skip: !showsPlaces });
	const places = known.data?.flatMap(({ name, position }) =>
		position ? [{ name, ...position }] : [],
	);
	return (
		<View
			role="group"
			aria-label={label}
			style={[styles.map, height === undefined ? styles.filling : [styles.card, { height }]]}
		>
			<maps.View movable={height === undefined} places={places} {...content} />
			{!!children && <View style={styles.badges}>{children}</View>}
		</View>
	);
}

const themedStyles = StyleService.create({
	map: { overflow: "hidden", backgroundColor: color.muted },
	filling: { flex: 1 },
	card: { borderWidth: 1, borderRadius: radius.card, borderColor: color.line },
	badges: {
		alignSelf: "flex-start",
		flexDirection: "row",
		flexWrap: "wrap",
		gap: 8,
		margin: 12,
		position: "absolute",
	},
});
