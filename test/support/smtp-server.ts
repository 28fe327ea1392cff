import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { createMailbox } from "@purser/dev/server/mailbox";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** An SMTP server on loopback that stores each message in `mailbox`. */
export async function startSmtpServer() {
	const mailbox = createMailbox();
	const smtp = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData(stream, { envelope }, done) {
			simpleParser(stream, { skipTextToHtml: true })
				.then(({ subject, text = "" }) =>
					mailbox.messenger.sendMail({ to: envelope.rcptTo[0]?.address ?? "", subject, text }),
				)
				.then(() => done(), done);
		},
	});
	await once(smtp.listen(0, "127.0.0.1"), "listening");
	// A client that disconnects during a message is reported as an error of the server.
	smtp.on("error", () => undefined);
	const { port } = smtp.server.address() as AddressInfo;
	return { mailbox, port, close: () => smtp.close() };
}
