import { maxUploadBytes, roles, routes, urlOf } from "@purser/contract";
import { loadSample } from "@purser/dev/server/sample";
import { callerWith, serverForThisFile } from "@purser/test";
import { exampleInput } from "@purser/test/support/example-input";
import { listFields, replaceField } from "@purser/test/support/input-paths";
import { rowsOfOrg } from "@purser/test/support/org-rows";
import { findValidCall, selectRecords } from "@purser/test/support/valid-call";
import { createOverrides } from "@purser/test/support/valid-call-overrides";
import fc from "fast-check";
import { PostgresDriver, sql } from "kysely";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

const server = await serverForThisFile();
const { people } = await loadSample(server);
const { mei, alex } = people;
// She has records of her own in every area, and with every role she gets past each access rule.
await alex.updateMember({ params: mei, body: { roles } });
const { tables } = await rowsOfOrg(server, (await mei.getMe()).org.id);
const records = selectRecords(tables, mei.id);
const members = Object.values(people);
// Renews the tokens that expired while the sample moved the clock.
for (const member of members) await member.getMe();
const overridesByRoute = createOverrides(tables, mei);

// Every call is rolled back, so that an accepted value doesn't turn the next cases into conflicts.
beforeAll(() => {
	const driver = PostgresDriver.prototype;
	vi.spyOn(driver, "commitTransaction").mockImplementation(driver.rollbackTransaction);
	const { runTransaction } = server.system;
	vi.spyOn(server.system, "runTransaction").mockImplementation((work) =>
		runTransaction(async (db) => {
			const result = await work(db);
			await sql`rollback and chain`.execute(db);
			return result;
		}),
	);
});
afterAll(() => vi.restoreAllMocks());

const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");
const isString = ({ value }) => typeof value === "string";
const badDays = ["2027-02-30", "0000-01-01", "0001-01-01", "9999-12-31"];

const badInputKinds = {
	"wrong types": {
		appliesTo: () => true,
		values: [null, true, 0.5, "", " ", "__proto__", [], [[]], {}],
	},
	"NUL and special characters": {
		appliesTo: isString,
		values: ["a\0b", "\0", "' or 1=1 --", "%", "\\"],
	},
	"huge numbers": {
		appliesTo: ({ value }) => /^[\d.]+$/.test(value),
		values: [-1, 0, 2 ** 31, 2 ** 53 - 1, 1e308, "1e999", "NaN", "99999999999999999999.99"],
	},
	"impossible dates": {
		appliesTo: ({ value }) => /^\d+[-:]\d\d/.test(value),
		values: [
			...["2027-13", "0000-01", "9999-12", "25:61", "9999-12-31T23:59:59-23:59"],
			...badDays.flatMap((day) => [day, `${day}T00:00:00Z`]),
		],
	},
	"bad cursors": {
		appliesTo: ({ path }) => path.at(-1) === "cursor",
		values: [
			"!",
			...[{}, ["\0", "x"], ["x", "x"], ["", ""], ["1e999", mei.id], ["9".repeat(30), "1"]].map(
				encodeCursor,
			),
		],
	},
	"oversized values": { appliesTo: isString, values: ["x".repeat(6000)] },
};

/** For each route and kind: so many cases that the schema passes to the handler, and as many others. */
const sampleSize = Number(process.env.BAD_INPUT_CALLS ?? 3);

function sampleCases(cases) {
	const size = Math.min(sampleSize, cases.length);
	return fc.sample(fc.shuffledSubarray(cases, { minLength: size, maxLength: size }), 1)[0];
}

const refusalBody = { code: expect.any(String), message: expect.stringMatching(/\w/) };

const routesWithInput = Object.entries(routes).filter(
	([, route]) => route.body ?? route.query ?? route.path.includes(":"),
);

