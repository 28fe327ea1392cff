import {
	maxStars,
	type Named,
	type QueryOf,
	type RatingType,
	type Routes,
	routes,
} from "@purser/contract";
import { sql } from "kysely";

import { handle, type MemberContext, paginate } from "../../platform";
import { ratableOf } from "./ratable";
import { selectRatings } from "./rating";

/** A driver's stars come from bus rides and car rides alike. */
const subjectColumn = (by: RatingType) =>
	by === "driver" ? "rating.driverId" : "rating.subjectId";

const countByStars = Array.from(
	{ length: maxStars },
	(_, index) => sql`coalesce(sum(rating_count) filter (where stars = ${sql.lit(index + 1)}), 0)`,
);

function listAverages(context: MemberContext, query: QueryOf<Routes["listRatingAverages"]>) {
	const { subjects } = ratableOf(context, query.by);
	const sortable = sql<Named & { search: string }>`(
		select id, name, fold(name) collate "C" as search from (${subjects}) named)`;
	const totals = context.db
		.selectFrom("ratingCounts")
		.select([
			"subjectId",
			sql<number>`round(sum(stars * rating_count)::numeric / sum(rating_count), 2)::float`.as(
				"average",
			),
			sql<number>`sum(rating_count)`.as("count"),
			sql<number[]>`array[${sql.join(countByStars)}]::int[]`.as("countByStars"),
		])
		.groupBy("subjectId");
	const rated = context.db
		.selectFrom(sortable.as("subject"))
		.innerJoin(totals.as("totals"), "totals.subjectId", "subject.id")
		.select(["subject.id", "subject.name", "average", "count", "countByStars"])
		// Redundant with the join, but without it the plan for drivers scans every member.
		.where(sql<boolean>`subject.id = any (array(select distinct subject_id from rating_counts))`)
		.where((eb) => eb.and({ "subject.id": query.subjectId }));
	return paginate(rated, query, ["subject.search", "subject.id"]);
}

export const reportHandlers = [
	handle(routes.listRatingAverages, (call) => listAverages(call, call.query)),
	handle(routes.listRatings, (call) =>
		paginate(
			selectRatings(call).where(subjectColumn(call.query.by), "=", call.query.subjectId),
			call.query,
			["rating.createdAt", "rating.id"],
			"desc",
		),
	),
];
