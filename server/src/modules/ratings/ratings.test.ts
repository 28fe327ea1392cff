import { serverForThisFile, statusCounts } from "@purser/test";
import { orgWithFleet } from "@purser/test/support/fleet";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { admin, mei, jakub, daniel, kofi, lena, saloon, van, approvedCar, assign } =
	await orgWithFleet(server);

const rate = (person, { id }, stars, more = {}) =>
	person.attempt.createRating({ body: { targetType: "car", targetId: id, stars, ...more } });

async function completedRide(vehicle = saloon, driver = kofi) {
	const params = await approvedCar(mei, 2, { passengers: 3, coRiderIds: [jakub.id, driver.id] });
	await assign(params, vehicle, driver);
	await driver.startRide({ params });
	return driver.completeRequest({ params });
}

test("only those who took a completed ride rate it, with 1 to 5 stars", async () => {
	expect((await rate(mei, await approvedCar(mei, 9), 5)).status).toBe(409);
	const ride = await completedRide();
	for (const other of [daniel, kofi]) expect((await rate(other, ride, 5)).status).toBe(404);
	for (const stars of [0, 6, 4.5]) expect((await rate(mei, ride, stars)).status).toBe(422);
	for (const rider of [mei, jakub]) expect((await rate(rider, ride, 5)).status).toBe(201);
});

test("an item is rated once, even by parallel calls under either type", async () => {
	const ride = await completedRide();
	const replies = await Promise.all(
		["car", "driver", "car", "driver"].map((targetType) => rate(mei, ride, 4, { targetType })),
	);
	expect(statusCounts(replies)).toEqual({ 201: 1, 409: 3 });
});

test("its author can change a rating for 7 days from when it was given", async () => {
	const { body: params } = await rate(mei, await completedRide(), 2, { comment: "Late" });
	const change = (person, stars) => person.attempt.updateRating({ params, body: { stars } });
	expect((await change(admin, 5)).status).toBe(404);

	server.clock.advance({ days: 7, minutes: -1 });
	expect((await change(mei, 3)).body).toMatchObject({ stars: 3, comment: "Late" });
	server.clock.advance({ minutes: 1 });
	expect((await change(mei, 4)).status).toBe(409);
	expect((await mei.listMyRatings({ query: { targetId: params.targetId } })).items).toMatchObject([
		{ stars: 3, editableUntil: null },
	]);
});

test("a changed rating replaces its previous stars in the average", async () => {
	const vehicle = await admin.createVehicle({ body: { plate: "HW 999", seats: 4 } });
	const ride = await completedRide(vehicle);
	await rate(jakub, ride, 2);
	const { body: params } = await rate(mei, ride, 2);
	await mei.updateRating({ params, body: { stars: 5 } });
	await mei.updateRating({ params, body: { comment: "Better than expected" } });
	const { items } = await admin.listRatingAverages({ query: { by: "car", subjectId: vehicle.id } });
	expect(items).toMatchObject([{ average: 3.5, count: 2, countByStars: [0, 1, 0, 0, 1] }]);
});

test("admins see averages and comments by vehicle and by driver", async () => {
	const ride = await completedRide(van, lena);
	await rate(mei, ride, 5, { comment: "Smooth" });
	await rate(jakub, ride, 2);
	for (const [by, { id: subjectId }, name] of [
		["car", van, "HW 310"],
		["driver", lena, "Lena Vogel"],
	]) {
		expect((await admin.listRatingAverages({ query: { by } })).items).toContainEqual({
			id: subjectId,
			name,
			average: 3.5,
			count: 2,
			countByStars: [0, 1, 0, 0, 1],
		});
		expect((await admin.listRatings({ query: { by, subjectId } })).items).toMatchObject([
			{ authorName: "Jakub Nowak", stars: 2 },
			{ authorName: "Mei Lin", comment: "Smooth" },
		]);
	}
});
