import type { FeeBill } from "@purser/contract";
import i18next from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, Row, Text, type Tone } from "../../components";
import { useMoney } from "../../components/payment";
import { formatMonth, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { payableIcons } from "../accounts/payable-icons";

const statusTones: Record<FeeBill["status"], Tone> = {
	unpaid: "waiting",
	overdue: "refused",
	paid: "done",
	voided: "neutral",
};

export const isOutstanding = ({ status }: FeeBill) => status === "unpaid" || status === "overdue";

export const billName = ({ kind, period }: FeeBill): string =>
	i18next.t("dormitory:bill.name", {
		fee: i18next.t(`accounts:paidFor.${kind}`),
		month: formatMonth(period),
	});

export function BillStatus({ bill: { status } }: { bill: FeeBill }) {
	const { t } = useTranslation("dormitory");
	return <Chip tone={statusTones[status]} label={t(`status.${status}`)} />;
}

/** Among everyone's bills a row is `named` after its resident, and among one's own after its fee. */
export function BillRow({ bill, named }: { bill: FeeBill; named?: boolean }) {
	const { t } = useTranslation(["dormitory", "accounts"]);
	const money = useMoney();
	const open = useOpen();
	const fee = t(`accounts:paidFor.${bill.kind}`);
	const month = formatMonth(bill.period);
	return (
		<Row
			icon={payableIcons[bill.kind]}
			title={named ? bill.memberName : fee}
			subtitle={named ? `${joinParts(fee, bill.roomNumber)}\n${month}` : month}
			trailing={
				<View style={styles.figure}>
					<Text variant="strong">{money(bill.amount)}</Text>
					<BillStatus bill={bill} />
				</View>
			}
			onPress={() => open(["FeeBill", { id: bill.id }])}
		/>
	);
}

const styles = StyleSheet.create({ figure: { maxWidth: "45%", alignItems: "flex-end", gap: 2 } });
