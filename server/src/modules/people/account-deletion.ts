import { sql } from "kysely";

import {
	type Account,
	deleteJobsTo,
	inOrg,
	type OrgContext,
	type OrgDb,
	type System,
} from "../../platform";
import { removeSignIn } from "../auth";
import { logChange } from "./change-log";
import { lockOrg } from "./lock-org";
import { followMemberChange } from "./member-changes";
import { readMember } from "./members";

const anonymousName = "Former member";

/** The keys stay, with a hash that no input has, so that a late retry is refused and not run twice. */
async function eraseAnswersMentioning(db: OrgDb, details: readonly (string | null)[]) {
	const asInJson = details
		.filter((detail) => detail !== null)
		.map((detail) => JSON.stringify(detail).slice(1, -1));
	await db
		.updateTable("idempotencyKeys")
		.set({ answer: "null", inputHash: "erased" })
		.where(
			sql<boolean>`exists (select from unnest(${asInJson}::text[]) detail where strpos(answer::text, detail) > 0)`,
		)
		.execute();
}

async function eraseNameIfSettled(context: OrgContext, id: string) {
	const { db, modules } = context;
	for (const module of modules) if (await module.hasUnsettledMoney?.(context, id)) return;
	await eraseAnswersMentioning(db, [id, (await readMember(db, id)).name]);
	await db
		.updateTable("members")
		.set({ name: anonymousName, erasure: "complete" })
		.where("id", "=", id)
		.execute();
}

/** Returns the addresses that the record had. */
async function eraseMember(context: OrgContext, account: Account, id: string) {
	const { db, modules } = context;
	await lockOrg(context);
	const member = await readMember(db, id);
	if (member.deleted) return [];

	await db
		.updateTable("members")
		.set({
			active: false,
			erasure: "nameKept",
			roles: ["employee"],
			email: null,
			phone: null,
			cardId: null,
		})
		.where("id", "=", id)
		.execute();
	await followMemberChange(context, member);
	for (const module of modules) await module.onAccountDeleted?.(context, id);

	await db.deleteFrom("idempotencyKeys").where("accountId", "=", account.id).execute();
	await eraseAnswersMentioning(db, [id, member.email, member.phone]);
	await eraseNameIfSettled(context, id);
	await logChange(
		{ ...context, actor: member },
		{ subject: "member", subjectId: id, action: "deleted" },
	);
	return [member.email, member.phone];
}

/** The sign-in goes last, so that the person can simply try again if any step fails. */
export async function deleteAccount(system: System, account: Account): Promise<void> {
	// Also in organisations that deactivated them long ago.
	const records = await system.ownerDb
		.selectFrom("members")
		.select(["orgId", "id"])
		.where("authSubject", "=", account.id)
		// Only the active one can refuse, as its last admin, and then nothing must have been erased.
		.orderBy("active", "desc")
		.execute();
	for (const { orgId, id } of records) {
		// Mail that an outage holds up would keep the address.
		await deleteJobsTo(
			system,
			await inOrg(system, orgId, (context) => eraseMember(context, account, id)),
		);
	}
	await removeSignIn(system, account);
}

/** Erases each kept name once no module reports `hasUnsettledMoney` for its member. */
export async function sweepKeptNames(system: System): Promise<void> {
	const kept = await system.ownerDb
		.selectFrom("members")
		.select(["orgId", "id"])
		.where(sql<boolean>`erasure = 'nameKept'`)
		.execute();
	for (const { orgId, id } of kept)
		await inOrg(system, orgId, (context) => eraseNameIfSettled(context, id));
}
