import { actsAs, type Home } from "@purser/contract";
import { sql } from "kysely";

import { type MemberContext, type Slots, statement } from "../../platform";
import { getNextMidnight } from "../../platform/next-midnight";
import { isExpectedBetween, isOnSite, selectVisits } from "./visits";

const maxGuestsOnHome = 3;

const selectGuestsOnSite = statement((db, { hostId, now }: Slots<{ hostId: string; now: Date }>) =>
	selectVisits({ db, now })
		.where(isOnSite)
		.where("v.hostId", "=", hostId)
		.orderBy("v.checkInAt", "desc")
		.limit(sql.lit(maxGuestsOnHome)),
);

const countGateVisits = statement((db, { now, until }: Slots<{ now: Date; until: Date }>) =>
	db.selectNoFrom([
		sql<number>`(select count(*) from visits v where ${isExpectedBetween(now, until)})`.as(
			"expected",
		),
		sql<number>`(select count(*) from visits v where ${isOnSite})`.as("onSite"),
	]),
);

export async function readVisitorsHome(context: MemberContext): Promise<Home> {
	const { db, actor, now } = context;
	const guestsOnSite = await selectGuestsOnSite(db, { hostId: actor.id, now });
	if (!actsAs(actor, "guard")) return { guestsOnSite };

	const [gateVisits] = await countGateVisits(db, { now, until: getNextMidnight(context) });
	return { guestsOnSite, gateVisits };
}
