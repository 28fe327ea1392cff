import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isThisYear } from "date-fns/isThisYear";
import { lightFormat } from "date-fns/lightFormat";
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

const longDays = new Intl.DateTimeFormat(undefined, {
	weekday: "long",
	day: "numeric",
	month: "long",
});
const weekdays = new Intl.DateTimeFormat(undefined, { weekday: "short" });
const months = new Intl.DateTimeFormat(undefined, { month: "long", year: "numeric" });
const wholeHours = new Intl.DateTimeFormat(undefined, { hour: "numeric" });
const currencies: Record<string, Intl.NumberFormat> = {};

/** A bare day such as 2027-01-07 is that day wherever the phone is, and not midnight in UTC. */
const asDate = (moment: Moment) =>
	new Date(typeof moment === "string" && moment.length === 10 ? `${moment}T12:00` : moment);

/** The day and the time on the phone's own clock, as the API spells them. */
export const localDay = (moment: Moment): string => lightFormat(moment, "yyyy-MM-dd");
export const localTime = (moment: Moment): string => lightFormat(moment, "HH:mm");

export const formatMoney = (amount: string, currency: string): string =>
	(currencies[currency] ??= new Intl.NumberFormat(undefined, {
		style: "currency",
		currency,
	})).format(Number(amount));

export const formatLongDay = (moment: Moment): string => longDays.format(asDate(moment));
export const formatWeekday = (moment: Moment): string => weekdays.format(asDate(moment));
export const formatMonth = (month: string): string => months.format(asDate(`${month}-01`));
export const formatTimeOfDay = (time: string): string => formatTime(`2000-01-01T${time}`);
export const formatHour = (hour: string): string =>
	wholeHours.format(new Date(`2000-01-01T${hour}:00`));

export const formatNumber = (value: number): string => numbers.format(value);

export const formatTime = (moment: Moment): string => times.format(new Date(moment));

export const formatDay = (moment: Moment): string =>
	(isThisYear(asDate(moment)) ? days : daysWithYear).format(asDate(moment));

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
