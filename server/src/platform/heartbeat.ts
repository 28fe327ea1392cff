import { Socket } from "node:net";

import { createPool } from "./database";

const intervalMs = 1000;
const timeoutIntervals = 3;

/**
 * Detects a database that stops answering without closing its connections, as in a network partition.
 * A timeout on each query could not tell that from a slow query, so it would have to be long.
 */
export function startHeartbeat(databaseUrl: string, onError: (error: Error) => void) {
	const sockets = new Set<Socket>();
	let isUnresponsive = false;
	/** Counted in intervals, not milliseconds, so that a blocked event loop counts only once. */
	let pendingIntervals = 0;

	function createTrackedSocket() {
		const socket = new Socket().once("close", () => sockets.delete(socket));
		sockets.add(socket);
		return socket;
	}
	const pool = createPool(databaseUrl, onError, { max: 1, stream: createTrackedSocket });

	function checkDatabase() {
		if (pendingIntervals === 0) {
			void pool
				.query("select")
				.then(() => (isUnresponsive = false), onError)
				.finally(() => (pendingIntervals = 0));
		} else if (pendingIntervals === timeoutIntervals) {
			onError(new Error(`The database has not answered for ${timeoutIntervals * intervalMs} ms.`));
			isUnresponsive = true;
			for (const socket of sockets) socket.destroy();
		}
		pendingIntervals++;
	}
	const timer = setInterval(checkDatabase, intervalMs).unref();

	return {
		/** For a pool's `stream` option. The pool's queries then fail while the heartbeat is timed out. */
		createSocket: (): Socket => {
			const socket = createTrackedSocket();
			// Deferred, because the pool's call to `connect` would reopen a destroyed socket.
			if (isUnresponsive) setImmediate(() => socket.destroy());
			return socket;
		},
		/** Call it after the other pools have ended: it closes every socket that is still open. */
		async stop(): Promise<void> {
			clearInterval(timer);
			const ended = pool.end();
			for (const socket of sockets) socket.destroy();
			await ended;
		},
	};
}
