import { TZDate } from "@date-fns/tz";
import { dayIn, decimalsProblem, inCurrency, type Org } from "@purser/contract";

import type { OrgContext } from "./context";
import { invalid } from "./refusal";

export const todayIn = ({ org, now }: Pick<OrgContext, "org" | "now">): string =>
	dayIn(org.timeZone, now);

/** When the organisation's clocks show this time on this day. */
export function instantAt({ timeZone }: Pick<Org, "timeZone">, day: string, time = "00:00"): Date {
	const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`
		.split(/\D/)
		.map(Number);
	return new Date(new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime());
}

/** An amount with the currency's own decimals, ready to store. One that needs rounding is refused. */
export function exactAmount({ currency }: Org, amount: string, field = "amount"): string {
	const problem = decimalsProblem(amount, currency);
	if (problem) throw invalid({ [field]: problem });
	return inCurrency(amount, currency);
}
