import { z } from "zod";

/** A day of the calendar, as in 2027-01-07. Days sort and compare as text. */
export const day = z.iso.date("Pick a date.");
export const month = z
	.string()
	.regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, "Pick a month.")
	.meta({ examples: ["2027-01"] });
export const timeOfDay = z
	.string()
	.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Pick a time.")
	.meta({ examples: ["07:30"] });

const msPerDay = 24 * 60 * 60 * 1000;
const dayFormats: Record<string, Intl.DateTimeFormat> = {};

/** Which day it is in a time zone at an instant. */
export function dayIn(timeZone: string, moment: Date | string | number): string {
	dayFormats[timeZone] ??= new Intl.DateTimeFormat("en-US", {
		timeZone,
		year: "numeric",
		month: "2-digit",
		day: "2-digit",
	});
	return dayFormats[timeZone].format(new Date(moment)).replace(/(\d+)\/(\d+)\/(\d+)/, "$3-$1-$2");
}

export const daysAfter = (start: string, count: number): string =>
	new Date(Date.parse(start) + count * msPerDay).toISOString().slice(0, 10);

export function monthsAfter(start: string, count: number): string {
	const first = new Date(`${start}-01`);
	first.setUTCMonth(first.getUTCMonth() + count);
	return first.toISOString().slice(0, 7);
}

export const monthOf = (someDay: string): string => someDay.slice(0, 7);

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (someDay: string): number => new Date(someDay).getUTCDay() || 7;
