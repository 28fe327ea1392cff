import {
	actsAs,
	type BusManifest,
	isRunClosed,
	routes,
	runKeyOf,
	takesRiders,
} from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, Loaded, Notice, ScrollScreen, showDone } from "../../components";
import { Riders, RunSummary } from "../../layouts/commute/manifest.component";
import { CancelRunSheet, EndRunSheet } from "../../layouts/commute/run-sheets.component";
import { type SceneProps, useOpen } from "../../navigation/stack-params";
import { type Query, useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";
import { useAction } from "../../store/use-action";
import { BusModePanel } from "./bus-mode-panel.component";

function Run({ run, query }: { run: BusManifest; query: Query<unknown> }) {
	const { t } = useTranslation("commute");
	const { member } = useMembership();
	const open = useOpen();
	const [sheet, setSheet] = useState<"cancel" | "end">();
	const close = () => setSheet(undefined);
	const restore = useAction(routes.restoreBusRun, { onDone: () => showDone(t("run.restored")) });

	const { state } = run;
	const isAdmin = actsAs(member, "admin");
	const drives = run.route.drivers.some(({ id }) => id === member.id);
	const isDriving = drives && takesRiders(state);
	const risky = { look: "outline", danger: true, needsServer: true } as const;
	const buttons = [
		isAdmin &&
			!isRunClosed(state) && {
				...risky,
				label: t("run.cancel"),
				onPress: () => setSheet("cancel"),
			},
		isAdmin &&
			!!run.cancelReason && {
				label: t("run.restore"),
				action: restore,
				onPress: () => restore.run({ body: runKeyOf(run) }),
			},
		drives &&
			state === "underWay" && { ...risky, label: t("mode.end"), onPress: () => setSheet("end") },
		isDriving && { label: t("mode.scan"), onPress: () => open(["Gate", runKeyOf(run)]) },
	].filter((button) => button !== false);

	return (
		<ScrollScreen
			title={t("run.title")}
			query={query}
			footer={
				buttons.length > 0 && (
					<ButtonRow>
						{buttons.map((button) => (
							<Button key={button.label} {...button} />
						))}
					</ButtonRow>
				)
			}
		>
			<RunSummary run={run} />
			{isDriving && <BusModePanel key={run.id} run={run} />}
			{drives && state === "upcoming" && <Notice tone="info" text={t("mode.notYet")} />}
			<Riders riders={run.riders} />
			{sheet === "cancel" && <CancelRunSheet run={run} onClose={close} />}
			{sheet === "end" && <EndRunSheet run={run} onClose={close} />}
		</ScrollScreen>
	);
}

/** One run, for its drivers and for admins. */
export function RunScene({ route: { params } }: SceneProps<"BusRun">) {
	const { t } = useTranslation("commute");
	const query = useRecord(routes.getBusManifest, { query: params });
	return (
		<Loaded query={query} title={t("run.title")}>
			{(run) => <Run run={run} query={query} />}
		</Loaded>
	);
}
