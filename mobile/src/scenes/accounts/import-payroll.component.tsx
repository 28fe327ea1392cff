import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { ImportFlow } from "../../components/spreadsheets";

export function ImportPayrollScene() {
	const { t } = useTranslation("accounts");
	return (
		<ImportFlow
			route={routes.importPayrollDeductions}
			title={t("payroll.import")}
			intro={t("payroll.intro")}
		/>
	);
}
