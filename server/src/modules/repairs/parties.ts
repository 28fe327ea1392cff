import { actsAs } from "@purser/contract";
import { type RawBuilder, sql } from "kysely";

import type { OrgDb, ValueOrSlot } from "../../platform";
import { holdersOf } from "../people";
import { type CallerScope, isRoutedTo, type RequestKind } from "../requests";

/**
 * The technician of `areas as a`, if they can act today. It is asked on every read, so open repairs
 * follow a change of technician, and fall to all service staff when one loses the role.
 */
export const ableTechnician = (db: OrgDb) =>
	holdersOf(db, "service").where("holder.id", "=", sql.ref<string>("a.technicianId"));

/** Whether `areas as a` is assigned to `memberId`, or to nobody who holds the service role. */
export const isAreaServedBy = (db: OrgDb, memberId: ValueOrSlot<string>) => sql<boolean>`(
	a.technician_id = ${memberId}
	or (a.technician_id = any (array${holdersOf(db, "service")})) is not true)`;

export const techniciansOf = (db: OrgDb, requestId: string) => sql`(
	select unnest(coalesce(nullif(array${ableTechnician(db)}, '{}'), array${holdersOf(db, "service")}))
	from repairs own join areas a on a.id = own.area_id where own.request_id = ${requestId})`;

const repairHas = (condition: RawBuilder<unknown>) =>
	sql<boolean>`(select ${condition} from repairs own where own.request_id = r.id)`;

/** A repair reaches its technician on approval, which is when it gets its payer. */
const isTechnician = ({ db, actor }: CallerScope) =>
	actsAs(actor, "service")
		? repairHas(sql`own.payer is not null
			and (select ${isAreaServedBy(db, actor.id)} from areas a where a.id = own.area_id)`)
		: sql.lit(false);

const isRequester = ({ actor }: CallerScope) => sql`r.requester_id = ${actor.id}`;

/** Whoever approved the repair, and whoever would decide it today. */
const speaksForOrganisation = (context: CallerScope) =>
	actsAs(context.actor, "approver")
		? repairHas(sql`own.payer = 'organisation'
			and (own.approved_by = ${context.actor.id} or ${isRoutedTo(context)})`)
		: sql.lit(false);

export const repairParties: RequestKind["parties"] = {
	technician: isTechnician,
	technicianOfFreeJob: (context) =>
		sql`${isTechnician(context)} and ${repairHas(sql`own.quote_total = 0`)}`,
	payer: (context) => sql`
		(${isRequester(context)} and ${repairHas(sql`own.payer is distinct from 'organisation'`)})
		or ${speaksForOrganisation(context)}`,
	debtor: (context) => sql`${isRequester(context)} and ${repairHas(sql`own.quote_total > 0`)}`,
};
