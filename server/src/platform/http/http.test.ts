import { routes } from "@purser/contract";
import { serverForThisFile, staffedOrg } from "@purser/test";
import { describe, expect, test } from "vitest";

const server = await serverForThisFile();
const { admin, tomas, mei, daniel, addItem, ask } = await staffedOrg(server);
const paper = { name: "Paper", category: "office", unit: "ream", stock: 5 };
const withKey = (key) => ({ "idempotency-key": key });

describe("Idempotency-Key", () => {
	test("repeats, even at the same moment, get the first answer and do nothing", async () => {
		const create = () =>
			tomas.attempt.createSupplyItem({ body: { ...paper, name: "Once" }, headers: withKey("a") });
		const [first, ...repeats] = await Promise.all([create(), create(), create()]);
		for (const repeat of [...repeats, await create()])
			expect(repeat).toMatchObject({ status: 201, body: first.body });
		expect((await tomas.listSupplyItems({ query: { q: "once" } })).items).toHaveLength(1);
	});

	test("a key is its member's own, and can't be used for other input", async () => {
		const first = await tomas.createSupplyItem({ body: paper, headers: withKey("b") });
		expect((await admin.createSupplyItem({ body: paper, headers: withKey("b") })).id).not.toBe(
			first.id,
		);
		expect(
			await tomas.attempt.createSupplyItem({ body: { ...paper, stock: 6 }, headers: withKey("b") }),
		).toMatchObject({ status: 422, body: { code: "key_reused" } });
	});

	test("a refusal is not stored", async () => {
		const holder = await addItem("Holder", 0, { code: "X-1" });
		const create = () =>
			tomas.attempt.createSupplyItem({ body: { ...paper, code: "X-1" }, headers: withKey("c") });
		expect((await create()).status).toBe(409);
		await tomas.archiveSupplyItem({ params: holder });
		expect((await create()).status).toBe(201);
	});
});

test("an unchanged poll gets no body", async () => {
	const request = await ask(mei, [await addItem("Pens", 3), 1]);
	const etag = (await mei.attempt.getRequest({ params: request })).headers.get("etag");
	const poll = () =>
		mei.attempt.getRequest({ params: request, headers: { "if-none-match": etag } });
	expect((await poll()).status).toBe(304);
	await daniel.approveRequest({ params: request });
	expect((await poll()).body.status).toBe("approved");
});

test("responses carry security headers, refusals included", async () => {
	const { headers } = await fetch(`${server.apiUrl}/home`);
	expect(headers.get("x-content-type-options")).toBe("nosniff");
	expect(headers.get("content-security-policy")).toContain("default-src 'self'");
});

test("bad input is refused field by field", async () => {
	const { status, body } = await tomas.attempt.createSupplyItem({
		body: { name: "a\0b", unit: " ", stock: 1.5 },
	});
	expect(status).toBe(422);
	expect(body.fields).toEqual({
		name: "Remove the characters that can't be shown.",
		category: "This is required.",
		unit: "Enter a unit, such as box or piece.",
		stock: "Enter a whole number.",
	});
	expect(
		(await tomas.attempt.createSupplyItem({ body: { ...paper, name: "x".repeat(1_100_000) } }))
			.status,
	).toBe(413);
	expect((await mei.attempt.getRequest({ params: { id: "nonsense" } })).status).toBe(404);
	expect((await mei.attempt.listRequests({ query: { limit: 201 } })).status).toBe(422);
	for (const cursor of ["!", btoa('["not a time","nor an id"]')]) {
		expect((await mei.attempt.listRequests({ query: { cursor } })).status).toBe(422);
	}
});

test("OpenAPI describes every route of the contract", async () => {
	const { paths } = await (await fetch(`${server.apiUrl}/openapi.json`)).json();
	for (const { method, path, summary } of Object.values(routes)) {
		expect(paths[path.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()]?.summary).toBe(summary);
	}
});
