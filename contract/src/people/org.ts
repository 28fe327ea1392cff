import { z } from "zod";

import { moduleNames, text } from "../core";

function isTimeZone(name: string): boolean {
	try {
		new Intl.DateTimeFormat("en", { timeZone: name });
		// PostgreSQL reads offsets and abbreviations differently from Intl, so only places pass.
		return name === "UTC" || name.includes("/");
	} catch {
		return false;
	}
}

export const orgInput = z.object({
	name: text(100),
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
