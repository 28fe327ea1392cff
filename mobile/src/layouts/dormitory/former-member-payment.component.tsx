import { type FeeBill, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, FormSheet, showDone, useRouteForm } from "../../components";
import { useMoney } from "../../components/payment";

function PaymentSheet({ bill, onClose }: { bill: FeeBill; onClose: () => void }) {
	const { t } = useTranslation(["dormitory", "accounts"]);
	const money = useMoney();
	// Fixed when the sheet opens, so that the server refuses the payment if the bill is then corrected.
	const [amount] = useState(bill.amount);
	const form = useRouteForm(routes.payFee, {
		params: { id: bill.id },
		defaults: { amount },
		onDone() {
			onClose();
			showDone(t("accounts:pay.done", { amount: money(amount) }));
		},
	});
	return (
		<FormSheet
			title={t("formerMember.payTitle", { amount: money(amount) })}
			text={t("formerMember.payText", { name: bill.memberName })}
			form={form}
			submitLabel={t("bill.pay")}
			onClose={onClose}
		/>
	);
}

/** An admin's button that pays `bill` from the staff account of a member who has left. */
export function FormerMemberPayment({ bill }: { bill: FeeBill }) {
	const { t } = useTranslation("dormitory");
	const [isSheetOpen, setSheetOpen] = useState(false);
	return (
		<>
			<Button
				icon="wallet-outline"
				label={t("formerMember.pay")}
				needsServer
				onPress={() => setSheetOpen(true)}
			/>
			{isSheetOpen && <PaymentSheet bill={bill} onClose={() => setSheetOpen(false)} />}
		</>
	);
}
