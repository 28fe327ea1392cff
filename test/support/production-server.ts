import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { joinWith, type Site } from "@purser/dev/server/staff";

import { repoRoot, run } from "./commands";
import { startSmtpServer } from "./smtp-server";

export const createSettings = (databaseUrl: string, smtpPort: number) => ({
	DATABASE_URL: databaseUrl,
	SECRET_KEY: randomBytes(32).toString("hex"),
	SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
	MAIL_FROM: "Purser <purser@example.com>",
	HOST: "127.0.0.1",
	PORT: "0",
});

/** Runs what `npm start` runs. `onLogLine` gets each line of its stdout and stderr. */
export async function startServerProcess(
	settings: NodeJS.ProcessEnv,
	onLogLine: (line: string) => void,
) {
	const child = spawn(process.execPath, ["--max-old-space-size=1024", "server/dist/main.js"], {
		cwd: repoRoot,
		env: { ...process.env, ...settings },
		stdio: ["ignore", "pipe", "pipe"],
	});
	const exited = once(child, "close");
	const stderrLines: string[] = [];
	createInterface(child.stderr)
		.on("line", onLogLine)
		.on("line", (line) => stderrLines.push(line));
	const apiUrl = await new Promise<string>((resolve, reject) => {
		createInterface(child.stdout).on("line", (line) => {
			onLogLine(line);
			const url = /listening at (http[^"]+)/.exec(line)?.[1];
			if (url) resolve(url);
		});
		void exited.then(() =>
			reject(new Error(`The server exited before it listened:\n${stderrLines.join("\n")}`)),
		);
	});

	return {
		apiUrl,
		pid: child.pid,
		/** Null while the process runs, and after a signal has killed it. */
		getExitCode: () => child.exitCode,
		/** Resolves with the exit code. */
		async stop(signal: NodeJS.Signals = "SIGTERM") {
			child.kill(signal);
			await exited;
			return child.exitCode;
		},
	};
}

/** Runs `npm run org:create`, and joins with the invite that it prints. */
export async function createOrgByCommand(site: Site & { databaseUrl: string }, name: string) {
	const options = ["--name", name, "--time-zone", "Europe/Berlin", "--currency", "EUR"];
	const { stdout } = await run("npm", ["run", "org:create", "--", ...options], {
		DATABASE_URL: site.databaseUrl,
	});
	const inviteCode = stdout.trim().split("\n").at(-1) ?? "";
	return joinWith(site, inviteCode, { name: "Alex Morgan" });
}

const infoLogPrefix = '{"level":30,';

/** One production server with an SMTP server of its own. Warnings and errors go to the console. */
export async function startProductionServer(databaseUrl: string, settings: NodeJS.ProcessEnv = {}) {
	const smtp = await startSmtpServer();
	const server = await startServerProcess(
		{ ...createSettings(databaseUrl, smtp.port), ...settings },
		(line) => line.startsWith(infoLogPrefix) || console.error(line),
	);
	const site = { apiUrl: server.apiUrl, mailbox: smtp.mailbox, databaseUrl };

	return {
		...site,
		pid: server.pid,
		foundOrg: (name: string) => createOrgByCommand(site, name),
		/** Resolves with the exit code. */
		stop: () => server.stop().finally(smtp.close),
	};
}
