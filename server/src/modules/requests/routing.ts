import { actsAs, type ResponseOf, type Routes } from "@purser/contract";
import { sql } from "kysely";

import { type MemberContext, type OrgContext, type OrgDb, todayIn } from "../../platform";
import { holdersOf } from "../people";

const otherAdmins = (db: OrgDb, memberId: string) =>
	holdersOf(db, "admin").where("holder.id", "!=", memberId);

const approverOfRequest = sql`
	from department_approvers a where a.department_id = r.department_id and a.id <> r.requester_id`;

const standInsToday = (context: OrgContext) => sql`
	from able_stand_ins s where ${todayIn(context)} between s.first_day and s.last_day`;

/**
 * Whether the decision on `requests as r` is the caller's own: as its department's approver, or as
 * an admin when it has none. It falls to the requester only when nobody else can take it.
 */
export function isOwnDecision({ db, actor }: MemberContext) {
	if (!actsAs(actor, "approver")) return sql<boolean>`false`;
	const asApprover = sql<boolean>`(r.requester_id <> ${actor.id} and r.department_id = any (
		array(select department_id from department_approvers where id = ${actor.id})))`;
	if (!actsAs(actor, "admin")) return asApprover;
	return sql<boolean>`(${asApprover} or (not exists (select ${approverOfRequest})
		and (r.requester_id <> ${actor.id} or not exists ${otherAdmins(db, actor.id)})))`;
}

/** The id of the member in whose place the caller would decide `requests as r` today, or null. */
export function standsInFor(context: MemberContext) {
	const { actor } = context;
	if (!actsAs(actor, "approver")) return sql<null>`null`;
	const covered = sql`${standInsToday(context)} and s.id = ${actor.id}`;
	// The outer test doesn't depend on the request, so most callers pay for it once per list.
	return sql<string | null>`case when exists (select ${covered}) then (
		select s.member_id ${covered} and r.requester_id not in (s.id, s.member_id)
			and coalesce((select a.id = s.member_id ${approverOfRequest}), s.for_admin)
		limit 1) end`;
}

export const isRoutedTo = (context: MemberContext) =>
	sql<boolean>`(${isOwnDecision(context)} or ${standsInFor(context)} is not null)`;

/** The ids of everyone in whose To do list a request waits for its decision. */
export const decidersOf = (
	context: OrgContext,
	request: { id: string; requesterId: string },
) => sql`(
	with own as (
		select unnest(coalesce(
			(select array[a.id] ${approverOfRequest}),
			array${otherAdmins(context.db, request.requesterId)})) as id
		from requests r where r.id = ${request.id})
	select id from own
	union select s.id ${standInsToday(context)} and s.member_id in (select id from own))`;

export async function whoDecides(
	context: MemberContext,
): Promise<ResponseOf<Routes["getMyApprover"]>> {
	const { db, actor } = context;
	const approver = await db
		.selectFrom("departmentApprovers as a")
		.select(["a.id", "a.name"])
		.select(
			sql<
				string | null
			>`(select s.name ${standInsToday(context)} and s.member_id = a.id and s.id <> ${actor.id})`.as(
				"standInName",
			),
		)
		.where("a.departmentId", "=", sql<string>`${actor.departmentId}`)
		.where("a.id", "!=", actor.id)
		.executeTakeFirst();
	if (approver) return { goesTo: "approver", approver, standInName: approver.standInName };
	const admin = await otherAdmins(db, actor.id).limit(1).executeTakeFirst();
	return { goesTo: admin ? "admins" : "self", approver: null, standInName: null };
}
