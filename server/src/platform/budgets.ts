import { differenceInMinutes } from "date-fns";
import { sql } from "kysely";

import type { System } from "./context";
import type { OwnerDb } from "./database";
import { Refusal } from "./refusal";

/** So many tries per subject in a window. It is kept in PostgreSQL, so it holds across servers. */
export interface Budget {
	name: string;
	limit: number;
	windowMinutes: number;
}

interface Spender {
	db: OwnerDb;
	now: Date;
}

function charge({ db, now }: Spender, budget: Budget, subject: string, cost: number) {
	const key = `${budget.name} ${subject}`;
	return db
		.selectFrom(
			sql<{
				used: number;
				resetsAt: string;
			}>`spend_budget(${key}, ${cost}, ${now}, ${budget.windowMinutes})`.as("budget"),
		)
		.select(["used", "resetsAt"])
		.executeTakeFirstOrThrow();
}

/** Counts one try, or refuses with 429. A rollback erases the count, so commit before refusing. */
export async function spend(spender: Spender, budget: Budget, subject: string): Promise<void> {
	const { used, resetsAt } = await charge(spender, budget, subject, 1);
	if (used <= budget.limit) return;
	const minutes = differenceInMinutes(resetsAt, spender.now, { roundingMethod: "ceil" });
	const wait = minutes > 1 ? `${minutes} minutes` : "a minute";
	throw new Refusal(429, "too_often", `Too many tries. Try again in ${wait}.`);
}

/** Gives a try back, for budgets that count only failures. */
export async function refund(spender: Spender, budget: Budget, subject: string): Promise<void> {
	await charge(spender, budget, subject, -1);
}

export async function sweepBudgets({ ownerDb, clock }: System): Promise<void> {
	await ownerDb.deleteFrom("budgets").where("resetsAt", "<", clock().toISOString()).execute();
}
