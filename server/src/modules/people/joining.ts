import { roles, routes } from "@purser/contract";

import {
	type Account,
	type Budget,
	conflict,
	forbidden,
	handle,
	inOrg,
	invalid,
	type OrgContext,
	spend,
	tidyCode,
} from "../../platform";
import { listChange, logChange } from "./change-log";
import { isInviteOpen } from "./invites";
import { readMember } from "./members";

const joinTries: Budget = { name: "invite tried by", limit: 10, windowMinutes: 60 };

/** Also shown to an admin who reactivates a member who has since joined elsewhere. */
export const alreadyJoined = () =>
	conflict("already_joined", "This account already belongs to an organisation.");

const unusableInvite = () =>
	invalid({ code: "This invite is wrong, used or expired. Ask your administrator for a new one." });

async function describeMe({ db, org }: OrgContext, account: Account, memberId: string) {
	return { identifier: account.identifier, member: await readMember(db, memberId), org };
}

async function claimInvite({ db, now }: OrgContext, code: string) {
	const invite = await db
		.updateTable("invites as i")
		.set((eb) => ({ uses: eb("uses", "+", 1) }))
		.where("code", "=", code)
		.where(isInviteOpen(now))
		.returning(["id", "roles", "departmentId", "shared"])
		.executeTakeFirst();
	if (!invite) throw unusableInvite();
	return invite;
}

/** Takes over the record listed under the account's address, or adds one. Returns its id. */
async function admitMember(context: OrgContext, account: Account, code: string, name: string) {
	const { db, now } = context;
	const invite = await claimInvite(context, code);
	const contact = account.identifier.includes("@") ? "email" : "phone";
	const records = await db
		.selectFrom("members")
		.select(["id", "roles", "departmentId", "active", "joinedAt"])
		.where((eb) =>
			eb.or([eb("authSubject", "=", account.id), eb(contact, "=", account.identifier)]),
		)
		.forNoKeyUpdate()
		.execute();

	if (records.some((record) => !record.active)) {
		throw forbidden("Your membership was deactivated. Only an administrator can bring it back.");
	}
	// An admin can type any address into a record, so one that anybody ever used is never taken over.
	if (records.some((record) => record.joinedAt)) {
		throw conflict("taken", "Another member is listed under your address. Ask your administrator.");
	}

	const [listed] = records;
	const joining = { authSubject: account.id, joinedAt: now, inviteId: invite.id };
	if (listed) {
		await db
			.updateTable("members")
			.set({
				...joining,
				roles: roles.filter((role) => listed.roles.includes(role) || invite.roles.includes(role)),
				departmentId: listed.departmentId ?? invite.departmentId,
			})
			.where("id", "=", listed.id)
			.execute();
		return listed.id;
	}

	// A code that all staff share will leak, so it admits nobody by itself.
	if (invite.shared) {
		throw forbidden(
			`${account.identifier} isn't on the member list. Ask your administrator to add you.`,
		);
	}
	const added = await db
		.insertInto("members")
		.values({
			...joining,
			name,
			[contact]: account.identifier,
			roles: invite.roles,
			departmentId: invite.departmentId,
		})
		.returning("id")
		.executeTakeFirstOrThrow();
	return added.id;
}

export const joiningHandlers = [
	handle(routes.getMe, async ({ system, account, membership }) =>
		membership
			? inOrg(system, membership.orgId, (context) =>
					describeMe(context, account, membership.memberId),
				)
			: { identifier: account.identifier, member: null, org: null },
	),
	handle(routes.joinOrg, async ({ system, account, membership, once, body }) => {
		const db = system.ownerDb;
		await spend({ db, now: system.clock() }, joinTries, account.id);
		const code = tidyCode(body.code);
		const invite = await db
			.selectFrom("invites")
			.select("orgId")
			.where("code", "=", code)
			.executeTakeFirst();
		if (!invite) throw unusableInvite();

		return inOrg(system, invite.orgId, (context) =>
			once(context, async () => {
				if (membership) throw alreadyJoined();
				const id = await admitMember(context, account, code, body.name);
				const me = await describeMe(context, account, id);
				await logChange(
					{ ...context, actor: me.member },
					{
						subject: "member",
						subjectId: id,
						action: "joined",
						fields: listChange("roles", ["employee"], me.member.roles),
					},
				);
				return me;
			}),
		);
	}),
];
