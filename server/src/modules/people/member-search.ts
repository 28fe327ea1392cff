import { type RawBuilder, sql } from "kysely";

import { matchesSearch, type OrgDb } from "../../platform";

/** With this many matches or more, scanning the name index fills a page sooner than sorting them. */
const maxCandidateCount = 500;

/** A condition on `members as m` that holds where `column` contains every word of `searchText`. */
export async function buildMemberSearch(
	db: OrgDb,
	column: "m.search" | "m.searchWithContacts",
	searchText: string | undefined,
): Promise<RawBuilder<boolean>> {
	const condition = matchesSearch(column, searchText);
	if (!searchText) return condition;
	const { candidateIds } = await db
		.selectNoFrom(
			sql<string[]>`search_member_ids(search_patterns(${searchText}), ${maxCandidateCount})`.as(
				"candidateIds",
			),
		)
		.executeTakeFirstOrThrow();
	return candidateIds.length < maxCandidateCount
		? sql<boolean>`m.id = any (${candidateIds}) and ${condition}`
		: condition;
}
