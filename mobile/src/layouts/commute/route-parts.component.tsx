import type { BusRoute, LiveBus } from "@purser/contract";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Card, Chip, Inline, type Stop, Trail } from "../../components";
import { MapView } from "../../components/maps";
import { formatEta } from "./commute-words";
import { RunningDays } from "./running-days.component";
import { getStopMark } from "./stop-mark";

interface RouteProps {
	route: Pick<BusRoute, "name" | "stops">;
	bus?: LiveBus;
}

export function RouteStops({ route: { stops }, bus }: RouteProps) {
	const { t } = useTranslation("commute");
	const marks = stops.map(({ name }, index): Stop => {
		const minutes = bus?.stopMinutes[index];
		if (minutes === null) {
			return { icon: "check-circle-outline", color: "hint", title: name, time: t("live.passed") };
		}
		const time = minutes === undefined ? undefined : formatEta(minutes);
		return { ...getStopMark(index, stops.length), title: name, time };
	});
	return (
		<Card>
			<Trail label={t("route.stops")} stops={marks} />
		</Card>
	);
}

export function RouteMap({
	route: { name, stops },
	bus,
	height = 200,
	children,
}: PropsWithChildren<RouteProps & { height?: number }>) {
	const { t } = useTranslation("commute");
	// A loop passes a stop twice, and the map would label it twice.
	const uniqueStops = [...new Map(stops.map((stop) => [`${stop.lat} ${stop.lng}`, stop])).values()];
	return (
		<MapView
			label={t("route.map", { name })}
			height={height}
			trace={[stops]}
			stops={uniqueStops}
			live={bus && { lat: bus.lat, lng: bus.lng, icon: "bus" }}
		>
			{children}
		</MapView>
	);
}

export function RouteFacts({ route }: { route: BusRoute }) {
	const { t } = useTranslation("commute");
	return (
		<>
			<RunningDays route={route} />
			<Inline>
				<Chip label={t("route.seats", { count: route.capacity })} />
				{route.drivers.map(({ id, name }) => (
					<Chip key={id} label={name} />
				))}
				{route.drivers.length === 0 && <Chip label={t("route.noDriver")} tone="waiting" />}
			</Inline>
		</>
	);
}
