import type { AccountEntry, Payable } from "@purser/contract";
import type { Generated, GeneratedAlways } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		creditLimits: { orgId: Generated<string>; amount: string };
		/** Written by `postEntries` alone, as is `accountEntries`. */
		staffAccounts: { memberId: string; balance: GeneratedAlways<string> };
		accountEntries: {
			id: GeneratedAlways<number>;
			memberId: string;
			kind: AccountEntry["kind"];
			reference: string;
			amount: string;
			balanceAfter: string;
			paidFor: Payable | null;
			subjectId: string | null;
			payrollReference: string | null;
			payrollKey: string | null;
			note: string | null;
			recordedBy: string;
			at: Instant;
		};
	}
}
