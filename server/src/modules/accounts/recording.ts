import { Big, routes } from "@purser/contract";

import { conflict, exactAmount, handle, invalid, type MemberContext } from "../../platform";
import { notify } from "../notifications";
import { spellAmount } from "./amounts";
import { readAccount, selectEntries } from "./balances";
import { postEntry } from "./ledger";

const tooMuch = (message: string) => conflict("too_much", message, { amount: message });

/** Tells the member what was recorded, and answers with their account as it now stands. */
async function announce(context: MemberContext, memberId: string, subject: string) {
	const account = await readAccount(context, memberId);
	await notify(context, {
		topic: "money",
		to: [memberId],
		subject,
		text: `${subject}, recorded by ${context.actor.name}. Your balance is now ${spellAmount(context.org, account.balance)}.`,
	});
	return account;
}

export const recordingHandlers = [
	handle(routes.topUpAccount, async (call) => {
		const { org, body } = call;
		const { id: memberId } = await readAccount(call, call.params.id);
		const amount = exactAmount(org, body.amount);
		await postEntry(call, { kind: "topUp", memberId, amount, note: body.note });
		return announce(call, memberId, `${spellAmount(org, amount)} was added to your staff account`);
	}),

	handle(routes.refundPayment, async (call) => {
		const { org, body } = call;
		const { id: memberId } = await readAccount(call, call.params.id);
		const amount = exactAmount(org, body.amount);
		const selectPayment = selectEntries(call, memberId)
			.where((eb) => eb.and({ "e.kind": "payment", "e.reference": body.paidRef }))
			.$narrowType<{ refundable: string }>();
		const payment = await selectPayment.executeTakeFirst();
		if (!payment) throw invalid({ paidRef: "This member has no payment with that reference." });

		const { paidFor, subjectId } = payment;
		const note = body.note ? `${body.paidRef} · ${body.note}` : body.paidRef;
		await postEntry(call, { kind: "refund", memberId, amount, paidFor, subjectId, note });
		// Read again now that the account is locked, so that a refund made at the same moment counts.
		const { refundable } = await selectPayment.executeTakeFirstOrThrow();
		if (new Big(refundable).lt(0)) {
			const left = spellAmount(org, new Big(refundable).plus(amount).toFixed());
			throw tooMuch(`${left} of this payment is left to refund.`);
		}
		return announce(
			call,
			memberId,
			`${spellAmount(org, amount)} was refunded to your staff account`,
		);
	}),

	handle(routes.payOutBalance, async (call) => {
		const { org, body } = call;
		const { id: memberId } = await readAccount(call, call.params.id);
		const amount = exactAmount(org, body.amount);
		const entry = { kind: "payout", memberId, amount: `-${amount}`, note: body.note } as const;
		const after = new Big((await postEntry(call, entry)).balanceAfter);
		if (after.lt(0)) {
			throw tooMuch(`The balance is only ${spellAmount(org, after.plus(amount).toFixed())}.`);
		}
		return announce(
			call,
			memberId,
			`${spellAmount(org, amount)} was paid out of your staff account`,
		);
	}),
];
