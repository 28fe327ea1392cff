import { routes } from "@purser/contract";
import { loadSample } from "@purser/dev/server/sample";
import { serverForThisFile } from "@purser/test";
import { rowsOfOrg } from "@purser/test/support/org-rows";
import { findValidCall, selectRecords } from "@purser/test/support/valid-call";
import { createOverrides } from "@purser/test/support/valid-call-overrides";
import pg from "pg";
import { expect, test, vi } from "vitest";

const server = await serverForThisFile();
const { people } = await loadSample(server);
const callers = Object.values(people);
// Renews the tokens that expired while the sample moved the clock.
for (const caller of callers) await caller.getMe();
const { tables } = await rowsOfOrg(server, (await people.mei.getMe()).org.id);
const records = selectRecords(tables, people.mei.id);
const overridesByRoute = createOverrides(tables, people.mei);

/** The text of each parameterised query that the server sends during `call`. */
async function recordQueries(call) {
	const querySpy = vi.spyOn(pg.Client.prototype, "query");
	try {
		await call();
		return querySpy.mock.calls.flatMap(([query]) => query.text ?? []);
	} finally {
		querySpy.mockRestore();
	}
}

/** A handler may read a record once to authorise the caller and once for its content. */
const maxRunsPerQuery = 2;

const readRoutes = Object.entries(routes).filter(
	([, route]) => route.method === "GET" && route.access !== "public",
);

test.each(readRoutes)("%s runs no query per row, for any role", async (name, route) => {
	const overrides = overridesByRoute[name];
	const { input } = await findValidCall({ name, route, callers, records, overrides });
	for (const caller of callers) {
		const queryTexts = await recordQueries(() => caller.attempt[name](input));
		expect(queryTexts.length).toBeGreaterThan(0);
		for (const text of queryTexts) {
			const runCount = queryTexts.filter((otherText) => otherText === text).length;
			expect(runCount, text).toBeLessThanOrEqual(maxRunsPerQuery);
		}
	}
});
