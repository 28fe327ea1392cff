import nodemailer from "nodemailer";

export interface Mail {
	to: string;
	subject: string;
	/** Plain text, so that nothing a user wrote can become markup. */
	text: string;
}

export interface Messenger {
	sendMail: (mail: Mail) => Promise<void>;
	/** Absent where the organisation has no SMS gateway. */
	sendSms?: (sms: Omit<Mail, "subject">) => Promise<void>;
}

/** Shorter than the app's 15 seconds, so that the person hears why no code is coming. */
const timeoutMs = 10_000;

/** Connections are pooled, because a TLS handshake and a login cost more than a message does. */
export function createSmtpSender(url: string, from: string) {
	const transport = nodemailer.createTransport({
		url,
		pool: true,
		// More than the job workers use, so that a sign-in code doesn't wait behind queued mail.
		maxConnections: 8,
		socketTimeout: timeoutMs,
	});
	const sendMail: Messenger["sendMail"] = async ({ to, subject, text }) => {
		const signal = AbortSignal.timeout(timeoutMs);
		await transport.sendMail({ from, to: { name: "", address: to }, subject, text, signal });
	};
	return { sendMail, close: () => transport.close() };
}

export function webhookSmsSender(url: string): Messenger["sendSms"] {
	return async ({ to, text }) => {
		const response = await fetch(url, {
			method: "POST",
			headers: { "content-type": "application/json" },
			body: JSON.stringify({ to, text }),
			signal: AbortSignal.timeout(timeoutMs),
		});
		await response.body?.cancel();
		if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
	};
}
