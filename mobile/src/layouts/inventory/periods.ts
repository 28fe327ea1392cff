import { monthsAfter } from "@purser/contract";
import { t } from "i18next";

import { formatMonth } from "../../locales/format";

export interface Period {
	from: string;
	to: string;
}

const shortMonths = new Intl.DateTimeFormat(undefined, { month: "short" });
export const shortMonth = (month: string): string => shortMonths.format(new Date(`${month}-15`));

export const isSamePeriod = (one: Period, other: Period): boolean =>
	one.from === other.from && one.to === other.to;

export function usualPeriods(thisMonth: string): (Period & { label: string })[] {
	const lastMonth = monthsAfter(thisMonth, -1);
	const lastYear = Number(thisMonth.slice(0, 4)) - 1;
	return [
		{ label: t("inventory:period.thisMonth"), from: thisMonth, to: thisMonth },
		{ label: t("inventory:period.lastMonth"), from: lastMonth, to: lastMonth },
		...[6, 12].map((months) => ({
			label: t("inventory:period.lastMonths", { months }),
			from: monthsAfter(thisMonth, 1 - months),
			to: thisMonth,
		})),
		{ label: t("inventory:period.lastYear"), from: `${lastYear}-01`, to: `${lastYear}-12` },
	];
}

export function nameOfPeriod(period: Period, thisMonth: string): string {
	const usual = usualPeriods(thisMonth).find((candidate) => isSamePeriod(candidate, period));
	if (usual) return usual.label;
	if (period.from === period.to) return formatMonth(period.from);
	const withYear = (month: string) => `${shortMonth(month)} ${month.slice(0, 4)}`;
	return t("inventory:period.range", { from: withYear(period.from), to: withYear(period.to) });
}
