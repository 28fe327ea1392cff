import { once } from "node:events";
import {
	type AddressInfo,
	connect,
	createServer,
	type NetConnectOpts,
	type Socket,
} from "node:net";

import pg from "pg";

/**
 * - `refuse` closes every connection and stops listening, as a stopped process does.
 * - `stall` keeps connections open and forwards nothing, as a network partition does.
 * - `dropReplies` forwards each request, and closes its connection when the reply arrives.
 */
export type ProxyFault = "refuse" | "stall" | "dropReplies";

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** A proxy on loopback that injects network faults. `getTarget` is called for each connection. */
export async function startTcpProxy(getTarget: () => NetConnectOpts) {
	const sockets = new Set<Socket>();
	let activeFault: ProxyFault | undefined;

	function forwardData(source: Socket, destination: Socket, direction: "request" | "reply") {
		sockets.add(source.setNoDelay());
		source.on("data", (chunk) => {
			if (activeFault === "dropReplies" && direction === "reply") source.destroy();
			else destination.write(chunk);
		});
		source.on("error", () => destination.destroy());
		source.on("close", () => {
			sockets.delete(source);
			destination.destroySoon();
		});
		if (activeFault === "stall") source.pause();
	}

	const listener = createServer((client) => {
		const target = connect(getTarget());
		forwardData(client, target, "request");
		forwardData(target, client, "reply");
	});
	const listenOn = (port: number) => once(listener.listen(port, "127.0.0.1"), "listening");
	await listenOn(0);
	const { port } = listener.address() as AddressInfo;

	function close() {
		listener.close();
		for (const socket of sockets) socket.destroy();
	}

	/** Keeps `fault` active until `work` has settled. */
	async function runWithFault<Result>(fault: ProxyFault, work: () => Promise<Result>) {
		activeFault = fault;
		if (fault === "refuse") close();
		if (fault === "stall") for (const socket of sockets) socket.pause();
		try {
			return await work();
		} finally {
			activeFault = undefined;
			if (fault === "refuse") await listenOn(port);
			if (fault === "stall") for (const socket of sockets) socket.resume();
		}
	}

	return { port, runWithFault, close };
}

/** A proxy to the PostgreSQL server of `databaseUrl`. `url` names the same database through it. */
export async function startDatabaseProxy(databaseUrl: string) {
	const { host, port } = new pg.Client(databaseUrl);
	const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
	const proxy = await startTcpProxy(() => target);
	const url = new URL(databaseUrl);
	url.searchParams.set("host", "127.0.0.1");
	url.searchParams.set("port", String(proxy.port));
	return { ...proxy, url: url.href };
}
