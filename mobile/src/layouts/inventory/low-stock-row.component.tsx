import type { LowStockItem } from "@purser/contract";
import { t } from "i18next";
import { StyleSheet, View } from "react-native";

import { Chip, Row, RowFigure, Text, type Tone } from "../../components";
import { formatMoney } from "../../locales/format";
import { useMembership } from "../../store/session";
import { ItemPicture } from "../supplies/item-picture.component";

const urgentWithinDays = 7;

function coverOf({ stock, daysOfCover: days }: LowStockItem): { label: string; tone: Tone } {
	if (stock === 0) return { label: t("inventory:low.out"), tone: "refused" };
	if (days === null) return { label: t("inventory:low.unused"), tone: "neutral" };
	return {
		label: t("inventory:low.cover", { count: days }),
		tone: days <= urgentWithinDays ? "refused" : "waiting",
	};
}

export function LowStockRow({ item, onPress }: { item: LowStockItem; onPress: () => void }) {
	const { currency } = useMembership().org;
	const { stock, reorderLevel, suggestedQty, suggestedCost } = item;
	return (
		<Row
			leading={<ItemPicture item={item} />}
			title={item.name}
			subtitle={
				<View style={styles.details}>
					<Text variant="caption">{t("inventory:low.level", { stock, reorderLevel })}</Text>
					<Chip {...coverOf(item)} />
				</View>
			}
			trailing={
				<RowFigure
					value={t("inventory:low.order", { qty: suggestedQty })}
					note={suggestedCost === null ? undefined : formatMoney(suggestedCost, currency)}
				/>
			}
			onPress={onPress}
		/>
	);
}

const styles = StyleSheet.create({ details: { alignItems: "flex-start", gap: 4 } });
