import { actsAs, type Party, type Role, roles, workflows } from "@purser/contract";
import { type Expression, sql, type SqlBool } from "kysely";

import type { MemberContext } from "../../platform";
import { kindNamed, type RequestKind, type RequestRecord } from "./kind";
import { isRoutedTo } from "./routing";

export const isRole = (party: Party): party is Role => roles.includes(party as Role);

/** For lists: a condition on `requests as r` that holds where the caller is this party. */
export function partyCondition(
	context: MemberContext,
	kind: Pick<RequestKind, "name" | "parties">,
	party: Party,
): Expression<SqlBool> {
	const ownParty = kind.parties?.[party];
	if (ownParty) return ownParty(context);
	if (party === "requester") return sql`r.requester_id = ${context.actor.id}`;
	if (party === "decider") return isRoutedTo(context);
	if (isRole(party)) return sql.lit(actsAs(context.actor, party));
	throw new Error(`${kind.name} requests define no party named ${party}.`);
}

/** For one request: each party of its workflow that the caller is. */
export async function partiesOf(
	context: MemberContext,
	request: RequestRecord & { isOwnDecision: boolean | null; standsInFor: string | null },
): Promise<Party[]> {
	const { db, actor } = context;
	const isRequester = request.requesterId === actor.id;
	const answers: Partial<Record<Party, unknown>> = {
		requester: isRequester,
		decider:
			request.isOwnDecision || request.standsInFor || (actsAs(actor, "admin") && !isRequester),
	};

	const ownParties = Object.entries(kindNamed(context, request.kind).parties ?? {});
	if (ownParties.length > 0) {
		const ownAnswers = await db
			.selectFrom("requests as r")
			.select(ownParties.map(([party, holds]) => sql`(${holds(context)}) is true`.as(party)))
			.where("r.id", "=", request.id)
			.executeTakeFirstOrThrow();
		Object.assign(answers, ownAnswers);
	}

	const { steps, sharedWith = [] } = workflows[request.kind];
	return [...new Set([...steps.flatMap((step) => step.by), ...sharedWith])].filter(
		(party) => answers[party] ?? (isRole(party) && actsAs(actor, party)),
	);
}
