import type { BusRun } from "@purser/contract";
import { format, parseISO } from "date-fns";

/** As in "Riverside line, Thu 7 Jan, 07:30". */
export const describeRun = (run: Pick<BusRun, "routeName" | "date" | "departure">): string =>
	`${run.routeName}, ${format(parseISO(run.date), "EEE d MMM")}, ${run.departure}`;
