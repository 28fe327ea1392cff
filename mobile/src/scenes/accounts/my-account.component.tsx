import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Loaded, Text } from "../../components";
import { StatementScreen } from "../../layouts/accounts/statement-screen.component";
import { useList, useRecord } from "../../store/queries";

export function MyAccountScene() {
	const { t } = useTranslation("accounts");
	const entries = useList(routes.listMyAccountEntries);
	return (
		<Loaded query={useRecord(routes.getMyAccount)} title={t("title")}>
			{(account) => (
				<StatementScreen
					account={account}
					entries={entries}
					emptyText={t("howItWorks")}
					notice={<Text variant="caption">{t("howItWorks")}</Text>}
				/>
			)}
		</Loaded>
	);
}
