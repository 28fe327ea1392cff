import { daysAfter } from "@purser/contract";
import { isSameDay } from "date-fns/isSameDay";
import { t } from "i18next";

import { formatDay, formatTime, formatWeekday, localDay } from "./format";

/** "Today", "Tomorrow" or "Tue 12 Jan". `date` and `today` are yyyy-MM-dd in one time zone. */
export function formatRelativeDay(date: string, today: string): string {
	if (date === today) return t("today");
	if (date === daysAfter(today, 1)) return t("tomorrow");
	return `${formatWeekday(date)} ${formatDay(date)}`;
}

/** An instant in the phone's time zone, as in "Tomorrow, 08:00". */
export const formatWhen = (instant: string): string =>
	`${formatRelativeDay(localDay(instant), localDay(Date.now()))}, ${formatTime(instant)}`;

/** An end names its day only when that isn't the day of its start. */
export const formatEnd = (from: string, to: string): string =>
	isSameDay(from, to) ? formatTime(to) : formatWhen(to);

export const formatSpan = (from: string, to: string): string =>
	`${formatWhen(from)} – ${formatEnd(from, to)}`;
