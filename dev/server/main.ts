import { devDatabaseUrl } from "./database";
import { startDevServer } from "./dev-server";
import { devApiPort } from "./port";

// The mailbox shows every sign-in code, so only this machine may connect unless HOST says otherwise.
const server = await startDevServer(devDatabaseUrl, {
	host: process.env.HOST ?? "localhost",
	port: devApiPort,
});
await server.jobs.start();
console.log(`The API is at http://localhost:${devApiPort}`);
