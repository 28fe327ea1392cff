import { actsAs, type Department, routes } from "@purser/contract";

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

const selectDepartments = (db: OrgDb) =>
	db
		.selectFrom("departments as d")
		.leftJoin("members as approver", "approver.id", "d.approverId")
		.select(["d.id", "d.name", "d.approverId", "approver.name as approverName"])
		.where("d.archived", "is", false);

const findDepartment = (db: OrgDb, id: string) =>
	selectDepartments(db).where("d.id", "=", id).executeTakeFirst();

async function readDepartment(db: OrgDb, id: string): Promise<Department> {
	return found(await findDepartment(db, id), "department");
}

export async function requireDepartment(db: OrgDb, id: string | null | undefined): Promise<void> {
	if (id && !(await findDepartment(db, id))) {
		throw invalid({ departmentId: "Choose one of your departments." });
	}
}

async function requireApprover(db: OrgDb, id: string | null | undefined) {
	if (!id) return;
	const member = await db
		.selectFrom("members")
		.select(["roles", "active"])
		.where("id", "=", id)
		.executeTakeFirst();
	if (!member?.active || !actsAs(member, "approver")) {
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
	handle(routes.createDepartment, async ({ db, body }) => {
		await requireApprover(db, body.approverId);
		const { id } = await db
			.insertInto("departments")
			.values(body)
			.returning("id")
			.executeTakeFirstOrThrow();
		return readDepartment(db, id);
	}),
	handle(routes.getDepartment, ({ db, params }) => readDepartment(db, params.id)),
	handle(routes.updateDepartment, async ({ db, params, body }) => {
		const before = await readDepartment(db, params.id);
		if (!hasChanges(body)) return before;
		if (body.approverId !== before.approverId) await requireApprover(db, body.approverId);
		await db.updateTable("departments").set(body).where("id", "=", params.id).execute();
		return readDepartment(db, params.id);
	}),
	handle(routes.archiveDepartment, async ({ db, params }) => {
		const { id, name } = await readDepartment(db, params.id);
		const someMember = await db
			.selectFrom("members")
			.select("id")
			.where("departmentId", "=", id)
			.where("active", "is", true)
			.limit(1)
			.executeTakeFirst();
		if (someMember) throw conflict("in_use", `${name} still has members. Move them first.`);
		await db.updateTable("departments").set({ archived: true }).where("id", "=", id).execute();
	}),
];
