import { actsAs, day, routes, runKeyOf } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Card,
	IconButton,
	Loaded,
	Pending,
	Row,
	RowCard,
	ScrollScreen,
	Section,
	Text,
} from "../../components";
import { formatCourse, nameAndTime } from "../../layouts/commute/commute-words";
import { DayStrip, useTravelDay } from "../../layouts/commute/day-strip.component";
import { DepartureRow, useBooker } from "../../layouts/commute/departure-row.component";
import { RouteFacts, RouteMap, RouteStops } from "../../layouts/commute/route-parts.component";
import { useRiderRuns } from "../../layouts/commute/use-rider-runs";
import { type SceneProps, useOpen } from "../../navigation/stack-params";
import { useList, useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

function Departures({ isAdmin, ...query }: { routeId: string; date: string; isAdmin: boolean }) {
	const { t } = useTranslation("commute");
	const open = useOpen();
	const booker = useBooker();
	const timetable = useList(routes.listBusTimetable, { query });
	const allRuns = timetable.data?.[0]?.runs ?? [];
	const riderRuns = useRiderRuns(allRuns);
	if (!timetable.data) return <Pending query={timetable} />;

	const runs = isAdmin ? allRuns.filter(({ state }) => state !== "over") : riderRuns;
	if (runs.length === 0) {
		return (
			<Card>
				<Text color="hint">
					{t(allRuns.length > 0 ? "timetable.allLeft" : "timetable.noBuses")}
				</Text>
			</Card>
		);
	}
	return (
		<RowCard>
			{runs.map((run) => (
				<DepartureRow
					key={run.id}
					run={run}
					booker={booker}
					extra={
						isAdmin && (
							<IconButton
								icon="chevron-right"
								color="hint"
								label={t("run.manage", nameAndTime(run))}
								onPress={() => open(["BusRun", runKeyOf(run)])}
							/>
						)
					}
				/>
			))}
		</RowCard>
	);
}

export function RouteScene({ route: { params }, navigation }: SceneProps<"BusRoute">) {
	const { t } = useTranslation("commute");
	const { id } = params;
	const isAdmin = actsAs(useMembership().member, "admin");
	const travelDay = useTravelDay(day.safeParse(params.date).data);
	const query = useRecord(routes.getBusRoute, { params: { id } });
	return (
		<Loaded query={query} title={t("route.one")}>
			{(route) => (
				<ScrollScreen
					title={t("route.one")}
					query={query}
					top={<DayStrip {...travelDay} />}
					headerButtons={[
						isAdmin &&
							!route.archived && {
								icon: "pencil-outline",
								label: t("route.edit"),
								onPress: () => navigation.navigate("EditBusRoute", { id }),
							},
					]}
				>
					<Card>
						<Row flush icon="bus" title={route.name} subtitle={formatCourse(route)} />
						<RouteFacts route={route} />
						<RouteMap route={route} height={170} />
					</Card>
					<Section title={t("route.departures")}>
						<Departures routeId={id} date={travelDay.date} isAdmin={isAdmin} />
					</Section>
					<Section title={t("route.stops")}>
						<RouteStops route={route} />
					</Section>
				</ScrollScreen>
			)}
		</Loaded>
	);
}
