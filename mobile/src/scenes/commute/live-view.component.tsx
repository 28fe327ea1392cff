import { type BusRoute, routes } from "@purser/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Pending, Screen, ScrollScreen } from "../../components";
import { formatCourse } from "../../layouts/commute/commute-words";
import { LiveRoute } from "../../layouts/commute/live-bus.component";
import { PickerCard } from "../../layouts/commute/picker-card.component";
import { useList, useRecord } from "../../store/queries";
import { currentRide } from "./current-ride";
import { useNoRoutes } from "./use-no-routes";

interface LiveViewProps {
	tabs: ReactNode;
	/** Without one, the route of the rider's next ride is followed. */
	routeId: string | undefined;
	onPick: (routeId: string) => void;
}

const describe = (route: BusRoute) => ({
	icon: "bus" as const,
	title: route.name,
	subtitle: formatCourse(route),
});

export function LiveView({ tabs, routeId, onPick }: LiveViewProps) {
	const { t } = useTranslation("commute");
	const { create, empty } = useNoRoutes();
	const rides = useList(routes.listSeatBookings);
	const ride = currentRide(rides.data?.filter((each) => !routeId || each.routeId === routeId));
	const wantedId = routeId ?? ride?.routeId;
	const first = useList(routes.listBusRoutes, {
		query: { limit: 1 },
		skip: !!wantedId || !(rides.data ?? rides.failure),
	});
	const id = wantedId ?? first.data?.[0]?.id;
	const query = useRecord(routes.getBusRoute, { params: { id: id ?? "" }, skip: !id });
	const route = query.data;

	if (!route) {
		return (
			<Screen title={t("title")} top={tabs}>
				{!id && first.data ? (
					<EmptyState {...empty} buttons={[create]} />
				) : (
					<Pending query={id ? query : first} />
				)}
			</Screen>
		);
	}
	return (
		<ScrollScreen title={t("title")} top={tabs} query={query}>
			<PickerCard
				row={describe(route)}
				title={t("route.one")}
				source={{ route: routes.listBusRoutes, describe }}
				chosenIds={[route.id]}
				onPick={(picked) => onPick(picked.id)}
			/>
			<LiveRoute key={route.id} route={route} departure={ride?.departure} />
		</ScrollScreen>
	);
}
