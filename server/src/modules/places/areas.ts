import { type BuildingArea, type QueryOf, type Routes, routes } from "@purser/contract";
import { sql } from "kysely";

import {
	found,
	handle,
	hasChanges,
	invalid,
	matchesSearch,
	type OrgDb,
	paginate,
} from "../../platform";
import { hasActiveRole } from "../people";
import { requireBuilding } from "./known-places";

const selectAreas = (db: OrgDb) =>
	db
		.selectFrom("areas as a")
		.innerJoin("buildings as b", "b.id", "a.buildingId")
		.select(["a.id", "a.name", "a.points", "a.buildingId", "b.name as buildingName"])
		.select([
			"a.technicianId",
			sql<string | null>`(select name from members where id = a.technician_id)`.as(
				"technicianName",
			),
		])
		.where("a.archived", "is", false);

export const findArea = (db: OrgDb, id: string): Promise<BuildingArea | undefined> =>
	selectAreas(db).where("a.id", "=", id).executeTakeFirst();

const readArea = async (db: OrgDb, id: string) => found(await findArea(db, id), "area");

/** Sorted by building, and then by name. */
function listAreas(db: OrgDb, query: QueryOf<Routes["listAreas"]>) {
	const areas = selectAreas(db)
		.select(sql<string>`b.search || '  ' || a.search`.as("search"))
		.where((eb) => eb.and({ "a.buildingId": query.buildingId }));
	const matching = db
		.selectFrom(areas.as("area"))
		.selectAll()
		.where(matchesSearch("area.search", query.q));
	return paginate(matching, query, ["area.search", "area.id"]);
}

async function requireTechnician(db: OrgDb, id: string | null | undefined) {
	if (id && !(await hasActiveRole(db, id, "service"))) {
		throw invalid({ technicianId: "Choose a member who has the service staff role." });
	}
}

export async function areasLeftIn(db: OrgDb, buildingId: string): Promise<string | undefined> {
	const area = await selectAreas(db)
		.where("a.buildingId", "=", buildingId)
		.limit(1)
		.executeTakeFirst();
	return area && `${area.buildingName} still has areas. Archive or move them first.`;
}

export const areaHandlers = [
	handle(routes.listAreas, ({ db, query }) => listAreas(db, query)),
	handle(routes.createArea, async ({ db, body }) => {
		await requireBuilding(db, body.buildingId);
		await requireTechnician(db, body.technicianId);
		const { id } = await db
			.insertInto("areas")
			.values(body)
			.returning("id")
			.executeTakeFirstOrThrow();
		return readArea(db, id);
	}),
	handle(routes.getArea, ({ db, params }) => readArea(db, params.id)),
	handle(routes.updateArea, async ({ db, params, body }) => {
		const before = await readArea(db, params.id);
		if (!hasChanges(body)) return before;
		if (body.buildingId) await requireBuilding(db, body.buildingId);
		if (body.technicianId !== before.technicianId) await requireTechnician(db, body.technicianId);
		await db.updateTable("areas").set(body).where("id", "=", params.id).execute();
		return readArea(db, params.id);
	}),
	handle(routes.archiveArea, async ({ db, params }) => {
		const { id } = await readArea(db, params.id);
		await db.updateTable("areas").set({ archived: true }).where("id", "=", id).execute();
	}),
];
