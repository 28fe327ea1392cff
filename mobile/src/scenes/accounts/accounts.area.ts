import { t } from "i18next";

import type { Area } from "../../app/area";
import { ImportPayrollScene } from "./import-payroll.component";
import { MyAccountScene } from "./my-account.component";
import { StaffAccountScene } from "./staff-account.component";
import { StaffAccountsScene } from "./staff-accounts.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		MyAccount: undefined;
		StaffAccounts: undefined;
		StaffAccount: { id: string };
		ImportPayroll: undefined;
	}
}

export const accountsArea: Area = {
	screens: {
		MyAccount: { component: MyAccountScene, path: "account" },
		StaffAccounts: { component: StaffAccountsScene, path: "accounts" },
		StaffAccount: { component: StaffAccountScene, path: "accounts/members/:id" },
		ImportPayroll: { component: ImportPayrollScene, path: "accounts/import" },
	},
	meLinks: [
		{
			icon: "wallet-outline",
			label: () => t("accounts:title"),
			hint: () => t("accounts:linkHint"),
			to: ["MyAccount"],
		},
	],
	adminLinks: [
		{
			roles: ["admin"],
			icon: "wallet-outline",
			label: () => t("accounts:list.title"),
			hint: () => t("accounts:list.linkHint"),
			to: ["StaffAccounts"],
		},
	],
};
