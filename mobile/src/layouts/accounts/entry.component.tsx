import { type AccountEntry, Big } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, Divider, Row, Sheet, Text } from "../../components";
import { useMoney } from "../../components/payment";
import { formatDay, formatTime, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import { Facts } from "./facts.component";
import { payableIcons } from "./payable-icons";

const kindIcons = {
	topUp: "cash-plus",
	payment: "cash",
	refund: "cash-refund",
	payout: "cash-minus",
} as const;

function useEntryLook({ kind, paidFor, payrollReference, amount }: AccountEntry) {
	const { t } = useTranslation("accounts");
	const money = useMoney();
	const bought = kind === "payment" ? paidFor : null;
	const isCredit = new Big(amount).gt(0);
	return {
		icon: bought ? payableIcons[bought] : kindIcons[kind],
		title: bought ? t(`paidFor.${bought}`) : t(`kind.${payrollReference ? "payroll" : kind}`),
		amount: isCredit ? `+${money(amount)}` : money(amount),
		color: isCredit ? "done" : "text",
	} as const;
}

export function EntryRow({ entry, onPress }: { entry: AccountEntry; onPress: () => void }) {
	const { icon, title, amount, color } = useEntryLook(entry);
	return (
		<Row
			icon={icon}
			title={title}
			subtitle={joinParts(entry.reference, formatDay(entry.at))}
			trailing={
				<Text variant="strong" color={color}>
					{amount}
				</Text>
			}
			onPress={onPress}
		/>
	);
}

interface EntrySheetProps {
	entry: AccountEntry;
	/** Given for those who may refund. */
	onRefund?: (payment: AccountEntry) => void;
	onClose: () => void;
}

export function EntrySheet({ entry, onRefund, onClose }: EntrySheetProps) {
	const { t } = useTranslation(["accounts", "common"]);
	const money = useMoney();
	const open = useOpen();
	const { title, amount, color } = useEntryLook(entry);
	const { subjectId: id, refundable } = entry;
	const isRepair = entry.paidFor === "repair";
	const refunded = refundable && new Big(entry.amount).neg().minus(refundable);

	const buttons = id && (
		<ButtonRow>
			<Button
				look="outline"
				label={t(isRepair ? "entry.viewRepair" : "entry.viewBill")}
				onPress={() => {
					onClose();
					open([isRepair ? "Request" : "FeeBill", { id }]);
				}}
			/>
			{onRefund && new Big(refundable ?? 0).gt(0) && (
				<Button
					label={t("refund.action")}
					needsServer
					onPress={() => {
						onClose();
						onRefund(entry);
					}}
				/>
			)}
		</ButtonRow>
	);

	return (
		<Sheet title={title} footer={buttons} onClose={onClose}>
			<Text variant="title" color={color} centred>
				{amount}
			</Text>
			{!!entry.note && (
				<Text color="hint" centred>
					{entry.note}
				</Text>
			)}
			<Divider />
			<Facts
				facts={[
					[t("entry.reference"), entry.reference],
					[t("entry.payrollReference"), entry.payrollReference],
					[t("common:date"), `${formatDay(entry.at)}, ${formatTime(entry.at)}`],
					[t("entry.recordedBy"), entry.recordedByName],
					[t("entry.refunded"), refunded && refunded.gt(0) && money(refunded.toFixed())],
					[t("entry.balanceAfter"), money(entry.balanceAfter)],
				]}
			/>
		</Sheet>
	);
}
