import "./tables";

import { Big, routes } from "@purser/contract";

import { conflict, handle, type ServerModule } from "../../platform";
import { listAccounts, listEntries, readAccount, readOverview, setCreditLimit } from "./balances";
import { payrollHandlers } from "./payroll";
import { recordingHandlers } from "./recording";

export { amountOrZero, spellAmount } from "./amounts";
export { chargeAccount } from "./charge";
export { getCodeKey } from "./code-key";
export { memberColumns, memberFinder, namesMember } from "./member-finder";

export const accountsModule: ServerModule = {
	handlers: [
		handle(routes.getMyAccount, (call) => readAccount(call, call.actor.id)),
		handle(routes.listMyAccountEntries, (call) => listEntries(call, call.actor.id, call.query)),
		handle(routes.listStaffAccounts, (call) => listAccounts(call, call.query)),
		handle(routes.getAccountsOverview, readOverview),
		handle(routes.setCreditLimit, (call) => setCreditLimit(call, call.body.creditLimit)),
		handle(routes.getStaffAccount, (call) => readAccount(call, call.params.id)),
		handle(routes.listAccountEntries, async (call) => {
			const account = await readAccount(call, call.params.id);
			return listEntries(call, account.id, call.query);
		}),
		...recordingHandlers,
		...payrollHandlers,
	],
	constraints: {
		paid_once: conflict("already_paid", "This has already been paid."),
		payroll_reference_once: conflict(
			"already_imported",
			"Someone has just imported some of these deductions. Check the file again.",
		),
	},
	// Includes a positive balance, which can't be paid out once the member's name is erased.
	hasUnsettledMoney: async (context, memberId) =>
		!new Big((await readAccount(context, memberId)).balance).eq(0),
	async hasRecordedMoney({ db }) {
		const recorded = await db
			.selectFrom("accountEntries")
			.select("amount")
			.unionAll(db.selectFrom("creditLimits").select("amount").where("amount", ">", "0"))
			.limit(1)
			.executeTakeFirst();
		return recorded !== undefined;
	},
};
