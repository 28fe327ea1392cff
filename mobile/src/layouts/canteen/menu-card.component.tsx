import type { Menu } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Chip, Row, RowCard } from "../../components";
import { useMoney } from "../../components/payment";
import { joinParts } from "../../locales/format";
import { MealRow } from "./meal-row.component";
import { ReserveToggle } from "./reserve-toggle.component";

interface MenuCardProps {
	menu: Menu;
	reloadMenus: () => Promise<unknown>;
}

/** A meal as a diner sees it. */
export function MenuCard({ menu, reloadMenus }: MenuCardProps) {
	const { t } = useTranslation("canteen");
	const money = useMoney();
	return (
		<RowCard>
			<MealRow menu={menu} trailing={!menu.open && <Chip label={t("closed")} />} />
			{menu.dishes.map((dish) => (
				<Row
					key={dish.id}
					title={dish.name}
					subtitle={joinParts(Number(dish.price) > 0 ? money(dish.price) : t("free"), dish.note)}
					trailing={
						menu.open ? (
							<ReserveToggle dish={dish} reloadMenus={reloadMenus} />
						) : (
							dish.reserved && <Chip tone="done" label={t("reserved")} />
						)
					}
				/>
			))}
		</RowCard>
	);
}
