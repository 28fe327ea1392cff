import { routes, type TripSummary } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { MapView } from "../../components/maps";
import { useRecord } from "../../store/queries";

export function TripMap({ trip: { id, status } }: { trip: TripSummary }) {
	const { t } = useTranslation("trips");
	const trace = useRecord(routes.getTripTrace, { params: { id } }).data;
	return (
		<MapView
			label={t("live.map")}
			height={220}
			trace={trace?.stretches}
			gaps={trace?.gaps}
			start={trace?.stretches[0]?.[0]}
			end={status === "active" ? undefined : trace?.stretches.at(-1)?.at(-1)}
		/>
	);
}
