import { z } from "zod";

import { day, id, pageOf, route, searchQuery } from "../core";
import { forStaff } from "./access";

/** A person holds a bed for each night from `moveIn` up to, but not including, `moveOut`. */
const dormStay = z.object({
	id: z.string(),
	roomId: z.string(),
	memberId: z.string(),
	memberName: z.string(),
	moveIn: day,
	moveOut: day.nullable(),
});
export type DormStay = z.infer<typeof dormStay>;

const stayDates = z.object({ moveIn: day, moveOut: day.nullish() });

export const dormStayRoutes = {
	listDormStays: route({
		method: "GET",
		path: "/dorm-rooms/:id/stays",
		summary: "Who lives, lived or will live in a room, latest move-in first",
		...forStaff,
		query: searchQuery.extend({ when: z.enum(["fromToday", "past"]).optional() }),
		response: pageOf(dormStay),
	}),
	listDormResidents: route({
		method: "GET",
		path: "/dorm-rooms/:id/residents",
		summary: "Everyone with a stay in a room, and so everyone who can be billed for it",
		...forStaff,
		query: searchQuery,
		response: pageOf(z.object({ id: z.string(), name: z.string() })),
	}),
	createDormStay: route({
		method: "POST",
		path: "/dorm-rooms/:id/stays",
		summary: "Move someone in",
		...forStaff,
		body: stayDates.extend({ memberId: id }),
		response: dormStay,
		creates: true,
	}),
	getDormStay: route({
		method: "GET",
		path: "/dorm-stays/:id",
		summary: "Read a stay",
		...forStaff,
		response: dormStay,
	}),
	updateDormStay: route({
		method: "PATCH",
		path: "/dorm-stays/:id",
		summary: "Move someone out, or correct their dates",
		...forStaff,
		body: stayDates.partial(),
		response: dormStay,
	}),
	deleteDormStay: route({
		method: "DELETE",
		path: "/dorm-stays/:id",
		summary: "Delete a stay that was entered by mistake. Its bills stay as they are",
		...forStaff,
	}),
};
