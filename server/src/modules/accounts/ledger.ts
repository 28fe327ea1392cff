import type { AccountEntry, Payable } from "@purser/contract";
import { sql } from "kysely";

import type { MemberContext } from "../../platform";

interface Cause {
	kind: AccountEntry["kind"];
	paidFor?: Payable | null;
	subjectId?: string | null;
	note?: string | null;
}

interface Move {
	memberId: string;
	/** Below zero to take money from the account. */
	amount: string;
	payrollReference?: string;
	payrollKey?: string;
}

type Posted = Pick<AccountEntry, "reference" | "balanceAfter">;

const prefixes = { topUp: "TOP", payment: "PAY", refund: "REF", payout: "OUT" };

/**
 * The only way that a balance changes: the accounts and their entries, in one statement. It locks
 * the accounts in order of id until the transaction ends, so a caller can judge the new balance and
 * still refuse.
 */
export async function postEntries(
	{ db, actor, now }: MemberContext,
	{ kind, paidFor = null, subjectId = null, note = null }: Cause,
	moves: readonly Move[],
): Promise<Posted[]> {
	const { rows } = await sql<Posted>`
		with move as (
			select * from unnest(
				${moves.map((move) => move.memberId)}::uuid[],
				${moves.map((move) => move.amount)}::numeric[],
				${moves.map((move) => move.payrollReference ?? null)}::text[],
				${moves.map((move) => move.payrollKey ?? null)}::text[]
			) with ordinality move (member_id, amount, payroll_reference, payroll_key, position)
		), moved as (
			insert into staff_accounts as account (member_id, balance)
			select member_id, sum(amount) from move group by member_id order by member_id
			on conflict (org_id, member_id) do update set balance = account.balance + excluded.balance
			returning member_id, balance)
		insert into account_entries (
			member_id, amount, payroll_reference, payroll_key, balance_after,
			reference, kind, paid_for, subject_id, note, recorded_by, at)
		select
			member_id, amount, payroll_reference, payroll_key,
			balance + amount - sum(amount) over (partition by member_id order by position desc),
			next_number(${prefixes[kind]}), ${kind}, ${paidFor}, ${subjectId}, ${note}, ${actor.id}, ${now}
		from move join moved using (member_id)
		order by position
		returning reference, balance_after
	`.execute(db);
	return rows;
}

export async function postEntry(context: MemberContext, entry: Cause & Move): Promise<Posted> {
	const [posted] = await postEntries(context, entry, [entry]);
	if (!posted) throw new Error("The ledger wrote no entry.");
	return posted;
}
