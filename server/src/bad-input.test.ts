import { roles, routes, urlOf } from "@purser/contract";
import { loadSample } from "@purser/dev/server/sample";
import { serverForThisFile } from "@purser/test";
import { exampleInput } from "@purser/test/support/example-input";
import { rowsOfOrg } from "@purser/test/support/org-rows";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { people } = await loadSample(server);
const { mei, alex } = people;
// She has records of her own in every area, and with every role she gets past each access rule.
await alex.updateMember({ params: mei, body: { roles } });
const { samples } = await rowsOfOrg(server, (await mei.getMe()).org.id, mei.id);

const badValues = [
	...[null, true, [], {}, [[]], "", " ", "a\0b", "x".repeat(6000), "' or 1=1 --", "%", "__proto__"],
	...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, "1e999", "NaN", "99999999999999999999.99"],
	...["2027-02-30", "0000-01-01", "9999-12-31", "2027-13", "25:61"],
	...["2027-02-30T10:00:00Z", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59"],
	...['["\\u0000","x"]', '["1","1"]', "{}"].map((cursor) =>
		Buffer.from(cursor).toString("base64url"),
	),
];
const callsPerRoute = Number(process.env.BAD_INPUT_CALLS ?? 40);

const pathsIn = (value, path) =>
	value && typeof value === "object"
		? Object.entries(value).flatMap(([key, part]) => [
				[...path, key],
				...pathsIn(part, [...path, key]),
			])
		: [];

function withValueAt(value, [key, ...rest], bad) {
	const copy = Array.isArray(value) ? [...value] : { ...value };
	copy[key] = rest.length > 0 ? withValueAt(value[key], rest, bad) : bad;
	return copy;
}

/** Input whose ids are real where that can be had, so that bad values reach the handler's own code. */
async function inputThatGetsFar(name, route) {
	const inputs = [...samples.values()]
		.filter((id) => id !== mei.id)
		.map((id) => exampleInput(route, id, { everyField: true }));
	if (!route.path.includes(":") || !(route.body ?? route.query)) return inputs[0];
	for (const input of inputs) {
		if (![403, 404].includes((await mei.attempt[name](input)).status)) return input;
	}
	return inputs[0];
}

const routesWithInput = Object.entries(routes).filter(
	([, route]) => route.body ?? route.query ?? route.upload ?? route.path.includes(":"),
);

test.each(routesWithInput)("%s answers bad input with a clear refusal", async (name, route) => {
	const input = await inputThatGetsFar(name, route);
	const paths = ["params", "query", "body"].flatMap((part) => pathsIn(input[part], [part]));
	if (input.body) paths.push(["body"]);
	const cases = paths.flatMap((path) => badValues.map((bad) => ({ path, bad })));
	const size = Math.min(callsPerRoute, cases.length);
	const [chosen] = fc.sample(fc.shuffledSubarray(cases, { minLength: size, maxLength: size }), 1);

	for (const { path, bad } of chosen) {
		const sent = withValueAt(input, path, bad);
		const { status, body } = await mei.attempt[name](sent);
		const what = `${path.join(".")} = ${JSON.stringify(bad).slice(0, 40)}`;
		expect(status, what).toBeLessThan(500);
		// Some of these values are fine in some fields. The contract says which.
		if (route.body && !route.body.safeParse(sent.body ?? {}).success)
			expect(status, what).toBeGreaterThanOrEqual(400);
		if (status >= 400)
			expect(body, what).toMatchObject({
				code: expect.any(String),
				message: expect.stringMatching(/\w/),
			});
	}
});

test("every route refuses a body that is too large or isn't JSON", async () => {
	for (const route of Object.values(routes).filter(({ body }) => body)) {
		const send = (payload) =>
			server.http.inject({
				method: route.method,
				url: urlOf(route, exampleInput(route, mei.id)),
				headers: {
					authorization: `Bearer ${mei.tokens().accessToken}`,
					"content-type": "application/json",
				},
				payload,
			});
		expect((await send(`"${"x".repeat(1_100_000)}"`)).statusCode, route.path).toBe(413);
		expect((await send("{")).statusCode, route.path).toBe(400);
	}
});
