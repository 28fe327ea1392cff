import type { NotificationTopic } from "@purser/contract";

export interface NotifierMessage {
	topic: NotificationTopic;
	title: string;
	body: string;
	/** The deep link of the record that it is about, as in /requests/<id>. */
	path: string;
}

/** A source of messages while the app is open, such as a push service. */
export interface Notifier {
	/** Called whenever a member has signed in. */
	register: () => Promise<void>;
	/** Returns the function that stops listening. */
	onMessage: (handler: (message: NotifierMessage) => void) => () => void;
}
