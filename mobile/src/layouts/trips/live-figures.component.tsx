import { kilometresOf } from "@purser/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { Figures, Icon, Text, useNow } from "../../components";
import { pointsUnsent, type Recording } from "../../services/trips/recording";
import { selectOnline } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";
import { formatKm, formatStopwatch } from "./trip-texts";

function Note({ icon, text }: { icon: IconName; text: string }) {
	return (
		<View style={styles.note}>
			<Icon name={icon} color="hint" size={18} />
			<Text variant="caption">{text}</Text>
		</View>
	);
}

export function LiveFigures({ trip, uploadFailed }: { trip: Recording; uploadFailed: boolean }) {
	const { t } = useTranslation("trips");
	const now = useNow(1000);
	const isHeldUp = !useAppSelector(selectOnline) || uploadFailed;
	const unsent = pointsUnsent(trip);
	return (
		<View style={styles.panel}>
			<Figures
				large
				figures={[
					{ label: t("distance"), value: formatKm(kilometresOf(trip.mileage.metres)) },
					{ label: t("duration"), value: formatStopwatch(now - trip.startAt) },
				]}
			/>
			<View style={styles.notes}>
				{isHeldUp && unsent > 0 && (
					<Note icon="cloud-upload-outline" text={t("queue.points", { count: unsent })} />
				)}
				<Note icon="shield-check-outline" text={t("live.privacy")} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { gap: 16, paddingVertical: 8 },
	notes: { gap: 4 },
	note: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
});
