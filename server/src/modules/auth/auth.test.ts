import { callerWith, fetchTokens, newAddress, serverForThisFile, statusCounts } from "@purser/test";
import { describe, expect, test, vi } from "vitest";

const server = await serverForThisFile();
const stranger = callerWith(server);

async function codeFor(identifier) {
	await stranger.sendSignInCode({ body: { identifier } });
	return server.mailbox.latestCodeFor(identifier);
}
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");
const enter = (identifier, code) => stranger.attempt.signIn({ body: { identifier, code } });
const guess = (identifier, code, times) =>
	Promise.all(Array.from({ length: times }, () => enter(identifier, otherThan(code))));
const refresh = (tokens) => stranger.attempt.refreshTokens({ body: tokens });
const statusWith = async ({ accessToken }) =>
	(await callerWith(server, accessToken).attempt.getMe()).status;

describe("sign-in codes", () => {
	test("case and stray spaces don't matter", async () => {
		await stranger.sendSignInCode({ body: { identifier: "  Mei.Lin@Example.COM " } });
		const code = server.mailbox.latestCodeFor("mei.lin@example.com");
		const { body } = await enter("MEI.LIN@example.com", ` ${code.slice(0, 3)} ${code.slice(3)} `);
		expect(await callerWith(server, body.accessToken).getMe()).toEqual({
			identifier: "mei.lin@example.com",
			member: null,
			org: null,
		});
	});

	test("a phone number gets its code by SMS, in any spelling", async () => {
		await stranger.sendSignInCode({ body: { identifier: "+44 (0)7700 900-123" } });
		const [sms] = server.mailbox.sentTo("+447700900123");
		expect((await enter("0044 7700 900123", sms.code)).status).toBe(200);
		expect(
			(await stranger.attempt.sendSignInCode({ body: { identifier: "07700 900123" } })).body.fields
				.identifier,
		).toMatch(/country code/);
	});

	test("a code works once, even when entered twice at the same moment", async () => {
		const address = newAddress();
		const code = await codeFor(address);
		expect(statusCounts(await Promise.all([enter(address, code), enter(address, code)]))).toEqual({
			200: 1,
			401: 1,
		});
	});

	test.each([
		[9, 200],
		[10, 401],
	])("after %i minutes the answer is %i", async (minutes, status) => {
		const address = newAddress();
		const code = await codeFor(address);
		server.clock.advance({ minutes });
		expect((await enter(address, code)).status).toBe(status);
	});

	test.each([
		[4, 200],
		[5, 401],
	])("after %i wrong tries the right code gets %i", async (tries, status) => {
		const address = newAddress();
		const code = await codeFor(address);
		await guess(address, code, tries);
		expect((await enter(address, code)).status).toBe(status);
	});

	test("a resend doesn't reset an address's failures, which lapse after an hour", async () => {
		const address = newAddress();
		await guess(address, await codeFor(address), 5);
		expect(statusCounts(await guess(address, await codeFor(address), 8))).toEqual({
			401: 5,
			429: 3,
		});
		expect((await enter(address, await codeFor(address))).status).toBe(429);
		server.clock.advance({ hours: 1 });
		expect((await enter(address, await codeFor(address))).status).toBe(200);
	});

	test("one address's limit doesn't hold up colleagues behind the same IP address", async () => {
		const ask = (identifier) => stranger.attempt.sendSignInCode({ body: { identifier } });
		expect(statusCounts(await Promise.all(Array(7).fill(newAddress()).map(ask)))).toEqual({
			200: 5,
			429: 2,
		});
		expect(
			statusCounts(await Promise.all(Array.from({ length: 60 }, newAddress).map(ask))),
		).toEqual({ 200: 60 });
	});

	test("codes that could not be sent don't count against the address's limit", async () => {
		const body = { identifier: newAddress() };
		const outage = vi
			.spyOn(server.mailbox.messenger, "sendMail")
			.mockRejectedValue(new Error("SMTP connection refused"));
		const replies = await Promise.all(
			Array.from({ length: 5 }, () => stranger.attempt.sendSignInCode({ body })),
		);
		outage.mockRestore();
		expect(statusCounts(replies)).toEqual({ 503: 5 });
		expect((await stranger.attempt.sendSignInCode({ body })).status).toBe(200);
	});

	test("known and unknown addresses get the same answers", async () => {
		const { admin } = await server.foundOrg();
		const answersFor = async (identifier) => {
			const sent = await stranger.attempt.sendSignInCode({ body: { identifier } });
			const [wrong] = await guess(identifier, server.mailbox.latestCodeFor(identifier), 1);
			return [sent.status, Object.keys(sent.body), wrong.status, wrong.body];
		};
		expect(await answersFor(admin.address)).toEqual(await answersFor(newAddress()));
	});
});

describe("sessions", () => {
	test("an access token lasts 15 minutes, and a refresh gives another", async () => {
		const tokens = await fetchTokens(server, newAddress());
		server.clock.advance({ minutes: 14 });
		expect(await statusWith(tokens)).toBe(200);
		server.clock.advance({ minutes: 1 });
		expect(await statusWith(tokens)).toBe(401);
		expect(await statusWith((await refresh(tokens)).body)).toBe(200);
	});

	test("a lost reply signs nobody out, but an older token ends the session", async () => {
		const first = await fetchTokens(server, newAddress());
		const [lost, second] = await Promise.all([refresh(first), refresh(first)]);
		expect(second.body.refreshToken).toBe(lost.body.refreshToken);
		expect(second.body.refreshToken).not.toBe(first.refreshToken);

		const { body: third } = await refresh(second.body);
		expect(await statusWith(third)).toBe(200);
		expect((await refresh(first)).status).toBe(401);
		expect(await statusWith(third)).toBe(401);
		expect((await refresh(third)).status).toBe(401);
	});

	test("signing out holds from the next call, on that phone alone", async () => {
		const address = newAddress();
		const phone = await fetchTokens(server, address);
		const tablet = await fetchTokens(server, address);
		await stranger.signOut({ body: phone });
		expect([
			await statusWith(phone),
			(await refresh(phone)).status,
			await statusWith(tablet),
		]).toEqual([401, 401, 200]);
	});
});

test("codes and refresh tokens are stored only as hashes, and swept once expired", async () => {
	const { refreshToken } = await fetchTokens(server, newAddress());
	const code = await codeFor(newAddress());
	const stored = () =>
		server.sql("select hash from sign_in_codes union select hash from refresh_tokens");
	expect(JSON.stringify(await stored())).not.toMatch(new RegExp(`${code}|${refreshToken}`));

	server.clock.advance({ days: 91 });
	await server.jobs.sweep();
	expect(await stored()).toEqual([]);
	expect(await server.sql("select from budgets")).toEqual([]);
});
