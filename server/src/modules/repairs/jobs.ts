import { actsAs, type QueryOf, type Routes } from "@purser/contract";
import { sql } from "kysely";

import { matchesSearch, type MemberContext, paginate } from "../../platform";
import { selectRequests } from "../requests";
import { areasServedBy } from "./parties";

const needsTechnician = sql`(r.status in ('approved', 'paid')
	or (r.status = 'accepted' and own.quote_total = 0))`;
const isOpen = sql`r.waiting and r.kind = 'repair' and own.done_at is null and own.payer is not null`;

const views = {
	todo: sql<boolean>`${isOpen} and ${needsTechnician}`,
	waiting: sql<boolean>`${isOpen} and not ${needsTechnician}`,
	done: sql<boolean>`own.done_at is not null`,
};

const selectJobs = (context: MemberContext, view: keyof typeof views) =>
	selectRequests(context.db)
		.innerJoin("repairs as own", "own.requestId", "r.id")
		.where(sql<boolean>`own.area_id = any (${areasServedBy(context)})`)
		.where(views[view]);

const searchedText = sql`(select concat_ws(' ', r.search, b.search, a.search, own.search) as search)`;

/** Open jobs come oldest first, and finished ones latest first. */
export function listJobs(context: MemberContext, query: QueryOf<Routes["listRepairJobs"]>) {
	const jobs = selectJobs(context, query.view)
		.innerJoin("areas as a", "a.id", "own.areaId")
		.innerJoin("buildings as b", "b.id", "a.buildingId")
		.crossJoinLateral(searchedText.as("job"))
		.select(["b.name as buildingName", "a.name as areaName"])
		.select(["own.point", "own.photoIds", "own.quoteTotal"])
		.where(matchesSearch("job.search", query.q));
	return query.view === "done"
		? paginate(jobs, query, ["own.doneAt", "own.requestId"], "desc")
		: paginate(jobs, query, ["r.createdAt", "r.id"]);
}

export async function countJobs(context: MemberContext): Promise<number | undefined> {
	if (!actsAs(context.actor, "service")) return undefined;
	const { count } = await selectJobs(context, "todo")
		.clearSelect()
		.select(sql<number>`count(*)`.as("count"))
		.executeTakeFirstOrThrow();
	return count;
}
