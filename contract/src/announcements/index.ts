import { z } from "zod";

import { id, instant, named, pageOf, route, searchQuery, text } from "../core";

const announcement = z.object({
	id: z.string(),
	title: z.string(),
	body: z.string(),
	/** Department ids, or none for everyone. */
	audience: z.array(z.string()),
	authorId: z.string(),
	authorName: z.string(),
	publishedAt: instant,
	editedAt: instant.nullable(),
	/** Always false for an admin outside the audience. */
	unread: z.boolean(),
});
export type Announcement = z.infer<typeof announcement>;

/** For admins only. Each figure counts the active members who are in the audience now. */
const reach = z.object({
	audienceSize: z.number(),
	deliveredCount: z.number(),
	readCount: z.number(),
	readRatePct: z.number(),
});
export type AnnouncementReach = z.infer<typeof reach>;

const announcementDetail = announcement.extend({
	departments: z.array(named),
	...reach.partial().shape,
});
export type AnnouncementDetail = z.infer<typeof announcementDetail>;

const announcementInput = z.object({
	title: text(150, "Enter a title."),
	body: text(5000, "Write the message."),
	audience: z.array(id).max(500),
});

const forMembers = { access: "member", module: "announcements" } as const;
const forAdmins = { access: ["admin"], module: "announcements" } as const;

export const announcementRoutes = {
	listAnnouncements: route({
		method: "GET",
		path: "/announcements",
		summary: "The caller's feed, newest first. Fetching an announcement counts as its delivery",
		...forMembers,
		query: searchQuery,
		response: pageOf(announcement),
	}),
	publishAnnouncement: route({
		method: "POST",
		path: "/announcements",
		summary: "Publish an announcement",
		...forAdmins,
		body: announcementInput,
		response: announcementDetail,
		creates: true,
	}),
	getAnnouncement: route({
		method: "GET",
		path: "/announcements/:id",
		summary: "Read an announcement. Admins also get its read rate",
		...forMembers,
		response: announcementDetail,
	}),
	updateAnnouncement: route({
		method: "PATCH",
		path: "/announcements/:id",
		summary: "Edit an announcement",
		...forAdmins,
		body: announcementInput.partial(),
		response: announcementDetail,
	}),
	withdrawAnnouncement: route({
		method: "DELETE",
		path: "/announcements/:id",
		summary: "Withdraw an announcement",
		...forAdmins,
	}),
	markAnnouncementRead: route({
		method: "POST",
		path: "/announcements/:id/read",
		summary: "Record that the caller has read an announcement",
		...forMembers,
		response: announcementDetail,
	}),
	listAnnouncementNonReaders: route({
		method: "GET",
		path: "/announcements/:id/unread-by",
		summary: "Who in the audience hasn't read an announcement",
		...forAdmins,
		query: searchQuery,
		response: pageOf(
			named.extend({ departmentName: z.string().nullable(), delivered: z.boolean() }),
		),
	}),
};

export const announcementsHome = z.object({
	unreadAnnouncements: z.number(),
	latestAnnouncement: announcement.nullable(),
});
