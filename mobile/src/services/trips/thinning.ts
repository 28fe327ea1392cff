import { distanceM, type Fix, isAccurate, isJump, type Mileage } from "@purser/contract";

/** Storing every fix would add up to a kilometre an hour while parked. */
const spacingM = 25;

const isFarFrom = (stored: Fix | undefined, fix: Fix) =>
	!stored || distanceM(stored, fix) >= spacingM;

/**
 * Which points a fix adds. `skipped` is the latest accurate fix while that isn't stored: it may
 * yet turn out to be one end of a jump, or the end of the trip.
 */
export function thin(
	{ last, lastAccurate }: Mileage,
	skipped: Fix | undefined,
	fix: Fix,
): { points: Fix[]; skipped?: Fix } {
	if (!isAccurate(fix)) return { points: isFarFrom(last, fix) ? [fix] : [], skipped };

	const previous = skipped ?? lastAccurate;
	if (previous && isJump(previous, fix)) return { points: skipped ? [skipped, fix] : [fix] };
	return isFarFrom(lastAccurate, fix) ? { points: [fix] } : { points: [], skipped: fix };
}
