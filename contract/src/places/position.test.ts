import { expect, test } from "vitest";

import { distanceM, placeInput } from "./position";

test.each([
	["a degree of latitude", { lat: 53, lng: 10 }, { lat: 54, lng: 10 }, 111_195],
	["across the date line", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
	["over the pole", { lat: 60, lng: 0 }, { lat: 60, lng: 180 }, 6_671_696],
	["to the other side of the earth", { lat: 8, lng: 20 }, { lat: -8, lng: -160 }, 20_015_087],
])("the distance of %s", (_, from, to, metres) => {
	expect(distanceM(from, to)).toBeCloseTo(metres, 0);
});

test("a place has both coordinates or neither", () => {
	expect(placeInput.parse({ label: "Depot" })).toEqual({ label: "Depot", lat: null, lng: null });
	expect(placeInput.safeParse({ label: "Depot", lat: 0 }).success).toBe(false);
	expect(placeInput.safeParse({ label: " " }).success).toBe(false);
});
