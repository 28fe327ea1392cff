import { type FieldChange, type LoggedChange, routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, type OrgContext, type OrgDb, paginate } from "../../platform";

export type LogContext = Pick<OrgContext, "db" | "now" | "actor">;

export interface Change extends Pick<LoggedChange, "subject" | "action"> {
	subjectId?: string;
	/** Never a person's name or contact details: the log can't be edited when they are erased. */
	fields?: FieldChange[];
}

export const valueChange = (
	field: string,
	from: string | null,
	to: string | null,
): FieldChange[] => (from === to ? [] : [{ field, from, to }]);

export function listChange(
	field: string,
	from: readonly string[],
	to: readonly string[],
): FieldChange[] {
	const added = to.filter((each) => !from.includes(each));
	const removed = from.filter((each) => !to.includes(each));
	return added.length + removed.length > 0 ? [{ field, added, removed }] : [];
}

/** Appends to the log, leaving out any "changed" in which no field differs. */
export async function logChange(
	{ db, now, actor }: LogContext,
	changes: Change | Change[],
): Promise<void> {
	const entries = [changes]
		.flat()
		.filter(({ action, fields }) => action !== "changed" || fields?.length);
	if (entries.length === 0) return;
	await sql`
		insert into change_log (at, actor_id, subject, subject_id, action, fields)
		select ${now}, ${actor?.id ?? null}, subject, "subjectId", action, coalesce(fields, '[]')
		from jsonb_to_recordset(${JSON.stringify(entries)})
			as entry (subject text, "subjectId" uuid, action text, fields jsonb)
	`.execute(db);
}

/** Approvers are logged by id, and shown under the name that they have now. */
async function nameApprovers(db: OrgDb, entries: readonly LoggedChange[]) {
	const changes = entries
		.flatMap(({ fields }) => fields)
		.filter(({ field }) => field === "approver");
	if (changes.length === 0) return;
	const members = await db
		.selectFrom("members")
		.select(["id", "name"])
		.where(sql<boolean>`id = any (${changes.flatMap(({ from, to }) => [from, to])})`)
		.execute();
	const nameOf = (id: unknown) => members.find((member) => member.id === id)?.name ?? null;
	for (const change of changes)
		Object.assign(change, { from: nameOf(change.from), to: nameOf(change.to) });
}

export const changeLogHandler = handle(routes.listLoggedChanges, async ({ db, query }) => {
	const entries = db
		.selectFrom("changeLog as l")
		.leftJoin("members as actor", "actor.id", "l.actorId")
		.leftJoin("members as m", "m.id", "l.subjectId")
		.leftJoin("departments as d", "d.id", "l.subjectId")
		.select(["l.at", "l.subject", "l.subjectId", "l.action", "l.fields", "actor.name as actorName"])
		.select([
			sql<string>`l.id::text`.as("id"),
			sql<string | null>`coalesce(m.name, d.name)`.as("subjectName"),
		])
		.where((eb) => eb.and({ "l.subjectId": query.subjectId }));
	const page = await paginate(entries, query, ["l.at", "l.id"], "desc");
	await nameApprovers(db, page.items);
	return page;
});
