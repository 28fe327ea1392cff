import {
	type BusRoute,
	dayIn,
	daysAfter,
	everyWeekday,
	type RunKey,
	type SeatBooking,
} from "@purser/contract";
import { t } from "i18next";

import { useNow } from "../../components";
import {
	formatDay,
	formatTime,
	formatTimeOfDay,
	formatWeekday,
	joinParts,
} from "../../locales/format";
import { useMembership } from "../../store/session";

/** The organisation's day, which the timetable follows wherever the phone is. */
export const useOrgToday = (): string => dayIn(useMembership().org.timeZone, useNow(60_000));

/** As in "Tomorrow · 07:30". */
export function formatRunTime({ date, departure }: Omit<RunKey, "routeId">, today: string): string {
	const near = { [today]: t("commute:today"), [daysAfter(today, 1)]: t("commute:tomorrow") };
	return joinParts(
		near[date] ?? `${formatWeekday(date)} ${formatDay(date)}`,
		formatTimeOfDay(departure),
	);
}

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
