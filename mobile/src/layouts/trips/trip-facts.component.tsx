import type { TripSummary } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, Divider, Figures, Notice, Row, type Stop, Trail } from "../../components";
import { formatLongDay, formatTime } from "../../locales/format";
import { TripStatusChip } from "./trip-row.component";
import { durationOf, flagTexts, formatKm } from "./trip-texts";
import { useCurrentDistanceKm } from "./use-recordings";

/** What a trip's driver and an admin both see of it: everything but the trace. */
export function TripFacts({ trip }: { trip: TripSummary }) {
	const { t } = useTranslation("trips");
	const distanceKm = useCurrentDistanceKm(trip);
	const stop = (end: "start" | "end", address: string, at: string): Stop => ({
		icon: "map-marker",
		color: end === "start" ? "done" : "refused",
		title: address || t(`trip.${end}`),
		notes: [address && t(`trip.${end}`)],
		time: formatTime(at),
	});

	return (
		<>
			<Card>
				<Row
					flush
					title={trip.purpose ?? t("trip.untitled")}
					subtitle={formatLongDay(trip.startAt)}
					trailing={<TripStatusChip status={trip.status} />}
				/>
				<Figures
					figures={[
						{ label: t("distance"), value: formatKm(distanceKm) },
						trip.endAt
							? { label: t("duration"), value: durationOf(trip) }
							: { label: t("trip.runningSince"), value: formatTime(trip.startAt) },
					]}
				/>
				{!!trip.endAt && (
					<>
						<Divider />
						<Trail
							label={t("trip.route")}
							stops={[
								stop("start", trip.startAddress, trip.startAt),
								stop("end", trip.endAddress, trip.endAt),
							]}
						/>
					</>
				)}
			</Card>
			{flagTexts(trip).map((flag) => (
				<Notice key={flag.title} tone="waiting" {...flag} />
			))}
		</>
	);
}
