import { actsAs, type ResponseOf, type Routes } from "@purser/contract";
import { sql } from "kysely";

import type { MemberContext, OrgDb } from "../../platform";
import { holdersOf } from "../people";

const otherAdmins = (db: OrgDb, memberId: string) =>
	holdersOf(db, "admin").where("holder.id", "!=", memberId);

/**
 * Whether the decision on `requests as r` falls to the caller: as its department's approver, or as
 * an admin when it has none. It falls to the requester only when nobody else can take it.
 */
export function isRoutedTo({ db, actor }: MemberContext) {
	if (!actsAs(actor, "approver")) return sql<boolean>`false`;
	const asApprover = sql<boolean>`(r.requester_id <> ${actor.id} and r.department_id = any (
		array(select department_id from department_approvers where id = ${actor.id})))`;
	if (!actsAs(actor, "admin")) return asApprover;
	return sql<boolean>`(${asApprover} or (
		not exists (
			select from department_approvers a
			where a.department_id = r.department_id and a.id <> r.requester_id)
		and (r.requester_id <> ${actor.id} or not exists ${otherAdmins(db, actor.id)})))`;
}

export async function whoDecides(
	db: OrgDb,
	requester: { id: string; departmentId: string | null },
): Promise<ResponseOf<Routes["getMyApprover"]>> {
	const approver = await db
		.selectFrom("departmentApprovers")
		.select(["id", "name"])
		.where("departmentId", "=", sql<string>`${requester.departmentId}`)
		.where("id", "!=", requester.id)
		.executeTakeFirst();
	if (approver) return { goesTo: "approver", approver };
	const admin = await otherAdmins(db, requester.id).limit(1).executeTakeFirst();
	return { goesTo: admin ? "admins" : "self", approver: null };
}
