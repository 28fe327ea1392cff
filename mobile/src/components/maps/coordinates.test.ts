import { expect, test } from "vitest";

import { formatCoordinates, parseCoordinates } from "./coordinates";

test.each([
	["53.5212, 9.9685", "53.52120, 9.96850"],
	[" (53.5212,9.9685)\n", "53.52120, 9.96850"],
	["53.5212\t9.9685", "53.52120, 9.96850"],
	["53,5212, 9,9685", "53.52120, 9.96850"],
	["53,5212;9,9685", "53.52120, 9.96850"],
	["53, 10", "53.00000, 10.00000"],
	["−33.8568, 151.2153", "-33.85680, 151.21530"],
	["33,85680° S, 70,64830° W", "-33.85680, -70.64830"],
	[`53°31'16.3"N 9°58'06.6"E`, "53.52119, 9.96850"],
])("%j is %s", (typed, shown) => {
	expect(formatCoordinates(parseCoordinates(typed))).toBe(shown);
	expect(formatCoordinates(parseCoordinates(shown))).toBe(shown);
});

test.each([
	"",
	"53.5212",
	"53,5212",
	"53,5,9",
	"91.0, 10",
	"53.5, 181",
	"9.9 E, 53.5 N",
	"53°61' 9°",
	"Hamburg",
])("%j is no position", (typed) => expect(parseCoordinates(typed)).toBeUndefined());
