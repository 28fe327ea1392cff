import { subDays } from "date-fns";
import { sql } from "kysely";

import type { MemberContext } from "../../platform";
import type { Ratable } from "../ratings";
import { selectRequests } from "../requests";

const daysAskedOnHome = 3;

export const repairRatable: Ratable = {
	type: "repair",
	module: "repairs",
	subjects: sql`
		select a.id, b.name || ', ' || a.name as name from areas a join buildings b on b.id = a.building_id`,
	find: ({ db, actor }, targetId) =>
		db
			.selectFrom("requests as r")
			.innerJoin("repairs as own", "own.requestId", "r.id")
			.select(["own.areaId as subjectId", sql<boolean>`r.status = 'done'`.as("completed")])
			.where((eb) => eb.and({ "r.id": targetId, "r.requesterId": actor.id }))
			.executeTakeFirst(),
};

export const repairsToRate = ({ db, actor, now }: MemberContext) =>
	selectRequests(db)
		.innerJoin("repairs as own", "own.requestId", "r.id")
		.where((eb) => eb.and({ "r.requesterId": actor.id, "r.status": "done" }))
		.where("own.doneAt", ">", subDays(now, daysAskedOnHome).toISOString())
		.where(
			sql<boolean>`not exists (select from ratings where author_id = ${actor.id} and target_id = r.id)`,
		)
		.orderBy("own.doneAt", "desc")
		.limit(1)
		.execute();
