import { z } from "zod";

import { id, instant, route, text } from "../core";
import { member, personName, roleList } from "./members";
import { org } from "./org";

const me = z.object({
	/** The email address or phone number that the caller signed in with. */
	identifier: z.string(),
	member: member.nullable(),
	org: org.nullable(),
});
export type Me = z.infer<typeof me>;

const invite = z.object({ id: z.string(), code: z.string(), expiresAt: instant });

export const joiningRoutes = {
	getMe: route({
		method: "GET",
		path: "/me",
		summary: "The caller's member record and organisation, both null before joining",
		access: "account",
		response: me,
	}),
	createInvite: route({
		method: "POST",
		path: "/invites",
		summary: "Create an invite code",
		access: ["admin"],
		body: z
			.object({
				roles: roleList.default(["employee"]),
				departmentId: id.nullish(),
				shared: z.boolean().default(false),
			})
			.refine(({ shared, roles }) => !shared || roles.length === 1, {
				path: ["roles"],
				error: "A shared invite grants no roles.",
			}),
		response: invite,
		creates: true,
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
