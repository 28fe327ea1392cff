import type { BodyOf, FieldChange, Member, Routes } from "@purser/contract";

import { conflict, hasChanges, invalid, type OrgContext, type OrgDb } from "../../platform";
import { tidyPhone } from "../auth";
import { listChange, logChange, valueChange } from "./change-log";
import { requireDepartment } from "./departments";
import { revokeOpenInvites } from "./invites";
import { lockOrg } from "./lock-org";
import { readMember } from "./members";
import { holdersOf } from "./role-holders";

type MemberChanges = BodyOf<Routes["updateMember"]>;

const personalFields = ["name", "email", "phone", "cardId"] as const;
type MemberDetails = Pick<Member, (typeof personalFields)[number] | "roles" | "departmentName">;

export const phoneAdvice = "Enter the number with its country code, like +44.";
const lastAdminAdvice = "This is the last admin. Make someone else an admin first.";

export const memberDifferences = (before: MemberDetails, after: MemberDetails): FieldChange[] => [
	...listChange("roles", before.roles, after.roles),
	...valueChange("department", before.departmentName, after.departmentName),
	...personalFields.filter((field) => before[field] !== after[field]).map((field) => ({ field })),
];

/** What a new member starts with, beyond being an employee. */
export const memberGrants = (member: MemberDetails): FieldChange[] =>
	memberDifferences({ ...member, roles: ["employee"], departmentName: null }, member);

const isAdmin = ({ active, roles }: Member) => active && roles.includes("admin");

async function checked<Input extends MemberChanges>(db: OrgDb, input: Input): Promise<Input> {
	await requireDepartment(db, input.departmentId);
	if (!input.phone) return input;
	const phone = tidyPhone(input.phone);
	if (!phone) throw invalid({ phone: phoneAdvice });
	return { ...input, phone };
}

export async function addMember(context: OrgContext, input: BodyOf<Routes["createMember"]>) {
	const { db } = context;
	await lockOrg(context);
	const { id } = await db
		.insertInto("members")
		.values(await checked(db, input))
		.returning("id")
		.executeTakeFirstOrThrow();
	const member = await readMember(db, id);
	await logChange(context, {
		subject: "member",
		subjectId: id,
		action: "created",
		fields: memberGrants(member),
	});
	return member;
}

/** What follows from a change of roles or a departure that has just been written. */
export async function followMemberChange(context: OrgContext, before: Member): Promise<Member> {
	const { db, modules } = context;
	const after = await readMember(db, before.id);
	if (isAdmin(before) && !isAdmin(after)) {
		if (!(await holdersOf(db, "admin").limit(1).executeTakeFirst()))
			throw conflict("last_admin", lastAdminAdvice);
		// A code kept from their time as an admin would let them back in, with any role.
		await revokeOpenInvites(context, { createdBy: before.id, shared: false });
	}
	if (before.active && !after.active) {
		for (const module of modules) await module.onMemberLeft?.(context, before.id);
	}
	return after;
}

export async function changeMember(context: OrgContext, id: string, changes: MemberChanges) {
	const { db } = context;
	await lockOrg(context);
	const before = await readMember(db, id);
	if (!hasChanges(changes)) return before;
	if (before.deleted)
		throw conflict("deleted", "This person deleted their account. Add them as a new member.");

	await db
		.updateTable("members")
		.set(await checked(db, changes))
		.where("id", "=", id)
		.execute();
	const after = await followMemberChange(context, before);
	if (!after.email && !after.phone)
		throw invalid({ email: "Enter an email address or a phone number." });

	const action =
		before.active === after.active ? "changed" : after.active ? "reactivated" : "deactivated";
	await logChange(context, {
		subject: "member",
		subjectId: id,
		action,
		fields: memberDifferences(before, after),
	});
	return after;
}
