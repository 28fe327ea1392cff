import { serverForThisFile, staffedOrg } from "@purser/test";
import { describe, expect, test } from "vitest";

import { inOrg } from "../../platform";
import { nearestPlace } from ".";

const server = await serverForThisFile();
const gate = { lat: 53.5, lng: 10 };

describe.each(["Building", "SavedPlace"])("a %s", (kind) => {
	test("needs only a name, and can be given a position, lose it and be archived", async () => {
		const { admin, mei } = await staffedOrg(server);
		const params = await admin[`create${kind}`]({ body: { name: "Nordhafen" } });
		const update = (body) => admin[`update${kind}`]({ params, body });
		expect(params.position).toBeNull();

		await update({ position: gate });
		expect(await update({ name: "Südhafen" })).toMatchObject({ name: "Südhafen", position: gate });
		expect((await mei.listPlaces({ query: { q: "sudh" } })).items).toHaveLength(1);
		expect((await update({ position: null })).position).toBeNull();

		const twin = { body: { name: "SUDHAFEN" } };
		expect((await admin.attempt[`create${kind}`](twin)).body.code).toBe("taken");
		await admin[`archive${kind}`]({ params });
		expect((await mei.attempt[`get${kind}`]({ params })).status).toBe(404);
		expect((await admin.attempt[`update${kind}`]({ params, ...twin })).status).toBe(404);
		expect((await admin.attempt[`create${kind}`](twin)).status).toBe(201);
	});

	test("refuses a position that is off the globe or half given", async () => {
		const { admin } = await server.foundOrg();
		for (const position of [{ lat: 91, lng: 0 }, { lat: 0, lng: -181 }, { lat: 50 }]) {
			const { status } = await admin.attempt[`create${kind}`]({ body: { name: "X", position } });
			expect(status).toBe(422);
		}
	});
});

test("the nearest place is the closest one inside the distance", async () => {
	const { admin } = await server.foundOrg();
	const { org } = await admin.getMe();
	await admin.createBuilding({ body: { name: "Nowhere" } });
	await admin.createBuilding({ body: { name: "222 m", position: { lat: 53.502, lng: 10 } } });
	await admin.createSavedPlace({ body: { name: "132 m", position: { lat: 53.5, lng: 10.002 } } });
	const gone = await admin.createSavedPlace({ body: { name: "Archived", position: gate } });
	await admin.archiveSavedPlace({ params: gone });

	const within = (metres) =>
		inOrg(server.system, org.id, ({ db }) => nearestPlace(db, gate, metres));
	expect((await within(300)).name).toBe("132 m");
	expect(await within(100)).toBeUndefined();
});

describe("areas", () => {
	async function orgWithArea() {
		const org = await staffedOrg(server);
		const elena = await org.hire({ name: "Elena Petrova", roles: ["service"] });
		const hall = await org.admin.createBuilding({ body: { name: "Hall" } });
		const area = await org.admin.createArea({
			body: { buildingId: hall.id, name: "Line 1", technicianId: elena.id },
		});
		return { ...org, elena, hall, area };
	}

	test("list by building, page by page, and keep each point once", async () => {
		const { admin, mei, area, hall } = await orgWithArea();
		const annex = await admin.createBuilding({ body: { name: "Annex" } });
		const body = { buildingId: annex.id, name: "Roof", points: ["Hatch", " Hatch ", "Drain"] };
		expect((await admin.createArea({ body })).points).toEqual(["Hatch", "Drain"]);
		expect((await admin.attempt.createArea({ body })).status).toBe(409);

		const first = await mei.listAreas({ query: { limit: 1 } });
		expect(first.items).toMatchObject([{ name: "Roof", buildingName: "Annex" }]);
		expect((await mei.listAreas({ query: { cursor: first.nextCursor } })).items).toEqual([area]);
		expect((await mei.listAreas({ query: { buildingId: hall.id } })).items).toEqual([area]);
		expect((await mei.listAreas({ query: { q: "hall line" } })).items).toEqual([area]);
	});

	test("take only service staff as technician, and lose one who leaves", async () => {
		const { admin, mei, elena, area } = await orgWithArea();
		const refused = await admin.attempt.updateArea({
			params: area,
			body: { technicianId: mei.id },
		});
		expect(refused.body.fields).toHaveProperty("technicianId");
		await admin.deactivateMember({ params: elena });
		expect((await admin.getArea({ params: area })).technicianId).toBeNull();
	});

	test("keep their building from being archived, also when added at the same moment", async () => {
		const { admin, hall, area } = await orgWithArea();
		expect((await admin.attempt.archiveBuilding({ params: hall })).body.code).toBe("in_use");
		await admin.archiveArea({ params: area });

		const replies = await server.race(
			"select from buildings where id = $1 for update",
			[hall.id],
			[
				() => admin.attempt.createArea({ body: { buildingId: hall.id, name: "Line 2" } }),
				() => admin.attempt.archiveBuilding({ params: hall }),
			],
		);
		expect(["201,409", "422,204"]).toContain(replies.map((reply) => reply.status).join());
	});
});
