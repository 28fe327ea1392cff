import type { Position } from "../places";
import { extendMileage, type Fix, isAccurate, type Mileage, noMileage } from "./mileage";

export const maxOutlinePoints = 500;

type Corner = [lat: number, lng: number, afterGap: boolean];

/** A trace thinned evenly for drawing. */
export interface Outline {
	corners: Corner[];
	/** One point in this many stays. */
	stride: number;
	/** Points since the last that stayed. Above 0, the last corner gives way to the next point. */
	passed: number;
}

export interface OutlinedMileage extends Mileage {
	outline: Outline;
}

export const emptyOutlinedMileage: OutlinedMileage = {
	...noMileage,
	outline: { corners: [], stride: 1, passed: 0 },
};

/** Every other corner and the last. A gap that loses its end runs on to the next corner. */
const halved = (corners: Corner[]): Corner[] =>
	corners.flatMap(([lat, lng, afterGap], index): Corner[] => {
		if (index % 2 === 0) return [[lat, lng, afterGap || !!corners[index - 1]?.[2]]];
		return index === corners.length - 1 ? [[lat, lng, afterGap]] : [];
	});

function extendOutline(
	{ corners, stride, passed }: Outline,
	{ lat, lng }: Position,
	role: "plain" | "gapStart" | "gapEnd",
): Outline {
	const extended = corners.slice(0, passed > 0 ? -1 : undefined);
	extended.push([lat, lng, role === "gapEnd"]);
	return extended.length > maxOutlinePoints
		? { corners: halved(extended), stride: stride * 2, passed: 0 }
		: { corners: extended, stride, passed: role === "plain" ? (passed + 1) % stride : 0 };
}

/** Like `extendMileage`, and also adds `point` to the outline that the map draws. */
export function extendOutlinedMileage(before: OutlinedMileage, point: Fix): OutlinedMileage {
	const mileage = extendMileage(before, point);
	let { outline } = before;
	if (mileage.lastGap && mileage.gapCount > before.gapCount) {
		outline = extendOutline(outline, mileage.lastGap.from, "gapStart");
		outline = extendOutline(outline, point, "gapEnd");
	} else if (isAccurate(point)) {
		outline = extendOutline(outline, point, "plain");
	}
	return { ...mileage, outline };
}

export interface Trace {
	stretches: Position[][];
	gaps: [from: Position, to: Position][];
}

/** Solid stretches, and the gaps between them. */
export function traceOf({ corners }: Outline): Trace {
	const trace: Trace = { stretches: [], gaps: [] };
	for (const [lat, lng, afterGap] of corners) {
		const stretch = trace.stretches.at(-1);
		const previous = stretch?.at(-1);
		if (previous && afterGap) trace.gaps.push([previous, { lat, lng }]);
		if (stretch && !afterGap) stretch.push({ lat, lng });
		else trace.stretches.push([{ lat, lng }]);
	}
	return trace;
}
