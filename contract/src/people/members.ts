import { z } from "zod";

import { clearable, id, optionalText, pageOf, roles, route, searchQuery, text } from "../core";
import { exporting, importing } from "../spreadsheets";

/** In a fixed order, without repeats, and always with `employee`. */
export const roleList = z
	.array(z.enum(roles))
	.max(20)
	.overwrite((chosen) => roles.filter((role) => role === "employee" || chosen.includes(role)));

export const personName = text(100, "Enter a name.");

export const memberEmail = z.email().max(254).toLowerCase();
export const maxCardIdLength = 60;

export const member = z.object({
	id: z.string(),
	name: z.string(),
	email: z.string().nullable(),
	phone: z.string().nullable(),
	roles: z.array(z.enum(roles)),
	departmentId: z.string().nullable(),
	departmentName: z.string().nullable(),
	cardId: z.string().nullable(),
	active: z.boolean(),
	/** False for someone who is listed but has never signed in. */
	joined: z.boolean(),
	/** They deleted their account, so the record can no longer change. */
	deleted: z.boolean(),
});
export type Member = z.infer<typeof member>;

const memberInput = z.object({
	name: personName,
	email: clearable(memberEmail),
	phone: optionalText(30),
	roles: roleList.optional(),
	departmentId: id.nullish(),
	cardId: optionalText(maxCardIdLength),
});

export const memberRoutes = {
	listMembers: route({
		method: "GET",
		path: "/members",
		summary: "Search members. Only admins get more than names and departments",
		access: "member",
		query: searchQuery.extend({
			role: z.enum(roles).optional(),
			departmentId: id.optional(),
			/** This and `inviteId` count only for admins. */
			status: z.enum(["active", "notJoined", "deactivated"]).optional(),
			inviteId: id.optional(),
		}),
		response: pageOf(
			member.partial().required({ id: true, name: true, departmentId: true, departmentName: true }),
		),
	}),
	createMember: route({
		method: "POST",
		path: "/members",
		summary: "Put someone on the member list",
		access: ["admin"],
		body: memberInput
			.refine(({ email, phone }) => email ?? phone, {
				path: ["email"],
				error: "Enter an email address or a phone number.",
			})
			.meta({ examples: [{ name: "Mei Lin", email: "mei.lin@example.org" }] }),
		response: member,
		creates: true,
	}),
	importMembers: route({
		...importing,
		path: "/members/import",
		summary: "Add and update members from a spreadsheet, creating unknown departments",
		access: ["admin"],
	}),
	exportMembers: route({
		...exporting,
		path: "/members/export",
		summary: "The member list as a spreadsheet",
		access: ["admin"],
	}),
	getMember: route({
		method: "GET",
		path: "/members/:id",
		summary: "Read a member",
		access: ["admin"],
		response: member,
	}),
	updateMember: route({
		method: "PATCH",
		path: "/members/:id",
		summary: "Change, deactivate or bring back a member",
		access: ["admin"],
		body: memberInput.extend({ active: z.boolean() }).partial(),
		response: member,
	}),
	deactivateMember: route({
		method: "DELETE",
		path: "/members/:id",
		summary: "Deactivate a member",
		access: ["admin"],
	}),
};
