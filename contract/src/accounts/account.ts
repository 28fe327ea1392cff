import { z } from "zod";

import { instant, money } from "../core";

const payables = ["repair", "property", "water", "power"] as const;
export type Payable = (typeof payables)[number];

/** A member's account with their organisation. Its id is the member's. */
export const staffAccount = z.object({
	id: z.string(),
	name: z.string(),
	departmentName: z.string().nullable(),
	active: z.boolean(),
	/** Below zero when the member owes the organisation. */
	balance: money,
	/** How far below zero a payment may take the balance. */
	creditLimit: money,
});
export type StaffAccount = z.infer<typeof staffAccount>;

export const accountEntry = z.object({
	id: z.string(),
	kind: z.enum(["topUp", "payment", "refund", "payout"]),
	/** Such as PAY-0012. A payment's is the `paidRef` of what it paid. */
	reference: z.string(),
	/** Below zero for money that left the account. */
	amount: money,
	balanceAfter: money,
	/** What a payment, or the payment that a refund returns, was for. */
	paidFor: z.enum(payables).nullable(),
	/** The bill's or the repair's id. */
	subjectId: z.string().nullable(),
	/** What has not yet been refunded of a payment. */
	refundable: money.nullable(),
	payrollReference: z.string().nullable(),
	note: z.string().nullable(),
	recordedByName: z.string(),
	at: instant,
});
export type AccountEntry = z.infer<typeof accountEntry>;

export const accountsOverview = z.object({
	creditLimit: money,
	/** The sum of the balances above zero. */
	held: money,
	/** The sum of those below zero, as a positive amount. */
	owed: money,
});
