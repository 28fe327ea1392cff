import { type NotificationSettings, notificationTopics, routes } from "@purser/contract";
import { sql } from "kysely";

import { handle, type ServerModule } from "../../platform";
import { deliver } from "./notify";

export {
	buildNotifyQuery,
	getSender,
	type Notification,
	notify,
	queueMail,
	type Sender,
} from "./notify";

const settingsOf = ({ mutedTopics }: { mutedTopics: string[] }) =>
	Object.fromEntries(
		notificationTopics.map((topic) => [topic, !mutedTopics.includes(topic)]),
	) as NotificationSettings;

export const notificationsModule: ServerModule = {
	handlers: [
		handle(routes.getNotificationSettings, ({ db, actor }) =>
			db
				.selectFrom("members")
				.select("mutedTopics")
				.where("id", "=", actor.id)
				.executeTakeFirstOrThrow()
				.then(settingsOf),
		),
		handle(routes.updateNotificationSettings, ({ db, actor, body }) => {
			const switched = (on: boolean) => notificationTopics.filter((topic) => body[topic] === on);
			return db
				.updateTable("members")
				.set({
					mutedTopics: sql`array(
						select unnest(muted_topics || ${switched(false)}::text[]) except select unnest(${switched(true)}::text[]))`,
				})
				.where("id", "=", actor.id)
				.returning("mutedTopics")
				.executeTakeFirstOrThrow()
				.then(settingsOf);
		}),
	],
	tasks: { deliver },
};
