import { format, parseISO } from "date-fns";

/** For messages and mail, as in "January 2027". */
export const spellPeriod = (period: string): string => format(parseISO(period), "MMMM yyyy");

/** For messages and mail, as in "15 February 2027". */
export const spellDay = (day: string): string => format(parseISO(day), "d MMMM yyyy");
