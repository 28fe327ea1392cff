import { kilometresOf, traceOf } from "@purser/contract";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, ConfirmSheet, Screen } from "../../components";
import { MapView } from "../../components/maps";
import type { Failure } from "../../services/api/failure";
import type { Recording } from "../../services/trips/recording";
import { LiveFigures } from "./live-figures.component";
import { LiveBadges, LiveWarning } from "./live-status.component";
import { formatKm } from "./trip-texts";

interface LiveTripProps {
	trip: Recording;
	uploadFailure: Failure | undefined;
	onAddExpense: () => void;
	onOpenDetails: () => void;
	onEnd: () => void;
}

export function LiveTrip({
	trip,
	uploadFailure,
	onAddExpense,
	onOpenDetails,
	onEnd,
}: LiveTripProps) {
	const { t } = useTranslation("trips");
	const [ending, setEnding] = useState(false);
	const { outline, metres, firstAccurate, lastAccurate, last } = trip.mileage;
	const { stretches, gaps } = useMemo(() => traceOf(outline), [outline]);

	return (
		<Screen
			title={t("title")}
			headerButtons={[
				trip.onServer && {
					icon: "receipt-text-outline",
					label: t("live.details"),
					onPress: onOpenDetails,
				},
			]}
			footer={
				<>
					<LiveFigures trip={trip} uploadFailed={!!uploadFailure} />
					<ButtonRow>
						<Button
							look="outline"
							label={t("expense.add")}
							needsServer
							disabled={!trip.onServer}
							onPress={onAddExpense}
						/>
						<Button danger label={t("live.end")} onPress={() => setEnding(true)} />
					</ButtonRow>
				</>
			}
		>
			<LiveWarning trip={trip} failure={uploadFailure} />
			<MapView
				label={t("live.map")}
				trace={stretches}
				gaps={gaps}
				start={firstAccurate}
				live={lastAccurate ?? last}
			>
				<LiveBadges trip={trip} />
			</MapView>
			{ending && (
				<ConfirmSheet
					title={t("live.endTitle")}
					text={t("live.endText", { distance: formatKm(kilometresOf(metres)) })}
					confirm={{
						label: t("live.end"),
						danger: true,
						onPress() {
							setEnding(false);
							onEnd();
						},
					}}
					onClose={() => setEnding(false)}
				/>
			)}
		</Screen>
	);
}
