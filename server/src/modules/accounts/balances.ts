import type { PageQuery, QueryOf, Routes, StaffAccount } from "@purser/contract";
import { sql } from "kysely";

import { exactAmount, found, type MemberContext, type OrgContext, paginate } from "../../platform";
import { buildMemberSearch, logChange } from "../people";
import { amountOrZero } from "./amounts";

const creditLimit = sql`(select amount from credit_limits)`;

const selectAccounts = ({ db, org }: OrgContext) =>
	db
		.selectFrom("members as m")
		.leftJoin("staffAccounts as account", "account.memberId", "m.id")
		.leftJoin("departments as d", "d.id", "m.departmentId")
		.select(["m.id", "m.name", "m.active", "d.name as departmentName"])
		.select(amountOrZero(org, sql`account.balance`).as("balance"))
		.select(amountOrZero(org, creditLimit).as("creditLimit"));

/** Someone who has left stays listed until their balance is settled. */
export const selectOpenAccounts = (context: OrgContext) =>
	selectAccounts(context).where(sql<boolean>`(m.active or account.balance <> 0)`);

export async function readAccount(context: OrgContext, memberId: string): Promise<StaffAccount> {
	const account = await selectAccounts(context).where("m.id", "=", memberId).executeTakeFirst();
	return found(account, "member");
}

export async function listAccounts(
	context: OrgContext,
	query: QueryOf<Routes["listStaffAccounts"]>,
) {
	const accounts = selectOpenAccounts(context)
		.where(await buildMemberSearch(context.db, "m.search", query.q))
		.$if(query.balance !== undefined, (all) =>
			all.where("account.balance", query.balance === "owing" ? "<" : ">", "0"),
		);
	return paginate(accounts, query, ["m.search", "m.id"]);
}

export const readOverview = ({ db, org }: OrgContext) =>
	db
		.selectFrom("staffAccounts")
		.select([
			amountOrZero(org, creditLimit).as("creditLimit"),
			amountOrZero(org, sql`sum(balance) filter (where balance > 0)`).as("held"),
			amountOrZero(org, sql`-sum(balance) filter (where balance < 0)`).as("owed"),
		])
		.executeTakeFirstOrThrow();

export async function setCreditLimit(context: MemberContext, typed: string) {
	const amount = exactAmount(context.org, typed, "creditLimit");
	const before = await readOverview(context);
	if (before.creditLimit === amount) return before;
	await context.db
		.insertInto("creditLimits")
		.values({ amount })
		.onConflict((existing) => existing.column("orgId").doUpdateSet({ amount }))
		.execute();
	const fields = [{ field: "creditLimit", from: before.creditLimit, to: amount }];
	await logChange(context, { subject: "org", action: "changed", fields });
	return { ...before, creditLimit: amount };
}

export const selectEntries = ({ db }: OrgContext, memberId: string) =>
	db
		.selectFrom("accountEntries as e")
		.innerJoin("members as recorder", "recorder.id", "e.recordedBy")
		.select([sql<string>`e.id::text`.as("id"), "e.kind", "e.reference", "e.amount", "e.at"])
		.select(["e.balanceAfter", "e.paidFor", "e.subjectId", "e.payrollReference", "e.note"])
		.select("recorder.name as recordedByName")
		.select(
			sql<string | null>`case when e.kind = 'payment' then -e.amount - (
				select coalesce(sum(amount), 0) from account_entries
				where kind = 'refund' and subject_id = e.subject_id) end`.as("refundable"),
		)
		.where("e.memberId", "=", memberId);

export const listEntries = (context: OrgContext, memberId: string, query: PageQuery) =>
	paginate(selectEntries(context, memberId), query, ["e.id", "e.id"], "desc");
