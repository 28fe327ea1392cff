import { tz } from "@date-fns/tz";
import type { Org } from "@purser/contract";
import { format } from "date-fns";

/** An instant for a mail or a message, on the organisation's clock: "Tue 12 Jan, 08:00". */
export const spellMoment = ({ timeZone }: Org, moment: string | Date): string =>
	format(moment, "EEE d MMM, HH:mm", { in: tz(timeZone) });
