import { z } from "zod";

import { route } from "../core";

export const notificationTopics = [
	"needsYou",
	"yourRequests",
	"lowStock",
	"announcements",
	"commute",
	"visitors",
	"money",
] as const;
export type NotificationTopic = (typeof notificationTopics)[number];

const topic = z.enum(notificationTopics);
const settings = z.record(topic, z.boolean());
export type NotificationSettings = z.infer<typeof settings>;

export const notificationRoutes = {
	getNotificationSettings: route({
		method: "GET",
		path: "/me/notifications",
		summary: "Which topics the caller is told about",
		access: "member",
		response: settings,
	}),
	updateNotificationSettings: route({
		method: "PATCH",
		path: "/me/notifications",
		summary: "Switch topics on or off",
		access: "member",
		body: z.partialRecord(topic, z.boolean()),
		response: settings,
	}),
};
