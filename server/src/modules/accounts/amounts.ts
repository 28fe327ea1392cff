import { decimalsOf, inCurrency, type Org } from "@purser/contract";
import { type Expression, sql } from "kysely";

/** An amount for a message or a mail, as in "12.00 EUR". */
export const spellAmount = ({ currency }: Org, amount: string): string =>
	`${inCurrency(amount, currency)} ${currency}`;

/** An amount in SQL with the currency's own decimals, and zero where there is none. */
export const amountOrZero = ({ currency }: Org, amount: Expression<unknown>) =>
	sql<string>`round(coalesce(${amount}, 0), ${decimalsOf(currency)}::int)`;
