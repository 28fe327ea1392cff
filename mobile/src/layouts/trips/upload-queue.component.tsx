import { kilometresOf } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	ConfirmSheet,
	failureText,
	MenuSheet,
	Row,
	RowCard,
	Section,
	Text,
} from "../../components";
import { joinParts } from "../../locales/format";
import { type Failure, isPassing } from "../../services/api/failure";
import { useServices } from "../../services/services-context";
import { pointsUnsent, type Recording } from "../../services/trips/recording";
import { formatKm, formatStart } from "./trip-texts";
import { useRecordings } from "./use-recordings";

function WaitingTrip({ trip, failure }: { trip: Recording; failure: Failure | undefined }) {
	const { t } = useTranslation("trips");
	const { tracking } = useServices();
	const [sheet, setSheet] = useState<"menu" | "discard">();
	const closeSheet = () => setSheet(undefined);
	const moment = formatStart(trip.startAt);
	const title = joinParts(moment, formatKm(kilometresOf(trip.mileage.metres)));
	const refusal = failure && !isPassing(failure) ? failureText(failure) : undefined;

	return (
		<>
			<Row
				icon={refusal ? "cloud-alert-outline" : "cloud-upload-outline"}
				title={title}
				subtitle={
					<>
						<Text variant="caption">{t("queue.points", { count: pointsUnsent(trip) })}</Text>
						<Text variant="caption" color={refusal ? "refused" : "hint"}>
							{refusal ?? t("queue.automatic")}
						</Text>
					</>
				}
				onPress={() => setSheet("menu")}
			/>
			{sheet === "menu" && (
				<MenuSheet
					title={title}
					onClose={closeSheet}
					items={[
						{
							icon: "cloud-upload-outline",
							label: t("queue.retry"),
							onPress: () => void tracking.upload(),
						},
						{
							icon: "delete-outline",
							label: t("queue.discard"),
							danger: true,
							onPress: () => setSheet("discard"),
						},
					]}
				/>
			)}
			{sheet === "discard" && (
				<ConfirmSheet
					title={t("queue.discardTitle", { moment })}
					text={t("queue.discardText")}
					confirm={{
						label: t("queue.discard"),
						danger: true,
						onPress: () => void tracking.discard(trip.id),
					}}
					onClose={closeSheet}
				/>
			)}
		</>
	);
}

/** Finished trips of which the server doesn't have everything yet. */
export function UploadQueue() {
	const { t } = useTranslation("trips");
	const { waiting, failures } = useRecordings();
	if (waiting.length === 0) return null;
	return (
		<Section title={t("queue.title")}>
			<RowCard>
				{waiting.map((trip) => (
					<WaitingTrip key={trip.id} trip={trip} failure={failures[trip.id]} />
				))}
			</RowCard>
		</Section>
	);
}
