import {
	type Home,
	type ModuleName,
	type QueryOf,
	type RequestKindName,
	type RequestStatus,
	type Role,
	type Routes,
	workflows,
} from "@purser/contract";
import { type Expression, sql, type SqlBool } from "kysely";

import {
	type BuildContext,
	defineStatementVariants,
	matchesSearch,
	type MemberContext,
	type OrgDb,
	readCursor,
	selectPage,
	type Slots,
	toPage,
} from "../../platform";
import { listRegisteredKinds } from "./kind";
import { buildPartyCondition } from "./parties";
import { type CallerFacts, getCallerFacts, type CallerScope, createCallerScope } from "./routing";

export const selectRequests = (db: OrgDb) =>
	db
		.selectFrom("requests as r")
		.innerJoin("members as requester", "requester.id", "r.requesterId")
		.select(["r.id", "r.kind", "r.number", "r.status", "r.title", "r.partCount", "r.startsAt"])
		.select(["r.createdAt", "r.departmentId", "r.requesterId", "requester.name as requesterName"]);

const joinWithOr = (conditions: Expression<SqlBool>[]) =>
	sql<boolean>`(${sql.join([sql`false`, ...conditions.map((each) => sql`(${each})`)], sql` or `)})`;

/** The parts of a caller that change the SQL text of their lists. */
interface CallerVariant {
	roles: Role[];
	enabledModules: ModuleName[];
}

const getCallerVariant = ({ actor, org }: MemberContext): CallerVariant => ({
	roles: actor.roles,
	enabledModules: org.enabledModules,
});

const getEnabledKinds = (context: BuildContext, { enabledModules }: CallerVariant) =>
	listRegisteredKinds(context).filter(({ name }) =>
		enabledModules.includes(workflows[name].module),
	);

type Kinds = ReturnType<typeof getEnabledKinds>;

function isTodo(caller: CallerScope, kinds: Kinds) {
	// Grouped by party, because PostgreSQL initializes every copy of a party's subqueries on each call.
	const groups = new Map<string, { isParty: Expression<SqlBool>; states: Expression<SqlBool>[] }>();
	for (const kind of kinds) {
		for (const step of workflows[kind.name].steps.filter(({ todo }) => todo)) {
			const isInState = sql<boolean>`r.kind = ${sql.lit(kind.name)}
				and r.status in (${sql.join(step.from.map((status) => sql.lit(status)))})`;
			for (const party of step.by) {
				const groupKey = kind.parties?.[party] ? `${kind.name} ${party}` : party;
				const states = [...(groups.get(groupKey)?.states ?? []), isInState];
				groups.set(groupKey, { isParty: buildPartyCondition(caller, kind, party), states });
			}
		}
	}
	const conditions = [...groups.values()].map(
		({ isParty, states }) => sql<boolean>`${joinWithOr(states)} and (${isParty})`,
	);
	return sql<boolean>`r.waiting and ${joinWithOr(conditions)}`;
}

function isMine(caller: CallerScope, kinds: Kinds) {
	const shared = kinds.flatMap((kind) =>
		(workflows[kind.name].sharedWith ?? []).map(
			(party) =>
				sql<boolean>`r.kind = ${sql.lit(kind.name)} and (${buildPartyCondition(caller, kind, party)})`,
		),
	);
	return sql<boolean>`r.kind = any (${kinds.map((kind) => kind.name)})
		and ${joinWithOr([sql`r.requester_id = ${caller.actor.id}`, ...shared])}`;
}

interface ListVariant extends CallerVariant {
	view: "mine" | "todo";
	kind: RequestKindName | undefined;
	status: RequestStatus | undefined;
	hasSearch: boolean;
	hasCursor: boolean;
}

interface ListValues extends CallerFacts {
	searchText: string;
	afterCreatedAt: string;
	afterId: string;
	rowLimit: number;
}

const selectRequestPage = defineStatementVariants(
	(context, slots: Slots<ListValues>, variant: ListVariant) => {
		const caller = createCallerScope(context.db, variant.roles, slots);
		const kinds = getEnabledKinds(context, variant);
		const searchText = variant.hasSearch ? slots.searchText : undefined;
		const matching = selectRequests(context.db)
			.where(variant.view === "todo" ? isTodo(caller, kinds) : isMine(caller, kinds))
			.where((eb) => eb.and({ "r.kind": variant.kind, "r.status": variant.status }))
			.where(
				joinWithOr([
					matchesSearch("r.search", searchText),
					matchesSearch("requester.search", searchText),
				]),
			);
		return selectPage(matching, ["r.createdAt", "r.id"], {
			direction: variant.view === "todo" ? "asc" : "desc",
			after: variant.hasCursor ? [slots.afterCreatedAt, slots.afterId] : undefined,
			rowLimit: slots.rowLimit,
		});
	},
);

export async function listRequests(context: MemberContext, query: QueryOf<Routes["listRequests"]>) {
	const { view, kind, status, q: searchText = "", cursor, limit } = query;
	const [afterCreatedAt, afterId] = readCursor(cursor) ?? ["", ""];
	const rows = await selectRequestPage(
		context,
		{ searchText, afterCreatedAt, afterId, rowLimit: limit + 1, ...getCallerFacts(context) },
		{
			view,
			kind,
			status,
			hasSearch: searchText !== "",
			hasCursor: Boolean(cursor),
			...getCallerVariant(context),
		},
	);
	return toPage(rows, limit, (row) => row.pagePosition);
}

const selectRequestCounts = defineStatementVariants(
	(context, slots: Slots<CallerFacts>, variant: CallerVariant) => {
		const caller = createCallerScope(context.db, variant.roles, slots);
		const kinds = getEnabledKinds(context, variant);
		return sql<Home>`
			select
				(select json_build_object('count', count(*), 'oldestAt', iso(min(r.created_at)))
					from requests r where ${isTodo(caller, kinds)}) as todo,
				(select coalesce(json_object_agg(kind, count order by kind), '{}') from (
					select r.kind, count(*) from requests r
					where r.waiting and ${isMine(caller, kinds)} group by r.kind) counts) as open_requests`;
	},
);

export async function countRequests(context: MemberContext): Promise<Home> {
	const [counts = {}] = await selectRequestCounts(
		context,
		getCallerFacts(context),
		getCallerVariant(context),
	);
	return counts;
}
