import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import { createThrowawayDatabase, runSql } from "@purser/dev/server/database";
import { callerWith, hire, joinWith, newAddress } from "@purser/dev/server/staff";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";

import { startCluster } from "../support/cluster";
import { repoRoot, run } from "../support/commands";
import { createOrgByCommand, startProductionServer } from "../support/production-server";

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

describe("two servers on one database", { timeout: 60_000 }, () => {
	let cluster;
	/** Calls the first server. */
	let admin;
	beforeAll(async () => {
		cluster = await startCluster();
		admin = await createOrgByCommand(cluster.servers[0], "Nordmetall");
	});
	afterAll(() => cluster.close());

	const unavailable = { status: 503, body: { code: "unavailable" } };
	const querySql = (text) => runSql(cluster.databaseUrl, text);
	const pollValue = (getValue) => expect.poll(getValue, { timeout: 30_000 });
	const getHealthStatuses = () =>
		Promise.all(
			cluster.servers.map(async (server) => (await callerWith(server).attempt.getHealth()).status),
		);
	const waitUntilHealthy = () => pollValue(getHealthStatuses).toEqual([200, 200]);
	const createMember = () => hire(cluster.servers[0], admin, { name: "Mei Lin" });
	const topUpAccount = (member) =>
		admin.attempt.topUpAccount({ params: member, body: { amount: "5.00" } });
	const waitForTopUpMail = (member) =>
		pollValue(() => cluster.mailbox.sentTo(member.address).at(-1).subject).toContain("5.00");

	/** Blocks every top-up until the returned function is called. */
	async function lockAccounts() {
		const client = new pg.Client(cluster.databaseUrl);
		await client.connect();
		onTestFinished(() => client.end());
		await client.query("begin; lock table staff_accounts");
		return () => client.query("rollback");
	}

	/** The statuses of `count` calls that alternate between the servers. */
	async function alternateCalls(count, call) {
		const statuses = [];
		for (let index = 0; index < count; index++) {
			statuses.push((await call(callerWith(cluster.servers[index % 2]).attempt)).status);
		}
		return statuses;
	}

	test("starting together applies each migration once", async () => {
		const applied = await querySql("select name from kysely_migration order by name");
		expect(applied.map(({ name }) => `${name}.sql`)).toEqual(
			await readdir(`${repoRoot}/server/migrations`),
		);
		expect(await getHealthStatuses()).toEqual([200, 200]);
	});

	test("the limit on codes for an address is shared", async () => {
		const body = { identifier: newAddress() };
		const statuses = await alternateCalls(7, (api) => api.sendSignInCode({ body }));
		expect(statuses).toEqual([...Array(5).fill(200), 429, 429]);
	});

	test("the limit on wrong codes is shared", async () => {
		const body = { identifier: newAddress(), code: "000000" };
		const statuses = await alternateCalls(12, (api) => api.signIn({ body }));
		expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
	});

	test("SIGTERM finishes the calls in flight", async () => {
		const [server] = cluster.servers;
		const unlockAccounts = await lockAccounts();
		const reply = topUpAccount(admin);
		const blocked =
			"select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
		await pollValue(() => querySql(blocked)).toHaveLength(1);

		const exitCode = server.stop("SIGTERM");
		onTestFinished(() => server.start());
		await pollValue(() => cluster.logLines.join()).toContain("Shutting down");
		await unlockAccounts();

		expect(await reply).toMatchObject({ status: 201, body: { balance: "5.00" } });
		expect(await exitCode).toBe(0);
	});

	test("a call that waits too long for a lock gets 503", async () => {
		await lockAccounts();
		expect(await topUpAccount(admin)).toMatchObject(unavailable);
	});

	describe.each([
		["refuses connections", "refuse"],
		["stops answering", "stall"],
	])("when the database %s", (_description, fault) => {
		let duringOutage;
		beforeAll(async () => {
			await cluster.databaseProxy.runWithFault(fault, async () => {
				// More calls than the pool has connections, so that some wait for one.
				const replies = await Promise.all(
					Array.from({ length: 40 }, () => admin.attempt.getHome()),
				);
				duringOutage = { replies, healthStatuses: await getHealthStatuses() };
			});
		}, 60_000);

		test("calls get 503", () => {
			expect(duringOutage.replies).toMatchObject(Array(40).fill(unavailable));
		});

		test("/health answers 503", () => {
			expect(duringOutage.healthStatuses).toEqual([503, 503]);
		});

		test("calls and jobs recover afterwards", async () => {
			await waitUntilHealthy();
			const member = await createMember();
			expect((await topUpAccount(member)).status).toBe(201);
			await waitForTopUpMail(member);
		});
	});

	test("a job that finishes during a database outage crashes no server", async () => {
		const member = await createMember();
		let outage;
		await cluster.smtpProxy.runWithFault("stall", async () => {
			await topUpAccount(member);
			const newestJob = "select locked_by from graphile_worker.jobs order by id desc limit 1";
			await pollValue(() => querySql(newestJob)).toEqual([{ locked_by: expect.any(String) }]);
			const logStart = cluster.logLines.length;
			outage = cluster.databaseProxy.runWithFault("refuse", () =>
				pollValue(() => cluster.logLines.slice(logStart).join()).toContain(
					"result could not be recorded",
				),
			);
		});
		await outage;
		await waitUntilHealthy();
	});

	test("mail that is queued during an SMTP outage arrives afterwards", async () => {
		const member = await createMember();
		await cluster.smtpProxy.runWithFault("refuse", async () => {
			await topUpAccount(member);
			const failedJobs =
				"select from graphile_worker.jobs where task_identifier = 'deliver' and last_error is not null";
			await pollValue(() => querySql(failedJobs)).not.toHaveLength(0);
		});
		await waitForTopUpMail(member);
	});

	describe("the log, after failed calls that carried secrets", () => {
		const point = { lat: 53.551234, lng: 9.993456 };
		beforeAll(async () => {
			// PostgreSQL's error for a violated constraint quotes the row.
			await querySql("alter table buildings add check (false)");
			const body = { name: "Hall 1", position: point };
			expect((await admin.attempt.createBuilding({ body })).status).toBe(500);

			const identifier = admin.address;
			await cluster.smtpProxy.runWithFault("refuse", () =>
				admin.attempt.sendSignInCode({ body: { identifier } }),
			);
			await cluster.databaseProxy.runWithFault("refuse", async () => {
				const code = cluster.mailbox.latestCodeFor(identifier);
				await admin.attempt.signIn({ body: { identifier, code } });
				await admin.attempt.refreshTokens({ body: admin.tokens() });
			});
			await vi.waitUntil(() => cluster.logLines.join().includes("/auth/refresh"), 30_000);
		});

		test("has a JSON object on every line", () => {
			for (const line of cluster.logLines) {
				expect(JSON.parse(line)).toMatchObject({
					level: expect.any(Number),
					time: expect.any(Number),
				});
			}
		});

		test("holds no token, code, coordinate or key", () => {
			const codes = cluster.mailbox.messages.flatMap(({ code }) => code ?? []);
			const { accessToken, refreshToken } = admin.tokens();
			const log = cluster.logLines.join("\n");
			for (const secret of [
				accessToken,
				refreshToken,
				point.lat,
				point.lng,
				cluster.settings.SECRET_KEY,
			]) {
				expect(log).not.toContain(String(secret));
			}
			// Six digits also occur inside timestamps.
			for (const code of codes) expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
		});
	});
});
