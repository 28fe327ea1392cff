import { kilometresOf } from "@purser/contract";
import { useIsFocused, useRoute } from "@react-navigation/native";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";

import { color, screenEdge, touchTarget } from "../../app/app-theme";
import { Icon, Text, Touchable, useNow } from "../../components";
import { joinParts } from "../../locales/format";
import { useStackNavigation } from "../../navigation/stack-params";
import type { Recording } from "../../services/trips/recording";
import { signalOf } from "./signal";
import { formatKm, formatStopwatch } from "./trip-texts";
import { useRecordings } from "./use-recordings";

function Bar({ trip }: { trip: Recording }) {
	const { t } = useTranslation("trips");
	const styles = useStyleSheet(themedStyles);
	const navigation = useStackNavigation();
	const now = useNow(useIsFocused() ? 1000 : 10_000);
	const distance = formatKm(kilometresOf(trip.mileage.metres));
	const isSilent = signalOf(trip, now) === "lost";
	return (
		<Touchable
			aria-label={t("live.backTo", { distance })}
			style={styles.bar}
			onPress={() => navigation.navigate("Trips", undefined, { pop: true })}
		>
			<Icon name="record-circle" color="onRefused" size={18} />
			<Text variant="strong" color="onRefused" style={styles.fill}>
				{t("live.recording")}
			</Text>
			<Text variant="label" color="onRefused">
				{joinParts(
					distance,
					isSilent ? t("live.signal.lost") : formatStopwatch(now - trip.startAt),
				)}
			</Text>
			<Icon name="chevron-right" color="onRefused" />
		</Touchable>
	);
}

/** On every screen but the live one, for as long as location is recorded. */
export function RecordingBar() {
	const { running } = useRecordings();
	return useRoute().name !== "Trips" && running ? <Bar trip={running} /> : null;
}

const themedStyles = StyleService.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		minHeight: touchTarget,
		paddingHorizontal: screenEdge,
		backgroundColor: color.refusedFill,
	},
	fill: { flexGrow: 1 },
});
