import { parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

import { invalid } from "../../platform";

const email = z.email();

/** A phone number in its one international spelling, or undefined if it isn't one. */
export function tidyPhone(typed: string): string | undefined {
	const phone = parsePhoneNumberFromString(typed.trim().replace(/^00/, "+"), { extract: false });
	return phone?.isPossible() ? phone.number : undefined;
}

export function tidyIdentifier(typed: string): string {
	const tidy = email.safeParse(typed.replace(/\s/g, "").toLowerCase()).data ?? tidyPhone(typed);
	if (tidy) return tidy;
	throw invalid({
		identifier: "Enter an email address, or a phone number with its country code, like +44.",
	});
}
