import { distanceM, type Position } from "@purser/contract";

/** How far a bus has come, measured on straight lines from stop to stop. */
export interface Progress {
	alongM: number;
	/** Along those lines and with halts included, so detours and traffic are in it. */
	speedMps: number;
}

export const atStart: Progress = { alongM: 0, speedMps: 7 };

const slowestMps = 3;
const fastestMps = 30;
/** The speed follows roughly this many of the last seconds. */
const speedMemoryS = 180;
/** Nearer than this, a bus is at a stop, and two stretches of the route can't be told apart. */
const closeM = 100;
/** How much better a stretch must fit before the bus is believed to have gone back or leapt on. */
const disbeliefM = 500;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

function legsOf(stops: readonly Position[]) {
	let startM = 0;
	return stops.slice(1).map((to, index) => {
		const from = stops[index] ?? to;
		const leg = { from, to, startM, lengthM: distanceM(from, to) };
		startM += leg.lengthM;
		return leg;
	});
}

/** The point of a leg that is nearest to the bus, no earlier than `fromM` along the route. */
function nearestOn(leg: ReturnType<typeof legsOf>[number], bus: Position, fromM: number) {
	const { startM, lengthM } = leg;
	const [toStart, toEnd] = [distanceM(bus, leg.from), distanceM(bus, leg.to)];
	const foot = lengthM === 0 ? 0 : (toStart ** 2 - toEnd ** 2 + lengthM ** 2) / (2 * lengthM);
	const onLeg = clamp(Math.max(foot, fromM - startM), 0, lengthM);
	const offM = Math.sqrt(Math.max(0, toStart ** 2 - foot ** 2) + (foot - onLeg) ** 2);
	return { alongM: startM + onLeg, offM };
}

/**
 * Where a new position puts the bus. A route may pass one place twice, as a loop does at its ends,
 * so of the points that fit about equally well, the first that the bus can have reached is taken.
 */
export function advance(
	stops: readonly Position[],
	bus: Position,
	last?: Progress & { secondsAgo: number },
): Progress {
	const fromM = last?.alongM ?? 0;
	const reachM = last ? fromM + disbeliefM + last.secondsAgo * fastestMps : Infinity;
	const points = legsOf(stops)
		.flatMap((leg) => [nearestOn(leg, bus, fromM), nearestOn(leg, bus, 0)])
		.map(({ alongM, offM }) => {
			// A metre's grace, as sums of legs don't come out exact.
			const likely = alongM > fromM - 1 && alongM <= reachM;
			return { alongM, misfitM: offM + (likely ? 0 : disbeliefM) };
		});
	const bestM = Math.min(...points.map(({ misfitM }) => misfitM));
	const fitting = points.filter(({ misfitM }) => misfitM <= bestM + closeM);
	const alongM = Math.min(...fitting.map((point) => point.alongM));

	// Neither waiting to leave nor a leap says anything about the traffic.
	if (!last || last.secondsAgo <= 0 || alongM === 0 || alongM < fromM - 1 || alongM > reachM) {
		return { alongM, speedMps: (last ?? atStart).speedMps };
	}
	const lately = Math.min(fastestMps, (alongM - fromM) / last.secondsAgo);
	const weight = 1 - Math.exp(-last.secondsAgo / speedMemoryS);
	return {
		alongM,
		speedMps: Math.max(slowestMps, last.speedMps + weight * (lately - last.speedMps)),
	};
}

/** For each stop, the minutes until the bus is there, or null if it has been. */
export function minutesToStops(
	stops: readonly Position[],
	bus: Position & Progress,
	secondsToDeparture = 0,
): (number | null)[] {
	const marksM = [0, ...legsOf(stops).map((leg) => leg.startM + leg.lengthM)];
	const isAway = (index: number) => distanceM(bus, stops[index] ?? bus) > closeM;
	const isYetToStart = secondsToDeparture > 0 || (bus.alongM === 0 && isAway(0));
	const next = isYetToStart ? 0 : marksM.findIndex((markM) => markM > bus.alongM + closeM / 2);
	const nextStop = stops[next];
	if (!nextStop) return stops.map(() => null);

	const toNextS = Math.max(secondsToDeparture, distanceM(bus, nextStop) / bus.speedMps);
	return marksM.map((markM, index) => {
		const furtherS = (markM - (marksM[next] ?? 0)) / bus.speedMps;
		return index < next ? null : Math.ceil((toNextS + furtherS) / 60);
	});
}
