import {
	actsAs,
	type Party,
	type RequestKindName,
	type Role,
	roles,
	workflows,
} from "@purser/contract";
import { type Expression, sql, type SqlBool } from "kysely";

import { defineStatementVariants, type MemberContext, type Slots } from "../../platform";
import { kindNamed, type RequestKind, type RequestRecord } from "./kind";
import {
	type CallerFacts,
	getCallerFacts,
	type CallerScope,
	createCallerScope,
	isRoutedTo,
} from "./routing";

export const isRole = (party: Party): party is Role => roles.includes(party as Role);

/** For lists: a condition on `requests as r` that holds where the caller is this party. */
export function buildPartyCondition(
	caller: CallerScope,
	kind: Pick<RequestKind, "name" | "parties">,
	party: Party,
): Expression<SqlBool> {
	const ownParty = kind.parties?.[party];
	if (ownParty) return ownParty(caller);
	if (party === "requester") return sql`r.requester_id = ${caller.actor.id}`;
	if (party === "decider") return isRoutedTo(caller);
	if (isRole(party)) return sql.lit(actsAs(caller.actor, party));
	throw new Error(`${kind.name} requests define no party named ${party}.`);
}

const selectKindParties = defineStatementVariants(
	(
		context,
		slots: Slots<CallerFacts & { id: string }>,
		variant: { kind: RequestKindName; roles: Role[] },
	) => {
		const caller = createCallerScope(context.db, variant.roles, slots);
		const columns = Object.entries(kindNamed(context, variant.kind).parties ?? {}).map(
			([party, buildCondition]) => sql`(${buildCondition(caller)}) is true`.as(party),
		);
		return context.db.selectFrom("requests as r").select(columns).where("r.id", "=", slots.id);
	},
);

/** For one request: each party of its workflow that the caller is. */
export async function partiesOf(
	context: MemberContext,
	request: RequestRecord & { isOwnDecision: boolean | null; standsInFor: string | null },
): Promise<Party[]> {
	const { actor } = context;
	const isRequester = request.requesterId === actor.id;
	const answers: Partial<Record<Party, unknown>> = {
		requester: isRequester,
		decider:
			request.isOwnDecision || request.standsInFor || (actsAs(actor, "admin") && !isRequester),
	};

	if (kindNamed(context, request.kind).parties) {
		const [kindAnswers] = await selectKindParties(
			context,
			{ ...getCallerFacts(context), id: request.id },
			{ kind: request.kind, roles: actor.roles },
		);
		Object.assign(answers, kindAnswers);
	}

	const { steps, sharedWith = [] } = workflows[request.kind];
	return [...new Set([...steps.flatMap((step) => step.by), ...sharedWith])].filter(
		(party) => answers[party] ?? (isRole(party) && actsAs(actor, party)),
	);
}
