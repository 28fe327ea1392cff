import { daysAfter, type Meal, type Menu } from "@purser/contract";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../app/app-icons-pack";
import { Row } from "../../components";
import { formatTimeOfDay, formatWeekday } from "../../locales/format";

export const mealIcons: Record<Meal, IconName> = {
	breakfast: "coffee-outline",
	lunch: "silverware-fork-knife",
	dinner: "pot-steam-outline",
};

type MealRowProps = Pick<ComponentProps<typeof Row>, "trailing" | "control"> & { menu: Menu };

/** The head of a menu's card: its meal and cut-off. */
export function MealRow({ menu, ...row }: MealRowProps) {
	const { t } = useTranslation("canteen");
	const { date, meal, cutOff, cutOffDaysBefore, open } = menu;
	const weekday =
		cutOffDaysBefore > 0 ? `${formatWeekday(daysAfter(date, -cutOffDaysBefore))} ` : "";
	return (
		<Row
			{...row}
			icon={mealIcons[meal]}
			title={t(`meals.${meal}`)}
			subtitle={t(open ? "openUntil" : "closedAt", { time: weekday + formatTimeOfDay(cutOff) })}
		/>
	);
}
