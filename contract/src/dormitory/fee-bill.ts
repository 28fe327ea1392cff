import { z } from "zod";

import { actsAs, day, instant, money, monthsAfter, type Role } from "../core";

export const feeKinds = ["property", "water", "power"] as const;
export type FeeKind = (typeof feeKinds)[number];

/** The last day on which a period's bill is not yet overdue: the 15th after the period ends. */
export const feeDueOn = (period: string): string => `${monthsAfter(period, 1)}-15`;

export const feeBill = z.object({
	id: z.string(),
	roomId: z.string(),
	building: z.string(),
	roomNumber: z.string(),
	memberId: z.string(),
	memberName: z.string(),
	/** False once the member has left. An admin can then pay the bill from their staff account. */
	memberActive: z.boolean(),
	kind: z.enum(feeKinds),
	period: z.string(),
	amount: money,
	status: z.enum(["unpaid", "overdue", "paid", "voided"]),
	dueOn: day,
	paidRef: z.string().nullable(),
	paidAt: instant.nullable(),
	issuedAt: instant,
	/** How the amount came about, where it is a share of the room's bill. */
	share: z.object({ nights: z.number(), roomNights: z.number(), roomAmount: money }).nullable(),
});
export type FeeBill = z.infer<typeof feeBill>;

/** A former member can't sign in, so an admin pays their last bills from their staff account. */
export const canPayFee = (actor: { id: string; roles: Role[] }, bill: FeeBill): boolean =>
	bill.memberActive ? bill.memberId === actor.id : actsAs(actor, "admin");

/** The bills that are neither paid nor voided, and the overdue ones among them. */
export const outstandingFees = z.object({
	count: z.number(),
	total: money,
	overdueCount: z.number(),
	overdueTotal: money,
});
export type OutstandingFees = z.infer<typeof outstandingFees>;
