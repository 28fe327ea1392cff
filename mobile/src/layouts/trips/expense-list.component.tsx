import type { ExpenseType, TripExpense, VoucherSummary } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../../app/app-icons-pack";
import { Row, RowCard, RowFigure, Section } from "../../components";
import { PhotoViewer, Thumbnail } from "../../components/photos";
import { formatMoney, joinParts } from "../../locales/format";
import { useMembership } from "../../store/session";
import { allowanceSum } from "./trip-texts";

export const expenseIcons: Record<ExpenseType, IconName> = {
	toll: "boom-gate-outline",
	fuel: "gas-station-outline",
	parking: "parking",
	other: "receipt-text-outline",
};

interface ExpenseListProps {
	expenses: readonly TripExpense[];
	total: string;
	voucher: VoucherSummary | null;
	/** Without it the list is read-only, and a tap shows the receipt. */
	onEdit?: (expense: TripExpense) => void;
}

export function ExpenseList({ expenses, total, voucher, onEdit }: ExpenseListProps) {
	const { t } = useTranslation("trips");
	const { currency } = useMembership().org;
	const [shownReceipt, setShownReceipt] = useState<string>();
	const figure = (amount: string) => <RowFigure value={formatMoney(amount, currency)} />;

	function tapOn(expense: TripExpense) {
		const { receiptId } = expense;
		if (onEdit) return () => onEdit(expense);
		return receiptId ? () => setShownReceipt(receiptId) : undefined;
	}

	return (
		<Section title={t("expense.list")}>
			<RowCard>
				{expenses.map((expense) => (
					<Row
						key={expense.id}
						icon={expense.receiptId ? undefined : expenseIcons[expense.type]}
						leading={!!expense.receiptId && <Thumbnail id={expense.receiptId} />}
						title={t(`expense.types.${expense.type}`)}
						subtitle={joinParts(expense.note, expense.receiptId && t("expense.withReceipt"))}
						trailing={figure(expense.amount)}
						onPress={tapOn(expense)}
					/>
				))}
				{expenses.length > 0 ? (
					<Row title={t("expense.total")} trailing={figure(total)} />
				) : (
					<Row
						icon={expenseIcons.other}
						title={t("expense.none")}
						subtitle={onEdit && t("expense.noneHint")}
					/>
				)}
			</RowCard>
			{!!voucher?.allowance && !!voucher.ratePerKm && (
				<RowCard>
					<Row
						title={t("voucher.allowance")}
						subtitle={allowanceSum(voucher.trip.distanceKm, voucher.ratePerKm, currency)}
						trailing={figure(voucher.allowance)}
					/>
				</RowCard>
			)}
			{!!shownReceipt && (
				<PhotoViewer ids={[shownReceipt]} onClose={() => setShownReceipt(undefined)} />
			)}
		</Section>
	);
}
