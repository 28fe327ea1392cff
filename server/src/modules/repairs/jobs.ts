import { type QueryOf, type Routes } from "@purser/contract";
import { sql } from "kysely";

import {
	matchesSearch,
	type MemberContext,
	type OrgDb,
	paginate,
	type ValueOrSlot,
} from "../../platform";
import { selectRequests } from "../requests";
import { isAreaServedBy } from "./parties";

const needsTechnician = sql`(r.status in ('approved', 'paid')
	or (r.status = 'accepted' and own.quote_total = 0))`;
const isOpen = sql`r.waiting and r.kind = 'repair' and own.done_at is null and own.payer is not null`;

const views = {
	todo: sql<boolean>`${isOpen} and ${needsTechnician}`,
	waiting: sql<boolean>`${isOpen} and not ${needsTechnician}`,
	done: sql<boolean>`own.done_at is not null`,
};

export const selectJobs = (
	db: OrgDb,
	technicianId: ValueOrSlot<string>,
	view: keyof typeof views,
) =>
	selectRequests(db)
		.innerJoin("repairs as own", "own.requestId", "r.id")
		.innerJoin("areas as a", "a.id", "own.areaId")
		.where(isAreaServedBy(db, technicianId))
		.where(views[view]);

const searchedText = sql`(select concat_ws(' ', r.search, b.search, a.search, own.search) as search)`;

const maxCandidateCount = 200;

/** If the longest word of `searchText` is rare, only the repairs that contain it are read. */
async function buildJobSearch(db: OrgDb, searchText: string | undefined) {
	const condition = matchesSearch("job.search", searchText);
	if (!searchText) return condition;
	const longestWordPattern = sql`(search_patterns(${searchText}))[1]`;
	const { candidateIds } = await db
		.selectNoFrom(
			sql<string[]>`search_repair_ids(${longestWordPattern}, ${maxCandidateCount})`.as(
				"candidateIds",
			),
		)
		.executeTakeFirstOrThrow();
	return candidateIds.length < maxCandidateCount
		? sql<boolean>`own.request_id = any (${candidateIds}) and ${condition}`
		: condition;
}

/** Open jobs come oldest first, and finished ones latest first. */
export async function listJobs(context: MemberContext, query: QueryOf<Routes["listRepairJobs"]>) {
	const jobs = selectJobs(context.db, context.actor.id, query.view)
		.innerJoin("buildings as b", "b.id", "a.buildingId")
		.crossJoinLateral(searchedText.as("job"))
		.select(["b.name as buildingName", "a.name as areaName"])
		.select(["own.point", "own.photoIds", "own.quoteTotal"])
		.where(await buildJobSearch(context.db, query.q));
	return query.view === "done"
		? paginate(jobs, query, ["own.doneAt", "own.requestId"], "desc")
		: paginate(jobs, query, ["r.createdAt", "r.id"]);
}
