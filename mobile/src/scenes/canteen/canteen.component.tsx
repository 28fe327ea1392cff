import { actsAs, kitchenRoles } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { EmptyState, Pending, Screen, ScrollScreen, Section, Text } from "../../components";
import { MenuCard } from "../../layouts/canteen/menu-card.component";
import { useMenuWeek } from "../../layouts/canteen/use-menu-week";
import { WeekStepper } from "../../layouts/canteen/week-stepper.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

export function CanteenScene({ navigation }: SceneProps<"Canteen">) {
	const { t } = useTranslation("canteen");
	const cooks = actsAs(useMembership().member, ...kitchenRoles);
	const { list, days, stepper } = useMenuWeek();
	const frame = { title: t("title"), query: list, top: <WeekStepper {...stepper} /> };

	if (!list.data?.length) {
		return (
			<Screen {...frame}>
				{list.data ? (
					<EmptyState
						icon="silverware-fork-knife"
						title={t("empty")}
						text={t(cooks ? "emptyHintForKitchen" : "emptyHint")}
						buttons={[
							cooks && { label: t("form.create"), onPress: () => navigation.navigate("NewMenu") },
						]}
					/>
				) : (
					<Pending query={list} />
				)}
			</Screen>
		);
	}
	return (
		<ScrollScreen {...frame}>
			{days
				.filter(({ menus }) => menus.length > 0)
				.map(({ date, title, menus }) => (
					<Section key={date} title={title}>
						{menus.map((menu) => (
							<MenuCard key={menu.id} menu={menu} reloadMenus={list.reload} />
						))}
					</Section>
				))}
			<Text variant="caption" centred>
				{t("howItWorks")}
			</Text>
		</ScrollScreen>
	);
}
