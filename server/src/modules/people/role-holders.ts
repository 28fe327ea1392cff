import type { Role } from "@purser/contract";
import { sql } from "kysely";

import type { OrgDb } from "../../platform";

/** The members who hold a role and can use it: they are active, and have signed in. */
export const holdersOf = (db: OrgDb, role: Exclude<Role, "employee">) =>
	db
		.selectFrom("members as holder")
		.select("holder.id")
		// The first two conditions are spelled as the index members_with_duties spells them.
		.where(
			sql<boolean>`holder.active and holder.roles <> '{employee}'
				and ${sql.lit(role)} = any (holder.roles) and holder.auth_subject is not null`,
		);
