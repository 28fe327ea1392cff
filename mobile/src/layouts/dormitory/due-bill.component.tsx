import { type FeeBill, routes } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, radius, touchTarget } from "../../app/app-theme";
import { Button, RowCard, Sheet, Text, Touchable } from "../../components";
import { PayButton, useMoney } from "../../components/payment";
import { formatDay } from "../../locales/format";
import { billName, BillRow } from "./bill-row.component";

/** One of the resident's own unpaid bills. Pay asks once more, in a sheet that names the amount. */
export function DueBill({ bill }: { bill: FeeBill }) {
	const { t } = useTranslation(["dormitory", "common"]);
	const styles = useStyleSheet(themedStyles);
	const money = useMoney();
	const [paying, setPaying] = useState(false);
	const name = billName(bill);
	const isOverdue = bill.status === "overdue";

	return (
		<>
			<RowCard>
				<BillRow bill={bill} />
				<View style={styles.foot}>
					<Text variant="caption" color={isOverdue ? "refused" : "hint"}>
						{t(isOverdue ? "bill.wasDue" : "bill.isDue", { day: formatDay(bill.dueOn) })}
					</Text>
					<Touchable
						aria-label={t("bill.payNamed", { name })}
						style={styles.pay}
						onPress={() => setPaying(true)}
					>
						<Text variant="strong" color="onPrimary">
							{t("bill.pay")}
						</Text>
					</Touchable>
				</View>
			</RowCard>
			{paying && (
				<Sheet title={name} onClose={() => setPaying(false)}>
					<Text variant="title" centred>
						{money(bill.amount)}
					</Text>
					<PayButton
						route={routes.payFee}
						params={{ id: bill.id }}
						amount={bill.amount}
						onPaid={() => setPaying(false)}
					/>
					<Button look="ghost" label={t("common:back")} onPress={() => setPaying(false)} />
				</Sheet>
			)}
		</>
	);
}

const themedStyles = StyleService.create({
	foot: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 12,
		paddingVertical: 8,
	},
	pay: {
		minHeight: touchTarget,
		justifyContent: "center",
		paddingHorizontal: 28,
		borderRadius: radius.pill,
		backgroundColor: color.primary,
	},
});
