import { forbidden, type OrgContext } from "../../platform";
import { holdersOf } from "./role-holders";

/**
 * Serialises an organisation's changes to members, invites, departments and settings, and returns
 * its row. Otherwise two admins could each remove the other, and the log could hold a stale value.
 */
export async function lockOrg({ db, actor }: Pick<OrgContext, "db" | "actor">) {
	const org = await db.selectFrom("orgs").selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
	// `actor.roles` was read before the lock, whose previous holder may have removed this admin.
	if (actor && !(await holdersOf(db, "admin").where("holder.id", "=", actor.id).executeTakeFirst()))
		throw forbidden();
	return org;
}
