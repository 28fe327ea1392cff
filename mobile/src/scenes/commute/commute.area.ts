import type { RunKey } from "@purser/contract";
import { t } from "i18next";

import type { Area, Prompt } from "../../app/area";
import { nameAndTime } from "../../layouts/commute/commute-words";
import { formatTimeOfDay, joinParts } from "../../locales/format";
import { BusModeScene } from "./bus-mode.component";
import { CommuteScene } from "./commute.component";
import { PastRidesScene, RideScene } from "./rides.component";
import { RouteScene } from "./route.component";
import { EditRouteScene, NewRouteScene } from "./route-form.component";
import { RouteListScene } from "./route-list.component";
import { RunScene } from "./run.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		BusRoutes: undefined;
		NewBusRoute: undefined;
		BusRoute: { id: string; date?: string };
		EditBusRoute: { id: string };
		BusRun: RunKey;
		BusRide: { id: string };
		PastBusRides: undefined;
		BusMode: undefined;
	}
}

export const commuteArea: Area = {
	tab: {
		module: "commute",
		name: "Commute",
		path: "commute",
		icon: "bus",
		component: CommuteScene,
	},
	screens: {
		BusRoutes: { component: RouteListScene, path: "commute/routes" },
		NewBusRoute: { component: NewRouteScene, path: "commute/routes/new" },
		BusRoute: { component: RouteScene, path: "commute/routes/:id" },
		EditBusRoute: { component: EditRouteScene, path: "commute/routes/:id/edit" },
		BusRun: { component: RunScene, path: "commute/runs/:routeId/:date/:departure" },
		PastBusRides: { component: PastRidesScene, path: "commute/rides" },
		BusRide: { component: RideScene, path: "commute/rides/:id" },
		BusMode: { component: BusModeScene, path: "commute/bus-mode" },
	},
	tiles: [
		{
			module: "commute",
			icon: "bus",
			label: () => t("commute:title"),
			to: ["Tabs", { screen: "Commute" }],
			count: (home) => home.bookedSeats,
			isCountMuted: true,
		},
		{
			module: "commute",
			roles: ["driver"],
			icon: "bus-marker",
			label: () => t("commute:mode.title"),
			to: ["BusMode"],
		},
	],
	adminLinks: [
		{
			module: "commute",
			roles: ["admin"],
			icon: "bus",
			label: () => t("commute:route.many"),
			hint: () => t("commute:route.hint"),
			to: ["BusRoutes"],
		},
	],
	prompts: ({ nextBusRide, busRideToRate }) =>
		[nextBusRide, busRideToRate]
			.flatMap((ride) => ride ?? [])
			.map((ride): Prompt => ({
				key: ride.id,
				to: ["BusRide", { id: ride.id }],
				...(ride.completed
					? {
							priority: "low",
							icon: "star-outline",
							title: t("commute:pass.question"),
							subtitle: joinParts(ride.routeName, formatTimeOfDay(ride.departure)),
						}
					: {
							priority: "normal",
							startsAt: ride.departsAt,
							icon: "qrcode",
							title: t("commute:pass.next", nameAndTime(ride)),
							subtitle: ride.routeName,
						}),
			})),
};
