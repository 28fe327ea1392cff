import "./tables";

import { routes } from "@purser/contract";

import { handle, type ServerModule } from "../../platform";
import { findAnnouncement, listFeed, markRead, readAnnouncement, readUnreadSummary } from "./feed";
import { mailAnnouncement, publishingHandlers } from "./publishing";
import { listNonReaders } from "./reach";

export const announcementsModule: ServerModule = {
	name: "announcements",
	handlers: [
		...publishingHandlers,
		handle(routes.listAnnouncements, (call) => listFeed(call, call.query)),
		handle(routes.getAnnouncement, (call) => readAnnouncement(call, call.params.id)),
		handle(routes.markAnnouncementRead, (call) => markRead(call, call.params.id)),
		handle(routes.listAnnouncementNonReaders, async (call) =>
			listNonReaders(call.db, await findAnnouncement(call, call.params.id), call.query),
		),
	],
	home: readUnreadSummary,
	tasks: { mailAnnouncement },
};
