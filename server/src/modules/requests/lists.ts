import { type Home, type QueryOf, type Routes, workflows } from "@purser/contract";
import { type Expression, sql, type SqlBool } from "kysely";

import { matchesSearch, type MemberContext, type OrgDb, paginate } from "../../platform";
import { registeredKinds } from "./kind";
import { partyCondition } from "./parties";

export const selectRequests = (db: OrgDb) =>
	db
		.selectFrom("requests as r")
		.innerJoin("members as requester", "requester.id", "r.requesterId")
		.select(["r.id", "r.kind", "r.number", "r.status", "r.title", "r.partCount", "r.startsAt"])
		.select(["r.createdAt", "r.departmentId", "r.requesterId", "requester.name as requesterName"]);

const anyOf = (conditions: Expression<SqlBool>[]) =>
	sql<boolean>`(${sql.join([sql`false`, ...conditions.map((each) => sql`(${each})`)], sql` or `)})`;

const enabledKinds = (context: MemberContext) =>
	registeredKinds(context).filter(({ name }) =>
		context.org.enabledModules.includes(workflows[name].module),
	);

function isTodo(context: MemberContext) {
	const openSteps = enabledKinds(context).flatMap((kind) =>
		workflows[kind.name].steps
			.filter((step) => step.todo)
			.map(
				(step) => sql<boolean>`r.kind = ${sql.lit(kind.name)}
					and r.status in (${sql.join(step.from.map((status) => sql.lit(status)))})
					and ${anyOf(step.by.map((party) => partyCondition(context, kind, party)))}`,
			),
	);
	return sql<boolean>`r.waiting and ${anyOf(openSteps)}`;
}

function isMine(context: MemberContext) {
	const kinds = enabledKinds(context);
	const shared = kinds.flatMap((kind) =>
		(workflows[kind.name].sharedWith ?? []).map(
			(party) =>
				sql<boolean>`r.kind = ${sql.lit(kind.name)} and (${partyCondition(context, kind, party)})`,
		),
	);
	return sql<boolean>`r.kind = any (${kinds.map((kind) => kind.name)})
		and ${anyOf([sql`r.requester_id = ${context.actor.id}`, ...shared])}`;
}

export function listRequests(context: MemberContext, query: QueryOf<Routes["listRequests"]>) {
	const { view, kind, status, q } = query;
	const matching = selectRequests(context.db)
		.where(view === "todo" ? isTodo(context) : isMine(context))
		.where((eb) => eb.and({ "r.kind": kind, "r.status": status }))
		.where(anyOf([matchesSearch("r.search", q), matchesSearch("requester.search", q)]));
	return paginate(matching, query, ["r.createdAt", "r.id"], view === "todo" ? "asc" : "desc");
}

export async function countRequests(context: MemberContext): Promise<Home> {
	const requests = context.db.selectFrom("requests as r").select(sql<number>`count(*)`.as("count"));
	const todo = await requests
		.select(sql<string | null>`min(r.created_at)`.as("oldestAt"))
		.where(isTodo(context))
		.executeTakeFirstOrThrow();
	const open = await requests
		.select("r.kind")
		.where(sql<boolean>`r.waiting and ${isMine(context)}`)
		.groupBy("r.kind")
		.orderBy("r.kind")
		.execute();
	return { todo, openRequests: Object.fromEntries(open.map(({ kind, count }) => [kind, count])) };
}
