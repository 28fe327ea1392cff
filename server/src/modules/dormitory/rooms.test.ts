import { newAddress, serverForThisFile, statusCounts } from "@purser/test";
import { housedOrg } from "@purser/test/support/housed-org";
import { beforeEach, describe, expect, test } from "vitest";

const server = await serverForThisFile();
beforeEach(() => server.clock.travelTo("2031-03-10T12:00Z"));

const listed = (admin, count) =>
	Promise.all(
		Array.from({ length: count }, (_, n) =>
			admin.createMember({ body: { name: `Person ${n}`, email: newAddress() } }),
		),
	);

test("a resident sees their own room and roommates, and no other room", async () => {
	const { elena, mei, sara, admin, hire, addRoom, moveIn } = await housedOrg(server);
	const shared = await addRoom("10", 2, mei, sara);
	const single = await addRoom("9", 1);
	const numbersFor = async (person, q) =>
		(await person.listDormRooms({ query: { q } })).items.map(({ number }) => number);

	expect((await mei.getMyDormRoom()).stay).toMatchObject({
		moveIn: "2031-03-10",
		room: { building: "Quayside", occupantIds: [mei.id, sara.id] },
	});
	expect(await numbersFor(mei)).toEqual(["10"]);
	expect(await numbersFor(admin)).toEqual(["9", "10"]);
	expect(await numbersFor(elena, "haddad")).toEqual(["10"]);
	expect(await numbersFor(elena, "quay 9")).toEqual(["9"]);

	const newcomer = await hire({ name: "Kofi Mensah" });
	expect(await newcomer.getMyDormRoom()).toEqual({ stay: null });
	expect((await newcomer.attempt.getDormRoom({ params: shared })).status).toBe(404);
	await moveIn(newcomer, single, "2031-04-01");
	expect((await newcomer.getMyDormRoom()).stay.room).toMatchObject({ number: "9", occupants: [] });
});

test("a bed is free on the night of a move-out, and a later booking holds it", async () => {
	const { admin, elena, mei, sara, addRoom, moveIn } = await housedOrg(server);
	const room = await addRoom("1", 1);
	const { body: stay } = await moveIn(mei, room, "2031-03-01", "2031-04-01");
	expect((await moveIn(sara, room, "2031-03-31")).body.message).toBe(
		"Room 1 has no free bed on 31 March 2031.",
	);
	expect((await moveIn(sara, room, "2031-04-01")).status).toBe(201);
	expect((await moveIn(admin, room, "2031-01-01")).body.message).toContain("1 March 2031");

	const change = (body) => elena.attempt.updateDormStay({ params: stay, body });
	expect((await change({ moveOut: null })).body.code).toBe("room_full");
	expect((await change({ moveOut: "2031-03-01" })).status).toBe(422);
	expect((await change({ moveOut: "2031-03-10" })).status).toBe(200);
	expect((await elena.getDormRoom({ params: room })).occupantIds).toEqual([]);
});

test("beds can be taken away only once nobody needs them, and history stays editable", async () => {
	const { elena, mei, sara, addRoom, moveIn } = await housedOrg(server);
	const room = await addRoom("1", 2);
	const { body: stay } = await moveIn(mei, room, "2031-01-01");
	await moveIn(sara, room, "2031-01-01");
	const change = (body) => elena.attempt.updateDormRoom({ params: room, body });

	expect((await change({ beds: 1 })).body.fields.beds).toContain("2 people need a bed");
	expect((await change({ beds: 1, occupantIds: [mei.id] })).body.occupantIds).toEqual([mei.id]);
	expect((await change({ occupantIds: [mei.id, sara.id] })).body.code).toBe("room_full");
	expect(
		(await elena.listDormStays({ params: room, query: { when: "past" } })).items,
	).toMatchObject([{ memberName: "Sara Haddad", moveOut: "2031-03-10" }]);
	const ended = await elena.updateDormStay({ params: stay, body: { moveOut: "2031-06-01" } });
	expect(ended).toMatchObject({ moveIn: "2031-01-01", moveOut: "2031-06-01" });
});

test("someone who leaves frees their bed, and only then can room and building go", async () => {
	const { admin, elena, mei, building, addRoom, moveIn } = await housedOrg(server);
	const room = await addRoom("1", 1);
	await moveIn(mei, room, "2031-01-01", "2031-05-01");
	await moveIn(mei, room, "2031-08-01");
	expect((await elena.attempt.archiveDormRoom({ params: room })).status).toBe(409);
	expect((await admin.attempt.archiveBuilding({ params: building })).status).toBe(409);

	await admin.deactivateMember({ params: mei });
	expect((await elena.listDormStays({ params: room })).items).toMatchObject([
		{ moveIn: "2031-01-01", moveOut: "2031-03-10" },
	]);
	expect((await moveIn(mei, room, "2031-09-01")).status).toBe(422);
	await elena.archiveDormRoom({ params: room });
	expect((await moveIn(elena, room, "2031-09-01")).body.code).toBe("archived");
	expect((await admin.attempt.archiveBuilding({ params: building })).status).toBe(204);
});

describe("at the same moment", () => {
	test("ten people who want three beds get three", async () => {
		const { admin, elena, addRoom, moveIn } = await housedOrg(server);
		const room = await addRoom("1", 3);
		const calls = (await listed(admin, 10)).map(
			(person, n) => () => moveIn(person, room, `2031-02-1${n}`),
		);
		const lockRoom = "select from dorm_rooms where id = $1 for update";
		expect(statusCounts(await server.race(lockRoom, [room.id], calls))).toEqual({ 201: 3, 409: 7 });
		expect((await elena.getDormRoom({ params: room })).occupantIds).toHaveLength(3);
	});

	test("one person moved into five rooms gets one", async () => {
		const { mei, building, addRoom, moveIn } = await housedOrg(server);
		const rooms = await Promise.all([..."12345"].map((number) => addRoom(number, 2)));
		const calls = rooms.map((room) => () => moveIn(mei, room, "2031-03-01"));
		const lockRooms = "select from dorm_rooms where building_id = $1 for update";
		const replies = await server.race(lockRooms, [building.id], calls);
		expect(statusCounts(replies)).toEqual({ 201: 1, 409: 4 });
		expect(replies.filter(({ body }) => body.code === "already_housed")).toHaveLength(4);
	});
});
