import { createThrowawayDatabase } from "@purser/dev/server/database";

import { createSettings, startServerProcess } from "./production-server";
import { startSmtpServer } from "./smtp-server";
import { startDatabaseProxy, startTcpProxy } from "./tcp-proxy";

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/**
 * Two production servers, started together on one new database. The database, the SMTP server and
 * each server's API are behind a proxy that can inject faults.
 */
export async function startCluster() {
	const database = await createThrowawayDatabase();
	const databaseProxy = await startDatabaseProxy(database.url);
	const smtp = await startSmtpServer();
	const smtpProxy = await startTcpProxy(() => ({ host: "127.0.0.1", port: smtp.port }));
	const settings = createSettings(databaseProxy.url, smtpProxy.port);
	const shared = { mailbox: smtp.mailbox, databaseUrl: database.url };
	const logLines: string[] = [];
	const startProcess = () => startServerProcess(settings, (line) => logLines.push(line));

	async function startServer() {
		let current = await startProcess();
		const proxy = await startTcpProxy(() => ({
			host: "127.0.0.1",
			port: Number(new URL(current.apiUrl).port),
		}));
		return {
			...shared,
			proxy,
			/** The proxy's address, which stays the same across restarts. */
			apiUrl: `http://127.0.0.1:${proxy.port}`,
			getExitCode: () => current.getExitCode(),
			stop: (signal?: NodeJS.Signals) => current.stop(signal),
			async start() {
				current = await startProcess();
			},
		};
	}
	const servers = await Promise.all([startServer(), startServer()]);

	async function close() {
		await Promise.all(servers.map((server) => server.stop("SIGKILL")));
		for (const { proxy } of servers) proxy.close();
		databaseProxy.close();
		smtpProxy.close();
		smtp.close();
		await database.drop();
	}

	return { ...shared, servers, databaseProxy, smtpProxy, settings, logLines, close };
}
