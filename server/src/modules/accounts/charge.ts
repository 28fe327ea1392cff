import { Big, inCurrency, type Payable } from "@purser/contract";

import { type MemberContext, Refusal } from "../../platform";
import { spellAmount } from "./amounts";
import { readAccount } from "./balances";
import { postEntry } from "./ledger";

interface Charge {
	/** More than zero. */
	amount: string;
	paidFor: Payable;
	/** The bill or the repair. The ledger takes one payment for it, ever. */
	subjectId: string;
	/** Names it on the statement. */
	note: string;
}

/**
 * Pays from the caller's own account and answers with the payment's reference, or refuses with 402.
 * Lock what is being paid first.
 */
export async function chargeAccount(context: MemberContext, charge: Charge): Promise<string> {
	const { actor, org } = context;
	const { reference, balanceAfter } = await postEntry(context, {
		...charge,
		kind: "payment",
		memberId: actor.id,
		amount: inCurrency(new Big(charge.amount).neg(), org.currency),
	});
	const { creditLimit } = await readAccount(context, actor.id);
	const room = new Big(balanceAfter).plus(creditLimit);
	if (room.gte(0)) return reference;

	const amount = inCurrency(charge.amount, org.currency);
	const balance = inCurrency(new Big(balanceAfter).plus(amount), org.currency);
	const shortfall = inCurrency(room.neg(), org.currency);
	throw new Refusal(
		402,
		"balance_too_low",
		`Your balance is ${spellAmount(org, balance)} and this costs ${spellAmount(org, amount)}. ` +
			`Ask an administrator to top up your staff account by ${spellAmount(org, shortfall)} or more.`,
		{ balance, amount, shortfall },
	);
}
