import { devDatabaseUrl, ensureDevDatabase } from "./database";
import { startDevServer } from "./dev-server";
import { loadSample } from "./sample";

await ensureDevDatabase().catch(({ message, code }: NodeJS.ErrnoException) => {
	console.error(
		`PostgreSQL can't be reached (${message || code}). Start it, or set DATABASE_URL, as in postgres://user:password@localhost:5432/purser_dev`,
	);
	process.exit(1);
});

const server = await startDevServer(devDatabaseUrl);
if (!(await server.system.ownerDb.selectFrom("orgs").select("id").executeTakeFirst())) {
	console.log("Loading the sample organisation…");
	await loadSample(server);
}
await server.close();
