import { Icon as EvaIcon, StyleService, useStyleSheet } from "@ui-kitten/components";
import { View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { color, type ColorName, radius, useColors } from "../../app/app-theme";

interface IconProps {
	name: IconName;
	color?: ColorName;
	size?: number;
}

export function Icon({ name, color: colorName = "primary", size = 24 }: IconProps) {
	return <EvaIcon name={name} size={size} color={useColors()[colorName]} animation={null} />;
}

/** The tinted square that leads a row or a tile. */
export function IconTile({ name }: Pick<IconProps, "name">) {
	return (
		<View style={useStyleSheet(themedStyles).tile}>
			<Icon name={name} />
		</View>
	);
}

const themedStyles = StyleService.create({
	tile: {
		width: 44,
		height: 44,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.card,
		backgroundColor: color.tint,
	},
});
