import type { CarLeg } from "@purser/contract";
import { isSameDay } from "date-fns/isSameDay";
import { useTranslation } from "react-i18next";

import { type Stop, Trail } from "../../components";
import { formatTime } from "../../locales/format";
import { formatWhen } from "../../locales/format-schedule";
import { getStopMark } from "../commute/stop-mark";

/** The legs as one line of stops. A time names its day only when that isn't the first day. */
export function Itinerary({ legs }: { legs: readonly CarLeg[] }) {
	const { t } = useTranslation("cars");
	const stops = legs
		.flatMap(({ from, to, at }, index) => {
			const time = isSameDay(at, legs[0]?.at ?? at) ? formatTime(at) : formatWhen(at);
			const departure = { title: from.label, time };
			const goesOnFromThere = legs[index + 1]?.from.label === to.label;
			return goesOnFromThere ? [departure] : [departure, { title: to.label }];
		})
		.map((stop, index, all): Stop => ({ ...stop, ...getStopMark(index, all.length) }));
	return <Trail label={t("route")} stops={stops} />;
}
