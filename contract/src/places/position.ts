import { z } from "zod";

import { anyText } from "../core";

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

/** Degrees, as a phone's location service gives them. */
export const position = z.object({ lat: latitude, lng: longitude });
export type Position = z.infer<typeof position>;

/** A label, with a position when it was picked and without one when it was typed. */
export const place = z.object({
	label: z.string(),
	lat: z.number().nullable(),
	lng: z.number().nullable(),
});
export type Place = z.infer<typeof place>;

export const maxPlaceLabelLength = 100;

export const placeInput = z
	.object({
		label: anyText(maxPlaceLabelLength),
		lat: latitude.nullable().default(null),
		lng: longitude.nullable().default(null),
	})
	.refine(({ label }) => label !== "", "Pick or type a place.")
	.refine(({ lat, lng }) => (lat === null) === (lng === null), "Give both lat and lng, or neither.")
	.meta({ examples: [{ label: "Central station", lat: 52.5251, lng: 13.3694 }] });

const earthRadiusM = 6_371_000;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The haversine distance in metres. */
export function distanceM(a: Position, b: Position): number {
	const haversine =
		Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
		Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
	// Rounding can pass 1 between opposite ends of the earth.
	return 2 * earthRadiusM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
