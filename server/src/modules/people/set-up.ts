import { actsAs, type Home } from "@purser/contract";
import { subDays } from "date-fns";
import { sql } from "kysely";

import { type MemberContext, type Slots, statement } from "../../platform";

/** After this, a step that is still open is one that the organisation doesn't want. */
const newForDays = 30;

const selectProgress = statement((db, { createdAfter }: Slots<{ createdAfter: string }>) =>
	db
		.selectFrom("orgs")
		.select([
			sql<boolean>`exists (select from departments)`.as("departments"),
			sql<boolean>`exists (select from members offset 1)`.as("members"),
			sql<boolean>`exists (select from invites where created_by is not null)`.as("invites"),
		])
		.where("createdAt", ">", createdAfter),
);

export async function readSetUpProgress({ db, now, actor }: MemberContext): Promise<Home> {
	if (!actsAs(actor, "admin")) return {};
	const [setUp] = await selectProgress(db, {
		createdAfter: subDays(now, newForDays).toISOString(),
	});
	return { setUp };
}
