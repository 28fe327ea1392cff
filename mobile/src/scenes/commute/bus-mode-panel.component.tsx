import type { BusManifest } from "@purser/contract";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet, failureText, Notice, RowCard, SwitchRow } from "../../components";
import { PositionProblem } from "../../components/maps";
import { NextStop } from "../../layouts/commute/live-bus.component";
import { useBusBeacon } from "./use-bus-beacon";

function ScreenKeptAwake() {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return null;
}

/** The switch that shares the bus's position. It stays on under the scan screen. */
export function BusModePanel({ run }: { run: BusManifest }) {
	const { t } = useTranslation("commute");
	const navigation = useNavigation();
	const [isOn, setOn] = useState(false);
	const { bus, failure, problem } = useBusBeacon(run, isOn);
	const [leaving, setLeaving] = useState<NavigationAction>();
	usePreventRemove(isOn, ({ data }) => setLeaving(data.action));

	return (
		<>
			{isOn && <ScreenKeptAwake />}
			<RowCard>
				<SwitchRow
					icon="access-point"
					title={t("mode.title")}
					subtitle={t(!isOn ? "mode.off" : bus ? "mode.sharing" : "mode.locating")}
					value={isOn}
					onChange={setOn}
				/>
				{bus && <NextStop bus={bus} />}
			</RowCard>
			<PositionProblem problem={problem} />
			{failure && <Notice tone="waiting" text={failureText(failure)} />}
			{leaving && (
				<ConfirmSheet
					title={t("mode.leaveTitle")}
					text={t("mode.leaveText")}
					confirm={{
						label: t("mode.leave"),
						danger: true,
						onPress: () => navigation.dispatch(leaving),
					}}
					onClose={() => setLeaving(undefined)}
				/>
			)}
		</>
	);
}
