import { sql } from "kysely";

import { invalid, type MemberContext, type OrgContext } from "../../platform";
import { followWithStep, type RequestRecord, selectRequests } from "../requests";

/** A car begins when its driver starts, and an approved room when its time does. */
const hasNotBegun = ({ now }: OrgContext) => sql<boolean>`(
	r.status in ('submitted', 'dispatched')
	or r.status = 'approved' and (r.kind = 'car' or r.starts_at > ${now}))`;

export const selectLinkable = (context: MemberContext) =>
	selectRequests(context.db)
		.where("r.requesterId", "=", context.actor.id)
		.where(sql<boolean>`r.kind in ('car', 'room') and ${hasNotBegun(context)}`)
		.where(sql<boolean>`not exists (select from visit_links where request_id = r.id)`);

export const notLinkable = () =>
	invalid({
		linkedRequestIds:
			"Link only your own car or room requests that haven't begun and belong to no other visit.",
	});

export async function linkRequests(context: MemberContext, visitId: string, ids: string[]) {
	if (ids.length === 0) return;
	const chosen = selectLinkable(context).where(sql<boolean>`r.id = any (${ids})`);
	const { rows } = await sql`
		insert into visit_links (visit_id, request_id) select ${visitId}, id from ${chosen} chosen
		returning request_id
	`.execute(context.db);
	if (rows.length < new Set(ids).size) throw notLinkable();
}

export const linkedRequestsOf = ({ db }: OrgContext, visitId: string) =>
	selectRequests(db)
		.innerJoin("visitLinks as link", "link.requestId", "r.id")
		.where("link.visitId", "=", visitId)
		.orderBy("r.number");

export async function cancelLinked(context: OrgContext, visit: RequestRecord) {
	const unbegun = await linkedRequestsOf(context, visit.id).where(hasNotBegun(context)).execute();
	const reason = `Its visit, ${visit.number}, is not going ahead.`;
	for (const { id } of unbegun) await followWithStep(context, id, "cancel", { reason });
}
