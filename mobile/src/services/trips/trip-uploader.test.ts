import { kilometresOf, maxTripMs, routes } from "@purser/contract";
import { serverForThisFile } from "@purser/test";
import { fetchAllPoints, straightDrive } from "@purser/test/support/fixes";
import { launchRecorder, pretendPhone } from "@purser/test/support/pretend-phone";
import fc from "fast-check";
import { expect, test } from "vitest";

import { createApiClient } from "../api/api-client.service";
import { ApiError } from "../api/failure";
import { createTripTracking } from "./trip-tracking.service";

const server = await serverForThisFile();
const org = await server.foundOrg();
const newDriver = () => org.hire({ name: "Mei Lin" });
const iso = (moment) => new Date(moment).toISOString();
const unreachable = () => Promise.reject(new ApiError({ kind: "unreachable" }));

/** Starts the app on a phone. Each call to the real server goes through `phone.network`, if set. */
function launch(phone, person) {
	const client = createApiClient(server.apiUrl, {
		read: async () => person.tokens(),
		write: async () => {},
	});
	const call = (route, input) => {
		const send = () => client.call(route, input);
		return phone.network ? phone.network(send, route, input) : send();
	};
	const app = createTripTracking({ ...phone.services, client: { ...client, call } });
	const newest = () => app.getState().trips.at(-1);
	async function drive(fixes) {
		for (const fix of fixes) {
			phone.now = fix.at;
			await app.onFixes([fix]);
		}
	}
	async function record(count) {
		await app.start(person.id);
		await drive(straightDrive(count, phone.now));
		await app.end(newest().id);
		return newest();
	}
	return { ...app, client, newest, drive, record };
}

test("a trip goes up as itself, batches of 100 and its End, and then leaves the phone", async () => {
	const calls = [];
	const phone = pretendPhone(Date.now());
	phone.network = (send, route, { body }) => {
		if (route !== routes.getMe) calls.push(body.points?.length ?? route.path);
		return send();
	};
	const app = launch(phone, await newDriver());
	await app.record(230);
	expect(calls).toEqual(["/trips", 100, 100]);
	await app.upload();
	expect(calls).toEqual(["/trips", 100, 100, 30, "/trips/:id/end"]);
	expect(phone.disk.size).toBe(0);
});

test("a phone that was offline for days gets each trip in, with its real End", async () => {
	const mei = await newDriver();
	const phone = pretendPhone(Date.now() - 6 * maxTripMs);
	const app = launch(phone, mei);
	await app.start(mei.id);
	await app.upload();
	phone.network = unreachable;
	const first = await app.record(120);
	phone.now += 2 * maxTripMs;
	const second = await app.record(40);
	phone.now = Date.now();
	await app.start(mei.id);
	expect((await mei.getTrip({ params: first })).flags).toEqual(["autoEnded", "endMissing"]);

	phone.network = undefined;
	await launch(phone, mei).upload();
	expect((await mei.listTrips()).items).toMatchObject([
		{ status: "active" },
		{ endAt: iso(second.endAt), distanceKm: 1.17, flags: [] },
		{ endAt: iso(first.endAt), distanceKm: 3.57, flags: [] },
	]);
});

test("points outlive an expired session, and upload only as the person who recorded them", async () => {
	const [mei, sara] = [await newDriver(), await newDriver()];
	const phone = pretendPhone(Date.now());
	const expired = { accessToken: "expired", refreshToken: "expired" };
	const app = launch(phone, { id: mei.id, tokens: () => expired });
	const trip = await app.record(150);
	expect(await app.client.hasSession()).toBe(false);

	await app.client.startSession(sara.tokens());
	await app.upload();
	expect((await sara.listTrips()).items).toEqual([]);

	await app.client.startSession(mei.tokens());
	await app.upload();
	expect((await mei.getTrip({ params: trip })).pointCount).toBe(150);
});

test("a refused trip stays and says why, and holds up no other", async () => {
	const mei = await newDriver();
	const app = launch(pretendPhone(Date.now()), mei);
	const refused = await app.record(20);
	await mei.endTrip({ params: refused, body: { endAt: iso(refused.endAt) } });
	const next = await app.record(20);

	expect(await app.upload()).toBe(false);
	expect(app.getState().trips).toMatchObject([{ id: refused.id, pointsSent: 0 }]);
	expect(app.getState().failures[refused.id].code).toBe("trip_sealed");
	expect((await mei.getTrip({ params: next })).pointCount).toBe(20);
});

test.each([
	["deleted", (mei, params) => mei.deleteTrip({ params })],
	["ended", (mei, params) => mei.endTrip({ params, body: { fromOtherPhone: true } })],
])("a trip that is %s from another phone stops recording on this one", async (_, act) => {
	const mei = await newDriver();
	const phone = pretendPhone(Date.now());
	const app = launch(phone, mei);
	await app.start(mei.id);
	await app.upload();
	await act(mei, app.newest());
	await app.drive(straightDrive(100, phone.now));
	expect([phone.locating, phone.disk.size]).toEqual([false, 0]);
});

test("a trip that is claimed from another phone stops recording and keeps its points", async () => {
	const mei = await newDriver();
	const phone = pretendPhone(Date.now() - 600_000);
	const app = launch(phone, mei);
	await app.start(mei.id);
	await app.upload();
	const params = app.newest();
	await mei.endTrip({ params, body: { fromOtherPhone: true } });
	await mei.createVoucher({ params, body: { confirmMissingEnd: true } });

	await app.drive(straightDrive(100, phone.now));
	expect(phone.locating).toBe(false);
	expect(app.newest()).toMatchObject({ pointsSent: 0, mileage: { points: 100 } });
});

