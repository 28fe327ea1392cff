import { z } from "zod";

import {
	clearable,
	moduleNames,
	named,
	pageOf,
	positiveMoneyInput,
	route,
	searchQuery,
	text,
} from "../core";

/**
 * PostgreSQL reads offsets and abbreviations differently from Intl, and Hermes on iOS throws for
 * aliases such as US/Eastern, so only UTC and Region/City names are accepted.
 */
export const timeZoneNamePattern =
	/^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

function isTimeZone(name: string): boolean {
	try {
		new Intl.DateTimeFormat("en", { timeZone: name });
		return timeZoneNamePattern.test(name);
	} catch {
		return false;
	}
}

export const orgInput = z.object({
	name: text(100, "Enter a name."),
	timeZone: text(60).refine(isTimeZone, "Use a time zone name like Europe/Berlin."),
	currency: text(3)
		.toUpperCase()
		.regex(/^[A-Z]{3}$/, "Use a three-letter currency code like EUR."),
});
export type OrgInput = z.infer<typeof orgInput>;

export const org = z.object({
	id: z.string(),
	name: z.string(),
	timeZone: z.string(),
	currency: z.string(),
	/** The allowance for a kilometre in a private car, if the organisation pays one. */
	ratePerKm: z.string().nullable(),
	enabledModules: z.array(z.enum(moduleNames)),
});
export type Org = z.infer<typeof org>;

/** A rate may be finer than the currency, as in 0.345, so only what looks like thousands is refused. */
const ratePerKm = positiveMoneyInput.refine(
	(rate) => !/^[1-9]\d{0,2}\.\d{3}$/.test(rate),
	"Leave out thousands separators. For three decimals, add a zero at the end.",
);

export const orgRoutes = {
	updateOrg: route({
		method: "PATCH",
		path: "/org",
		summary: "Change the organisation's settings",
		access: ["admin"],
		body: orgInput
			.extend({
				ratePerKm: clearable(ratePerKm),
				enabledModules: z
					.array(z.enum(moduleNames))
					.max(20)
					.overwrite((chosen) => moduleNames.filter((name) => chosen.includes(name))),
			})
			.partial(),
		response: org,
	}),
	listTimeZones: route({
		method: "GET",
		path: "/time-zones",
		summary: "Search the time zones that an organisation can choose",
		access: ["admin"],
		query: searchQuery,
		response: pageOf(z.object({ id: z.string(), utcOffset: z.string() })),
	}),
	listCurrencies: route({
		method: "GET",
		path: "/currencies",
		summary: "Search the currencies that an organisation can choose",
		access: ["admin"],
		query: searchQuery,
		response: pageOf(named),
	}),
	getOrg: route({
		method: "GET",
		path: "/org",
		summary: "Read the organisation's settings",
		access: ["admin"],
		response: org.extend({ currencyIsFixed: z.boolean() }),
	}),
};

export const peopleHome = z.object({
	/** Which first steps are done. Only for the admins of a new organisation. */
	setUp: z.object({ departments: z.boolean(), members: z.boolean(), invites: z.boolean() }),
});
