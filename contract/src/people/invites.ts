import { z } from "zod";

import { id, instant, pageOf, pageQuery, roles, route } from "../core";
import { roleList } from "./members";

const invite = z.object({
	id: z.string(),
	code: z.string(),
	status: z.enum(["open", "used", "expired", "revoked"]),
	shared: z.boolean(),
	roles: z.array(z.enum(roles)),
	departmentId: z.string().nullable(),
	departmentName: z.string().nullable(),
	uses: z.number(),
	/** Who joined with it, unless it is shared. */
	usedByName: z.string().nullable(),
	/** Null for an invite that the operator printed. */
	createdByName: z.string().nullable(),
	createdAt: instant,
	expiresAt: instant,
});
export type Invite = z.infer<typeof invite>;

export const defaultInviteDays = 7;

export const inviteRoutes = {
	listInvites: route({
		method: "GET",
		path: "/invites",
		summary: "List invites, newest first",
		access: ["admin"],
		query: pageQuery.extend({ view: z.enum(["open", "past"]).optional() }),
		response: pageOf(invite),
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
				validDays: z.int().min(1).max(90).default(defaultInviteDays),
			})
			.refine(({ shared, roles }) => !shared || roles.length === 1, {
				path: ["roles"],
				error: "A shared invite grants no roles.",
			}),
		response: invite,
		creates: true,
	}),
	getInvite: route({
		method: "GET",
		path: "/invites/:id",
		summary: "Read an invite",
		access: ["admin"],
		response: invite,
	}),
	revokeInvite: route({
		method: "DELETE",
		path: "/invites/:id",
		summary: "Revoke an invite. Those who joined with it stay",
		access: ["admin"],
	}),
};
