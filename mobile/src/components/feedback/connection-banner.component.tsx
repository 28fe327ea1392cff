import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, screenEdge, touchTarget } from "../../app/app-theme";
import { formatMoment } from "../../locales/format";
import { selectOnline } from "../../store/connection.slice";
import type { Query } from "../../store/queries";
import { useAppSelector } from "../../store/store";
import { Icon } from "../basics/icon.component";
import { Text } from "../basics/text.component";
import { Touchable } from "../basics/touchable.component";

/** Says so when the phone is offline, or when what the screen shows could not be reloaded. */
export function ConnectionBanner({ query }: { query?: Query<unknown> }) {
	const { t } = useTranslation();
	const styles = useStyleSheet(themedStyles);
	const online = useAppSelector(selectOnline);
	const time = query?.data !== undefined && query.staleSince && formatMoment(query.staleSince);
	if (online && !time) return null;

	return (
		<View role="status" aria-live="polite" style={styles.banner}>
			<Icon name={online ? "clock-alert-outline" : "cloud-off-outline"} color="hint" size={18} />
			<Text variant="caption" style={styles.text}>
				{time ? t(online ? "staleSince" : "offlineSince", { time }) : t("offline")}
			</Text>
			{online && (
				<Touchable style={styles.retry} onPress={() => void query?.reload()}>
					<Text variant="label" color="primary">
						{t("retry")}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

const themedStyles = StyleService.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: screenEdge,
		backgroundColor: color.muted,
	},
	text: { flex: 1, paddingVertical: 8 },
	retry: { minWidth: touchTarget, minHeight: touchTarget, justifyContent: "center" },
});
