import { tzOffset } from "@date-fns/tz";
import { dayIn, decimalsProblem, inCurrency, type Org } from "@purser/contract";
import { getUnixTime } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";

import type { OrgContext } from "./context";
import { invalid } from "./refusal";

/** Intl is slow, and most calls ask for the day several times. A day starts on a whole second. */
const latestDayByZone = new Map<string, { second: number; day: string }>();

export function getToday({ org, now }: Pick<OrgContext, "org" | "now">): string {
	const second = getUnixTime(now);
	let latest = latestDayByZone.get(org.timeZone);
	if (latest?.second !== second) {
		latest = { second, day: dayIn(org.timeZone, now) };
		latestDayByZone.set(org.timeZone, latest);
	}
	return latest.day;
}

/** When the organisation's clocks show this time on this day. */
export function instantAt({ timeZone }: Pick<Org, "timeZone">, day: string, time = "00:00"): Date {
	// TZDate would settle a repeated hour by the server's own zone. This takes the later, as PostgreSQL does.
	const wall = Date.parse(`${day}T${time}Z`);
	const offsetAt = (ms: number) => tzOffset(timeZone, new Date(ms)) * 60_000;
	const [before, after] = [offsetAt(wall - millisecondsInDay), offsetAt(wall + millisecondsInDay)];
	return new Date(wall - (offsetAt(wall - after) === after ? after : before));
}

/** An amount with the currency's own decimals, ready to store. One that needs rounding is refused. */
export function exactAmount({ currency }: Org, amount: string, field = "amount"): string {
	const problem = decimalsProblem(amount, currency);
	if (problem) throw invalid({ [field]: problem });
	return inCurrency(amount, currency);
}
