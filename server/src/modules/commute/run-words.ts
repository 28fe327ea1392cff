import type { BusRun } from "@purser/contract";

import { formatDate } from "../../platform/spell-moment";

/** As in "Riverside line, Thu 7 Jan, 07:30". */
export const describeRun = (run: Pick<BusRun, "routeName" | "date" | "departure">): string =>
	`${run.routeName}, ${formatDate(run.date)}, ${run.departure}`;
