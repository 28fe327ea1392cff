import { type Ride, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListScreen, TopTabs } from "../../components";
import { RideCard } from "../../layouts/cars/ride-card.component";
import { type RideStep, RideStepSheet } from "../../layouts/cars/ride-step-sheet.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { isFor, useMembership } from "../../store/session";

const views = ["open", "done"] as const;

export function DriverJobsScene({ navigation }: SceneProps<"DriverJobs">) {
	const { t } = useTranslation("cars");
	const drivesBuses = isFor(useMembership(), { module: "commute" });
	const [view, setView] = useState<(typeof views)[number]>("open");
	const [confirming, setConfirming] = useState<RideStep>();
	const list = useList(routes.listDriverJobs, { query: { view } });
	const current = list.data?.find(({ status }) => status === "inProgress") ?? list.data?.[0];

	function renderJob(ride: Ride) {
		const step = ride.status === "planned" ? "start" : "end";
		const requestId = ride.requests[0]?.id;
		return (
			<RideCard ride={ride}>
				{ride.status !== "completed" && !!requestId && (
					<Button
						look={ride === current ? "filled" : "outline"}
						icon={step === "start" ? "play" : "flag-checkered"}
						label={t(`${step}.button`)}
						disabled={!!ride.hitch}
						needsServer
						onPress={() => setConfirming({ step, requestId, plannedAt: ride.startsAt })}
					/>
				)}
			</RideCard>
		);
	}

	return (
		<ListScreen
			title={t("jobs.title")}
			top={
				<TopTabs
					tabs={views.map((value) => ({ value, label: t(`jobs.${value}.tab`) }))}
					value={view}
					onChange={setView}
				/>
			}
			list={list}
			separateCards
			renderItem={renderJob}
			empty={{
				icon: "steering",
				title: t(`jobs.${view}.emptyTitle`),
				text: t(`jobs.${view}.emptyText`),
			}}
			footer={
				drivesBuses && (
					<Button
						look="outline"
						icon="bus"
						label={t("jobs.busMode")}
						onPress={() => navigation.navigate("BusMode")}
					/>
				)
			}
		>
			{confirming && <RideStepSheet {...confirming} onClose={() => setConfirming(undefined)} />}
		</ListScreen>
	);
}
