import type { RatingAverage } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Card, Text } from "../../components";
import { Stars } from "../../components/rating/stars.component";
import { formatNumber } from "../../locales/format";

const tenths = new Intl.NumberFormat(undefined, {
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
});
export const formatAverage = (average: number): string => tenths.format(average);

/** The average, beside a bar for each number of stars. */
export function StarSpread({ rated: { average, count, countByStars } }: { rated: RatingAverage }) {
	const { t } = useTranslation("ratings");
	const styles = useStyleSheet(themedStyles);
	const bars = countByStars.map((given, index) => ({ stars: index + 1, given })).reverse();
	return (
		<Card>
			<View style={styles.spread}>
				<View style={styles.average}>
					<Text variant="title">{formatAverage(average)}</Text>
					<Stars value={average} />
					<Text variant="caption">{t("count", { count, shown: formatNumber(count) })}</Text>
				</View>
				<View style={styles.bars}>
					{bars.map(({ stars, given }) => (
						<View
							key={stars}
							accessible
							role="img"
							aria-label={`${t("stars", { count: stars })}: ${given}`}
							style={styles.bar}
						>
							<Text variant="caption">{formatNumber(stars)}</Text>
							<View style={styles.track}>
								<View style={[styles.fill, { width: `${(100 * given) / count}%` }]} />
							</View>
						</View>
					))}
				</View>
			</View>
		</Card>
	);
}

const themedStyles = StyleService.create({
	spread: { flexDirection: "row", alignItems: "center", gap: 20 },
	average: { alignItems: "center", gap: 2 },
	bars: { flex: 1 },
	bar: { flexDirection: "row", alignItems: "center", gap: 8 },
	track: { flex: 1, borderRadius: radius.pill, backgroundColor: color.muted },
	fill: { height: 8, borderRadius: radius.pill, backgroundColor: color.accent },
});
