import { type BusRun, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon, RecordSheet, Row, RowCard } from "../../components";
import { formatTimeOfDay, joinParts } from "../../locales/format";

interface RunChoiceProps {
	run: BusRun | undefined;
	onPick: (run: BusRun) => void;
}

/** The run that a scanner is boarding, picked from those that can be boarded now. */
export function RunChoice({ run, onPick }: RunChoiceProps) {
	const { t } = useTranslation("commute");
	const [picking, setPicking] = useState(false);
	const describe = ({ routeName, departure, state, aboard, booked }: BusRun) => ({
		icon: "bus" as const,
		title: joinParts(formatTimeOfDay(departure), routeName),
		subtitle: joinParts(t(`state.${state}`), t("run.aboardCount", { aboard, booked })),
	});

	return (
		<>
			<RowCard>
				<Row
					{...(run
						? describe(run)
						: { icon: "bus", title: t("gate.choose"), subtitle: t("gate.chooseHint") })}
					trailing={<Icon name="chevron-down" color="hint" />}
					onPress={() => setPicking(true)}
				/>
			</RowCard>
			{picking && (
				<RecordSheet
					title={t("gate.choose")}
					source={{
						route: routes.listBoardingRuns,
						describe,
						empty: { icon: "bus-clock", title: t("gate.none"), text: t("gate.noneHint") },
					}}
					chosenIds={[run?.id]}
					onClose={() => setPicking(false)}
					onPick={(picked) => {
						setPicking(false);
						onPick(picked);
					}}
				/>
			)}
		</>
	);
}
