import { fork } from "node:child_process";

/** The app under Jest talks to a real server with the sample organisation, in another process. */
export default async function startServer() {
	const child = fork(require.resolve("./sample-server.ts"), {
		execArgv: ["--import", "tsx"],
	});
	globalThis.sampleServer = child;
	const environment = await new Promise((resolve, reject) => {
		child
			.once("message", resolve)
			.once("exit", () => reject(new Error("The sample server stopped.")));
	});
	Object.assign(process.env, environment);
}
