import { Big, sumMoney } from "@purser/contract";

import { conflict, exactAmount } from "../../platform";
import { spellAmount } from "../accounts";
import type { RequestKind } from "../requests";
import { askApproversToAccept, tellTechnicians } from "./mail";
import { changeRepair, readRepair } from "./records";

export const repairEffects: RequestKind["effects"] = {
	async approve(context, request, { payer = "requester" }) {
		await changeRepair(context.db, request.id, { payer, approvedBy: context.actor?.id });
		await tellTechnicians(context, request, "needs a quote");
	},

	async quote(context, request, body) {
		const { db, org } = context;
		const lines = body.quote.map(({ item, cost }, index) => ({
			item,
			cost: exactAmount(org, cost, `quote.${index}.cost`),
		}));
		const costs = lines.map((line) => line.cost);
		const quoteTotal = sumMoney(costs, org.currency);
		await changeRepair(db, request.id, { quote: JSON.stringify(lines), quoteTotal });

		const note = spellAmount(org, quoteTotal);
		const { payer } = await readRepair(db, request.id);
		if (payer === "organisation") await askApproversToAccept(context, request, note);
		return { note };
	},

	async accept(context, request, { quoteTotal: totalSeen }) {
		const { payer, quoteTotal } = await readRepair(context.db, request.id);
		const total = new Big(quoteTotal ?? 0);
		if (totalSeen && !total.eq(totalSeen)) {
			const now = spellAmount(context.org, total.toFixed());
			throw conflict("quote_changed", `The quote has changed to ${now}. Look at it again.`);
		}
		if (total.gt(0) && payer === "requester") return {};

		await tellTechnicians(context, request, "is ready to be fixed");
		return total.gt(0) ? { status: "paid", note: "Paid by the organisation" } : {};
	},

	async decline(context, request, { reason }) {
		await changeRepair(context.db, request.id, { quoteTotal: null });
		await tellTechnicians(context, request, "needs another quote", reason);
	},

	async cancel(context, request, { reason }) {
		if (request.status === "submitted") return;
		await tellTechnicians(context, request, "was cancelled", reason);
	},

	async complete({ db, now }, request) {
		await changeRepair(db, request.id, { doneAt: now });
	},
};
