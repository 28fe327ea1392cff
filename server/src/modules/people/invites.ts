import type { BodyOf, Routes } from "@purser/contract";
import { addHours } from "date-fns";

import { type OrgDb, randomCode } from "../../platform";
import { requireDepartment } from "./departments";

const inviteHours = 7 * 24;
const codeLength = 12;

const inGroupsOfFour = (code: string) => code.replace(/(.{4})(?=.)/g, "$1-");

export async function createInvite(db: OrgDb, now: Date, input: BodyOf<Routes["createInvite"]>) {
	await requireDepartment(db, input.departmentId);
	const invite = await db
		.insertInto("invites")
		.values({
			...input,
			code: randomCode(codeLength),
			createdAt: now,
			expiresAt: addHours(now, inviteHours),
		})
		.returning(["id", "code", "expiresAt"])
		.executeTakeFirstOrThrow();
	return { ...invite, code: inGroupsOfFour(invite.code) };
}
