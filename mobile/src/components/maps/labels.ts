import type { Mark } from "./marks";
import { type Point, pointOf, type Viewport } from "./viewport";

export const labelFontSize = 12;
const longestLabel = 24;
export const labelHeight = 16;

interface Box extends Point {
	width: number;
}

const overlap = (a: Box, b: Box) =>
	Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < labelHeight;

/** Centres each name above or below its mark. One that would cover another is left out. */
export function placeLabels(viewport: Viewport, marks: readonly Mark[]) {
	const taken: Box[] = marks.map((mark) => ({ ...pointOf(viewport, mark), width: 12 }));
	// The top layers come last, and choose first.
	return [...marks].reverse().flatMap((mark) => {
		if (!mark.name || (mark.kind !== "stop" && mark.kind !== "place")) return [];
		// A stop often stands at a saved place and bears its name.
		if (mark.kind === "place" && marks.some((m) => m.kind === "stop" && m.name === mark.name)) {
			return [];
		}
		const letters = [...mark.name];
		const text =
			letters.length > longestLabel ? `${letters.slice(0, longestLabel - 1).join("")}…` : mark.name;
		const width = text.length * labelFontSize * 0.56 + 8;
		const at = pointOf(viewport, mark);
		const x = Math.min(viewport.width - width / 2, Math.max(width / 2, at.x));
		// The side that faces away from the map's centre crosses the fewest lines.
		const outwardOffset = at.y < viewport.height / 2 ? -18 : 18;
		const box = [at.y + outwardOffset, at.y - outwardOffset]
			.map((y) => ({ x, y, width }))
			.find((candidate) => !taken.some((other) => overlap(candidate, other)));
		if (!box) return [];
		taken.push(box);
		return [{ ...box, text, key: mark.key, kind: mark.kind }];
	});
}
