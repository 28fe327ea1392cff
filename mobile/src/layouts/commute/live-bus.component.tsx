import { busPositionLiveMs, type BusRoute, type LiveBus, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Chip, Row, RowCard, RowFigure, useNow } from "../../components";
import { formatTimeOfDay } from "../../locales/format";
import { useRecord } from "../../store/queries";
import { formatEta } from "./commute-words";
import { RouteMap, RouteStops } from "./route-parts.component";

export function NextStop({ bus: { nextStop, etaMinutes } }: { bus: LiveBus }) {
	const { t } = useTranslation("commute");
	if (nextStop === null || etaMinutes === null)
		return <Row icon="flag-checkered" title={t("live.arrived")} />;
	const eta = <RowFigure value={formatEta(etaMinutes)} note={t("live.eta")} />;
	return <Row icon="bus-marker" title={nextStop} subtitle={t("live.nextStop")} trailing={eta} />;
}

interface LiveRouteProps {
	route: BusRoute;
	/** The rider's own departure, in case several buses are on the road. */
	departure: string | undefined;
}

export function LiveRoute({ route, departure }: LiveRouteProps) {
	const { t } = useTranslation(["commute", "common"]);
	const now = useNow(10_000);
	const { data, failure } = useRecord(routes.getBusPosition, {
		params: { routeId: route.id },
		query: { departure },
	});
	// The server says what is live. Only while it can't be asked does the phone's clock decide.
	const bus =
		data?.live && (!failure || now - Date.parse(data.at) < busPositionLiveMs) ? data : undefined;

	function status() {
		if (!data && !failure) return <Row icon="timer-sand" title={t("common:loading")} />;
		if (!bus) return <Row icon="bus-clock" title={t("live.none")} subtitle={t("live.noneHint")} />;
		return <NextStop bus={bus} />;
	}

	return (
		<>
			<RouteMap route={route} bus={bus} height={260}>
				{bus && <Chip label={t("live.live")} tone="done" />}
				{!!bus?.departure && (
					<Chip label={t("live.bus", { time: formatTimeOfDay(bus.departure) })} tone="info" />
				)}
			</RouteMap>
			<RowCard>{status()}</RowCard>
			<RouteStops route={route} bus={bus} />
		</>
	);
}
