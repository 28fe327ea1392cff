import { z } from "zod";

import { route, text } from "../core";
import { member, personName } from "./members";
import { org } from "./org";

const me = z.object({
	/** The email address or phone number that the caller signed in with. */
	identifier: z.string(),
	member: member.nullable(),
	org: org.nullable(),
});
export type Me = z.infer<typeof me>;

export const joiningRoutes = {
	getMe: route({
		method: "GET",
		path: "/me",
		summary: "The caller's member record and organisation, both null before joining",
		access: "account",
		response: me,
	}),
	deleteMe: route({
		method: "DELETE",
		path: "/me",
		summary: "Delete the caller's account. Business records stay, under an anonymous name",
		access: "account",
	}),
	joinOrg: route({
		method: "POST",
		path: "/orgs/join",
		summary: "Join an organisation with an invite code",
		access: "account",
		body: z.object({ code: text(40, "Enter your invite code."), name: personName }),
		response: me,
	}),
};