describe.each(routesWithInput)("%s", (name, route) => {
	const fullInput = exampleInput(route, mei.id, { everyField: true });
	const fields = listFields(fullInput).filter(
		({ path, value }) => path.length > 1 || (path[0] === "body" && value),
	);
	const matchesSchema = (input, part) => route[part]?.safeParse(input[part] ?? {}).success ?? true;

	// A bad path parameter never reaches a handler, so a route with no other input needs no record.
	let validCall = { caller: mei, input: fullInput };
	if (route.body ?? route.query) {
		beforeAll(async () => {
			const callers = route.access === "public" ? [callerWith(server)] : members;
			const overrides = overridesByRoute[name];
			validCall = await findValidCall({ name, route, callers, records, overrides });
		});

		test("has a valid input that reaches its handler's rules", () => {
			const { input, reply } = validCall;
			expect(matchesSchema(input, "query") && matchesSchema(input, "body")).toBe(true);
			expect(String(reply.body.code), "Add this route to valid-call-overrides.ts").not.toMatch(
				/signed_out|forbidden|not_found/,
			);
		});
	}

	function createCase({ path }, badValue) {
		const [part, key] = path;
		const { input: validInput } = validCall;
		// The valid input lacks optional fields, so their structure comes from the full example.
		const parent = key
			? replaceField(validInput, [part, key], validInput[part][key] ?? fullInput[part][key])
			: validInput;
		const input = replaceField(parent, path, badValue);
		const label = `${path.join(".")} = ${JSON.stringify(badValue).slice(0, 40)}`;
		return { input, label, reachesHandler: part !== "params" && matchesSchema(input, part) };
	}

	const kinds = Object.entries(badInputKinds).filter(([, kind]) => fields.some(kind.appliesTo));
	test.each(kinds)("answers %s without a server error", async (_kind, { appliesTo, values }) => {
		const cases = fields
			.filter(appliesTo)
			.flatMap((field) => values.map((value) => createCase(field, value)));

		for (const { input, label } of [
			...sampleCases(cases.filter(({ reachesHandler }) => reachesHandler)),
			...sampleCases(cases.filter(({ reachesHandler }) => !reachesHandler)),
		]) {
			const { status, body } = await validCall.caller.attempt[name](input);
			expect.soft(status, label).toBeLessThan(500);
			// Some of these values are valid in some fields. The contract says which.
			if (!matchesSchema(input, "body")) expect.soft(status, label).toBeGreaterThanOrEqual(400);
			if (status >= 400) expect.soft(body, label).toMatchObject(refusalBody);
		}
	});
});

async function sendRawBody(route, contentType, payload) {
	const reply = await server.http.inject({
		method: route.method,
		url: urlOf(route, exampleInput(route, mei.id)),
		headers: { authorization: `Bearer ${mei.tokens().accessToken}`, "content-type": contentType },
		payload,
	});
	expect(reply.json()).toMatchObject(refusalBody);
	return reply.statusCode;
}

const writeRoutes = Object.entries(routes).filter(([, { method }]) => method !== "GET");

describe.each(writeRoutes)("%s", (_name, route) => {
	test("refuses an oversized JSON body", async () => {
		expect(await sendRawBody(route, "application/json", Buffer.alloc(1_100_000))).toBe(413);
	});

	test("refuses malformed JSON", async () => {
		expect(await sendRawBody(route, "application/json", "{")).toBe(400);
	});

	if (!route.upload) return;
	const multipart = "multipart/form-data; boundary=b";
	const partHeader = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

	test("refuses an oversized file", async () => {
		const payload = `${partHeader}${"x".repeat(maxUploadBytes + 1)}\r\n--b--`;
		expect(await sendRawBody(route, multipart, payload)).toBe(413);
	});

	test("refuses a truncated upload", async () => {
		expect(await sendRawBody(route, multipart, `${partHeader}Name`)).toBe(400);
	});

	test("refuses an upload without a boundary", async () => {
		expect(await sendRawBody(route, "multipart/form-data", partHeader)).toBe(400);
	});
});
