import { once } from "node:events";

export default async function stopServer() {
	globalThis.sampleServer.disconnect();
	await once(globalThis.sampleServer, "exit");
}
