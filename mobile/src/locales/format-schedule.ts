import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";
import { t } from "i18next";

import { formatDay, formatTime, formatWeekday } from "./format";

function dayName(moment: string): string {
	const daysAhead = differenceInCalendarDays(moment, Date.now());
	if (daysAhead === 0) return t("today");
	return daysAhead === 1 ? t("tomorrow") : `${formatWeekday(moment)} ${formatDay(moment)}`;
}

/** An appointment, as in "Tomorrow, 08:00". */
export const formatWhen = (moment: string): string => `${dayName(moment)}, ${formatTime(moment)}`;

/** An end names its day only when that isn't the day of its start. */
export const formatEnd = (from: string, to: string): string =>
	isSameDay(from, to) ? formatTime(to) : formatWhen(to);

export const formatSpan = (from: string, to: string): string =>
	`${formatWhen(from)} – ${formatEnd(from, to)}`;
