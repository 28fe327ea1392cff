import { randomUUID } from "node:crypto";

import { actsAs, roles, routes } from "@purser/contract";
import { loadSample } from "@purser/dev/server/sample";
import { callerWith, serverForThisFile, signIn } from "@purser/test";
import { exampleInput } from "@purser/test/support/example-input";
import { rowsOfOrg } from "@purser/test/support/org-rows";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();
const sample = await loadSample(server);
const { org } = await sample.people.alex.getMe();

const rival = await server.foundOrg({ name: "Rival Ltd" });
const outsider = await rival.hire({ name: "Outsider", roles });
const withoutOrg = await signIn(server);

const { tables: before, samples: targets } = await rowsOfOrg(server, org.id);
const sampleIds = new Set(JSON.stringify(before).match(/[0-9a-f-]{36}/g));

const colleagues = new Map();
function colleagueWithout(access) {
	const otherRoles = roles.filter((role) => !actsAs({ roles: [role] }, ...access));
	if (!colleagues.has(`${access}`))
		colleagues.set(`${access}`, rival.hire({ name: "Colleague", roles: otherRoles }));
	return colleagues.get(`${access}`);
}

const closedRoutes = Object.entries(routes).filter(([, route]) => route.access !== "public");

test("only health and sign-in are public", () => {
	const open = Object.values(routes).filter((route) => route.access === "public");
	expect(open.map((route) => route.path).sort()).toEqual([
		"/auth/code",
		"/auth/refresh",
		"/auth/sign-in",
		"/auth/sign-out",
		"/health",
	]);
});

describe.each(closedRoutes)("%s", (name, route) => {
	const unknownId = randomUUID();
	const input = exampleInput(route, unknownId);
	const statusFor = async (caller) => (await caller.attempt[name](input)).status;

	test("refuses callers who are signed out or lack the role", async () => {
		expect(await statusFor(callerWith(server))).toBe(401);
		expect(await statusFor(callerWith(server, `${outsider.tokens().accessToken}x`))).toBe(401);
		if (route.access !== "account") expect(await statusFor(withoutOrg)).toBe(403);
		if (Array.isArray(route.access))
			expect(await statusFor(await colleagueWithout(route.access))).toBe(403);
	});

	if (route.access === "account") return;

	test("treats another organisation's records as ones that don't exist", async () => {
		expect(route.body?.safeParse(input.body).error?.issues, "the example body").toBeUndefined();
		expect(route.query?.safeParse(input.query).error?.issues, "the example query").toBeUndefined();

		const forUnknown = await outsider.attempt[name](input);
		expect(forUnknown.status).toBeLessThan(500);
		if (Object.values(input.params).includes(unknownId)) expect(forUnknown.status).toBe(404);
		const idsShown = JSON.stringify(forUnknown.body).match(/[0-9a-f-]{36}/g) ?? [];
		expect(idsShown.filter((id) => sampleIds.has(id))).toEqual([]);

		if (!JSON.stringify(input).includes(unknownId)) return;
		for (const [target, id] of targets) {
			const { status, body } = await outsider.attempt[name](exampleInput(route, id));
			expect({ status, body }, target).toEqual({
				status: forUnknown.status,
				body: forUnknown.body,
			});
		}
	});
});

test("none of those calls changed the other organisation", async () => {
	expect(targets.size).toBeGreaterThan(4);
	expect((await rowsOfOrg(server, org.id)).tables).toEqual(before);
});
