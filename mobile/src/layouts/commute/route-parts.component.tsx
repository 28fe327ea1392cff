import type { BusRoute, LiveBus } from "@purser/contract";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Card, Chip, Inline, type Stop, Trail } from "../../components";
import { MapView } from "../../components/maps";
import { formatEta, formatRunningDays } from "./commute-words";

/** A green pin for the start, a red one for the end, and rings between them. */
export function stopMark(index: number, count: number): Pick<Stop, "icon" | "color"> {
	if (index === 0) return { icon: "map-marker", color: "done" };
	if (index === count - 1) return { icon: "map-marker", color: "refused" };
	return { icon: "record-circle-outline", color: "primary" };
}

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
		return { ...stopMark(index, stops.length), title: name, time };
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
	return (
		<MapView
			label={t("route.map", { name })}
			height={height}
			trace={[stops]}
			stops={stops}
			live={bus && { lat: bus.lat, lng: bus.lng, icon: "bus" }}
		>
			{children}
		</MapView>
	);
}

export function RouteFacts({ route }: { route: BusRoute }) {
	const { t } = useTranslation("commute");
	return (
		<Inline>
			<Chip label={formatRunningDays(route)} tone="info" />
			<Chip label={t("route.seats", { count: route.capacity })} />
			{route.drivers.map(({ id, name }) => (
				<Chip key={id} label={name} />
			))}
			{route.drivers.length === 0 && <Chip label={t("route.noDriver")} tone="waiting" />}
		</Inline>
	);
}
