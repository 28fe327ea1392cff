import { randomUUID } from "node:crypto";

import { type Member, type Named, personName, roleList, routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, type MemberContext, type OrgDb } from "../../platform";
import { importSheet, type Verdict } from "../../platform/spreadsheets";
import { type Change, logChange } from "./change-log";
import { lockOrg } from "./lock-org";
import { followMemberChange, memberDifferences, memberGrants } from "./member-changes";
import { memberMatcher } from "./member-matching";
import { fullNameIn, memberColumns, type MemberRow, spellRoles } from "./member-sheet";
import { allMembers } from "./members";

interface ImportedMember {
	before: Member | undefined;
	after: Omit<Member, "active" | "joined" | "deleted">;
}

type PlannedDepartment = Named & { isNew: boolean };

/** The department that each spelling in the file stands for. Unknown ones get their id here. */
async function planDepartments(db: OrgDb, rows: readonly MemberRow[]) {
	const spellings = [...new Set(rows.flatMap(({ department }) => department ?? []))];
	const found = await sql<{ typed: string; key: string; id: string | null; name: string }>`
		select typed, fold(typed) as key, d.id, coalesce(d.name, typed) as name
		from unnest(${spellings}::text[]) with ordinality as spelling (typed, position)
		left join departments d on d.search = fold(typed) and not d.archived
		order by position`.execute(db);
	const byKey = new Map<string, PlannedDepartment>();
	return new Map(
		found.rows.map(({ typed, key, id, name }) => {
			if (!byKey.has(key)) byKey.set(key, { id: id ?? randomUUID(), name, isNew: !id });
			return [typed, byKey.get(key)];
		}),
	);
}

function judge(
	actorId: string,
	row: MemberRow,
	before: Member | undefined,
	department: PlannedDepartment | undefined,
): Verdict<ImportedMember> {
	const name = personName.safeParse(fullNameIn(row) ?? before?.name ?? "");
	if (name.error) return { outcome: "error", detail: `Name: ${name.error.issues[0]?.message}` };
	const after = {
		id: before?.id ?? randomUUID(),
		name: name.data,
		email: row.email ?? before?.email ?? null,
		phone: row.phone ?? before?.phone ?? null,
		cardId: row.cardId ?? before?.cardId ?? null,
		roles: roleList.parse(row.roles ?? before?.roles ?? []),
		departmentId: department?.id ?? before?.departmentId ?? null,
		departmentName: department?.name ?? before?.departmentName ?? null,
	};
	if (after.id === actorId && !after.roles.includes("admin")) {
		return { outcome: "error", detail: "An import can't take your own admin role away." };
	}

	const differences = before
		? memberDifferences(before, after)
		: [{ field: "name" }, ...memberGrants(after)];
	const spelled: Record<string, string | null> = {
		...after,
		roles: spellRoles(after.roles),
		cardId: `Card ${after.cardId}`,
		department: `${after.departmentName}${department?.isNew ? " (new department)" : ""}`,
	};
	const parts = differences.map(({ field }) => spelled[field]);
	const detail = (before?.active === false ? [...parts, "Stays deactivated"] : parts).join(" · ");
	if (differences.length === 0) return { outcome: "unchanged", detail };
	return { outcome: before ? "updated" : "created", detail, change: { before, after } };
}

function logEntriesOf({ before, after }: ImportedMember): Change[] {
	const subject = { subject: "member", subjectId: after.id } as const;
	if (before) return [{ ...subject, action: "changed", fields: memberDifferences(before, after) }];
	// Thousands of plain employees would bury the log, so the import's own entry counts those.
	return after.roles.length > 1
		? [{ ...subject, action: "created", fields: memberGrants(after) }]
		: [];
}

async function writeMembers(context: MemberContext, changes: ImportedMember[]) {
	const { db } = context;
	const listed = sql`json_to_recordset(${JSON.stringify(changes.map(({ after }) => after))}) as listed (
		id uuid, name text, email text, phone text, "cardId" text, roles text[], "departmentId" uuid, "departmentName" text)`;
	const created = await sql<{ id: string }>`
		insert into departments (id, name)
		select distinct "departmentId", "departmentName" from ${listed} where "departmentId" is not null
		on conflict (org_id, id) do nothing returning id`.execute(db);
	await sql`
		insert into members (id, name, email, phone, card_id, roles, department_id)
		select id, name, email, phone, "cardId", roles, "departmentId" from ${listed}
		on conflict (org_id, id) do update set (name, email, phone, card_id, roles, department_id) =
			(excluded.name, excluded.email, excluded.phone, excluded.card_id, excluded.roles, excluded.department_id)
	`.execute(db);

	for (const { before } of changes)
		if (before?.roles.includes("admin")) await followMemberChange(context, before);
	await logChange(context, [
		...created.rows.map(({ id }): Change => ({
			subject: "department",
			subjectId: id,
			action: "created",
		})),
		...changes.flatMap(logEntriesOf),
	]);
}

export const memberImportHandler = handle(routes.importMembers, async (call) => {
	const { db, actor, query } = call;
	const result = await importSheet(call, {
		columns: memberColumns,
		identifiedBy: ["email", "phone"],
		async plan(rows) {
			if (!query.dryRun) await lockOrg(call);
			const match = memberMatcher(await allMembers(db));
			const departments = await planDepartments(db, rows);
			return (row) => {
				const member = match(row);
				if (typeof member === "string") return { outcome: "error", detail: member };
				return judge(actor.id, row, member, departments.get(row.department ?? ""));
			};
		},
		apply: (changes: ImportedMember[]) => writeMembers(call, changes),
	});
	if (result.applied && result.created > 0) {
		const fields = [{ field: "newMembers", to: String(result.created) }];
		await logChange(call, { subject: "member", action: "imported", fields });
	}
	return result;
});
