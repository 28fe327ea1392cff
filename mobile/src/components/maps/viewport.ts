import type { Position } from "@purser/contract";

export interface Size {
	width: number;
	height: number;
}

export interface Point {
	x: number;
	y: number;
}

/** The part of a Mercator map of the world that is in view. */
export interface Viewport extends Size {
	centre: Position;
	/** Points per degree of longitude. */
	scale: number;
}

const metresPerDegree = 111_195;
const degree = Math.PI / 180;
const clamp = (value: number, least: number, most: number) =>
	Math.min(most, Math.max(least, value));

/** Mercator's height of a latitude, in degrees of longitude. It has none for the poles. */
const northingOf = (lat: number) => Math.asinh(Math.tan(clamp(lat, -85, 85) * degree)) / degree;
const latitudeAt = (northing: number) =>
	clamp(Math.atan(Math.sinh(northing * degree)) / degree, -85, 85);
/** Between -180 and 180, so that a trace crosses the date line the short way. */
const wrapped = (lng: number) => lng - 360 * Math.round(lng / 360);

export const pointOf = ({ centre, scale, width, height }: Viewport, at: Position): Point => ({
	x: width / 2 + wrapped(at.lng - centre.lng) * scale,
	y: height / 2 - (northingOf(at.lat) - northingOf(centre.lat)) * scale,
});

export const positionAt = ({ centre, scale, width, height }: Viewport, at: Point): Position => ({
	lat: latitudeAt(northingOf(centre.lat) + (height / 2 - at.y) / scale),
	lng: wrapped(centre.lng + (at.x - width / 2) / scale),
});

export const panned = (viewport: Viewport, by: Point): Viewport => ({
	...viewport,
	centre: positionAt(viewport, { x: viewport.width / 2 - by.x, y: viewport.height / 2 - by.y }),
});

export const zoomed = (viewport: Viewport, factor: number): Viewport => ({
	...viewport,
	scale: clamp(viewport.scale * factor, 1, 400_000),
});

/** Room for pins, labels and badges. */
const fitMargin = 48;
/** A lone position is shown with about a kilometre around it. */
const closestFit = 20_000;

export function fitted(positions: readonly Position[], size: Size): Viewport | undefined {
	const [first] = positions;
	if (!first) return undefined;
	let [west, east, south, north] = [0, 0, Infinity, -Infinity];
	for (const { lat, lng } of positions) {
		west = Math.min(west, wrapped(lng - first.lng));
		east = Math.max(east, wrapped(lng - first.lng));
		south = Math.min(south, lat);
		north = Math.max(north, lat);
	}
	const [bottom, top] = [northingOf(south), northingOf(north)];
	const room = (length: number) => Math.max(length - 2 * fitMargin, length / 3);
	return {
		...size,
		centre: { lat: latitudeAt((bottom + top) / 2), lng: wrapped(first.lng + (west + east) / 2) },
		scale: Math.min(
			closestFit,
			room(size.width) / (east - west),
			room(size.height) / (top - bottom),
		),
	};
}

const longestScaleBar = 90;

/** A round distance of 1, 2 or 5 times a power of ten, and its length in points. */
export function scaleBarOf({ centre, scale }: Viewport): { metres: number; length: number } {
	const metresPerPoint = (metresPerDegree * Math.cos(centre.lat * degree)) / scale;
	const most = longestScaleBar * metresPerPoint;
	const power = 10 ** Math.floor(Math.log10(most));
	const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
	return { metres, length: metres / metresPerPoint };
}

/** An SVG path, without the positions that would fall on the one before. */
export function pathOf(viewport: Viewport, stretches: readonly (readonly Position[])[]): string {
	let path = "";
	for (const stretch of stretches) {
		let last: Point | undefined;
		for (const position of stretch) {
			const point = pointOf(viewport, position);
			if (last && Math.hypot(point.x - last.x, point.y - last.y) < 1.5) continue;
			path += `${last ? "L" : "M"}${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
			last = point;
		}
	}
	return path;
}
