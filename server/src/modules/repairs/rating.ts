import { sql } from "kysely";

import type { Ratable } from "../ratings";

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
