import {
	joinWith,
	newAddress,
	serverForThisFile,
	signIn,
	staffedOrg,
	statusCounts,
} from "@purser/test";
import pg from "pg";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();
const tryJoin = (visitor, { code }, headers = {}) =>
	visitor.attempt.joinOrg({ body: { code, name: "Robin Vale" }, headers });

describe("invites", () => {
	test("an invite gives its roles and department, however it is typed", async () => {
		const { admin, assembly } = await staffedOrg(server);
		const { code } = await admin.createInvite({
			body: { roles: ["guard"], departmentId: assembly.id },
		});
		const { body } = await tryJoin(await signIn(server), {
			code: ` ${code.toLowerCase().replaceAll("-", " ")}`,
		});
		expect(body.member).toMatchObject({
			name: "Robin Vale",
			roles: ["employee", "guard"],
			departmentName: "Assembly",
		});
	});

	test("it admits one person, within 7 days", async () => {
		const { admin } = await server.foundOrg();
		const [raced, late] = [await admin.createInvite(), await admin.createInvite()];
		const visitors = await Promise.all([signIn(server), signIn(server), signIn(server)]);
		expect(
			statusCounts(await Promise.all(visitors.map((visitor) => tryJoin(visitor, raced)))),
		).toEqual({ 200: 1, 422: 2 });
		server.clock.advance({ days: 7 });
		expect((await tryJoin(await signIn(server), late)).body.fields.code).toMatch(/expired/);
	});

	test("its uses are shown, and once revoked it admits nobody else", async () => {
		const { admin } = await server.foundOrg();
		const shared = await admin.createInvite({ body: { shared: true, validDays: 30 } });
		const [early, late] = [await signIn(server), await signIn(server)];
		await admin.createMember({ body: { name: "Early", email: early.address } });
		await admin.createMember({ body: { name: "Late", email: late.address } });
		server.clock.advance({ days: 29 });
		await tryJoin(early, shared);
		expect((await admin.listInvites({ query: { view: "open" } })).items).toMatchObject([
			{ code: shared.code, uses: 1, createdByName: "Alex Morgan" },
		]);

		await admin.revokeInvite({ params: shared });
		expect((await tryJoin(late, shared)).status).toBe(422);
		expect((await admin.listMembers({ query: { inviteId: shared.id } })).items).toMatchObject([
			{ name: "Early", active: true },
		]);
		expect((await admin.listInvites({ query: { view: "past" } })).items).toMatchObject([
			{ status: "revoked" },
			{ status: "used", usedByName: "Alex Morgan" },
		]);
	});

	test("a dismissed admin can't come back with an invite that they made beforehand", async () => {
		const { admin, hire } = await server.foundOrg();
		const dismissed = await hire({ name: "Second", roles: ["admin"] });
		const kept = await dismissed.createInvite({ body: { roles: ["admin"] } });
		await admin.deactivateMember({ params: dismissed });
		expect((await tryJoin(await signIn(server), kept)).status).toBe(422);
	});

	test("guessing is limited per account", async () => {
		const visitor = await signIn(server);
		const guesses = Array.from({ length: 12 }, () => tryJoin(visitor, { code: "AAAA-BBBB-CCCC" }));
		expect(statusCounts(await Promise.all(guesses))).toEqual({ 422: 10, 429: 2 });
	});

	test("an account has one organisation, and a retried join is no second one", async () => {
		const [first, second] = await Promise.all([server.foundOrg(), server.foundOrg()]);
		const [invite, other] = [await first.admin.createInvite(), await second.admin.createInvite()];
		const visitor = await signIn(server);
		const joined = await tryJoin(visitor, invite, { "idempotency-key": "join" });
		expect((await tryJoin(visitor, invite, { "idempotency-key": "join" })).body).toEqual(
			joined.body,
		);
		expect((await tryJoin(visitor, other)).body.code).toBe("already_joined");
		expect((await tryJoin(await signIn(server), other)).status).toBe(200);
	});

	test("a shared invite admits only listed people, who take over their record", async () => {
		const { admin } = await server.foundOrg();
		const shared = await admin.createInvite({ body: { shared: true } });
		for (const address of [newAddress(), newAddress()]) {
			const listed = await admin.createMember({
				body: { name: "As listed", email: address.toUpperCase() },
			});
			expect(await joinWith(server, shared.code, { name: "As typed", address })).toMatchObject({
				id: listed.id,
				name: "As listed",
			});
		}
		expect((await tryJoin(await signIn(server), shared)).status).toBe(403);
		expect(
			(await admin.attempt.createInvite({ body: { shared: true, roles: ["admin"] } })).status,
		).toBe(422);
	});
});

