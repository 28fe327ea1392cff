import { tz } from "@date-fns/tz";
import type { Org } from "@purser/contract";
import { format, parseISO } from "date-fns";

const datePattern = "EEE d MMM";

/** A yyyy-MM-dd `date` for a mail or a message: "Tue 12 Jan". */
export const formatDate = (date: string): string => format(parseISO(date), datePattern);

/** An instant for a mail or a message, on the organisation's clock: "Tue 12 Jan, 08:00". */
export const spellMoment = ({ timeZone }: Org, instant: string | Date): string =>
	format(instant, `${datePattern}, HH:mm`, { in: tz(timeZone) });
