import { actsAs, type Role } from "@purser/contract";
import { sql } from "kysely";

import type { OrgDb } from "../../platform";

/** The members who hold a role and can use it: they are active, and have signed in. */
export const holdersOf = (db: OrgDb, role: Exclude<Role, "employee">) =>
	db
		.selectFrom("members as holder")
		.select("holder.id")
		// The literal role matches the predicate of its partial index, such as admin_holders.
		.where(
			sql<boolean>`holder.active and ${sql.lit(role)} = any (holder.roles) and holder.auth_subject is not null`,
		);

/** Whether `memberId` is active and acts as `role`. Unlike in `holdersOf`, they need not have joined. */
export async function hasActiveRole(db: OrgDb, memberId: string, role: Role): Promise<boolean> {
	const member = await db
		.selectFrom("members")
		.select(["roles", "active"])
		.where("id", "=", memberId)
		.executeTakeFirst();
	return !!member?.active && actsAs(member, role);
}
