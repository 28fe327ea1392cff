import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isThisYear } from "date-fns/isThisYear";
import { t } from "i18next";

type Moment = string | number | Date;

// No locale is named, so each of these follows the phone's own.
const numbers = new Intl.NumberFormat();
const times = new Intl.DateTimeFormat(undefined, { hour: "2-digit", minute: "2-digit" });
const days = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });
const daysWithYear = new Intl.DateTimeFormat(undefined, {
	day: "numeric",
	month: "short",
	year: "numeric",
});

export const formatNumber = (value: number): string => numbers.format(value);

export const formatTime = (moment: Moment): string => times.format(new Date(moment));

export const formatDay = (moment: Moment): string =>
	(isThisYear(moment) ? days : daysWithYear).format(new Date(moment));

/** The time alone for today, and with its day otherwise. */
export const formatMoment = (moment: Moment): string =>
	differenceInCalendarDays(moment, Date.now()) === 0
		? formatTime(moment)
		: `${formatDay(moment)}, ${formatTime(moment)}`;

/** How long it has been, as in "2 hours". */
export function formatElapsed(since: Moment): string {
	const minutes = Math.max(1, differenceInMinutes(Date.now(), since));
	if (minutes < 60) return t("minutes", { count: minutes });
	const hours = Math.floor(minutes / 60);
	return hours < 24 ? t("hours", { count: hours }) : t("days", { count: Math.floor(hours / 24) });
}

/** "2 hours ago" within a week, and the day after that. */
export function formatAgo(moment: Moment): string {
	if (differenceInMinutes(Date.now(), moment) < 1) return t("justNow");
	return differenceInCalendarDays(Date.now(), moment) < 7
		? t("ago", { elapsed: formatElapsed(moment) })
		: formatDay(moment);
}

/** The parts of a summary line, without those that are missing. */
export const joinParts = (...parts: (string | false | null | undefined)[]): string =>
	parts.filter(Boolean).join(" · ");

export const firstNameOf = (name: string): string => name.replace(/\s.*/, "");
