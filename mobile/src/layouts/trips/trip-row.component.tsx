import type { TripSummary } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Chip, Inline, Row, RowFigure, Text, type Tone } from "../../components";
import { useStackNavigation } from "../../navigation/stack-params";
import { formatKm, formatStart, tripTitle } from "./trip-texts";
import { useCurrentDistanceKm } from "./use-recordings";

const statusTones: Record<TripSummary["status"], Tone> = {
	active: "refused",
	ended: "waiting",
	claimed: "done",
};

export function TripStatusChip({ status }: Pick<TripSummary, "status">) {
	const { t } = useTranslation("trips");
	return <Chip tone={statusTones[status]} label={t(`status.${status}`)} />;
}

export function TripRow({ trip }: { trip: TripSummary }) {
	const navigation = useStackNavigation();
	const distanceKm = useCurrentDistanceKm(trip);
	return (
		<Row
			title={tripTitle(trip)}
			subtitle={
				<Inline>
					<Text variant="caption">{formatStart(trip.startAt)}</Text>
					<TripStatusChip status={trip.status} />
				</Inline>
			}
			trailing={<RowFigure value={formatKm(distanceKm)} />}
			onPress={() => navigation.navigate("Trip", { id: trip.id })}
		/>
	);
}
