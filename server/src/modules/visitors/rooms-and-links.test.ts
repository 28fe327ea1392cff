import { serverForThisFile, statusCounts } from "@purser/test";
import { orgWithGate } from "@purser/test/support/visits";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const org = await orgWithGate(server);
const { admin, mei, jakub, daniel, kofi, lena, van, boardroom, at, book, invite } = org;
const statusesOf = (requests) =>
	Promise.all(requests.map(async (params) => (await mei.getRequest({ params })).status));
const booked = async (...window) =>
	daniel.approveRequest({ params: (await book(mei, ...window)).body });
const linking = (requests) => ({ linkedRequestIds: requests.map(({ id }) => id) });

test("a room is held from the request until it is rejected or cancelled", async () => {
	const { body: params } = await book(mei, 10, 12);
	expect((await book(jakub, 11, 13)).body.fields.roomId).toMatch(/^Boardroom is taken from/);
	const takenAt = async (from, to) =>
		(await jakub.listBookableRooms({ query: { from: at(from), to: at(to) } })).items[0].taken;
	expect(await takenAt(11, 13)).toEqual({ from: at(10), to: at(12) });
	expect(await takenAt(12, 13)).toBeNull();
	expect((await book(jakub, 12, 13)).status).toBe(201);

	await daniel.rejectRequest({ params, body: { reason: "Use the canteen" } });
	await mei.cancelRequest({ params: await booked(10, 12) });
	expect((await book(jakub, 10, 12)).status).toBe(201);
});

test("parallel requests for one room give one booking", async () => {
	const calls = Array.from({ length: 10 }, (_, index) => () => book(mei, 20 + index / 10, 22));
	const lock = "select from bookable_rooms where id = $1 for update";
	expect(statusCounts(await server.race(lock, [boardroom.id], calls))).toEqual({ 201: 1, 409: 9 });

	const { body: next } = await book(mei, 22, 23);
	await expect(
		server.sql("update room_requests set starts_at = $1 where request_id = $2", [at(21), next.id]),
	).rejects.toThrow("room_double_booked");
});

test("a visit links only the caller's own open car and room requests, each once", async () => {
	const own = await org.askForCar(mei, 30);
	const cancelled = await mei.cancelRequest({ params: await org.askForCar(mei, 30) });
	const linkable = async () => (await mei.listLinkableRequests()).items.map(({ id }) => id);
	expect(await linkable()).toContain(own.id);
	const visit = await invite(30, 32, linking([own, own]));
	expect(visit.linkedRequestIds).toEqual([own.id]);
	expect(await linkable()).not.toContain(own.id);

	for (const unfit of [own, cancelled, visit, await org.askForCar(jakub, 30)]) {
		const { body } = await mei.attempt.createVisit({
			body: org.visitBody(30, 32, linking([unfit])),
		});
		expect(body.fields).toHaveProperty("linkedRequestIds");
	}
});

test.each([
	["rejected", (params) => daniel.rejectRequest({ params, body: { reason: "Audit week" } })],
	["cancelled", (params) => mei.cancelRequest({ params })],
	[
		"revoked",
		async (params) => {
			await daniel.approveRequest({ params });
			await daniel.revokeVisitPass({ params, body: { reason: "Postponed" } });
		},
	],
])("a %s visit cancels the linked requests that haven't begun", async (_, drop) => {
	const [dispatched, driving] = [await org.approvedCar(mei, 40), await org.approvedCar(mei, 2)];
	expect((await org.assign(dispatched, van, lena)).status).toBe(200);
	await org.assign(driving);
	const { body: occupied } = await book(mei, 0, 3);
	const waiting = [dispatched, await org.askForCar(mei, 44), await booked(40, 42)];
	const visit = await invite(0, 48, linking([...waiting, driving, occupied]));
	await kofi.startRide({ params: driving });
	await daniel.approveRequest({ params: occupied });

	await drop(visit);
	expect(await statusesOf(waiting)).toEqual(["cancelled", "cancelled", "cancelled"]);
	expect(await statusesOf([driving, occupied])).toEqual(["inProgress", "approved"]);
	expect((await lena.listDriverJobs()).items).toEqual([]);
	await kofi.completeRequest({ params: driving });
	await mei.cancelRequest({ params: occupied });
});

test("a room can be archived once its bookings are over", async () => {
	const params = await admin.createBookableRoom({ body: { name: "Guest room", use: "lodging" } });
	const stay = await booked(2, 20, params);
	expect((await admin.attempt.archiveBookableRoom({ params })).body.message).toContain(stay.number);
	server.clock.travelTo(at(20));
	await server.jobs.sweep();
	expect(await statusesOf([stay])).toEqual(["completed"]);
	await admin.archiveBookableRoom({ params });
	expect((await book(mei, 30, 40, params)).status).toBe(422);
});
