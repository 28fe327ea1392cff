import { actsAs, type Member, type QueryOf, type Role, roles, type Routes } from "@purser/contract";
import { sql } from "kysely";

import { found, type MemberContext, type OrgDb, paginate } from "../../platform";
import { buildMemberSearch } from "./member-search";

const selectMembers = (db: OrgDb) =>
	db
		.selectFrom("members as m")
		.leftJoin("departments as d", "d.id", "m.departmentId")
		.select([
			"m.id",
			"m.name",
			"m.email",
			"m.phone",
			"m.roles",
			"m.departmentId",
			"m.cardId",
			"m.active",
		])
		.select([
			"d.name as departmentName",
			sql<boolean>`m.joined_at is not null`.as("joined"),
			sql<boolean>`m.erasure is not null`.as("deleted"),
		]);

export async function readMember(db: OrgDb, id: string): Promise<Member> {
	return found(await selectMembers(db).where("m.id", "=", id).executeTakeFirst(), "member");
}

const statusConditions = {
	active: sql<boolean>`m.active`,
	notJoined: sql<boolean>`m.active and m.joined_at is null`,
	deactivated: sql<boolean>`not m.active`,
	any: sql<boolean>`true`,
};

function buildRoleCondition(role: Role = "employee") {
	if (role === "employee") return sql<boolean>`true`;
	const qualifyingRoles = roles.filter((candidate) => actsAs({ roles: [candidate] }, role));
	// A literal role matches the predicate of its partial index, such as admin_holders.
	const conditions = qualifyingRoles.map((each) => sql`${sql.lit(each)} = any (roles)`);
	// The subquery keeps the planner from reading all members in name order.
	return sql<boolean>`m.id = any (array(select id from members where ${sql.join(conditions, sql` or `)}))`;
}

export async function listMembers(
	{ db, actor }: MemberContext,
	query: QueryOf<Routes["listMembers"]>,
) {
	const isAdmin = actsAs(actor, "admin");
	const { status = "any", inviteId } = isAdmin ? query : { status: "active" as const };
	const matching = selectMembers(db)
		.where(await buildMemberSearch(db, isAdmin ? "m.searchWithContacts" : "m.search", query.q))
		.where(buildRoleCondition(query.role))
		.where(statusConditions[status])
		.where((eb) => eb.and({ "m.departmentId": query.departmentId, "m.inviteId": inviteId }));
	const page = await paginate(matching, query, ["m.search", "m.id"]);
	if (isAdmin) return page;
	const items = page.items.map(({ id, name, departmentId, departmentName }) => ({
		id,
		name,
		departmentId,
		departmentName,
	}));
	return { ...page, items };
}

/** Everyone but those who deleted their account, by name. */
export const allMembers = (db: OrgDb): Promise<Member[]> =>
	selectMembers(db).where("m.erasure", "is", null).orderBy("m.search").orderBy("m.id").execute();
