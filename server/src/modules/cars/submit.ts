import { type BodyOf, hoursBackAfterLastLeg, type Routes } from "@purser/contract";
import { addHours, isAfter, max } from "date-fns";
import { sql } from "kysely";

import { invalid, type MemberContext } from "../../platform";
import { submitRequest } from "../requests";

export async function submitCarRequest(
	context: MemberContext,
	body: BodyOf<Routes["createCarRequest"]>,
) {
	const { db, actor, now } = context;
	const { purpose, passengers, carpool } = body;
	const legs = body.legs.map((leg) => ({ ...leg, at: new Date(leg.at).toISOString() }));
	const backBy = body.backBy ?? addHours(max(legs.map(({ at }) => at)), hoursBackAfterLastLeg);
	const coRiderIds = [...new Set(body.coRiderIds)].filter((id) => id !== actor.id);
	const colleagues = await db
		.selectFrom("members")
		.select("id")
		.where(sql<boolean>`active and id = any (${coRiderIds})`)
		.execute();

	const problems: Record<string, string> = {};
	for (const [index, { at }] of legs.entries()) {
		if (!isAfter(at, now)) problems[`legs.${index}.at`] = "Pick a time in the future.";
	}
	if (colleagues.length < coRiderIds.length) {
		problems.coRiderIds = "Choose co-riders from your current colleagues.";
	}
	if (passengers <= coRiderIds.length) {
		problems.passengers = `You and your co-riders need ${coRiderIds.length + 1} seats.`;
	}
	if (Object.keys(problems).length > 0) throw invalid(problems);

	const summary = { title: purpose, partCount: legs.length, startsAt: legs[0]?.at };
	return submitRequest(context, { kind: "car", ...summary }, (requestId) =>
		sql`
			with saved as (
				insert into car_requests (request_id, legs, back_by, passengers, carpool)
				values (${requestId}, ${JSON.stringify(legs)}, ${backBy}, ${passengers}, ${carpool}))
			insert into co_riders (request_id, member_id) select ${requestId}, unnest(${coRiderIds}::uuid[])
		`.execute(db),
	);
}
