import type { Home } from "@purser/contract";
import { t } from "i18next";

import type { Prompt } from "../../app/area";

const steps = [
	{ name: "departments", icon: "sitemap-outline", to: ["Departments"] },
	{ name: "members", icon: "account-multiple-outline", to: ["Members", { status: "notJoined" }] },
	{ name: "invites", icon: "ticket-confirmation-outline", to: ["NewInvite"] },
	{ name: "supplies", icon: "package-variant-closed", to: ["Catalog"] },
] as const;

/** The first steps that a new organisation's admin has yet to take. */
export function setUpPrompts({ setUp, catalogIsEmpty }: Home): Prompt[] {
	if (!setUp) return [];
	const done = { ...setUp, supplies: !catalogIsEmpty };
	const needed = steps.filter(({ name }) => name !== "supplies" || catalogIsEmpty !== undefined);
	return needed.flatMap(({ name, icon, to }, index) =>
		done[name]
			? []
			: {
					key: `set up ${name}`,
					priority: "normal",
					icon,
					title: t(`admin:setUp.${name}`),
					subtitle: t("admin:setUp.step", { number: index + 1, count: needed.length }),
					to,
				},
	);
}
