import { randomUUID } from "node:crypto";

import { defaultInviteDays, moduleNames, type OrgInput } from "@purser/contract";

import { found, isolated, type OrgDb, type RunTransaction } from "../../platform";
import { createInvite } from "./invites";

async function createAdminInvite(db: OrgDb, now: Date) {
	const { code } = await createInvite(
		{ db, now, actor: null },
		{ roles: ["employee", "admin"], shared: false, validDays: defaultInviteDays },
	);
	return code;
}

export function createOrg(runTransaction: RunTransaction, now: Date, input: OrgInput) {
	const id = randomUUID();
	return isolated(runTransaction, id, async (db) => {
		await db
			.insertInto("orgs")
			.values({ id, ...input, enabledModules: [...moduleNames], createdAt: now })
			.execute();
		return { id, inviteCode: await createAdminInvite(db, now) };
	});
}

export function inviteAdmin(
	runTransaction: RunTransaction,
	now: Date,
	orgId: string,
): Promise<string> {
	return isolated(runTransaction, orgId, async (db) => {
		found(await db.selectFrom("orgs").select("id").executeTakeFirst(), "organisation");
		return createAdminInvite(db, now);
	});
}
