import { Big, canPayFee, type FeeBill, routes } from "@purser/contract";

import { conflict, exactAmount, forbidden, handle, type MemberContext } from "../../platform";
import { chargeAccount, spellAmount } from "../accounts";
import { notify } from "../notifications";
import { readFee } from "./fee-queries";
import { requireResident } from "./issuing";
import { spellPeriod } from "./spelling";

/** Paying, correcting and voiding each start here, so only one of them at a time has the bill. */
async function lockUnpaid(context: MemberContext, id: string): Promise<FeeBill> {
	await context.db.selectFrom("feeBills").select("id").where("id", "=", id).forUpdate().execute();
	const bill = await readFee(context, id);
	if (bill.status === "paid") {
		throw conflict("already_paid", `This bill has already been paid, as ${bill.paidRef}.`);
	}
	if (bill.status === "voided") throw conflict("voided", "This bill has been voided.");
	return bill;
}

const updateBill = ({ db }: MemberContext, { id }: FeeBill) =>
	db.updateTable("feeBills").where("id", "=", id);

function tellResident(context: MemberContext, bill: FeeBill, news: string, details: string) {
	const subject = `Your ${bill.kind} bill for ${spellPeriod(bill.period)} ${news}`;
	const text = `${subject}. ${details}`;
	return notify(context, { topic: "money", to: [bill.memberId], subject, text });
}

export const settlingHandlers = [
	handle(routes.payFee, async (call) => {
		const bill = await lockUnpaid(call, call.params.id);
		if (!canPayFee(call.actor, bill)) throw forbidden("Only its resident can pay a bill.");
		if (!new Big(bill.amount).eq(call.body.amount ?? bill.amount)) {
			const amount = spellAmount(call.org, bill.amount);
			throw conflict("amount_changed", `This bill has just been corrected to ${amount}.`);
		}
		const paidRef = await chargeAccount(call, {
			memberId: bill.memberId,
			amount: bill.amount,
			paidFor: bill.kind,
			subjectId: bill.id,
			note: `${spellPeriod(bill.period)} · ${bill.building} ${bill.roomNumber}`,
		});
		await updateBill(call, bill).set({ state: "paid", paidRef, paidAt: call.now }).execute();
		return readFee(call, bill.id);
	}),

	handle(routes.updateFee, async (call) => {
		const before = await lockUnpaid(call, call.params.id);
		const { roomId, memberId, kind, period, amount } = { ...before, ...call.body };
		const terms = { roomId, memberId, kind, period, amount: exactAmount(call.org, amount) };
		const names = Object.keys(terms) as (keyof typeof terms)[];
		const changed = names.filter((name) => terms[name] !== before[name]);
		if (changed.length === 0) return before;

		if (changed.includes("roomId") || changed.includes("memberId")) {
			await requireResident(call.db, terms);
		}
		// The nights explain the amount only for as long as nothing but the kind has changed.
		const share = changed.some((name) => name !== "kind") ? null : undefined;
		await updateBill(call, before)
			.set({ ...terms, share })
			.execute();
		const bill = await readFee(call, before.id);
		const details = `It now comes to ${spellAmount(call.org, bill.amount)}.`;
		await tellResident(call, bill, "was corrected", details);
		if (changed.includes("memberId")) {
			await tellResident(
				call,
				before,
				"was meant for someone else",
				"You no longer need to pay it.",
			);
		}
		return bill;
	}),

	handle(routes.voidFee, async (call) => {
		const bill = await lockUnpaid(call, call.params.id);
		await updateBill(call, bill).set({ state: "voided" }).execute();
		await tellResident(call, bill, "was voided", "You no longer need to pay it.");
	}),
];
