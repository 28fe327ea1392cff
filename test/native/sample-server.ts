import { loadSample } from "@purser/dev/server/sample";

import { startTestServer } from "../support/test-server";

const server = await startTestServer();
await loadSample(server);
process.once("disconnect", () => server.close());
process.send(server.apiUrl);
