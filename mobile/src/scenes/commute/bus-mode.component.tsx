import { routes, runKeyOf, takesRiders } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { ListScreen, Row } from "../../components";
import { RunChip } from "../../layouts/commute/chips.component";
import { formatRunTime } from "../../layouts/commute/commute-words";
import { joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useOrgToday } from "../../store/use-org-today";

/** The runs that a driver can take. */
export function BusModeScene({ navigation }: SceneProps<"BusMode">) {
	const { t } = useTranslation("commute");
	const today = useOrgToday();
	return (
		<ListScreen
			title={t("mode.title")}
			list={useList(routes.listDrivenRuns)}
			renderItem={(run) => (
				<Row
					icon="bus"
					title={formatRunTime(run, today)}
					subtitle={joinParts(run.routeName, t("run.bookedCount", { count: run.booked }))}
					trailing={takesRiders(run.state) ? <RunChip state={run.state} /> : undefined}
					onPress={() => navigation.navigate("BusRun", runKeyOf(run))}
				/>
			)}
			empty={{ icon: "bus-clock", title: t("mode.none"), text: t("mode.noneHint") }}
		/>
	);
}
