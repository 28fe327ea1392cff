import type { Home } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { color, radius } from "../../app/app-theme";
import type { Tile } from "../../app/area";
import { cardSurface, IconTile, Section, Text, Touchable } from "../../components";
import { useOpen } from "../../navigation/stack-params";

interface TileGridProps {
	title: string;
	tiles: readonly Tile[];
	home: Home | undefined;
}

/** In less width than this, measured in the reader's text size, a label goes under its icon. */
const roomForLabelBesideIcon = 350;
const maxBadgeCount = 99;

export function TileGrid({ title, tiles, home }: TileGridProps) {
	const { t } = useTranslation("home");
	const styles = useStyleSheet(themedStyles);
	const open = useOpen();
	const { width, fontScale } = useWindowDimensions();
	const stacked = width / fontScale < roomForLabelBesideIcon;
	if (tiles.length === 0) return null;

	return (
		<Section title={title}>
			<View role="group" aria-label={title} style={styles.grid}>
				{tiles.map((tile) => {
					const label = tile.label();
					const count = (home && tile.count?.(home)) ?? 0;
					const badgeText = count > maxBadgeCount ? `${maxBadgeCount}+` : String(count);
					return (
						<View key={label} style={styles.cell}>
							<Touchable
								aria-label={count > 0 ? t("tileWithCount", { label, badgeText }) : label}
								style={[styles.tile, stacked && styles.stacked]}
								onPress={() => open(tile.to)}
							>
								<IconTile name={tile.icon} />
								<Text variant="strong" centred={stacked}>
									{label}
								</Text>
								{count > 0 && (
									<View style={[styles.badge, tile.isCountMuted && styles.mutedBadge]}>
										<Text
											variant="label"
											color={tile.isCountMuted ? "primary" : "onAccent"}
											maxFontSizeMultiplier={1.3}
										>
											{badgeText}
										</Text>
									</View>
								)}
							</Touchable>
						</View>
					);
				})}
			</View>
		</Section>
	);
}

const themedStyles = StyleService.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -5 },
	// `flexGrow` widens the last tile of an odd number to the whole row.
	cell: { width: "50%", flexGrow: 1, padding: 5 },
	tile: {
		...cardSurface,
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 10,
		paddingVertical: 12,
	},
	stacked: { flexDirection: "column", gap: 4 },
	badge: {
		position: "absolute",
		top: -6,
		end: -4,
		minWidth: 22,
		alignItems: "center",
		paddingHorizontal: 6,
		paddingVertical: 2,
		borderRadius: radius.pill,
		backgroundColor: color.accent,
	},
	mutedBadge: { backgroundColor: color.tint },
});
