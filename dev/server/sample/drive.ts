import { distanceM, type Fix, type Position } from "@purser/contract";

const bends = 2;
/** How sharp they are, from 0 for a straight line to 1 for right angles. */
const sharpness = 0.95;

/** A made-up road between two places, from 0 at one to 1 at the other. */
function alongRoad(from: Position, to: Position, progress: number): Position {
	const turn = 2 * Math.PI * bends;
	const swing =
		(sharpness * Math.sin(turn * progress) + 0.1 * Math.sin(2.5 * turn * progress)) / turn;
	const [north, east] = [to.lat - from.lat, to.lng - from.lng];
	const squeeze = Math.cos((from.lat * Math.PI) / 180);
	return {
		lat: from.lat + north * progress + east * squeeze * swing,
		lng: from.lng + east * progress - (north / squeeze) * swing,
	};
}

/** How far along the road a car is after so many more metres. */
export function driveOn(from: Position, to: Position, progress: number, metres: number) {
	const probe = 1e-6;
	const pace = distanceM(alongRoad(from, to, progress), alongRoad(from, to, progress + probe));
	const reached = Math.min(1, progress + (metres / pace) * probe);
	return { progress: reached, position: alongRoad(from, to, reached) };
}

/** The fixes of a whole drive at a steady speed. */
export function driveBetween(
	from: Position,
	to: Position,
	{ startAt, kmh = 54, everyMs = 2000 }: { startAt: number; kmh?: number; everyMs?: number },
): Fix[] {
	const fixes: Fix[] = [{ ...from, accuracyM: 5, at: startAt }];
	for (let progress = 0; progress < 1;) {
		const step = driveOn(from, to, progress, (kmh * everyMs) / 3600);
		fixes.push({ ...step.position, accuracyM: 5, at: startAt + fixes.length * everyMs });
		progress = step.progress;
	}
	return fixes;
}
