import { type AccountEntry, routes, type StaffAccount } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, MoneyField, showDone, TextField, useRouteForm } from "../../components";
import { useMoney } from "../../components/payment";

interface AccountSheetProps {
	account: StaffAccount;
	onClose: () => void;
}

function useShowNewBalance(onClose: () => void) {
	const { t } = useTranslation("accounts");
	const money = useMoney();
	return ({ balance }: StaffAccount) => {
		onClose();
		showDone(t("recorded", { balance: money(balance) }));
	};
}

const cashRoutes = { topUp: routes.topUpAccount, payout: routes.payOutBalance };

/** Records money that changed hands outside the app. */
export function CashSheet(props: AccountSheetProps & { kind: keyof typeof cashRoutes }) {
	const { account, kind, onClose } = props;
	const { t } = useTranslation("accounts");
	const money = useMoney();
	const form = useRouteForm(cashRoutes[kind], {
		params: { id: account.id },
		defaults: { amount: "", note: "" },
		onDone: useShowNewBalance(onClose),
	});
	return (
		<FormSheet
			title={t(`${kind}.title`, { name: account.name })}
			text={t(`${kind}.text`)}
			form={form}
			submitLabel={t(`${kind}.submit`)}
			onClose={onClose}
		>
			<MoneyField
				form={form}
				name="amount"
				label={t("amount")}
				hint={t("currentBalance", { balance: money(account.balance) })}
			/>
			<TextField form={form} name="note" label={t("note")} />
		</FormSheet>
	);
}

export function RefundSheet(props: AccountSheetProps & { payment: AccountEntry }) {
	const { account, payment, onClose } = props;
	const { t } = useTranslation("accounts");
	const form = useRouteForm(routes.refundPayment, {
		params: { id: account.id },
		defaults: { paidRef: payment.reference, amount: payment.refundable ?? "", note: "" },
		onDone: useShowNewBalance(onClose),
	});
	return (
		<FormSheet
			title={t("refund.title", { reference: payment.reference })}
			text={t("refund.text", { name: account.name })}
			form={form}
			submitLabel={t("refund.submit")}
			onClose={onClose}
		>
			<MoneyField form={form} name="amount" label={t("amount")} />
			<TextField form={form} name="note" label={t("note")} />
		</FormSheet>
	);
}

export function CreditLimitSheet(props: { creditLimit: string; onClose: () => void }) {
	const { creditLimit, onClose } = props;
	const { t } = useTranslation(["accounts", "common"]);
	const form = useRouteForm(routes.setCreditLimit, {
		defaults: { creditLimit },
		onDone() {
			onClose();
			showDone(t("creditLimit.saved"));
		},
	});
	return (
		<FormSheet
			title={t("creditLimit.title")}
			text={t("creditLimit.text")}
			form={form}
			submitLabel={t("common:save")}
			onClose={onClose}
		>
			<MoneyField form={form} name="creditLimit" label={t("creditLimit.title")} selectTextOnFocus />
		</FormSheet>
	);
}
