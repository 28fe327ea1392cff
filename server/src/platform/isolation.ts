import type { Org } from "@purser/contract";
import { sql } from "kysely";

import type { Account, Actor, MemberContext, OrgContext, System } from "./context";
import type { OrgDb, Transaction } from "./database";
import type { RunTransaction } from "./pipelined-transaction";
import { signedOut } from "./refusal";
import { type Slots, statement } from "./statement";

const asIsolated = (transaction: Transaction) => transaction as OrgDb;

/** Runs work in a transaction that the database confines to one organisation. */
export function isolated<Result>(
	runTransaction: RunTransaction,
	orgId: string,
	work: (db: OrgDb, org: Org) => Promise<Result>,
): Promise<Result> {
	return runTransaction(async (transaction) => {
		const { org } = await transaction
			.selectNoFrom(sql<Org>`enter_org(${orgId})`.as("org"))
			.executeTakeFirstOrThrow();
		return work(asIsolated(transaction), org);
	});
}

/** For work that the server does by itself in one organisation. */
export function inOrg<Result>(
	{ runTransaction, clock, secrets, modules }: System,
	orgId: string,
	work: (context: OrgContext) => Promise<Result>,
): Promise<Result> {
	return isolated(runTransaction, orgId, (db, org) =>
		work({ db, org, now: clock(), actor: null, secrets, modules }),
	);
}

interface Caller {
	account: Account;
	actor: Actor | null;
	org: Org | null;
}

const enterSession = statement(
	(_db, { sessionId, now }: Slots<{ sessionId: string; now: Date }>) =>
		sql<Caller>`select * from enter_session(${sessionId}, ${now})`,
);

/**
 * Runs work as a session's member; the context is null for someone who has joined no organisation.
 * Session and roles are read afresh, so that sign-out and role changes hold from the next call.
 */
export function inSession<Result>(
	{ runTransaction, clock, secrets, modules }: System,
	sessionId: string,
	work: (account: Account, context: MemberContext | null) => Result | Promise<Result>,
): Promise<Result> {
	return runTransaction(async (transaction) => {
		const db = asIsolated(transaction);
		const now = clock();
		const [caller] = await enterSession(db, { sessionId, now });
		if (!caller) throw signedOut();
		const { account, actor, org } = caller;
		return work(account, actor && org && { db, org, now, actor, secrets, modules });
	});
}
