import { z } from "zod";

import { instant, instantInput, optionalText, pageOf, route, searchQuery, text } from "../core";

export const roomUses = ["meeting", "lodging"] as const;
export type RoomUse = (typeof roomUses)[number];

export const bookableRoom = z.object({
	id: z.string(),
	name: z.string(),
	use: z.enum(roomUses),
	/** What helps to choose it: where it is, its size, its equipment. */
	details: z.string().nullable(),
});
export type BookableRoom = z.infer<typeof bookableRoom>;

const roomInput = z.object({
	name: text(100, "Enter a name."),
	use: z.enum(roomUses),
	details: optionalText(200),
});

const forMembers = { access: "member", module: "visitors" } as const;
const forAdmins = { access: ["admin"], module: "visitors" } as const;

export const bookableRoomRoutes = {
	listBookableRooms: route({
		method: "GET",
		path: "/rooms",
		summary: "Search guest and meeting rooms, and see which are taken between two times",
		...forMembers,
		query: searchQuery.extend({
			use: z.enum(roomUses).optional(),
			from: instantInput.optional(),
			to: instantInput.optional(),
		}),
		response: pageOf(
			bookableRoom.extend({ taken: z.object({ from: instant, to: instant }).nullable() }),
		),
	}),
	createBookableRoom: route({
		method: "POST",
		path: "/rooms",
		summary: "Add a guest or meeting room",
		...forAdmins,
		body: roomInput,
		response: bookableRoom,
		creates: true,
	}),
	getBookableRoom: route({
		method: "GET",
		path: "/rooms/:id",
		summary: "Read a guest or meeting room",
		...forMembers,
		response: bookableRoom,
	}),
	updateBookableRoom: route({
		method: "PATCH",
		path: "/rooms/:id",
		summary: "Change a guest or meeting room",
		...forAdmins,
		body: roomInput.partial(),
		response: bookableRoom,
	}),
	archiveBookableRoom: route({
		method: "DELETE",
		path: "/rooms/:id",
		summary: "Archive a guest or meeting room that nobody has booked",
		...forAdmins,
	}),
};
