import { type AccountEntry, Big, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, Loaded, Notice } from "../../components";
import { CashSheet, RefundSheet } from "../../layouts/accounts/recording-sheets.component";
import { StatementScreen } from "../../layouts/accounts/statement-screen.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList, useRecord } from "../../store/queries";

export function StaffAccountScene({ route: { params } }: SceneProps<"StaffAccount">) {
	const { t } = useTranslation("accounts");
	const entries = useList(routes.listAccountEntries, { params });
	const [cash, setCash] = useState<"topUp" | "payout">();
	const [refunding, setRefunding] = useState<AccountEntry>();

	return (
		<Loaded query={useRecord(routes.getStaffAccount, { params })} title={t("title")}>
			{(account) => (
				<StatementScreen
					account={account}
					entries={entries}
					emptyText={t("unused", { name: account.name })}
					notice={!account.active && <Notice tone="neutral" text={t("hasLeft")} />}
					onRefund={setRefunding}
					footer={
						<ButtonRow>
							{new Big(account.balance).gt(0) && (
								<Button
									look="outline"
									label={t("payout.action")}
									needsServer
									onPress={() => setCash("payout")}
								/>
							)}
							<Button
								icon="plus"
								label={t("topUp.action")}
								needsServer
								onPress={() => setCash("topUp")}
							/>
						</ButtonRow>
					}
				>
					{cash && <CashSheet account={account} kind={cash} onClose={() => setCash(undefined)} />}
					{refunding && (
						<RefundSheet
							account={account}
							payment={refunding}
							onClose={() => setRefunding(undefined)}
						/>
					)}
				</StatementScreen>
			)}
		</Loaded>
	);
}