describe("members", () => {
	test("a change of roles and a deactivation hold from the next call", async () => {
		const { admin, mei } = await staffedOrg(server);
		expect((await mei.attempt.createInvite()).status).toBe(403);
		await admin.updateMember({ params: mei, body: { roles: ["admin"] } });
		expect((await mei.attempt.createInvite()).status).toBe(201);

		await admin.deactivateMember({ params: mei });
		expect((await mei.attempt.listSupplyItems()).status).toBe(403);
		expect((await mei.getMe()).member).toBeNull();
		expect((await tryJoin(mei, await admin.createInvite())).status).toBe(403);
		await admin.updateMember({ params: mei, body: { active: true } });
		expect((await mei.attempt.listSupplyItems()).status).toBe(200);
	});

	test("an employee's picker gives names and departments only, and can't be searched by contact", async () => {
		const { admin, assembly, mei, daniel, tomas } = await staffedOrg(server);
		await admin.updateMember({
			params: daniel,
			body: { phone: "+44 7700 900123", cardId: "CARD-77" },
		});
		await admin.deactivateMember({ params: tomas });
		const found = async (person, query) => (await person.listMembers({ query })).items;

		expect(await found(mei, { q: "okafor" })).toEqual([
			{
				id: daniel.id,
				name: "Daniel Okafor",
				departmentId: assembly.id,
				departmentName: "Assembly",
			},
		]);
		expect(await found(mei, { q: "tomas", status: "deactivated" })).toEqual([]);
		for (const q of [daniel.address, "900123", "card-77"]) {
			expect(await found(mei, { q })).toEqual([]);
			expect(await found(admin, { q })).toMatchObject([{ id: daniel.id }]);
		}
	});

	test("an admin who puts their own address on a member can't sign in as that member", async () => {
		const { admin, mei } = await staffedOrg(server);
		const [byMail, bySms] = [await signIn(server), await signIn(server, "+447700900555")];
		await admin.updateMember({
			params: mei,
			body: { email: byMail.address, phone: bySms.address },
		});

		for (const active of [true, false, true]) {
			await admin.updateMember({ params: mei, body: { active } });
			for (const impostor of [byMail, bySms]) {
				for (const shared of [true, false]) {
					const { status } = await tryJoin(
						impostor,
						await admin.createInvite({ body: { shared } }),
					);
					expect(status).toBe(active ? 409 : 403);
				}
				expect((await impostor.getMe()).member).toBeNull();
			}
		}
		expect((await (await signIn(server, mei.address)).getMe()).member.id).toBe(mei.id);
	});

	test("a member keeps at least one way to be reached", async () => {
		const { admin, mei } = await staffedOrg(server);
		expect((await admin.attempt.updateMember({ params: mei, body: { email: "" } })).status).toBe(
			422,
		);
		expect((await admin.getMember({ params: mei })).email).toBe(mei.address);
	});

	test("one admin always remains, even when two remove each other at once", async () => {
		const { orgId, admin, hire } = await server.foundOrg();
		expect(
			(await admin.attempt.updateMember({ params: admin, body: { roles: [] } })).body.code,
		).toBe("last_admin");
		const second = await hire({ name: "Second", roles: ["admin"] });
		const replies = await server.race(
			"select from orgs where id = $1 for update",
			[orgId],
			[
				() => admin.attempt.deactivateMember({ params: second }),
				() => second.attempt.deactivateMember({ params: admin }),
			],
		);
		expect(statusCounts(replies)).toEqual({ 204: 1, 403: 1 });
	});

	test("an admin's calls that are in flight during their deactivation are refused", async () => {
		const { orgId, hire } = await server.foundOrg();
		const dismissed = await hire({ name: "Second", roles: ["admin"] });
		const deactivation = new pg.Client(server.databaseUrl);
		await deactivation.connect();
		await deactivation.query("begin");
		await deactivation.query("select from orgs where id = $1 for no key update", [orgId]);
		await deactivation.query("update members set active = false where id = $1", [dismissed.id]);

		const replies = Promise.all([
			dismissed.attempt.updateMember({ params: dismissed, body: { active: true } }),
			dismissed.attempt.createInvite({ body: { roles: ["admin"] } }),
		]);
		const selectBlockedCalls = `select from pg_stat_activity
			where datname = current_database() and cardinality(pg_blocking_pids(pid)) > 0`;
		try {
			await expect.poll(() => server.sql(selectBlockedCalls), { timeout: 20_000 }).toHaveLength(2);
			await deactivation.query("commit");
		} finally {
			await deactivation.end();
		}
		expect(statusCounts(await replies)).toEqual({ 403: 2 });
	});

	test("a search pages through every match, however many there are", async () => {
		const { admin, orgId } = await server.foundOrg();
		await server.sql(
			"insert into members (org_id, name) select $1, 'Welder ' || n from generate_series(1, 600) n",
			[orgId],
		);
		async function countMatches(q, cursor) {
			const { items, nextCursor } = await admin.listMembers({ query: { q, cursor, limit: 200 } });
			return items.length + (nextCursor ? await countMatches(q, nextCursor) : 0);
		}
		expect(await countMatches("welder")).toBe(600);
		expect(await countMatches("welder 599")).toBe(1);
	});
});

test("a department needs its own name and a real approver, and is archived only when empty", async () => {
	const { admin, assembly, mei } = await staffedOrg(server);
	const create = (body) => admin.attempt.createDepartment({ body });
	expect((await create({ name: "ASSEMBLY" })).body.fields).toHaveProperty("name");
	expect((await create({ name: "Sales", approverId: mei.id })).body.fields).toHaveProperty(
		"approverId",
	);
	expect((await admin.attempt.archiveDepartment({ params: assembly })).status).toBe(409);
	await admin.archiveDepartment({ params: (await create({ name: "Sales" })).body });
	expect((await mei.listDepartments()).items).toMatchObject([
		{ name: "Assembly", approverName: "Daniel Okafor" },
	]);
});
