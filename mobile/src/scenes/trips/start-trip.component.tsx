import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	Notice,
	Pending,
	Row,
	RowCard,
	ScrollScreen,
	Section,
	Sheet,
} from "../../components";
import { AccessNotice, useLocationAccess } from "../../layouts/trips/location-access.component";
import { RecordingFacts } from "../../layouts/trips/recording-facts.component";
import { TripRow } from "../../layouts/trips/trip-row.component";
import { UploadQueue } from "../../layouts/trips/upload-queue.component";
import { useRecordings } from "../../layouts/trips/use-recordings";
import { useStackNavigation } from "../../navigation/stack-params";
import { useServices } from "../../services/services-context";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

const recentTrips = 5;

const isAmong = (trips: { id: string }[], { id }: { id: string }) =>
	trips.some((trip) => trip.id === id);

export function StartTrip() {
	const { t } = useTranslation("trips");
	const navigation = useStackNavigation();
	const { tracking } = useServices();
	const { member } = useMembership();
	const { waiting } = useRecordings();
	// The list still shows these as running for a moment after their upload.
	const [endedHere] = useState(waiting);
	const { access, problem, obtain } = useLocationAccess();
	const query = useRecord(routes.listTrips, { query: { limit: recentTrips } });
	const [starting, setStarting] = useState<"busy" | "failed">();
	const [explaining, setExplaining] = useState(false);

	const recent = query.data?.items.filter((trip) => !isAmong(waiting, trip)) ?? [];
	const loading = !query.data && !query.failure;
	const isFirstTrip = !loading && recent.length + waiting.length === 0;
	const showsFacts = isFirstTrip || access === "unasked";
	// A list that couldn't be reloaded may be out of date, and must not stop a Start offline.
	const elsewhere =
		!query.failure && recent.find((trip) => trip.status === "active" && !isAmong(endedHere, trip));

	async function start() {
		setStarting("busy");
		try {
			if (await obtain()) await tracking.start(member.id);
			setStarting(undefined);
			void tracking.upload();
		} catch {
			setStarting("failed");
		}
	}

	return (
		<ScrollScreen
			title={t("title")}
			query={query}
			headerButtons={[
				!showsFacts && {
					icon: "information-outline",
					label: t("intro.about"),
					onPress: () => setExplaining(true),
				},
			]}
			footer={
				<>
					{problem && <AccessNotice problem={problem} />}
					{starting === "failed" && <Notice tone="refused" text={t("start.failed")} />}
					<Button
						icon="play"
						label={t("start.button")}
						disabled={!!problem || !!elsewhere}
						action={{ busy: starting === "busy", worksOffline: true }}
						onPress={() => void start()}
					/>
				</>
			}
		>
			{elsewhere && (
				<Notice
					tone="waiting"
					title={t("start.elsewhere")}
					text={t("start.elsewhereText")}
					button={{
						label: t("start.open"),
						onPress: () => navigation.navigate("Trip", { id: elsewhere.id }),
					}}
				/>
			)}
			<UploadQueue />
			{showsFacts && (
				<Section title={t(isFirstTrip ? "intro.title" : "intro.about")}>
					<RecordingFacts />
				</Section>
			)}
			{loading && <Pending query={query} />}
			{recent.length > 0 && (
				<Section title={t("start.recent")}>
					<RowCard>
						{recent.map((trip) => (
							<TripRow key={trip.id} trip={trip} />
						))}
						<Row title={t("start.all")} onPress={() => navigation.navigate("TripHistory")} />
					</RowCard>
				</Section>
			)}
			{explaining && (
				<Sheet title={t("intro.about")} onClose={() => setExplaining(false)}>
					<RecordingFacts />
				</Sheet>
			)}
		</ScrollScreen>
	);
}
