import type { RequestOf } from "@purser/contract";

import { conflict, forbidden, type MemberContext, notFound, type OrgContext } from "../../platform";
import { chargeAccount } from "../accounts";
import { followWithStep, lockRequest, readRequestDetail, takeStep } from "../requests";
import { tellTechnicians } from "./mail";
import { changeRepair } from "./records";

export async function payRepair(context: MemberContext, id: string): Promise<RequestOf<"repair">> {
	await lockRequest(context, id);
	const repair = await readRequestDetail(context, id);
	if (repair.kind !== "repair") throw notFound("repair");
	const { number, title, quoteTotal: amount } = repair;
	if (repair.requesterId !== context.actor.id) throw forbidden(`${number} isn't yours to pay.`);
	if (repair.paidRef) throw conflict("already_paid", `${number} has already been paid.`);
	if (!amount || !repair.actions.includes("pay")) {
		throw conflict("wrong_status", `${number} has no accepted quote for you to pay.`);
	}

	const note = `${number} · ${title}`;
	const paidRef = await chargeAccount(context, {
		memberId: repair.requesterId,
		amount,
		paidFor: "repair",
		subjectId: id,
		note,
	});
	await changeRepair(context.db, id, { paidRef });
	await tellTechnicians(context, repair, "is ready to be fixed");
	return (await takeStep(context, id, "pay", {})) as RequestOf<"repair">;
}

/** Nobody is left to accept or pay for these. Those that are paid or cost them nothing carry on. */
export async function cancelUnpaidRepairsOf(context: OrgContext, memberId: string): Promise<void> {
	const unpaid = await context.db
		.selectFrom("requests as r")
		.innerJoin("repairs as own", "own.requestId", "r.id")
		.select("r.id")
		.where((eb) => eb.and({ "r.requesterId": memberId, "own.payer": "requester" }))
		.where((eb) =>
			eb("r.status", "in", ["approved", "quoted"]).or(
				eb("r.status", "=", "accepted").and("own.quoteTotal", ">", "0"),
			),
		)
		.orderBy("r.id")
		.execute();
	for (const { id } of unpaid) {
		await followWithStep(context, id, "cancel", { reason: "The requester left before paying." });
	}
}
