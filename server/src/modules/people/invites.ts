import { type BodyOf, type Invite, type Routes, routes } from "@purser/contract";
import { addHours } from "date-fns";
import { sql } from "kysely";

import { found, handle, paginate, randomCode } from "../../platform";
import { listChange, logChange, type LogContext, valueChange } from "./change-log";
import { requireDepartment } from "./departments";

const codeLength = 12;

/** Of the invite that a query calls `i`. */
export const inviteStatus = (now: Date) => sql<Invite["status"]>`case
	when i.revoked then 'revoked'
	when not i.shared and i.uses > 0 then 'used'
	when i.expires_at <= ${now} then 'expired'
	else 'open' end`;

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
			inviteStatus(now).as("status"),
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
		.where(inviteStatus(context.now), "=", "open")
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
		const all = selectInvites(call);
		const matching = view
			? all.where(inviteStatus(call.now), view === "open" ? "=" : "<>", "open")
			: all;
		return paginate(matching, call.query, ["i.createdAt", "i.id"], "desc");
	}),
	handle(routes.createInvite, (call) => createInvite(call, call.body)),
	handle(routes.getInvite, (call) => readInvite(call, call.params.id)),
	handle(routes.revokeInvite, async (call) => {
		const { id } = await readInvite(call, call.params.id);
		await revokeOpenInvites(call, { id });
	}),
];
