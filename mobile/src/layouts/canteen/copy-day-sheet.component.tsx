import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { DayField, FormSheet, RecordField, showDone, useRouteForm } from "../../components";
import { formatLongDay } from "../../locales/format";
import { useOrgToday } from "../../store/use-org-today";

const dishesNamed = 3;

export function CopyDaySheet({ to, onClose }: { to: string; onClose: () => void }) {
	const { t } = useTranslation("canteen", { keyPrefix: "copy" });
	const form = useRouteForm(routes.copyMenus, {
		defaults: { from: "", to },
		onDone({ items: [menu] }) {
			onClose();
			if (menu) showDone(t("done", { day: formatLongDay(menu.date) }));
		},
	});

	function summarise(dishNames: string[]) {
		const names = dishNames.slice(0, dishesNamed).join(", ");
		const count = dishNames.length - dishesNamed;
		return count > 0 ? t("andMore", { names, count }) : names;
	}

	return (
		<FormSheet
			title={t("title")}
			text={t("text")}
			form={form}
			submitLabel={t("submit")}
			onClose={onClose}
		>
			<RecordField
				form={form}
				name="from"
				label={t("from")}
				source={{
					route: routes.listMenuDays,
					describe: ({ id, dishNames }) => ({
						title: formatLongDay(id),
						subtitle: summarise(dishNames),
					}),
					empty: { icon: "content-copy", title: t("empty"), text: t("emptyHint") },
				}}
			/>
			<DayField form={form} name="to" label={t("to")} min={useOrgToday()} />
		</FormSheet>
	);
}
