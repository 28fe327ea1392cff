import { t } from "i18next";

import type { Link } from "../../app/area";

type Entry = "members" | "invites" | "departments" | "settings" | "changeLog";

const link = (name: Entry, icon: Link["icon"], to: Link["to"]): Link => ({
	roles: ["admin"],
	icon,
	label: () => t(`admin:${name}.title`),
	hint: () => t(`admin:${name}.hint`),
	to,
});

/** The console's own entries, by group. They stand above those that the areas add. */
export const ownLinks = {
	people: [
		link("members", "account-multiple-outline", ["Members"]),
		link("invites", "ticket-confirmation-outline", ["Invites"]),
		link("departments", "sitemap-outline", ["Departments"]),
	],
	organisation: [
		link("settings", "cog-outline", ["OrgSettings"]),
		link("changeLog", "history", ["ChangeLog"]),
	],
};
