import { distanceM, type Position } from "../places";
import { emptyOutline, extendOutline, type Outline } from "./outline";

/** A position as the phone measured it, with `at` in milliseconds. */
export interface Fix extends Position {
	accuracyM: number | null;
	at: number;
}

export const maxTripMs = 12 * 60 * 60 * 1000;
export const lowSignalWarningPct = 20;

const maxAccuracyM = 50;
const maxSpeedKmh = 200;
const gapOverM = 500;
const gapOverMs = 60_000;
const gapsNamed = 20;

/** Everything known about a trip's points so far. Its size is bounded, however long the trip. */
export interface Mileage {
	metres: number;
	points: number;
	rejected: number;
	gapCount: number;
	/** The first few. */
	gaps: { from: number; to: number; metres: number }[];
	lastGapEnd?: number;
	outline: Outline;
	last?: Fix;
	firstAccurate?: Fix;
	lastAccurate?: Fix;
}

export const noMileage: Mileage = {
	metres: 0,
	points: 0,
	rejected: 0,
	gapCount: 0,
	gaps: [],
	outline: emptyOutline,
};

/** When a trip is over at the latest. */
export const tripDeadline = ({ startAt, endAt }: { startAt: number; endAt?: number }): number =>
	Math.min(endAt ?? Infinity, startAt + maxTripMs);

export const isDuringTrip = (trip: { startAt: number; endAt?: number }, { at }: Fix): boolean =>
	trip.startAt <= at && at <= tripDeadline(trip);

export const isAccurate = ({ accuracyM }: Fix): boolean =>
	accuracyM !== null && accuracyM >= 0 && accuracyM <= maxAccuracyM;

export const isJump = (from: Fix, to: Fix): boolean =>
	distanceM(from, to) * 3600 > maxSpeedKmh * (to.at - from.at);

/** A gap lies between two points, or between two accurate ones with only poor ones in between. */
function startOfGap(
	{ last, lastAccurate, lastGapEnd = -Infinity }: Mileage,
	point: Fix,
	dropped: boolean,
) {
	return [last, isAccurate(point) ? lastAccurate : undefined].find(
		(from) =>
			from &&
			from.at >= lastGapEnd &&
			distanceM(from, point) > gapOverM &&
			(dropped || point.at - from.at > gapOverMs),
	);
}

/** Takes the next point in time. It costs the same at the end of a trip as at its start. */
export function extendMileage(before: Mileage, point: Fix): Mileage {
	const { lastAccurate } = before;
	const accurate = isAccurate(point);
	const stepFrom = accurate ? lastAccurate : undefined;
	const dropped = !!stepFrom && isJump(stepFrom, point);

	const gapStart = startOfGap(before, point, dropped);
	const gap = gapStart && { from: gapStart.at, to: point.at, metres: distanceM(gapStart, point) };

	let { outline } = before;
	if (gapStart) outline = extendOutline(outline, gapStart, "gapStart");
	if (gap || accurate) outline = extendOutline(outline, point, gap ? "gapEnd" : "plain");

	return {
		metres: before.metres + (stepFrom && !dropped ? distanceM(stepFrom, point) : 0),
		points: before.points + 1,
		rejected: before.rejected + (accurate && !dropped ? 0 : 1),
		gapCount: before.gapCount + (gap ? 1 : 0),
		gaps: gap ? [...before.gaps, gap].slice(0, gapsNamed) : before.gaps,
		lastGapEnd: gap?.to ?? before.lastGapEnd,
		outline,
		last: point,
		firstAccurate: before.firstAccurate ?? (accurate ? point : undefined),
		lastAccurate: accurate ? point : lastAccurate,
	};
}

export const kilometresOf = (metres: number): number => Math.round(metres) / 1000;

export const lowSignalPctOf = ({ rejected, points }: Mileage): number =>
	points && Math.round((rejected / points) * 1000) / 10;
