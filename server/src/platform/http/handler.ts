import type { BodyOf, ParamsOf, QueryOf, ResponseOf, Route } from "@purser/contract";

import type { Account, Handler, MemberContext, OrgContext, System } from "../context";

/** An upload or a download. An upload's name and type are the caller's word: trust neither. */
export interface FileContent {
	name: string;
	type: string;
	bytes: Buffer;
}

/** A signed-in caller who may belong to no organisation. No transaction is open yet. */
export interface AccountContext {
	system: System;
	account: Account;
	membership: { orgId: string; memberId: string } | null;
	/** Honours the call's Idempotency-Key, inside the transaction that the handler opens. */
	once: <Result>(context: OrgContext, work: () => Promise<Result>) => Promise<Result>;
}

type ContextOf<R extends Route> = R["access"] extends "public"
	? { system: System; ip: string }
	: R["access"] extends "account"
		? AccountContext
		: MemberContext;

export type Call<R extends Route> = ContextOf<R> & {
	params: ParamsOf<R>;
	query: QueryOf<R>;
	body: BodyOf<R>;
	file: R extends { upload: true } ? FileContent : undefined;
};

type Answer<R extends Route> = R extends { download: true }
	? FileContent
	: R extends { response: unknown }
		? ResponseOf<R>
		: unknown;

/** By the time `run` is called, the route's access rule has been met and its input parsed. */
export const handle = <R extends Route>(
	route: R,
	run: (call: Call<R>) => Promise<Answer<R>>,
): Handler => ({ route, run });
