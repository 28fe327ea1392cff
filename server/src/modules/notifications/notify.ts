import type { NotificationTopic } from "@purser/contract";
import { type Expression, sql } from "kysely";

import {
	buildEnqueueQuery,
	enqueue,
	type Mail,
	type OrgContext,
	type Slots,
	type System,
	type ValueOrSlot,
} from "../../platform";

export interface Notification {
	topic: NotificationTopic;
	/** Members' ids, or a query that selects them, such as `holdersOf(db, "dispatcher")`. */
	to: readonly string[] | Expression<unknown>;
	subject: string;
	text: string;
}

interface NotificationFragment {
	topic: NotificationTopic;
	/** A `uuid[]` expression. */
	recipientIds: Expression<unknown>;
	subject: ValueOrSlot<string>;
	text: ValueOrSlot<string>;
}

export const getSender = ({ actor, org }: OrgContext) => ({
	actorId: actor?.id ?? null,
	signature: `\n\n${org.name}, through Purser`,
});
export type Sender = ReturnType<typeof getSender>;

/** The query that `notify` runs, for use in a `statement`. */
export function buildNotifyQuery(
	{ actorId, signature }: Sender | Slots<Sender>,
	notifications: NotificationFragment[],
) {
	const messages = notifications.map(
		({ topic, recipientIds, subject, text }) => sql`
			select json_build_object(
				'to', coalesce(email, phone), 'subject', ${subject}::text, 'text', ${text}::text || ${signature}::text)
			from members
			where id = any (${recipientIds}) and active and id is distinct from ${actorId}
				and coalesce(email, phone) is not null and ${topic} <> all (muted_topics)`,
	);
	// Mail to all staff must not hold up the mail that one person is waiting for.
	const priority = notifications.some(({ topic }) => topic === "announcements") ? 1 : 0;
	return buildEnqueueQuery("deliver", sql.join(messages, sql` union all `), priority);
}

/**
 * Queues mail, or an SMS for those with only a phone, in the event's own transaction. Nobody is told
 * of their own doing, or of a topic that they have switched off.
 */
export async function notify(context: OrgContext, ...notifications: Notification[]): Promise<void> {
	if (notifications.length === 0) return;
	const fragments = notifications.map(({ to, ...message }) => ({
		...message,
		recipientIds: "toOperationNode" in to ? sql`array${to}` : sql`${to}::uuid[]`,
	}));
	await buildNotifyQuery(getSender(context), fragments).execute(context.db);
}

/** Queues mail to someone who is no member, such as a visitor. */
export const queueMail = (context: OrgContext, mail: Mail): Promise<void> =>
	enqueue(context, "deliver", { ...mail, text: mail.text + getSender(context).signature });

export async function deliver({ messenger }: System, { to, subject, text }: Mail): Promise<void> {
	if (to.includes("@")) await messenger.sendMail({ to, subject, text });
	else await messenger.sendSms?.({ to, text: `Purser: ${subject}` });
}
