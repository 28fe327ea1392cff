import { daysAfter, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatLongDay, joinParts } from "../../locales/format";
import { useList } from "../../store/queries";
import { useOrgToday } from "../../store/use-org-today";

const daysPerWeek = 7;

/** Seven days with their menus, starting today until the person steps to another week. */
export function useMenuWeek() {
	const { t } = useTranslation();
	const today = useOrgToday();
	const [weeksAhead, setWeeksAhead] = useState(0);
	const from = daysAfter(today, weeksAhead * daysPerWeek);
	const to = daysAfter(from, daysPerWeek - 1);
	const list = useList(routes.listMenus, { query: { from, to } });

	const nearNames = { [today]: t("today"), [daysAfter(today, 1)]: t("tomorrow") };
	const days = Array.from({ length: daysPerWeek }, (_, index) => daysAfter(from, index)).map(
		(date) => ({
			date,
			title: joinParts(nearNames[date], formatLongDay(date)),
			past: date < today,
			menus: list.data?.filter((menu) => menu.date === date) ?? [],
		}),
	);
	return {
		list,
		days,
		stepper: { from, to, onStep: (weeks: number) => setWeeksAhead(weeksAhead + weeks) },
	};
}
