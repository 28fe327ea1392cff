import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	Icon,
	MenuSheet,
	Pending,
	Row,
	RowCard,
	Screen,
	ScrollScreen,
	Section,
} from "../../components";
import { CopyDaySheet } from "../../layouts/canteen/copy-day-sheet.component";
import { TotalsCard } from "../../layouts/canteen/totals-card.component";
import { useMenuWeek } from "../../layouts/canteen/use-menu-week";
import { WeekStepper } from "../../layouts/canteen/week-stepper.component";
import { formatLongDay } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";

export function KitchenScene({ navigation }: SceneProps<"Kitchen">) {
	const { t } = useTranslation("canteen");
	const { list, days, stepper } = useMenuWeek();
	const [sheet, setSheet] = useState<{ name: "add" | "copy"; date: string }>();
	const closeSheet = () => setSheet(undefined);
	const frame = { title: t("kitchen.title"), query: list, top: <WeekStepper {...stepper} /> };

	if (!list.data) {
		return (
			<Screen {...frame}>
				<Pending query={list} />
			</Screen>
		);
	}

	const firstGap = days.find(({ past, menus }) => !past && menus.length === 0)?.date;
	const write = (date?: string) => navigation.navigate("NewMenu", { date });
	const copyTo = (date = "") => ({
		icon: "content-copy" as const,
		label: t("copy.title"),
		onPress: () => setSheet({ name: "copy", date }),
	});

	return (
		<ScrollScreen
			{...frame}
			headerButtons={[copyTo(firstGap)]}
			footer={
				<Button icon="plus" label={t("form.create")} needsServer onPress={() => write(firstGap)} />
			}
		>
			{days.map(({ date, title, past, menus }) => (
				<Section key={date} title={title}>
					{menus.map((menu) => (
						<TotalsCard
							key={menu.id}
							menu={menu}
							onEdit={past ? undefined : () => navigation.navigate("EditMenu", { id: menu.id })}
						/>
					))}
					{menus.length === 0 && (
						<RowCard>
							{past ? (
								<Row title={t("kitchen.nothingYet")} />
							) : (
								<Row
									title={t("kitchen.addMenu")}
									trailing={<Icon name="plus" />}
									onPress={() => setSheet({ name: "add", date })}
								/>
							)}
						</RowCard>
					)}
				</Section>
			))}
			{sheet?.name === "add" && (
				<MenuSheet
					title={formatLongDay(sheet.date)}
					items={[
						{ icon: "pencil-outline", label: t("kitchen.write"), onPress: () => write(sheet.date) },
						copyTo(sheet.date),
					]}
					onClose={closeSheet}
				/>
			)}
			{sheet?.name === "copy" && <CopyDaySheet to={sheet.date} onClose={closeSheet} />}
		</ScrollScreen>
	);
}
