import type { NotificationTopic } from "@purser/contract";
import { type Expression, sql } from "kysely";

import type { Mail, OrgContext, ServerModule, System } from "../../platform";

interface Notification {
	topic: NotificationTopic;
	/** Members' ids, or a query that selects them, such as `holdersOf(db, "dispatcher")`. */
	to: readonly string[] | Expression<unknown>;
	subject: string;
	text: string;
}

/**
 * Queues mail, or an SMS for those with only a phone, in the event's own transaction. Nobody is told
 * of their own doing, or of a topic that they have switched off.
 */
export async function notify(
	{ db, org, actor }: OrgContext,
	{ topic, to, subject, text }: Notification,
): Promise<void> {
	const signed = `${text}\n\n${org.name}, through Purser`;
	await sql`
		select count(enqueue_job('deliver', json_build_object(
			'to', coalesce(email, phone), 'subject', ${subject}::text, 'text', ${signed}::text)))
		from members
		where id = any (${"toOperationNode" in to ? sql`array${to}` : sql`${to}::uuid[]`})
			and active and id is distinct from ${actor?.id ?? null}
			and coalesce(email, phone) is not null and ${topic} <> all (muted_topics)
	`.execute(db);
}

async function deliver({ messenger }: System, { to, subject, text }: Mail) {
	if (to.includes("@")) await messenger.sendMail({ to, subject, text });
	else await messenger.sendSms?.({ to, text: `Purser: ${subject}` });
}

export const notificationsModule: ServerModule = { handlers: [], tasks: { deliver } };
