import type { Messenger } from "@purser/server";

export interface Message {
	id: number;
	to: string;
	/** An SMS has none. */
	subject?: string;
	text: string;
	/** The sign-in code, if the message carries one. */
	code?: string;
}

export type Mailbox = ReturnType<typeof createMailbox>;

/** Stands in for the mail server and the SMS gateway. */
export function createMailbox() {
	const messages: Message[] = [];
	const receive = (message: Pick<Message, "to" | "subject" | "text">) => {
		const code = /^(\d{6}) is your Purser sign-in code/.exec(message.text)?.[1];
		messages.push({ ...message, id: messages.length, code });
		return Promise.resolve();
	};
	return {
		messages,
		messenger: { sendMail: receive, sendSms: receive } satisfies Messenger,
		sentTo: (address: string) => messages.filter(({ to }) => to === address),
		latestCodeFor(address: string): string {
			const code = messages.findLast((message) => message.to === address && message.code)?.code;
			if (!code) throw new Error(`No sign-in code was sent to ${address}.`);
			return code;
		},
	};
}