test("another member's queued trip causes no request per fix", async () => {
	const phone = Object.assign(pretendPhone(Date.now()), { network: unreachable });
	await launch(phone, await newDriver()).record(5);
	const requestedPaths = [];
	phone.network = (send, route) => {
		requestedPaths.push(route.path);
		return send();
	};

	await launch(phone, await newDriver()).record(20);
	expect(requestedPaths).toEqual(["/me", "/trips"]);
});

test("a deactivated member's phone stops recording at its next upload", async () => {
	const mei = await newDriver();
	const phone = pretendPhone(Date.now());
	const app = launch(phone, mei);
	await app.start(mei.id);
	await app.upload();
	await org.admin.deactivateMember({ params: mei });

	await app.drive(straightDrive(100, phone.now));
	expect(phone.locating).toBe(false);
});

test("a deleted account's trips leave the phone, and other people's stay", async () => {
	const [mei, sara] = [await newDriver(), await newDriver()];
	const phone = Object.assign(pretendPhone(Date.now()), { network: unreachable });
	const { id } = await launch(phone, sara).record(5);
	const app = launch(phone, mei);
	await app.record(150);
	await app.start(mei.id);
	await app.discardAllOf(mei.id);
	expect([phone.locating, ...phone.disk.keys()]).toEqual([false, expect.stringContaining(id)]);
});

/** Kills the app at a write: it and everything after it fail, until the next launch. */
function killable(phone, writesUntilKills) {
	const { storage } = phone.services;
	for (const method of ["setItem", "removeItem"]) {
		const write = storage[method];
		storage[method] = (key, value) => {
			// Most writes are of the head alone, while the risk lies in those around a batch.
			if (!key.endsWith("/head") || phone.lastKey !== key) {
				if (!phone.killed && writesUntilKills[0]-- === 0) phone.killed = true;
				if (writesUntilKills[0] < 0) writesUntilKills.shift();
			}
			phone.lastKey = key;
			return phone.killed ? Promise.reject(new Error("killed")) : write(key, value);
		};
	}
}

test("through kills and a bad network, the server ends with the recorded points and distance", async () => {
	const mei = await newDriver();
	const step = fc.record({
		north: fc.oneof(
			{ weight: 30, arbitrary: fc.integer({ min: -10, max: 50 }) },
			{ weight: 1, arbitrary: fc.constant(900) },
		),
		seconds: fc.constantFrom(1, 1, 1, 2, 90),
		accuracyM: fc.constantFrom(5, 5, 5, 5, 50, 120, null),
	});
	const fate = fc.constantFrom("arrives", "lost", "replyLost", "repeated", "late");
	const journey = fc.record({
		steps: fc.array(step, { minLength: 600, maxLength: 700 }),
		fates: fc.array(fate, { minLength: 10, maxLength: 30 }),
		kills: fc.array(fc.nat(5), { minLength: 2, maxLength: 8 }),
	});

	async function travel({ steps, fates, kills }) {
		const startAt = Date.now() - maxTripMs / 2;
		let [lat, at] = [40, startAt];
		const fixes = steps.map(({ north, seconds, accuracyM }) => ({
			lat: (lat += north / 111_195),
			lng: 9,
			at: (at += seconds * 1000),
			accuracyM,
		}));

		// The same drive on a phone to which nothing happens.
		const calm = launchRecorder(pretendPhone(startAt));
		await calm.start(mei.id);
		await calm.drive(fixes);
		const { id: calmId, mileage } = await calm.finish();
		const recorded = [];
		while (recorded.length < mileage.points) {
			recorded.push(...(await calm.queue.nextUpload(calmId)).points);
			await calm.queue.change(calmId, (trip) => ({ ...trip, pointsSent: recorded.length }));
		}

		const phone = pretendPhone(startAt);
		const [comingFates, late] = [[...fates], []];
		phone.network = async (send, route) => {
			const next = route === routes.getMe ? "arrives" : (comingFates.shift() ?? "arrives");
			if (next === "late") late.push(send);
			if (next === "late" || next === "lost") return unreachable();
			const answer = await send();
			if (next === "repeated") await Promise.all([send(), late.pop()?.()]);
			return next === "replyLost" ? unreachable() : answer;
		};
		let app = launch(phone, mei);
		await app.start(mei.id);
		const params = { id: app.newest().id };
		killable(phone, [...kills]);
		async function surviving(work) {
			await work().catch((error) => expect(error.message).toBe("killed"));
			if (!phone.killed) return;
			phone.killed = false;
			app = launch(phone, mei);
			await surviving(work);
		}

		for (const fix of fixes) await surviving(() => app.drive([fix]));
		await surviving(() => app.end(params.id));
		while (phone.disk.size > 0) await surviving(() => app.upload());
		for (const send of late.reverse()) await send();

		recorded.sort((one, other) => one.at - other.at);
		expect(await fetchAllPoints(mei, params)).toEqual(recorded);
		expect(await mei.getTrip({ params })).toMatchObject({
			endAt: iso(at),
			distanceKm: kilometresOf(mileage.metres),
		});
	}
	await fc.assert(fc.asyncProperty(journey, travel), { numRuns: 8, endOnFailure: true });
});
