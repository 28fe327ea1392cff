import fc from "fast-check";
import { expect, test } from "vitest";

import { urlOf } from "./route";

test("whatever is typed reaches the server as one parameter, unchanged", () => {
	const typed = fc.oneof(
		fc.string({ minLength: 1 }),
		fc.string({ minLength: 1, unit: "grapheme" }),
	);
	fc.assert(
		fc.property(typed, typed, (id, q) => {
			const [path, search] = urlOf(
				{ path: "/things/:id/parts" },
				{ params: { id }, query: { q, cursor: undefined } },
			).split("?");
			expect(path.split("/").map(decodeURIComponent)).toEqual(["", "things", id, "parts"]);
			expect([...new URLSearchParams(search)]).toEqual([["q", q]]);
		}),
	);
});
