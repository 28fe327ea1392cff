import { createThrowawayDatabase, runSql } from "@purser/dev/server/database";
import { startDevServer } from "@purser/dev/server/dev-server";

/** The dev server on a database of its own, which goes when the server is closed. */
export async function startTestServer() {
	const database = await createThrowawayDatabase();
	// The database is thrown away, so commits need not wait for the disk.
	await runSql(database.url, `alter database ${database.name} set synchronous_commit = off`);
	const server = await startDevServer(database.url);
	return {
		...server,
		async close() {
			server.http.server.closeAllConnections();
			await server.close();
			await database.drop();
		},
	};
}
