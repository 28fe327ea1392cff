import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { Image } from "expo-image";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Icon } from "../basics/icon.component";
import { usePhoto } from "./use-photo";

export const tileSide = 92;

interface PhotoTileProps {
	uri?: string;
	side?: number;
}

/** A rounded square filled by a picture, with anything else centred on top of it. */
export function PhotoTile({ uri, side = tileSide, children }: PropsWithChildren<PhotoTileProps>) {
	return (
		<View aria-hidden style={[useStyleSheet(themedStyles).tile, { width: side, height: side }]}>
			{!!uri && (
				// expo-image's own caches would outlive sign-out.
				<Image alt="" source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
			)}
			{children}
		</View>
	);
}

/** A stored photo, small. At its default size it takes the place of a row's icon. */
export function Thumbnail({ id, side = 44 }: { id: string; side?: number }) {
	const { uri, failure } = usePhoto(id, "thumbnail");
	return (
		<PhotoTile key={id} uri={uri} side={side}>
			{!uri && <Icon name={failure ? "image-off-outline" : "image-outline"} color="hint" />}
		</PhotoTile>
	);
}

const themedStyles = StyleService.create({
	tile: {
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		overflow: "hidden",
		borderRadius: radius.card,
		backgroundColor: color.tint,
	},
});
