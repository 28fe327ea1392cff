import type { Menu } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { IconButton, Row, RowCard, RowFigure } from "../../components";
import { formatLongDay, formatNumber } from "../../locales/format";
import { MealRow } from "./meal-row.component";

/** A meal as the kitchen sees it. Without `onEdit`, it has been served. */
export function TotalsCard({ menu, onEdit }: { menu: Menu; onEdit?: () => void }) {
	const { t } = useTranslation("canteen");
	const editLabel = t("kitchen.edit", {
		meal: t(`meals.${menu.meal}`),
		day: formatLongDay(menu.date),
	});
	return (
		<RowCard>
			<MealRow
				menu={menu}
				control={
					onEdit && (
						<IconButton icon="pencil-outline" color="primary" label={editLabel} onPress={onEdit} />
					)
				}
			/>
			{menu.dishes.map(({ id, name, note, total }) => (
				<Row
					key={id}
					title={name}
					subtitle={note}
					trailing={
						<RowFigure
							value={formatNumber(total ?? 0)}
							note={t("kitchen.portions", { count: total ?? 0 })}
						/>
					}
				/>
			))}
		</RowCard>
	);
}
