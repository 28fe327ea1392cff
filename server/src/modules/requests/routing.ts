import { actsAs, type ResponseOf, type Role, type Routes } from "@purser/contract";
import { type Expression, sql } from "kysely";

import {
	type MemberContext,
	type OrgContext,
	type OrgDb,
	type Slots,
	getToday,
	type ValueOrSlot,
} from "../../platform";
import { holdersOf } from "../people";

const otherAdmins = (db: OrgDb, memberId: string | Expression<string>) =>
	holdersOf(db, "admin").where("holder.id", "!=", memberId);

const approverOfRequest = sql`
	from department_approvers a where a.department_id = r.department_id and a.id <> r.requester_id`;

const standInsOn = (day: string | Expression<string>) => sql`
	from able_stand_ins s where ${day} between s.first_day and s.last_day`;

/** The caller's values in a cached statement. */
export const getCallerFacts = (context: MemberContext) => ({
	callerId: context.actor.id,
	today: getToday(context),
});
export type CallerFacts = ReturnType<typeof getCallerFacts>;

/**
 * The caller, as the conditions of a cached statement see them. Roles are fixed when the SQL is
 * built, so that PostgreSQL keeps one plan without the parts that can't apply.
 */
export interface CallerScope {
	db: OrgDb;
	actor: { id: ValueOrSlot<string>; roles: readonly Role[] };
	today: ValueOrSlot<string>;
}

export const createCallerScope = (
	db: OrgDb,
	roles: readonly Role[],
	{ callerId, today }: Slots<CallerFacts>,
): CallerScope => ({ db, actor: { id: callerId, roles }, today });

/**
 * Whether the decision on `requests as r` is the caller's own: as its department's approver, or as
 * an admin when it has none. It falls to the requester only when nobody else can take it.
 */
export function isOwnDecision({ db, actor }: CallerScope) {
	if (!actsAs(actor, "approver")) return sql<boolean>`false`;
	const asApprover = sql<boolean>`(r.requester_id <> ${actor.id} and r.department_id = any (
		array(select department_id from department_approvers where id = ${actor.id})))`;
	if (!actsAs(actor, "admin")) return asApprover;
	return sql<boolean>`(${asApprover} or (not exists (select ${approverOfRequest})
		and (r.requester_id <> ${actor.id} or not exists ${otherAdmins(db, actor.id)})))`;
}

/** The id of the member in whose place the caller would decide `requests as r` today, or null. */
export function selectAbsentApproverId({ actor, today }: CallerScope) {
	if (!actsAs(actor, "approver")) return sql<string | null>`null::uuid`;
	const covered = sql`${standInsOn(today)} and s.id = ${actor.id}`;
	// The outer test doesn't depend on the request, so most callers pay for it once per list.
	return sql<
		string | null
	>`case when exists (select from stand_ins where stand_in_id = ${actor.id}) then (
		select s.member_id ${covered} and r.requester_id not in (s.id, s.member_id)
			and coalesce((select a.id = s.member_id ${approverOfRequest}), s.for_admin)
		limit 1) end`;
}

export const isRoutedTo = (caller: CallerScope) =>
	sql<boolean>`(${isOwnDecision(caller)} or ${selectAbsentApproverId(caller)} is not null)`;

/** The ids of everyone in whose To do list a request waits for its decision. */
export const selectDeciders = (
	db: OrgDb,
	request: { id: ValueOrSlot<string>; requesterId: ValueOrSlot<string> },
	today: ValueOrSlot<string>,
) => sql`(
	with own as (
		select unnest(coalesce(
			(select array[a.id] ${approverOfRequest}),
			array${otherAdmins(db, request.requesterId)})) as id
		from requests r where r.id = ${request.id})
	select id from own
	union select s.id ${standInsOn(today)} and s.member_id in (select id from own))`;

export const selectCurrentDeciders = (
	context: OrgContext,
	request: { id: string; requesterId: string },
) => selectDeciders(context.db, request, getToday(context));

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
			>`(select s.name ${standInsOn(getToday(context))} and s.member_id = a.id and s.id <> ${actor.id})`.as(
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
