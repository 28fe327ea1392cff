import { routes } from "@purser/contract";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListScreen, useSearch } from "../../components";
import { DayStrip } from "../../layouts/commute/day-strip.component";
import { useBooker } from "../../layouts/commute/departure-row.component";
import { RouteCard } from "../../layouts/commute/route-card.component";
import { useOpen } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useNoRoutes } from "./use-no-routes";

/** A card holds a whole day of departures, and only a few cards fit on the screen. */
const routesPerPage = 10;

interface RoutesViewProps {
	tabs: ReactNode;
	day: ComponentProps<typeof DayStrip>;
}

export function RoutesView({ tabs, day }: RoutesViewProps) {
	const { t } = useTranslation("commute");
	const open = useOpen();
	const booker = useBooker();
	const { create, empty } = useNoRoutes();
	const search = useSearch(t("timetable.searchBy"));
	const [searching, setSearching] = useState(false);

	const { date } = day;
	const list = useList(routes.listBusTimetable, {
		query: { date, q: search.q, limit: routesPerPage },
	});
	const isEmpty = list.data?.length === 0;
	const anyRoute = useList(routes.listBusRoutes, { query: { limit: 1 }, skip: !isEmpty });
	const hasNoRoutes = isEmpty && anyRoute.data?.length === 0;

	return (
		<ListScreen
			title={t("title")}
			headerButtons={[
				!hasNoRoutes && {
					icon: searching ? "magnify-close" : "magnify",
					label: t(searching ? "timetable.closeSearch" : "timetable.search"),
					onPress() {
						search.setQ("");
						setSearching(!searching);
					},
				},
				create && { icon: "plus", ...create },
			]}
			top={
				<>
					{tabs}
					{!hasNoRoutes && <DayStrip {...day} />}
				</>
			}
			search={searching ? { ...search, autoFocus: true } : undefined}
			list={list}
			separateCards
			renderItem={(route) => (
				<RouteCard
					route={route}
					booker={booker}
					onOpen={() => open(["BusRoute", { id: route.id, date }])}
				/>
			)}
			empty={
				hasNoRoutes
					? { ...empty, buttons: [create] }
					: {
							icon: "calendar-blank-outline",
							title: t("timetable.noBuses"),
							text: t("timetable.noBusesHint"),
						}
			}
		/>
	);
}
