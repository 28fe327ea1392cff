import { Big, inCurrency, type Payable } from "@purser/contract";

import { type MemberContext, Refusal } from "../../platform";
import { spellAmount } from "./amounts";
import { readAccount } from "./balances";
import { postEntry } from "./ledger";

interface Charge {
	/** The member whose account is debited. */
	memberId: string;
	/** More than zero. */
	amount: string;
	paidFor: Payable;
	/** The bill or the repair. The ledger takes one payment for it, ever. */
	subjectId: string;
	/** Names it on the statement. */
	note: string;
}

/**
 * Debits `charge.amount` and returns the payment's reference, or throws a 402 if the new balance
 * exceeds the credit limit. The caller must hold the lock on `charge.subjectId`.
 */
export async function chargeAccount(context: MemberContext, charge: Charge): Promise<string> {
	const { actor, org } = context;
	const { reference, balanceAfter } = await postEntry(context, {
		...charge,
		kind: "payment",
		amount: inCurrency(new Big(charge.amount).neg(), org.currency),
	});
	const account = await readAccount(context, charge.memberId);
	const remainingCredit = new Big(balanceAfter).plus(account.creditLimit);
	if (remainingCredit.gte(0)) return reference;

	const amount = inCurrency(charge.amount, org.currency);
	const balance = inCurrency(new Big(balanceAfter).plus(amount), org.currency);
	const shortfall = inCurrency(remainingCredit.neg(), org.currency);
	const comparison = `${spellAmount(org, balance)} and this costs ${spellAmount(org, amount)}`;
	const minimumTopUp = `${spellAmount(org, shortfall)} or more`;
	const message =
		account.id === actor.id
			? `Your balance is ${comparison}. Ask an administrator to top up your staff account by ${minimumTopUp}.`
			: `The balance of ${account.name} is ${comparison}. Top up their staff account by ${minimumTopUp}.`;
	throw new Refusal(402, "balance_too_low", message, { balance, amount, shortfall });
}
