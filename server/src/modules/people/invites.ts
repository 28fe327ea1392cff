import { type BodyOf, type Invite, type Routes, routes } from "@purser/contract";
import { addHours } from "date-fns";
import { sql } from "kysely";

import { found, handle, paginate, randomCode } from "../../platform";
import { listChange, logChange, type LogContext, valueChange } from "./change-log";
import { requireDepartment } from "./departments";
import { lockOrg } from "./lock-org";

const codeLength = 12;

/** A condition on `invites as i`. Its first two terms match the partial index `usable_invites`. */
export const isInviteOpen = (now: Date) =>
	sql<boolean>`(not i.revoked and (i.shared or i.uses = 0) and i.expires_at > ${now})`;

const selectStatus = (now: Date) => sql<Invite["status"]>`case
	when ${isInviteOpen(now)} then 'open'
	when i.revoked then 'revoked'
	when not i.shared and i.uses > 0 then 'used'
	else 'expired' end`;

const selectInvites = ({ db, now }: LogContext) =>
	db
		.selectFrom("invites as i")
		.leftJoin("departments as d", "d.id", "i.departmentId")
		.leftJoin("members as creator", "creator.id", "i.createdBy")
		.select([
			"i.id",
			"i.shared",
			"i.roles",
			"i.departmentId",
			"i.uses",
			"i.createdAt",
			"i.expiresAt",
		])
		.select([
			"d.name as departmentName",
			"creator.name as createdByName",
			selectStatus(now).as("status"),
			sql<string>`concat_ws('-', left(i.code, 4), substr(i.code, 5, 4), right(i.code, 4))`.as(
				"code",
			),
			sql<string | null>`(select name from members where invite_id = i.id and not i.shared)`.as(
				"usedByName",
			),
		]);

async function readInvite(context: LogContext, id: string): Promise<Invite> {
	return found(await selectInvites(context).where("i.id", "=", id).executeTakeFirst(), "invite");
}

export async function createInvite(
	context: LogContext,
	{ validDays, ...input }: BodyOf<Routes["createInvite"]>,
): Promise<Invite> {
	const { db, now, actor } = context;
	await lockOrg(context);
	await requireDepartment(db, input.departmentId);
	const { id } = await db
		.insertInto("invites")
		.values({
			...input,
			code: randomCode(codeLength),
			createdAt: now,
			createdBy: actor?.id ?? null,
			expiresAt: addHours(now, validDays * 24),
		})
		.returning("id")
		.executeTakeFirstOrThrow();
	const invite = await readInvite(context, id);
	const fields = [
		...listChange("roles", ["employee"], invite.roles),
		...valueChange("department", null, invite.departmentName),
	];
	await logChange(context, { subject: "invite", subjectId: id, action: "created", fields });
	return invite;
}

export async function revokeOpenInvites(
	context: LogContext,
	which: { id: string } | { createdBy: string; shared: boolean },
): Promise<void> {
	const revoked = await context.db
		.updateTable("invites as i")
		.set({ revoked: true })
		.where((eb) => eb.and(which))
		.where(isInviteOpen(context.now))
		.returning("id")
		.execute();
	await logChange(
		context,
		revoked.map(({ id }) => ({ subject: "invite", subjectId: id, action: "revoked" })),
	);
}

export const inviteHandlers = [
	handle(routes.listInvites, (call) => {
		const { view } = call.query;
		const isOpen = isInviteOpen(call.now);
		const matching = selectInvites(call)
			.$if(view === "open", (invites) => invites.where(isOpen))
			.$if(view === "past", (invites) => invites.where((eb) => eb.not(isOpen)));
		return paginate(matching, call.query, ["i.createdAt", "i.id"], "desc");
	}),
	handle(routes.createInvite, (call) => createInvite(call, call.body)),
	handle(routes.getInvite, (call) => readInvite(call, call.params.id)),
	handle(routes.revokeInvite, async (call) => {
		const { id } = await readInvite(call, call.params.id);
		await revokeOpenInvites(call, { id });
	}),
];
