import fc from "fast-check";
import { expect, test } from "vitest";

import { canShareRide, legsAsDriven, mergeLegs } from "./itinerary";

const typed = (label) => ({ label, lat: null, lng: null });
const leg = (from, to, minute) => ({ from, to, at: new Date(minute * 60_000).toISOString() });
const [office, airport] = [typed("Head office"), typed("Airport")];

test("a carpool needs the same places within half an hour", () => {
	const out = leg(office, airport, 0);
	expect(canShareRide([out], [leg(typed("HEAD  office"), airport, 30)])).toBe(true);
	expect(canShareRide([out], [leg(office, airport, 31)])).toBe(false);
	expect(canShareRide([out], [leg(airport, office, 0)])).toBe(false);

	const andBack = (minute) => [out, leg(airport, office, minute)];
	expect(canShareRide([out], andBack(180))).toBe(true);
	expect(canShareRide(andBack(300), andBack(180))).toBe(false);
});

test("positions decide over labels", () => {
	const to = (label, lat) => [leg(office, { label, lat, lng: 10 }, 0)];
	expect(canShareRide(to("Town hall", 53), to("Town hall", 54))).toBe(false);
	expect(canShareRide(to("Town hall", 53), to("Market", 53.001))).toBe(true);
});

test("sharing a ride drops nobody's leg, and moves none later or more than 30 minutes", () => {
	const place = fc.constantFrom(office, airport, typed("Station"));
	const shifted = fc.record({ from: place, to: place, shift: fc.integer({ min: -30, max: 30 }) });
	fc.assert(
		fc.property(fc.array(shifted, { minLength: 1, maxLength: 10 }), fc.nat(9), (plan, last) => {
			const long = plan.map(({ from, to }, index) => leg(from, to, 100 * (index + 1)));
			const short = plan
				.slice(0, last + 1)
				.map(({ from, to, shift }, index) => leg(from, to, 100 * (index + 1) + shift));
			expect(canShareRide(short, long)).toBe(true);

			const ride = mergeLegs([short, long]);
			expect(ride).toHaveLength(long.length);
			for (const own of [short, long]) {
				for (const [index, driven] of legsAsDriven(own, ride).entries()) {
					expect(ride).toContainEqual(driven);
					const minutesEarly = (Date.parse(own[index].at) - Date.parse(driven.at)) / 60_000;
					expect(minutesEarly).toSatisfy((minutes) => minutes >= 0 && minutes <= 30);
				}
			}
		}),
	);
});
