import { expenseTypes, routes, type TripExpense } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, ChoiceField, Loaded, MoneyField, TextField, useRecordForm } from "../../components";
import { PhotoField } from "../../components/photos";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import { expenseIcons } from "../../layouts/trips/expense-list.component";
import { formatMoney } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function ExpenseForm({ tripId, expense }: { tripId: string; expense?: TripExpense }) {
	const { t } = useTranslation(["trips", "common"]);
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.createTripExpense, update: routes.updateTripExpense },
		{
			id: expense?.id,
			params: { id: tripId },
			defaults: expense ?? { type: "toll", amount: "", note: "", receiptId: null },
			onDone: () => leaveWith(t("expense.saved")),
		},
	);

	return (
		<RecordFormScreen
			title={t(expense ? "expense.edit" : "expense.add")}
			form={form}
			submitLabel={t("common:save")}
			removal={
				expense && {
					route: routes.deleteTripExpense,
					params: { id: tripId, expenseId: expense.id },
					title: t("expense.deleteTitle", {
						type: t(`expense.types.${expense.type}`),
						amount: formatMoney(expense.amount, expense.currency),
					}),
					text: t("expense.deleteText"),
					submitLabel: t("expense.delete"),
					doneText: t("expense.deleted"),
				}
			}
		>
			<Card>
				<ChoiceField
					form={form}
					name="type"
					label={t("expense.type")}
					choices={expenseTypes.map((value) => ({
						value,
						icon: expenseIcons[value],
						label: t(`expense.types.${value}`),
					}))}
				/>
				<MoneyField form={form} name="amount" label={t("expense.amount")} />
				<TextField form={form} name="note" label={t("expense.note")} />
				<PhotoField form={form} name="receiptId" label={t("expense.receipt")} />
			</Card>
		</RecordFormScreen>
	);
}

export function NewExpenseScene({ route }: SceneProps<"NewTripExpense">) {
	return <ExpenseForm tripId={route.params.id} />;
}

export function EditExpenseScene({ route: { params } }: SceneProps<"EditTripExpense">) {
	const { t } = useTranslation("trips");
	return (
		<Loaded query={useRecord(routes.getTripExpense, { params })} title={t("expense.edit")}>
			{(expense) => <ExpenseForm tripId={params.id} expense={expense} />}
		</Loaded>
	);
}
