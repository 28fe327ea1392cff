import { Big, routes, type StaffAccount } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Card, Divider, Figures, MenuSheet, Row, Text, TopTabs } from "../../components";
import { useMoney } from "../../components/payment";
import { RecordListScreen } from "../../components/records";
import { ExportSheet } from "../../components/spreadsheets";
import { CreditLimitSheet } from "../../layouts/accounts/recording-sheets.component";
import { type SceneProps, useOpen } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function AccountRow({ account }: { account: StaffAccount }) {
	const { t } = useTranslation("accounts");
	const money = useMoney();
	const open = useOpen();
	return (
		<Row
			leading={<Avatar name={account.name} />}
			title={account.name}
			subtitle={account.active ? account.departmentName : t("list.left")}
			trailing={
				<Text variant="strong" color={new Big(account.balance).lt(0) ? "refused" : "text"}>
					{money(account.balance)}
				</Text>
			}
			onPress={() => open(["StaffAccount", { id: account.id }])}
		/>
	);
}

export function StaffAccountsScene({ navigation }: SceneProps<"StaffAccounts">) {
	const { t } = useTranslation(["accounts", "common"]);
	const money = useMoney();
	const overview = useRecord(routes.getAccountsOverview).data;
	const [balance, setBalance] = useState<"owing" | "inCredit">();
	const [sheet, setSheet] = useState<"menu" | "limit" | "export">();
	const closeSheet = () => setSheet(undefined);
	const tabs = ([undefined, "owing", "inCredit"] as const).map((value) => ({
		value,
		label: t(`list.${value ?? "all"}`),
	}));

	return (
		<RecordListScreen
			title={t("list.title")}
			route={routes.listStaffAccounts}
			address={{ query: { balance } }}
			searchLabel={t("list.search")}
			create={false}
			headerButtons={[
				{ icon: "dots-vertical", label: t("common:moreActions"), onPress: () => setSheet("menu") },
			]}
			top={<TopTabs tabs={tabs} value={balance} onChange={setBalance} />}
			header={
				overview && (
					<Card>
						<Figures
							figures={[
								{ value: money(overview.held), label: t("list.held") },
								{ value: money(overview.owed), label: t("list.owed") },
							]}
						/>
						<Divider />
						<Row
							flush
							icon="speedometer"
							title={t("creditLimit.title")}
							subtitle={t("creditLimit.perMember", { limit: money(overview.creditLimit) })}
							onPress={() => setSheet("limit")}
						/>
					</Card>
				)
			}
			renderItem={(account) => <AccountRow account={account} />}
			empty={{
				icon: "wallet-outline",
				title: t(balance === "owing" ? "list.noneOwing" : "list.noneInCredit"),
				text: t(balance === "owing" ? "list.noneOwingHint" : "list.noneInCreditHint"),
			}}
		>
			{sheet === "menu" && (
				<MenuSheet
					title={t("payroll.title")}
					onClose={closeSheet}
					items={[
						{
							icon: "tray-arrow-up",
							label: t("payroll.export"),
							hint: t("payroll.exportHint"),
							onPress: () => setSheet("export"),
						},
						{
							icon: "tray-arrow-down",
							label: t("payroll.import"),
							hint: t("payroll.importHint"),
							onPress: () => navigation.navigate("ImportPayroll"),
						},
					]}
				/>
			)}
			{sheet === "export" && (
				<ExportSheet
					route={routes.exportStaffAccounts}
					name="balances"
					title={t("payroll.export")}
					onClose={closeSheet}
				/>
			)}
			{sheet === "limit" && overview && (
				<CreditLimitSheet creditLimit={overview.creditLimit} onClose={closeSheet} />
			)}
		</RecordListScreen>
	);
}
