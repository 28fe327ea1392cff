import type { Announcement, Home } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { isToday } from "date-fns/isToday";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { RowCard, Section, Text, Touchable } from "../../components";
import { formatDay, formatTime } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";

export function AnnouncementRow({ announcement }: { announcement: Announcement }) {
	const { id, title, body, publishedAt, unread } = announcement;
	const { t } = useTranslation("announcements");
	const styles = useStyleSheet(themedStyles);
	const open = useOpen();
	return (
		<Touchable style={styles.row} onPress={() => open(["Announcement", { id }])}>
			<View style={styles.heading}>
				{unread && <View role="img" aria-label={t("unread")} style={styles.dot} />}
				<Text variant="strong" style={styles.title}>
					{title}
				</Text>
				<Text variant="caption">
					{isToday(publishedAt) ? formatTime(publishedAt) : formatDay(publishedAt)}
				</Text>
			</View>
			<Text variant="caption" numberOfLines={2}>
				{body.replace(/\s+/g, " ")}
			</Text>
		</Touchable>
	);
}

export function LatestAnnouncement({ home }: { home: Home }) {
	const { latestAnnouncement, unreadAnnouncements = 1 } = home;
	const { t } = useTranslation("announcements");
	if (!latestAnnouncement) return null;
	return (
		<Section title={t("latest", { count: unreadAnnouncements })}>
			<RowCard>
				<AnnouncementRow announcement={latestAnnouncement} />
			</RowCard>
		</Section>
	);
}

const themedStyles = StyleService.create({
	row: { gap: 2, paddingVertical: 14 },
	heading: { flexDirection: "row", gap: 8 },
	dot: {
		width: 9,
		height: 9,
		marginTop: 6,
		borderRadius: radius.pill,
		backgroundColor: color.accent,
	},
	title: { flex: 1 },
});
