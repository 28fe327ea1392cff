import { t } from "i18next";

import type { Link } from "../../app/area";

const link = (name: "departments", icon: Link["icon"], to: Link["to"]): Link => ({
	roles: ["admin"],
	icon,
	label: () => t(`admin:${name}.title`),
	hint: () => t(`admin:${name}.hint`),
	to,
});

/** The console's own entries, by group. They stand above those that the areas add. */
export const ownLinks = {
	people: [link("departments", "sitemap-outline", ["Departments"])],
};
