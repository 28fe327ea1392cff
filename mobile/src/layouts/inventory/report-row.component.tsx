import type { SupplyUse, SupplyUseRow } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Row, RowFigure } from "../../components";
import { formatMoney, joinParts } from "../../locales/format";
import { useMembership } from "../../store/session";

interface ReportRowProps {
	row: SupplyUseRow;
	/** With it, a bar shows this row beside the largest. */
	largest: SupplyUse | undefined;
	onPress: (() => void) | undefined;
}

/** By cost, or by quantity in a storeroom that keeps no prices. */
function shareOf(row: SupplyUse, largest: SupplyUse) {
	const share =
		Number(largest.cost) > 0
			? Number(row.cost) / Number(largest.cost)
			: row.qty / Math.max(1, largest.qty);
	return Math.min(1, Math.max(0, share));
}

export function ReportRow({ row, largest, onPress }: ReportRowProps) {
	const { t } = useTranslation("inventory");
	const styles = useStyleSheet(themedStyles);
	const { currency } = useMembership().org;
	const { name, code, unit, qty, cost, unpricedQty } = row;
	const partlyPriced = cost !== null && unpricedQty !== 0;
	return (
		<View>
			<Row
				title={name ?? t("reports.noDepartment")}
				subtitle={joinParts(
					unit ? t("reports.ofUnit", { qty, unit }) : t("reports.units", { count: qty }),
					code,
				)}
				trailing={
					<RowFigure
						value={cost === null ? t("reports.unpriced") : formatMoney(cost, currency)}
						note={partlyPriced ? t("reports.andUnpriced", { qty: unpricedQty }) : undefined}
					/>
				}
				onPress={onPress}
			/>
			{largest && (
				<View style={styles.track}>
					<View style={[styles.bar, { width: `${shareOf(row, largest) * 100}%` }]} />
				</View>
			)}
		</View>
	);
}

const themedStyles = StyleService.create({
	track: {
		marginTop: -4,
		marginBottom: 14,
		borderRadius: radius.pill,
		backgroundColor: color.muted,
	},
	bar: { height: 6, borderRadius: radius.pill, backgroundColor: color.primary },
});
