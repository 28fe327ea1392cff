import { type BodyOf, type Member, type Routes, routes } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	handle,
	hasChanges,
	invalid,
	matchesSearch,
	type OrgContext,
	type OrgDb,
	paginate,
} from "../../platform";
import { tidyPhone } from "../auth";
import { requireDepartment } from "./departments";
import { holdersOf } from "./role-holders";

declare module "../../platform/context" {
	interface ServerModule {
		/** Frees what a member held, in the transaction that deactivates them. */
		onMemberLeft?: (context: OrgContext, memberId: string) => Promise<void>;
	}
}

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
	handle(routes.listMembers, ({ db, query }) =>
		paginate(selectMembers(db).where(matchesSearch("m.search", query.q)), query, [
			"m.search",
			"m.id",
		]),
	),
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
