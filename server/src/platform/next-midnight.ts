import { daysAfter } from "@purser/contract";

import type { OrgContext } from "./context";
import { instantAt, getToday } from "./org-values";

/** The end of the current day in the organisation's time zone. */
export const getNextMidnight = (context: Pick<OrgContext, "org" | "now">): Date =>
	instantAt(context.org, daysAfter(getToday(context), 1));
