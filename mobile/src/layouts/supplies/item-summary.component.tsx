import { isLow, type SupplyItem } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, Chip, Divider, Figures, Row, Text } from "../../components";
import { PhotoStrip } from "../../components/photos";
import { formatMoney, formatNumber, joinParts } from "../../locales/format";
import { useMembership } from "../../store/session";
import { ItemPicture } from "./item-picture.component";

interface ItemFiguresProps {
	item: SupplyItem;
	/** Stands beside the stock and what awaits pickup. */
	third: { label: string; value: number | null };
}

export function ItemFigures({ item, third }: ItemFiguresProps) {
	const { t } = useTranslation("supplies");
	const { shelf } = item;
	const figures = [
		{ label: t("item.stock"), value: item.stock },
		{ label: t("item.awaitingPickup"), value: item.awaitingPickup },
		third,
	];
	return (
		<>
			<Row
				flush
				leading={<ItemPicture item={item} />}
				title={item.name}
				subtitle={joinParts(
					item.code,
					t(`category.${item.category}`),
					shelf && t("onShelf", { shelf }),
				)}
				trailing={isLow(item) && !item.archived && <Chip label={t("low")} tone="waiting" />}
			/>
			<Figures
				figures={figures.flatMap(({ label, value }) =>
					value === null ? [] : { label, value: formatNumber(value) },
				)}
			/>
		</>
	);
}

export function ItemSummary({ item }: { item: SupplyItem }) {
	const { t } = useTranslation("supplies");
	const { currency } = useMembership().org;
	const { unit, unitCost, barcode, description, photoId } = item;
	return (
		<Card>
			<ItemFigures
				item={item}
				third={{ label: t("item.reorderLevel"), value: item.reorderLevel }}
			/>
			<Divider />
			{!!description && <Text selectable>{description}</Text>}
			{!!photoId && <PhotoStrip ids={[photoId]} />}
			<Text variant="caption" selectable>
				{joinParts(
					unitCost
						? t("item.costPer", { amount: formatMoney(unitCost, currency), unit })
						: t("item.countedBy", { unit }),
					barcode && t("item.withBarcode", { barcode }),
				)}
			</Text>
		</Card>
	);
}
