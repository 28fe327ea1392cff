import type { AccountEntry, StaffAccount } from "@purser/contract";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListScreen } from "../../components";
import { useMoney } from "../../components/payment";
import type { ListQuery } from "../../store/queries";
import { BalanceCard } from "./balance-card.component";
import { EntryRow, EntrySheet } from "./entry.component";

interface StatementScreenProps {
	account: StaffAccount;
	entries: ListQuery<AccountEntry>;
	/** What to do about an account that has never been used. */
	emptyText: string;
	/** Under the balance. */
	notice?: ReactNode;
	footer?: ReactNode;
	onRefund?: (payment: AccountEntry) => void;
}

/** An account's balance over its entries. */
export function StatementScreen(props: PropsWithChildren<StatementScreenProps>) {
	const { account, entries, emptyText, notice, footer, onRefund, children } = props;
	const { t } = useTranslation("accounts");
	const money = useMoney();
	const [opened, setOpened] = useState<AccountEntry>();
	// Taken from the statement, so that the two agree even though they are loaded apart.
	const balance = entries.data?.[0]?.balanceAfter ?? account.balance;

	return (
		<ListScreen
			title={t("title")}
			list={entries}
			header={
				<>
					<BalanceCard account={{ ...account, balance }} />
					{notice}
				</>
			}
			renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpened(entry)} />}
			empty={{
				icon: "wallet-outline",
				title: `${t("balance")}: ${money(balance)}`,
				text: emptyText,
			}}
			footer={footer}
		>
			{opened && (
				<EntrySheet entry={opened} onRefund={onRefund} onClose={() => setOpened(undefined)} />
			)}
			{children}
		</ListScreen>
	);
}
