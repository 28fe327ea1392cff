import { z } from "zod";

import { id, instant, pageOf, pageQuery, route } from "../core";

/** A field's name alone stands for a personal detail, whose values the log never holds. */
const fieldChange = z.object({
	field: z.string(),
	from: z.string().nullish(),
	to: z.string().nullish(),
	added: z.array(z.string()).optional(),
	removed: z.array(z.string()).optional(),
});
export type FieldChange = z.infer<typeof fieldChange>;

const loggedChange = z.object({
	id: z.string(),
	at: instant,
	/** Null for the operator's commands. */
	actorName: z.string().nullable(),
	subject: z.enum(["org", "member", "department", "invite"]),
	subjectId: z.string().nullable(),
	subjectName: z.string().nullable(),
	action: z.enum([
		"created",
		"changed",
		"archived",
		"revoked",
		"imported",
		"joined",
		"deactivated",
		"reactivated",
		"deleted",
	]),
	fields: z.array(fieldChange),
});
export type LoggedChange = z.infer<typeof loggedChange>;

export const changeLogRoutes = {
	listLoggedChanges: route({
		method: "GET",
		path: "/change-log",
		summary: "Who changed members, roles, departments, invites and settings, newest first",
		access: ["admin"],
		query: pageQuery.extend({ subjectId: id.optional() }),
		response: pageOf(loggedChange),
	}),
};
