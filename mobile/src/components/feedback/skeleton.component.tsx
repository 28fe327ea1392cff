import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, contentColumn, radius, screenEdge } from "../../app/app-theme";
import type { Query } from "../../store/queries";
import { RowCard } from "../basics/card.component";
import { ErrorState } from "./empty-state.component";

const titleWidths = ["70%", "50%", "80%", "60%"] as const;

/** What stands in for data that isn't here: grey rows while it loads, or the failure with Retry. */
export function Pending({ query }: { query: Pick<Query<unknown>, "failure" | "reload"> }) {
	return query.failure ? (
		<ErrorState failure={query.failure} onRetry={query.reload} />
	) : (
		<Skeleton />
	);
}

export function Skeleton() {
	const { t } = useTranslation();
	const styles = useStyleSheet(themedStyles);
	return (
		<View accessible role="progressbar" aria-label={t("loading")} style={styles.page}>
			<RowCard>
				{titleWidths.map((width) => (
					<View key={width} style={styles.row}>
						<View style={styles.tile} />
						<View style={styles.lines}>
							<View style={[styles.line, { width }]} />
							<View style={styles.line} />
						</View>
					</View>
				))}
			</RowCard>
		</View>
	);
}

const themedStyles = StyleService.create({
	page: { ...contentColumn, flex: 1, padding: screenEdge },
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
	tile: { width: 44, height: 44, borderRadius: radius.card, backgroundColor: color.muted },
	lines: { flex: 1, gap: 8 },
	line: { width: "35%", height: 12, borderRadius: radius.pill, backgroundColor: color.muted },
});
