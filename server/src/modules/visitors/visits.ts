import { type Party, type QueryOf, type Routes } from "@purser/contract";
import { sql } from "kysely";

import {
	matchesSearch,
	type MemberContext,
	type OrgContext,
	type OrgDb,
	paginate,
	type ValueOrSlot,
} from "../../platform";
import { getNextMidnight } from "../../platform/next-midnight";
import type { CallerScope } from "../requests";
import { linkedRequestsOf } from "./links";

export const selectVisits = ({ db, now }: { db: OrgDb; now: ValueOrSlot<Date> }) =>
	db
		.selectFrom("visits as v")
		.innerJoin("requests as r", "r.id", "v.requestId")
		.innerJoin("members as host", "host.id", "v.hostId")
		.select(["r.id", "r.number", "r.status", "v.hostId", "host.name as hostName"])
		.select(["v.visitorName", "v.visitorCompany", "v.startsAt as from", "v.endsAt as to"])
		.select(["v.checkInAt", "v.checkOutAt", "v.onSite"])
		.select(
			sql<boolean>`r.status = 'approved' and v.starts_at <= ${now} and ${now} < v.ends_at`.as(
				"passValid",
			),
		);

export const readVisit = (context: OrgContext, id: string) =>
	selectVisits(context)
		.select(["v.visitorEmail", "v.passCode", "r.requesterId"])
		.where("r.id", "=", id)
		.executeTakeFirstOrThrow();
export type VisitRecord = Awaited<ReturnType<typeof readVisit>>;

export async function describeVisit(
	context: OrgContext,
	{ id, parties }: { id: string; parties: readonly Party[] },
) {
	const visit = await readVisit(context, id);
	const seesAll = parties.some((party) => party !== "guard");
	const linkedRequests = seesAll ? await linkedRequestsOf(context, id).execute() : [];
	return {
		...visit,
		...(!seesAll && { visitorEmail: null, passCode: null }),
		linkedRequests,
		linkedRequestIds: linkedRequests.map((request) => request.id),
	};
}

/** Written so that Mine can combine it with the requester's own index. */
export const isHost = ({ actor }: Pick<CallerScope, "actor">) =>
	sql<boolean>`r.id = any (array(select request_id from visits where host_id = ${actor.id}))`;

export function listMyVisits(context: MemberContext, query: QueryOf<Routes["listMyVisits"]>) {
	const upcoming = query.view === "upcoming";
	const own = selectVisits(context)
		.where((eb) => eb.or([eb("r.requesterId", "=", context.actor.id), isHost(context)]))
		.where(sql<boolean>`(v.open or v.on_site) = ${upcoming}`);
	return paginate(own, query, ["v.startsAt", "v.requestId"], upcoming ? "asc" : "desc");
}

export const isOnSite = sql<boolean>`v.on_site`;

export const isExpectedBetween = (from: ValueOrSlot<Date>, until: ValueOrSlot<Date>) =>
	sql<boolean>`v.open and not v.on_site and v.starts_at < ${until} and v.ends_at > ${from}`;

export function listGateVisits(context: OrgContext, query: QueryOf<Routes["listGateVisits"]>) {
	const { view, q } = query;
	const matching = selectVisits(context)
		.where(view === "onSite" ? isOnSite : isExpectedBetween(context.now, getNextMidnight(context)))
		.where((eb) => eb.or([matchesSearch("r.search", q), matchesSearch("host.search", q)]));
	return paginate(matching, query, ["v.startsAt", "v.requestId"]);
}
