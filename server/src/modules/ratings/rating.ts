import {
	type BodyOf,
	type Rating,
	ratingEditableDays,
	type Routes,
	routes,
} from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	handle,
	hasChanges,
	type MemberContext,
	paginate,
	requireModule,
} from "../../platform";
import { ratableOf } from "./ratable";

const lastEdit = sql`rating.created_at + make_interval(hours => ${sql.lit(ratingEditableDays * 24)})`;

export const selectRatings = ({ db, now }: MemberContext) =>
	db
		.selectFrom("ratings as rating")
		.innerJoin("members as author", "author.id", "rating.authorId")
		.select(["rating.id", "targetType", "targetId", "stars", "comment", "rating.createdAt"])
		.select([
			"author.name as authorName",
			sql<string | null>`case when ${lastEdit} > ${now} then ${lastEdit} end`.as("editableUntil"),
		]);

const selectOwn = (context: MemberContext) =>
	selectRatings(context).where("rating.authorId", "=", context.actor.id);

async function readOwn(context: MemberContext, id: string): Promise<Rating> {
	return found(await selectOwn(context).where("rating.id", "=", id).executeTakeFirst(), "rating");
}

async function rate(context: MemberContext, body: BodyOf<Routes["createRating"]>) {
	const ratable = ratableOf(context, body.targetType);
	requireModule(context, ratable.module);
	const { completed, subjectId, driverId } = found(
		await ratable.find(context, body.targetId),
		body.targetType === "repair" ? "repair" : "ride",
	);
	if (!completed) throw conflict("not_completed", "This can be rated once it is completed.");
	const { id } = await context.db
		.insertInto("ratings")
		.values({ ...body, subjectId, driverId, authorId: context.actor.id, createdAt: context.now })
		.returning("id")
		.executeTakeFirstOrThrow();
	return readOwn(context, id);
}

export const ratingHandlers = [
	handle(routes.createRating, (call) => rate(call, call.body)),
	handle(routes.updateRating, async (call) => {
		const { id, editableUntil } = await readOwn(call, call.params.id);
		if (!editableUntil) {
			throw conflict("too_late", `A rating can be changed for ${ratingEditableDays} days only.`);
		}
		if (hasChanges(call.body)) {
			await call.db.updateTable("ratings").set(call.body).where("id", "=", id).execute();
		}
		return readOwn(call, id);
	}),
	handle(routes.listMyRatings, (call) =>
		paginate(
			selectOwn(call).where((eb) => eb.and({ "rating.targetId": call.query.targetId })),
			call.query,
			["rating.createdAt", "rating.id"],
			"desc",
		),
	),
];
