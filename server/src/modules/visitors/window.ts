import { isAfter } from "date-fns";

import { conflict, invalid, type OrgContext } from "../../platform";
import { spellMoment } from "../../platform/spell-moment";

interface Window {
	from: string;
	to: string;
}

export const hasPassed = ({ now }: OrgContext, { to }: Window): boolean => !isAfter(to, now);

export function requireFutureEnd(context: OrgContext, window: Window): void {
	if (hasPassed(context, window)) throw invalid({ to: "Pick an end in the future." });
}

/** The sweep cancels such a request, but it may not have run yet. */
export function refuseLateApproval(context: OrgContext, window: Window): void {
	if (hasPassed(context, window)) throw conflict("too_late", "The time for this has passed.");
}

export const spellWindow = ({ org }: OrgContext, { from, to }: Window): string =>
	`from ${spellMoment(org, from)} until ${spellMoment(org, to)}`;
