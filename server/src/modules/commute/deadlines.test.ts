import { serverForThisFile } from "@purser/test";
import { busCompany } from "@purser/test/support/bus-company";
import { addSeconds } from "date-fns";
import { afterAll, expect, test, vi } from "vitest";

// The server's own clocks change on other days than the organisations' do.
vi.stubEnv("TZ", "America/Los_Angeles");
afterAll(() => vi.unstubAllEnvs());
const server = await serverForThisFile();

test("the server runs in a time zone of its own", () => {
	expect(new Date("2030-01-07T12:00Z").getHours()).toBe(4);
});

test.each([
	["just after midnight", "Asia/Kolkata", "2030-01-08", "00:10", "2030-01-07T18:40Z"],
	["just before midnight", "Pacific/Auckland", "2030-01-07", "23:55", "2030-01-07T10:55Z"],
	["just after the clocks go forward", "Europe/Berlin", "2030-03-31", "03:10", "2030-03-31T01:10Z"],
	["in the hour that is skipped", "Europe/Berlin", "2030-03-31", "02:30", "2030-03-31T01:30Z"],
	["just before the clocks go back", "Europe/Berlin", "2030-10-27", "01:55", "2030-10-26T23:55Z"],
	["just after the clocks go back", "Europe/Berlin", "2030-10-27", "03:10", "2030-10-27T02:10Z"],
	["in the hour that comes twice", "Europe/Berlin", "2030-10-27", "02:30", "2030-10-27T01:30Z"],
	[
		"at a time that the server's clock skips",
		"Europe/Berlin",
		"2030-03-10",
		"02:30",
		"2030-03-10T01:30Z",
	],
])("deadlines hold for a departure %s", async (_, timeZone, date, departure, instant) => {
	const justBefore = (minutes) => server.clock.travelTo(addSeconds(instant, minutes * 60 - 20));
	const at = (minutes) => server.clock.travelTo(addSeconds(instant, minutes * 60));
	justBefore(-60);
	const { mei, sara, omar, addRoute } = await busCompany(server, date, { timeZone });
	const { run } = await addRoute({ departures: [departure] });
	const params = await mei.bookSeat({ body: run });
	const status = async () => (await mei.getSeatBooking({ params })).status;
	const boardable = async () => (await omar.listBoardingRuns()).items;
	const coming = async () => (await mei.listSeatBookings()).items;

	expect(new Date(params.departsAt)).toEqual(new Date(instant));
	expect(await boardable()).toEqual([]);
	at(-60);
	expect(await boardable()).toMatchObject([run]);

	justBefore(-30);
	await sara.cancelSeatBooking({ params: await sara.bookSeat({ body: run }) });
	at(-30);
	expect((await mei.attempt.cancelSeatBooking({ params })).body.code).toBe("too_late");

	justBefore(0);
	await sara.bookSeat({ body: run });
	at(0);
	expect((await omar.attempt.bookSeat({ body: run })).body.code).toBe("departed");

	justBefore(10);
	expect(await status()).toBe("booked");
	at(10);
	expect(await status()).toBe("noShow");

	justBefore(180);
	expect([await boardable(), await coming()]).toMatchObject([[run], [run]]);
	at(180);
	expect([await boardable(), await coming()]).toEqual([[], []]);
});
