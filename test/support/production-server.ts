import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { createInterface } from "node:readline";

import { createMailbox } from "@purser/dev/server/mailbox";
import { joinWith } from "@purser/dev/server/staff";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { repoRoot, run } from "./commands";

async function startSmtpServer() {
	const mailbox = createMailbox();
	const smtp = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData(stream, { envelope }, done) {
			simpleParser(stream)
				.then(({ subject, text = "" }) =>
					mailbox.messenger.sendMail({ to: envelope.rcptTo[0]?.address ?? "", subject, text }),
				)
				.then(() => done(), done);
		},
	});
	await once(smtp.listen(0, "127.0.0.1"), "listening");
	const { port } = smtp.server.address() as AddressInfo;
	return { mailbox, url: `smtp://127.0.0.1:${port}`, close: () => smtp.close() };
}

/** What `npm start` runs, in a process of its own, sending its mail to a local SMTP server. */
export async function startProductionServer(databaseUrl: string, settings: NodeJS.ProcessEnv = {}) {
	const smtp = await startSmtpServer();
	const env = {
		DATABASE_URL: databaseUrl,
		SECRET_KEY: randomBytes(32).toString("hex"),
		SMTP_URL: smtp.url,
		MAIL_FROM: "Purser <purser@example.com>",
		HOST: "127.0.0.1",
		PORT: "0",
		...settings,
	};
	const child = spawn(process.execPath, ["server/dist/main.js"], {
		cwd: repoRoot,
		env: { ...process.env, ...env },
		stdio: ["ignore", "pipe", "inherit"],
	});
	const exited = once(child, "exit");
	const apiUrl = await new Promise<string>((resolve, reject) => {
		createInterface(child.stdout).on("line", (line) => {
			const url = /listening at (http[^"]+)/.exec(line)?.[1];
			if (url) resolve(url);
			else console.error(line);
		});
		void exited.then(() => reject(new Error("The server stopped before it listened.")));
	});
	const site = { apiUrl, mailbox: smtp.mailbox };

	return {
		...site,
		databaseUrl,
		pid: child.pid,
		/** Runs `npm run org:create`, and joins with the invite that it prints. */
		async foundOrg(name: string) {
			const options = ["--name", name, "--time-zone", "Europe/Berlin", "--currency", "EUR"];
			const { stdout } = await run("npm", ["run", "org:create", "--", ...options], env);
			const inviteCode = stdout.trim().split("\n").at(-1) ?? "";
			return joinWith(site, inviteCode, { name: "Alex Morgan" });
		},
		/** Resolves with the exit code. */
		async stop() {
			child.kill("SIGTERM");
			await exited;
			smtp.close();
			return child.exitCode;
		},
	};
}
