import type { OrgContext } from "../../platform";

declare module "../../platform/context" {
	interface ServerModule {
		/** Frees what a member held, in the transaction that deactivates them. */
		onMemberLeft?: (context: OrgContext, memberId: string) => Promise<void>;
		/** Removes what is personal, after `onMemberLeft`, when someone deletes their account. */
		onAccountDeleted?: (context: OrgContext, memberId: string) => Promise<void>;
		/** A member who owes or is owed money keeps their name when they delete their account. */
		hasUnsettledMoney?: (context: OrgContext, memberId: string) => Promise<boolean>;
		/** Once any module has recorded an amount, the organisation's currency is fixed. */
		hasRecordedMoney?: (context: OrgContext) => Promise<boolean>;
	}
}
