import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import { createThrowawayDatabase } from "@purser/dev/server/database";
import { callerWith, joinWith } from "@purser/dev/server/staff";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { run } from "../support/commands";
import { startProductionServer } from "../support/production-server";

const database = await createThrowawayDatabase();
beforeAll(() => run("npm", ["run", "build"]).then(() => undefined));
afterAll(() => database.drop());

async function start(settings = {}) {
	const server = await startProductionServer(database.url, settings);
	onTestFinished(async () => expect(await server.stop()).toBe(0));
	return server;
}

test("the first admin of a new organisation signs in through SMTP", async () => {
	const server = await start();
	const { member, org } = await (await server.foundOrg("Nordmetall")).getMe();
	expect(member.roles).toContain("admin");
	expect(org).toMatchObject({
		name: "Nordmetall",
		timeZone: "Europe/Berlin",
		enabledModules: { length: 9 },
	});
	expect(server.mailbox.messages[0].subject).toBe("Your Purser sign-in code");

	const { stdout } = await run("npm", ["run", "org:invite", "--", "--org", org.id], {
		DATABASE_URL: database.url,
	});
	const rescuer = await joinWith(server, stdout.trim().split("\n").at(-1), {
		name: "Second admin",
	});
	expect((await rescuer.listMembers()).items).toHaveLength(2);
});

test("codes go by SMS only where a gateway is named", async () => {
	const received = [];
	const gateway = createServer(async (request, response) => {
		received.push(await json(request));
		response.end();
	}).listen(0, "127.0.0.1");
	await once(gateway, "listening");
	onTestFinished(() => void gateway.close());

	const identifier = "+447700900123";
	const servers = [
		start(),
		start({ SMS_WEBHOOK_URL: `http://127.0.0.1:${gateway.address().port}` }),
	];
	const [without, withGateway] = (await Promise.all(servers)).map((server) => callerWith(server));
	expect((await without.attempt.sendSignInCode({ body: { identifier } })).status).toBe(422);
	await withGateway.sendSignInCode({ body: { identifier } });
	expect(received).toEqual([{ to: identifier, text: expect.stringMatching(/^\d{6} /) }]);
	expect(
		await withGateway.signIn({ body: { identifier, code: received[0].text.slice(0, 6) } }),
	).toHaveProperty("accessToken");
});

test("a missing or weak setting stops the start with its name", async () => {
	const settings = {
		DATABASE_URL: database.url,
		SECRET_KEY: "short",
		SMTP_URL: "",
		MAIL_FROM: "purser@example.com",
	};
	await expect(run("node", ["server/dist/main.js"], settings)).rejects.toMatchObject({
		code: 1,
		stderr:
			"SECRET_KEY: Use at least 32 characters.\nSMTP_URL: Use an address like smtps://user:password@host.\n",
	});
});
