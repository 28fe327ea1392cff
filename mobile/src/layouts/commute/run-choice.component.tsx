import { type BusRun, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { formatTimeOfDay, joinParts } from "../../locales/format";
import { PickerCard } from "./picker-card.component";

interface RunChoiceProps {
	run: BusRun | undefined;
	onPick: (run: BusRun) => void;
}

/** The run that a scanner is boarding, picked from those that can be boarded now. */
export function RunChoice({ run, onPick }: RunChoiceProps) {
	const { t } = useTranslation("commute");
	const describe = ({ routeName, departure, state, aboard, booked }: BusRun) => ({
		icon: "bus" as const,
		title: joinParts(formatTimeOfDay(departure), routeName),
		subtitle: joinParts(
			t(`state.${state}`),
			booked === 0 ? t("run.bookedCount", { count: 0 }) : t("run.aboardCount", { aboard, booked }),
		),
	});

	return (
		<PickerCard
			row={
				run
					? describe(run)
					: { icon: "bus", title: t("gate.choose"), subtitle: t("gate.chooseHint") }
			}
			title={t("gate.choose")}
			source={{
				route: routes.listBoardingRuns,
				describe,
				empty: { icon: "bus-clock", title: t("gate.none"), text: t("gate.noneHint") },
			}}
			chosenIds={[run?.id]}
			onPick={onPick}
		/>
	);
}
