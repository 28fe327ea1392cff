import { dayIn, type RunKey, type RunState } from "@purser/contract";
import { addMinutes } from "date-fns";
import { sql } from "kysely";

import { instantAt, type OrgContext } from "../../platform";

/** In minutes from the departure. */
const deadlines = { boardingOpens: -60, cancelBy: -30, departs: 0, noShow: 10, over: 180 };
type Deadline = keyof typeof deadlines;

type Moment = Pick<OrgContext, "org" | "now">;

/** Where a run stands against its deadlines at this moment. */
export function timingOf({ org, now }: Moment, { date, departure }: Omit<RunKey, "routeId">) {
	const departsAt = instantAt(org, date, departure);
	const isPast = (deadline: Deadline) => now >= addMinutes(departsAt, deadlines[deadline]);
	return {
		departsAt: departsAt.toISOString(),
		isPast,
		runState: (closed: { cancelled: boolean; ended: boolean }): RunState => {
			if (closed.cancelled) return "cancelled";
			if (closed.ended || isPast("over")) return "over";
			if (isPast("departs")) return "underWay";
			return isPast("boardingOpens") ? "boarding" : "upcoming";
		},
	};
}

/** For queries: this deadline of the booking `b` still lies ahead. */
export function isBefore({ org, now }: Moment, deadline: Deadline) {
	const limit = addMinutes(now, -deadlines[deadline]);
	// The first condition is the one that an index can use.
	return sql<boolean>`(b.departs_locally >= ${dayIn(org.timeZone, limit)}
		and b.departs_locally at time zone ${org.timeZone} > ${limit})`;
}

/** The days on which a run that can be boarded now may have its departure: two around midnight. */
export function boardingDays({ org, now }: Moment): string[] {
	const limits = [deadlines.over, deadlines.boardingOpens];
	return [...new Set(limits.map((minutes) => dayIn(org.timeZone, addMinutes(now, -minutes))))];
}
