import { actsAs, type Home } from "@purser/contract";
import { subDays } from "date-fns";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { hideFromPlanner, type MemberContext, type Slots, statement } from "../../platform";
import { selectJobs } from "./jobs";

const ratingPromptDays = 3;

interface RepairsHomeValues {
	memberId: string;
	isTechnician: boolean;
	doneAfter: string;
}

const selectRepairsHome = statement(
	(db, { memberId, isTechnician, doneAfter }: Slots<RepairsHomeValues>) => {
		const jobCount = selectJobs(db, memberId, "todo")
			.clearSelect()
			.select(sql`count(*)`.as("count"));
		const latestUnratedRepair = db
			.selectFrom("requests as r")
			.innerJoin("repairs as own", "own.requestId", "r.id")
			.select(["r.id", "r.title"])
			.where(
				sql<boolean>`r.kind = 'repair' and r.requester_id = ${memberId} and own.done_at > ${doneAfter}
			and not exists (select from ratings where author_id = ${memberId} and target_id = r.id)`,
			)
			.orderBy("own.doneAt", "desc")
			.limit(1);
		return db.selectNoFrom([
			sql<
				number | null
			>`case when ${hideFromPlanner(isTechnician, "boolean")} then ${jobCount} end`.as(
				"repairJobs",
			),
			jsonArrayFrom(latestUnratedRepair).as("repairsToRate"),
		]);
	},
);

export async function readRepairsHome({ db, actor, now }: MemberContext): Promise<Home> {
	const [home] = await selectRepairsHome(db, {
		memberId: actor.id,
		isTechnician: actsAs(actor, "service"),
		doneAfter: subDays(now, ratingPromptDays).toISOString(),
	});
	return { repairJobs: home?.repairJobs ?? undefined, repairsToRate: home?.repairsToRate };
}
