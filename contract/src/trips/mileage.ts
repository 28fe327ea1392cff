import { distanceM, type Position } from "../places";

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
	lastGap?: { from: Fix; to: Fix };
	last?: Fix;
	firstAccurate?: Fix;
	lastAccurate?: Fix;
}

export const noMileage: Mileage = { metres: 0, points: 0, rejected: 0, gapCount: 0, gaps: [] };

/** When a trip is over at the latest. */
export const tripDeadline = ({ startAt, endAt }: { startAt: number; endAt?: number }): number =>
	Math.min(endAt ?? Infinity, startAt + maxTripMs);

export const isDuringTrip = (trip: { startAt: number; endAt?: number }, { at }: Fix): boolean =>
	trip.startAt <= at && at <= tripDeadline(trip);

export const isAccurate = ({ accuracyM }: Fix): boolean =>
	accuracyM !== null && accuracyM >= 0 && accuracyM <= maxAccuracyM;

const exceedsMaxSpeed = (metres: number, elapsedMs: number) =>
	metres * 3600 > maxSpeedKmh * elapsedMs;

export const isJump = (from: Fix, to: Fix): boolean =>
	exceedsMaxSpeed(distanceM(from, to), to.at - from.at);

/** A gap lies between two points, or between two accurate ones with only poor ones in between. */
function findGap({ last, lastAccurate, lastGap }: Mileage, to: Fix, isStepDropped: boolean) {
	const from = [last, isAccurate(to) ? lastAccurate : undefined].find(
		(candidate) =>
			candidate &&
			candidate.at >= (lastGap?.to.at ?? -Infinity) &&
			(isStepDropped || to.at - candidate.at > gapOverMs) &&
			distanceM(candidate, to) > gapOverM,
	);
	return from && { from, to };
}

/** Adds `point`, which must be later than `before.last`, in constant time. */
export function extendMileage(before: Mileage, point: Fix): Mileage {
	const accurate = isAccurate(point);
	const stepFrom = accurate ? before.lastAccurate : undefined;
	const stepMetres = stepFrom ? distanceM(stepFrom, point) : 0;
	const isStepDropped = !!stepFrom && exceedsMaxSpeed(stepMetres, point.at - stepFrom.at);

	const gap = findGap(before, point, isStepDropped);
	const gaps =
		gap && before.gaps.length < gapsNamed
			? [...before.gaps, { from: gap.from.at, to: point.at, metres: distanceM(gap.from, point) }]
			: before.gaps;

	return {
		metres: before.metres + (isStepDropped ? 0 : stepMetres),
		points: before.points + 1,
		rejected: before.rejected + (accurate && !isStepDropped ? 0 : 1),
		gapCount: before.gapCount + (gap ? 1 : 0),
		gaps,
		lastGap: gap ?? before.lastGap,
		last: point,
		firstAccurate: before.firstAccurate ?? (accurate ? point : undefined),
		lastAccurate: accurate ? point : before.lastAccurate,
	};
}

export const kilometresOf = (metres: number): number => Math.round(metres) / 1000;

export const lowSignalPctOf = ({ rejected, points }: Mileage): number =>
	points && Math.round((rejected / points) * 1000) / 10;
