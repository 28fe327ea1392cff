import { z } from "zod";

import { day, id, month, named, pageOf, route, searchQuery, text } from "../core";
import { importing } from "../spreadsheets";
import { forResidents, forStaff } from "./access";

const maxBeds = 50;

const dormRoom = z.object({
	id: z.string(),
	buildingId: z.string(),
	building: z.string(),
	number: z.string(),
	beds: z.number(),
	/** Those who sleep here tonight. */
	occupantIds: z.array(z.string()),
	occupants: z.array(named),
	archived: z.boolean(),
});
export type DormRoom = z.infer<typeof dormRoom>;

export const dormRoomInput = z.object({
	buildingId: id,
	number: text(30, "Enter the room's number or name."),
	beds: z.int().min(1).max(maxBeds).optional(),
	/** Anyone new on the list moves in today, and anyone left off it moves out today. */
	occupantIds: z
		.array(id)
		.max(maxBeds)
		.overwrite((ids) => [...new Set(ids)])
		.optional(),
});

export const dormRoomRoutes = {
	getMyDormRoom: route({
		method: "GET",
		path: "/me/dorm-room",
		summary: "The room that the caller lives in, or else will move into next",
		...forResidents,
		response: z.object({
			stay: z.object({ room: dormRoom, moveIn: day, moveOut: day.nullable() }).nullable(),
		}),
	}),
	listDormRooms: route({
		method: "GET",
		path: "/dorm-rooms",
		summary: "Search rooms by building, number or occupant. A resident finds only their own",
		...forResidents,
		query: searchQuery,
		response: pageOf(dormRoom),
	}),
	createDormRoom: route({
		method: "POST",
		path: "/dorm-rooms",
		summary: "Create a room. Without `beds` it has four, or one for each occupant if that is more",
		...forStaff,
		body: dormRoomInput,
		response: dormRoom,
		creates: true,
	}),
	importDormRooms: route({
		...importing,
		path: "/dorm-rooms/import",
		summary: "Create and update rooms and their occupants from a spreadsheet",
		...forStaff,
	}),
	getDormRoom: route({
		method: "GET",
		path: "/dorm-rooms/:id",
		summary: "Read a room",
		...forResidents,
		response: dormRoom,
	}),
	updateDormRoom: route({
		method: "PATCH",
		path: "/dorm-rooms/:id",
		summary: "Change a room, or who lives in it from today",
		...forStaff,
		body: dormRoomInput.partial(),
		response: dormRoom,
	}),
	archiveDormRoom: route({
		method: "DELETE",
		path: "/dorm-rooms/:id",
		summary: "Archive a room that nobody lives in or will move into",
		...forStaff,
	}),
	getDormRoomNights: route({
		method: "GET",
		path: "/dorm-rooms/:id/nights",
		summary: "The nights that each person lived in a room in a month, by which its bills are split",
		...forStaff,
		query: z.object({ period: month }),
		response: z.object({
			residents: z.array(z.object({ memberId: z.string(), name: z.string(), nights: z.number() })),
		}),
	}),
};
