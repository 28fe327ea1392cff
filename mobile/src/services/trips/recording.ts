import {
	extendOutlinedMileage,
	type Fix,
	isAccurate,
	isDuringTrip,
	type OutlinedMileage,
	emptyOutlinedMileage,
	position,
	tripDeadline,
} from "@purser/contract";

import { type FixClock, hearFixes, newFixClock, releaseFixes } from "./fix-clock";
import { thin } from "./thinning";

/** A trip on this phone, from Start until the server has all of it. Times are in milliseconds. */
export interface Recording {
	id: string;
	memberId: string;
	startAt: number;
	endAt?: number;
	mileage: OutlinedMileage;
	/** The newest points, which don't fill a batch yet. */
	tail: Fix[];
	skipped?: Fix;
	clock: FixClock;
	/** When the last fix arrived, whether or not it became a point. */
	heard?: { at: number; accurate: boolean };
	onServer: boolean;
	pointsSent: number;
}

export const newRecording = (trip: Pick<Recording, "id" | "memberId" | "startAt">): Recording => ({
	...trip,
	mileage: emptyOutlinedMileage,
	tail: [],
	clock: newFixClock,
	onServer: false,
	pointsSent: 0,
});

export const isRunning = ({ endAt }: Recording): boolean => endAt === undefined;

export const pointsUnsent = ({ mileage, pointsSent }: Recording): number =>
	mileage.points - pointsSent;

const toTenCentimetres = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

/** Short to store. Accuracy is rounded away from the accurate range, so no poor fix enters it. */
const rounded = ({ lat, lng, accuracyM, at }: Fix): Fix => ({
	lat: toTenCentimetres(lat),
	lng: toTenCentimetres(lng),
	accuracyM: accuracyM !== null && accuracyM >= 0 ? Math.ceil(accuracyM) : null,
	at: Math.round(at),
});

const withPoints = (trip: Recording, points: Fix[], skipped?: Fix): Recording => ({
	...trip,
	skipped,
	mileage: points.reduce(extendOutlinedMileage, trip.mileage),
	tail: [...trip.tail, ...points],
});

function withReleased(before: Recording, { clock, fixes }: ReturnType<typeof releaseFixes>) {
	let trip = { ...before, clock };
	for (const fix of fixes) {
		if (!isDuringTrip(trip, fix)) continue;
		const { points, skipped } = thin(trip.mileage, trip.skipped, fix);
		trip = withPoints(trip, points, skipped);
	}
	return trip;
}

export function withFixes(trip: Recording, delivery: Fix[], now: number): Recording {
	// One impossible position would have the server refuse its whole batch.
	const fixes = delivery.filter((fix) => position.safeParse(fix).success).map(rounded);
	const newest = fixes.at(-1);
	if (!newest) return trip;
	const heard = { at: now, accurate: isAccurate(newest) };
	return withReleased({ ...trip, heard }, hearFixes(trip.clock, fixes, now));
}

export function ended(running: Recording, now: number): Recording {
	// The phone's clock may have been set back since the last point, which End must not cut off.
	const lastAt = Math.max(now, running.startAt, running.clock.latestAt);
	const endAt = tripDeadline({ startAt: running.startAt, endAt: lastAt });
	const trip = withReleased({ ...running, endAt }, releaseFixes(running.clock));
	return withPoints(trip, trip.skipped ? [trip.skipped] : []);
}
