import { type Department, routes } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	found,
	handle,
	hasChanges,
	invalid,
	matchesSearch,
	type OrgDb,
	paginate,
} from "../../platform";
import { logChange, valueChange } from "./change-log";
import { lockOrg } from "./lock-org";
import { hasActiveRole } from "./role-holders";

const selectDepartments = (db: OrgDb) =>
	db
		.selectFrom("departments as d")
		.select(["d.id", "d.name", "d.approverId"])
		.select([
			sql<string | null>`(select name from members where id = d.approver_id)`.as("approverName"),
			// Not EXISTS, which the planner answers by scanning every member.
			sql<boolean>`(select count(*) > 0 from department_approvers where department_id = d.id)`.as(
				"approverCanAct",
			),
			sql<number>`(select count(*) from members where department_id = d.id and active)`.as(
				"memberCount",
			),
		])
		.where("d.archived", "is", false);

async function readDepartment(db: OrgDb, id: string): Promise<Department> {
	return found(await selectDepartments(db).where("d.id", "=", id).executeTakeFirst(), "department");
}

export async function requireDepartment(db: OrgDb, id: string | null | undefined): Promise<void> {
	const usable = db.selectFrom("departments").select("id").where("archived", "is", false);
	if (id && !(await usable.where("id", "=", id).executeTakeFirst())) {
		throw invalid({ departmentId: "Choose one of your departments." });
	}
}

async function requireApprover(db: OrgDb, id: string | null | undefined) {
	if (id && !(await hasActiveRole(db, id, "approver"))) {
		throw invalid({ approverId: "Choose a member who has the approver role." });
	}
}

export const departmentHandlers = [
	handle(routes.listDepartments, ({ db, query }) =>
		paginate(selectDepartments(db).where(matchesSearch("d.search", query.q)), query, [
			"d.search",
			"d.id",
		]),
	),
	handle(routes.createDepartment, async (call) => {
		const { db, body } = call;
		await requireApprover(db, body.approverId);
		const { id } = await db
			.insertInto("departments")
			.values(body)
			.returning("id")
			.executeTakeFirstOrThrow();
		const fields = valueChange("approver", null, body.approverId ?? null);
		await logChange(call, { subject: "department", subjectId: id, action: "created", fields });
		return readDepartment(db, id);
	}),
	handle(routes.getDepartment, ({ db, params }) => readDepartment(db, params.id)),
	handle(routes.updateDepartment, async (call) => {
		const { db, params, body } = call;
		await lockOrg(call);
		const before = await readDepartment(db, params.id);
		if (!hasChanges(body)) return before;
		if (body.approverId !== before.approverId) await requireApprover(db, body.approverId);
		await db.updateTable("departments").set(body).where("id", "=", params.id).execute();
		const after = await readDepartment(db, params.id);
		const fields = [
			...valueChange("name", before.name, after.name),
			...valueChange("approver", before.approverId, after.approverId),
		];
		await logChange(call, {
			subject: "department",
			subjectId: after.id,
			action: "changed",
			fields,
		});
		return after;
	}),
	handle(routes.archiveDepartment, async (call) => {
		const { db } = call;
		await lockOrg(call);
		const { id, name, memberCount } = await readDepartment(db, call.params.id);
		if (memberCount > 0) throw conflict("in_use", `${name} still has members. Move them first.`);
		await db.updateTable("departments").set({ archived: true }).where("id", "=", id).execute();
		// Or joining, and coming back, would put someone into the archived department.
		for (const table of ["invites", "members"] as const) {
			await db
				.updateTable(table)
				.set({ departmentId: null })
				.where("departmentId", "=", id)
				.execute();
		}
		await logChange(call, { subject: "department", subjectId: id, action: "archived" });
	}),
];
