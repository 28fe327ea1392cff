import { actsAs, type Home } from "@purser/contract";
import { subDays } from "date-fns";
import { sql } from "kysely";

import type { MemberContext } from "../../platform";

/** After this, a step that is still open is one that the organisation doesn't want. */
const newForDays = 30;

export async function setUpProgress({ db, now, actor }: MemberContext): Promise<Home> {
	if (!actsAs(actor, "admin")) return {};
	const setUp = await db
		.selectFrom("orgs")
		.select([
			sql<boolean>`exists (select from departments)`.as("departments"),
			sql<boolean>`exists (select from members offset 1)`.as("members"),
			sql<boolean>`exists (select from invites where created_by is not null)`.as("invites"),
		])
		.where("createdAt", ">", subDays(now, newForDays).toISOString())
		.executeTakeFirst();
	return { setUp };
}
