import type { Area } from "../../app/area";
import { LatestAnnouncement } from "../../layouts/announcements/announcement-row.component";
import { AnnouncementScene } from "./announcement.component";
import { EditAnnouncementScene, NewAnnouncementScene } from "./announcement-form.component";
import { FeedScene } from "./feed.component";
import { NonReadersScene } from "./non-readers.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		NewAnnouncement: undefined;
		Announcement: { id: string };
		EditAnnouncement: { id: string };
		AnnouncementNonReaders: { id: string };
	}
}

export const announcementsArea: Area = {
	screens: {
		NewAnnouncement: { component: NewAnnouncementScene, path: "announcements/new" },
		Announcement: { component: AnnouncementScene, path: "announcements/:id" },
		EditAnnouncement: { component: EditAnnouncementScene, path: "announcements/:id/edit" },
		AnnouncementNonReaders: { component: NonReadersScene, path: "announcements/:id/unread-by" },
	},
	tab: {
		module: "announcements",
		icon: "bullhorn-outline",
		name: "Announcements",
		path: "announcements",
		component: FeedScene,
	},
	HomeSection: LatestAnnouncement,
};
