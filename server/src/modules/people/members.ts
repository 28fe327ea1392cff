import {
	actsAs,
	type BodyOf,
	type Member,
	type QueryOf,
	roles,
	type Routes,
	routes,
} from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	handle,
	hasChanges,
	invalid,
	matchesSearch,
	type MemberContext,
	type OrgContext,
	type OrgDb,
	paginate,
} from "../../platform";
import { tidyPhone } from "../auth";
import { requireDepartment } from "./departments";
import { holdersOf } from "./role-holders";

type MemberChanges = BodyOf<Routes["updateMember"]>;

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
		.select(["d.name as departmentName", sql<boolean>`m.joined_at is not null`.as("joined")]);

export async function readMember(db: OrgDb, id: string): Promise<Member> {
	return found(await selectMembers(db).where("m.id", "=", id).executeTakeFirst(), "member");
}

async function listMembers({ db, actor }: MemberContext, query: QueryOf<Routes["listMembers"]>) {
	const isAdmin = actsAs(actor, "admin");
	const status = isAdmin ? query.status : "active";
	const fittingRoles = roles.filter((role) => actsAs({ roles: [role] }, query.role ?? "employee"));
	const matching = selectMembers(db)
		.where(matchesSearch("m.search", query.q))
		.where(sql<boolean>`m.roles && ${fittingRoles}`)
		.where((eb) => eb.and({ "m.active": status && status === "active" }));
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

async function checked<Input extends MemberChanges>(db: OrgDb, input: Input): Promise<Input> {
	await requireDepartment(db, input.departmentId);
	if (!input.phone) return input;
	const phone = tidyPhone(input.phone);
	if (!phone) throw invalid({ phone: "Enter the number with its country code, like +44." });
	return { ...input, phone };
}

async function changeMember(context: OrgContext, id: string, changes: MemberChanges) {
	const { db, modules } = context;
	// One change at a time, or two admins could each remove the other.
	await db.selectFrom("orgs").select("id").forNoKeyUpdate().execute();
	const before = await readMember(db, id);
	if (!hasChanges(changes)) return before;

	await db
		.updateTable("members")
		.set(await checked(db, changes))
		.where("id", "=", id)
		.execute();
	if (!(await holdersOf(db, "admin").limit(1).executeTakeFirst())) {
		throw conflict("last_admin", "This is the last admin. Make someone else an admin first.");
	}
	if (before.active && changes.active === false) {
		for (const module of modules) await module.onMemberLeft?.(context, id);
	}
	return readMember(db, id);
}

export const memberHandlers = [
	handle(routes.listMembers, (call) => listMembers(call, call.query)),
	handle(routes.createMember, async ({ db, body }) => {
		const { id } = await db
			.insertInto("members")
			.values(await checked(db, body))
			.returning("id")
			.executeTakeFirstOrThrow();
		return readMember(db, id);
	}),
	handle(routes.getMember, ({ db, params }) => readMember(db, params.id)),
	handle(routes.updateMember, (call) => changeMember(call, call.params.id, call.body)),
	handle(routes.deactivateMember, (call) => changeMember(call, call.params.id, { active: false })),
];
