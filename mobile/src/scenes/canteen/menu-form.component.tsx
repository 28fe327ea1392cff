import { daysAfter, maxCutOffDaysBefore, meals, type Menu, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, ChoiceField, DayField, Loaded, TimeField, useRecordForm } from "../../components";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import { blankDish, DishFields } from "../../layouts/canteen/dish-fields.component";
import { mealIcons } from "../../layouts/canteen/meal-row.component";
import { formatLongDay } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";
import { useOrgToday } from "../../store/use-org-today";

/** Without the totals, so that a reservation that arrives meanwhile doesn't disturb the form. */
const valuesOf = ({ date, meal, cutOff, cutOffDaysBefore, dishes }: Menu) => ({
	date,
	meal,
	cutOff,
	cutOffDaysBefore,
	dishes: dishes.map(({ id, name, price, note }) => ({ id, name, price, note })),
});

function MenuForm({ menu, date }: { menu?: Menu; date?: string }) {
	const { t } = useTranslation(["canteen", "common"]);
	const { timeZone } = useMembership().org;
	const today = useOrgToday();
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.createMenu, update: routes.updateMenu },
		{
			id: menu?.id,
			defaults: menu
				? valuesOf(menu)
				: {
						date: date ?? daysAfter(today, 1),
						meal: "lunch",
						cutOff: "10:00",
						cutOffDaysBefore: 0,
						dishes: [blankDish],
					},
			onDone: () => leaveWith(t(menu ? "form.saved" : "form.published")),
		},
	);

	return (
		<RecordFormScreen
			title={t(menu ? "form.edit" : "form.new")}
			form={form}
			submitLabel={t(menu ? "common:save" : "form.publish")}
			removal={
				menu && {
					route: routes.withdrawMenu,
					params: { id: menu.id },
					title: t("form.withdrawTitle", {
						meal: t(`meals.${menu.meal}`),
						day: formatLongDay(menu.date),
					}),
					text: t("form.withdrawText"),
					submitLabel: t("form.withdraw"),
					doneText: t("form.withdrawn"),
				}
			}
		>
			<Card>
				<DayField form={form} name="date" label={t("common:date")} min={today} />
				<ChoiceField
					form={form}
					name="meal"
					label={t("form.meal")}
					choices={meals.map((value) => ({
						value,
						icon: mealIcons[value],
						label: t(`meals.${value}`),
					}))}
				/>
				<ChoiceField
					form={form}
					name="cutOffDaysBefore"
					label={t("form.cutOffDay")}
					choices={Array.from({ length: maxCutOffDaysBefore + 1 }, (_, count) => ({
						value: count,
						label: count === 0 ? t("form.sameDay") : t("form.daysBefore", { count }),
					}))}
				/>
				<TimeField
					form={form}
					name="cutOff"
					label={t("form.cutOff")}
					hint={t("form.cutOffHint", { timeZone })}
				/>
			</Card>
			<DishFields form={form} published={menu?.dishes ?? []} />
		</RecordFormScreen>
	);
}

export function NewMenuScene({ route }: SceneProps<"NewMenu">) {
	return <MenuForm date={route.params?.date} />;
}

export function EditMenuScene({ route: { params } }: SceneProps<"EditMenu">) {
	const { t } = useTranslation("canteen");
	return (
		<Loaded query={useRecord(routes.getMenu, { params })} title={t("form.edit")}>
			{(menu) => <MenuForm menu={menu} />}
		</Loaded>
	);
}
