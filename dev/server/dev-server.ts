import type { OrgInput } from "@purser/contract";
import { createOrg, createServer } from "@purser/server";

import { printToPdf } from "./chromium";
import { createTravelClock } from "./clock";
import { createMailbox } from "./mailbox";
import { type Hire, hire, joinWith } from "./staff";

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

const messagesShown = 30;
/** Room for a voucher that holds its receipts as data URLs. */
const maxPrintBytes = 100 * 1024 * 1024;

/** The real server on real PostgreSQL, with a mailbox for mail and SMS, and a clock that can be set. */
export async function startDevServer(
	databaseUrl: string,
	listenOn = { host: "127.0.0.1", port: 0 },
) {
	const mailbox = createMailbox();
	const clock = createTravelClock();
	const server = await createServer({
		databaseUrl,
		secretKey: "a key for development, which guards nothing",
		clock: clock.now,
		messenger: mailbox.messenger,
		logLevel: "error",
	});
	server.http.get("/dev/mailbox", { schema: { hide: true } }, () =>
		mailbox.messages.slice(-messagesShown).reverse(),
	);
	server.http.post<{ Body: string }>(
		"/dev/print",
		{ schema: { hide: true }, bodyLimit: maxPrintBytes },
		({ body }) => printToPdf(body),
	);
	const site = { apiUrl: await server.http.listen(listenOn), mailbox };

	/** A new organisation with its first admin signed in. */
	async function foundOrg(
		details: Partial<OrgInput> = {},
		founder: Hire = { name: "Alex Morgan" },
	) {
		const input = { name: "Harbour Works", timeZone: "Europe/London", currency: "EUR", ...details };
		const { id, inviteCode } = await createOrg(server.system.runTransaction, clock.now(), input);
		const admin = await joinWith(site, inviteCode, founder);
		return { orgId: id, admin, hire: (newcomer: Hire) => hire(site, admin, newcomer) };
	}

	return { ...server, ...site, databaseUrl, clock, foundOrg };
}
