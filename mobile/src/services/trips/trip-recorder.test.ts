import { maxTripMs } from "@purser/contract";
import { fixAt, straightDrive } from "@purser/test/support/fixes";
import { launchRecorder, pretendPhone } from "@purser/test/support/pretend-phone";
import { describe, expect, test } from "vitest";

const start = Date.parse("2027-01-07T08:00:00Z");
const minutes = (count) => count * 60_000;
const at = (metres, second, accuracyM) => fixAt(metres, start + second * 1000, accuracyM);

async function startedTrip(aheadMs = 0) {
	const phone = pretendPhone(start + aheadMs);
	const recorder = launchRecorder(phone);
	await recorder.start("mei");
	return { phone, recorder };
}

/** The second of each point that these fixes leave. */
async function secondsKept(...fixes) {
	const { recorder } = await startedTrip();
	await recorder.drive(fixes);
	return (await recorder.finish()).tail.map((point) => (point.at - start) / 1000);
}

describe("which fixes become points", () => {
	test("one every 25 m, and the last at End", async () => {
		expect(await secondsKept(at(0, 0), at(24, 1), at(26, 2), at(40, 3), at(45, 4))).toEqual([
			0, 2, 4,
		]);
	});

	test("both ends of a jump", async () => {
		expect(await secondsKept(at(0, 0), at(5, 100), at(900, 101))).toEqual([0, 100, 101]);
	});

	test("poor fixes are thinned too", async () => {
		const indoors = [at(30, 1, 80), at(35, 2, 80), at(28, 3, null), at(70, 4, 80)];
		expect(await secondsKept(at(0, 0), ...indoors)).toEqual([0, 1, 4]);
	});

	test("none from the phone's cache, from the future, repeated or impossible", async () => {
		const { phone, recorder } = await startedTrip();
		await recorder.hear([at(9000, -86_400)]);
		phone.now += 6000;
		await recorder.hear([at(4000, -300)]);
		await recorder.drive([at(0, 7), at(30, 8), at(30, 8)]);
		await recorder.hear([at(500, 3600)]);
		await recorder.drive([{ ...at(60, 9), lat: NaN }, at(90, 10)]);
		const { mileage, endAt } = await recorder.finish();
		expect(mileage).toMatchObject({ points: 3, metres: expect.closeTo(90, 0) });
		expect(endAt).toBe(start + 10_000);
	});
});

describe("clocks", () => {
	test.each([-7, -0.1, 0.1, 7, 600])("a phone %d minutes ahead loses no points", async (ahead) => {
		const { phone, recorder } = await startedTrip(minutes(ahead));
		await recorder.drive([at(-4000, -180), ...straightDrive(50, start)], minutes(ahead));
		const { mileage, startAt, endAt, tail } = await recorder.finish();
		expect(mileage).toMatchObject({ points: 50, metres: expect.closeTo(49 * 30, 0) });
		expect([tail[0].at, tail.at(-1).at, endAt]).toEqual([startAt, phone.now, phone.now]);
	});

	test.each([-5, 5])("nor does a clock that is set by %d minutes on the way", async (change) => {
		const { phone, recorder } = await startedTrip();
		const fixes = straightDrive(60, start);
		await recorder.drive(fixes.slice(0, 30));
		phone.now += minutes(change);
		await recorder.drive(fixes.slice(30).map((fix) => ({ ...fix, at: fix.at + minutes(change) })));
		const { mileage, endAt } = await recorder.finish();
		expect(mileage).toMatchObject({ points: 60, metres: expect.closeTo(59 * 30, 0) });
		expect(endAt).toBeGreaterThanOrEqual(mileage.last.at);
	});

	test("fixes that are delivered late, and together, keep their times", async () => {
		const { phone, recorder } = await startedTrip();
		const fixes = straightDrive(40, start);
		await recorder.drive(fixes.slice(0, 5));
		phone.now += minutes(3);
		await recorder.hear(fixes.slice(5).reverse());
		expect((await recorder.finish()).tail.map(({ at }) => at)).toEqual(fixes.map(({ at }) => at));
	});
});

describe("location runs only between Start and End", () => {
	test("a task that runs without a trip stores nothing and stops itself", async () => {
		const phone = Object.assign(pretendPhone(start), { locating: true });
		await launchRecorder(phone).drive(straightDrive(5, start));
		expect([phone.locating, phone.disk.size]).toEqual([false, 0]);
	});

	test("a fix that arrives after End is not stored", async () => {
		const { phone, recorder } = await startedTrip();
		await recorder.drive(straightDrive(3, start));
		await recorder.finish();
		const disk = new Map(phone.disk);
		await recorder.drive([at(500, 60)]);
		expect([phone.locating, phone.disk]).toEqual([false, disk]);
	});

	test("after 12 hours the trip ends itself", async () => {
		const { phone, recorder } = await startedTrip();
		await recorder.drive(straightDrive(10, start + maxTripMs - 4500));
		expect(await recorder.trip()).toMatchObject({
			endAt: start + maxTripMs,
			mileage: { points: 5 },
		});
		expect(phone.locating).toBe(false);
	});

	test("a Start that location refuses leaves no trip", async () => {
		const phone = pretendPhone(start);
		phone.services.startLocation = () => Promise.reject(new Error("refused"));
		await expect(launchRecorder(phone).start("mei")).rejects.toThrow("refused");
		expect(phone.disk.size).toBe(0);
	});

	test("End stops location even when the disk is full", async () => {
		const { phone, recorder } = await startedTrip();
		phone.services.storage.setItem = () => Promise.reject(new Error("full"));
		await expect(recorder.finish()).rejects.toThrow("full");
		expect(phone.locating).toBe(false);
	});
});

describe("restarts", () => {
	test("after a reboot the trip goes on, with every stored point", async () => {
		const { phone, recorder } = await startedTrip();
		await recorder.drive(straightDrive(250, start));
		phone.locating = false;

		const rebooted = launchRecorder(phone);
		await rebooted.reconcile();
		expect(phone.locating).toBe(true);
		expect(await rebooted.trip()).toEqual(await recorder.trip());
	});

	test("a phone that stayed off ends its trip at 12 hours, and doesn't locate again", async () => {
		const { phone } = await startedTrip();
		phone.now += 3 * maxTripMs;
		const rebooted = launchRecorder(phone);
		await rebooted.reconcile();
		expect([phone.locating, (await rebooted.trip()).endAt]).toEqual([false, start + maxTripMs]);
	});

	test("overlapping runs and a second Start make one whole trip", async () => {
		const { phone, recorder } = await startedTrip();
		const runs = straightDrive(230, start).map((fix) => recorder.drive([fix]));
		await Promise.all([recorder.start("mei"), ...runs]);
		expect(await launchRecorder(phone).queue.list()).toMatchObject([{ mileage: { points: 230 } }]);
	});
});
