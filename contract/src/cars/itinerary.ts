import { z } from "zod";

import { instant } from "../core";
import { distanceM, type Place, place } from "../places/position";

export const carLeg = z.object({ from: place, to: place, at: instant });
export type CarLeg = z.infer<typeof carLeg>;

const sameTimeWithinMs = 30 * 60_000;
const samePlaceWithinM = 200;

const spelling = ({ label }: Place) => label.normalize().toLowerCase().replace(/\s+/g, " ");

/** Positions decide where both places have one, since two towns can each have a Town hall. */
function isSamePlace(a: Place, b: Place): boolean {
	if (a.lat === null || a.lng === null || b.lat === null || b.lng === null) {
		return spelling(a) === spelling(b);
	}
	return distanceM({ lat: a.lat, lng: a.lng }, { lat: b.lat, lng: b.lng }) <= samePlaceWithinM;
}

const isSameLeg = (a: CarLeg, b: CarLeg) =>
	Math.abs(Date.parse(a.at) - Date.parse(b.at)) <= sameTimeWithinMs &&
	isSamePlace(a.from, b.from) &&
	isSamePlace(a.to, b.to);

/** For each leg, the one among `others` that it could share a car with. None is used twice. */
function counterparts(legs: readonly CarLeg[], others: readonly CarLeg[]) {
	const unused = new Set(others);
	return legs.map((leg) => {
		const same = [...unused].find((other) => isSameLeg(leg, other));
		if (same) unused.delete(same);
		return same;
	});
}

/** Whether every leg of the shorter route is also one of the longer, at about the same time. */
export const canShareRide = (a: readonly CarLeg[], b: readonly CarLeg[]): boolean =>
	counterparts(a, b).every(Boolean) || counterparts(b, a).every(Boolean);

/** What a car drives for several requests. A shared leg leaves at the earliest time asked for. */
export function mergeLegs(routes: readonly (readonly CarLeg[])[]): CarLeg[] {
	const merged: CarLeg[] = [];
	for (const legs of routes) {
		const shared = counterparts(legs, merged);
		for (const [index, leg] of legs.entries()) {
			const same = shared[index];
			if (!same) merged.push({ ...leg });
			else if (leg.at < same.at) same.at = leg.at;
		}
	}
	return merged.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** One request's legs, at the times at which its ride drives them. */
export function legsAsDriven(legs: readonly CarLeg[], rideLegs: readonly CarLeg[]): CarLeg[] {
	const driven = counterparts(legs, rideLegs);
	return legs.map((leg, index) => ({ ...leg, at: driven[index]?.at ?? leg.at }));
}
