import { sql } from "kysely";

import { inOrg, type OrgContext, type System } from "../../platform";
import { followWithStep, lockRequest } from "../requests";
import { readVisit } from "./visits";

async function settle(context: OrgContext, id: string) {
	const { kind, status } = await lockRequest(context, id);
	if (kind === "visit" && (await readVisit(context, id)).onSite) return;
	if (status === "approved") await followWithStep(context, id, "complete");
	else await followWithStep(context, id, "cancel", { reason: "Its time passed undecided." });
}

/** Ends visits and room bookings whose window has passed. A visitor must be out first. */
export async function settlePassedWindows(system: System) {
	const passed = (table: "visits" | "roomRequests") =>
		system.ownerDb
			.selectFrom(table)
			.select(["orgId", "requestId"])
			.where(sql<boolean>`open and ends_at <= ${system.clock()}`);
	const due = await passed("visits")
		.where(sql<boolean>`not on_site`)
		.unionAll(passed("roomRequests"))
		.execute();
	for (const { orgId, requestId } of due) {
		await inOrg(system, orgId, (context) => settle(context, requestId));
	}
}

/** A leaver's guests lose their passes, and the leaver's rooms come free. */
export async function freePassesOf(context: OrgContext, memberId: string) {
	const { db } = context;
	const visits = db.selectFrom("visits").select("requestId").where("hostId", "=", memberId);
	for (const { requestId } of await visits.where("open", "is", true).execute()) {
		const { status } = await lockRequest(context, requestId);
		const action = status === "approved" ? "revoke" : "cancel";
		await followWithStep(context, requestId, action, { reason: "The host has left." });
	}

	const bookings = db
		.selectFrom("roomRequests")
		.innerJoin("requests as r", "r.id", "requestId")
		.select("r.id")
		.where("r.requesterId", "=", memberId);
	for (const { id } of await bookings.where("open", "is", true).execute()) {
		await followWithStep(context, id, "cancel", { reason: "The requester has left." });
	}
}
