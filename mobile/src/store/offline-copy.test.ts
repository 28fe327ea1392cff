import fc from "fast-check";
import { expect, test } from "vitest";

import { offlineCopy } from "./offline-copy";

test("the copy stays under 1 MB in any script, and holds the newest entry", () => {
	fc.assert(
		fc.property(fc.array(fc.nat(200_000), { minLength: 1 }), (sizes) => {
			const entries = sizes.map((size, n) => [
				n,
				{ originalArgs: `/${n}`, data: "纸".repeat(size), fulfilledTimeStamp: n },
			]);
			const copy = offlineCopy(Object.fromEntries(entries));
			expect(Buffer.byteLength(JSON.stringify(copy))).toBeLessThan(1_000_000);
			expect(copy).toHaveProperty([sizes.length - 1]);
		}),
		{ numRuns: 30 },
	);
});

test("a list whose reload failed is kept, and searches are not", () => {
	const copy = offlineCopy({
		failed: {
			originalArgs: "/requests",
			data: 1,
			status: "rejected",
			error: { kind: "unreachable" },
		},
		search: { originalArgs: "/requests?view=mine&q=gloves", data: 2 },
		neverLoaded: { originalArgs: "/home" },
	});
	expect(copy).toEqual({ failed: { originalArgs: "/requests", data: 1, status: "fulfilled" } });
});
