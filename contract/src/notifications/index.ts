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
