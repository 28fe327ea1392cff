import {
	type BusRoute,
	daysAfter,
	everyWeekday,
	type RunKey,
	type SeatBooking,
} from "@purser/contract";
import { t } from "i18next";

import { formatTime, formatTimeOfDay, formatWeekday } from "../../locales/format";
import { formatRelativeDay } from "../../locales/format-schedule";

/** A departure in the organisation's time zone, as in "Tomorrow, 07:30". */
export const formatRunTime = ({ date, departure }: Omit<RunKey, "routeId">, today: string) =>
	`${formatRelativeDay(date, today)}, ${formatTimeOfDay(departure)}`;

/** For texts that name a run. */
export const nameAndTime = (run: { routeName: string; departure: string }) => ({
	name: run.routeName,
	time: formatTimeOfDay(run.departure),
});

const aSunday = "2023-12-31";
export const weekdayName = (weekday: number): string => formatWeekday(daysAfter(aSunday, weekday));

export function formatRunningDays({ runningDays }: BusRoute): string {
	if (runningDays.length === everyWeekday.length) return t("commute:route.daily");
	if (runningDays.join() === "1,2,3,4,5") return t("commute:route.weekdays");
	return runningDays.map(weekdayName).join(", ");
}

export function formatCourse({ stops }: BusRoute): string {
	const [from, to] = [stops[0]?.name, stops.at(-1)?.name];
	return t(from === to ? "commute:route.loop" : "commute:route.fromTo", { from, to });
}

export const formatEta = (minutes: number): string =>
	minutes === 0 ? t("commute:live.now") : t("commute:live.minutes", { count: minutes });

export const formatBoarding = ({
	boardMethod,
	boardedAt,
}: Pick<SeatBooking, "boardMethod" | "boardedAt">) =>
	boardMethod &&
	boardedAt &&
	t(`commute:boardedBy.${boardMethod}`, { time: formatTime(boardedAt) });
