import { z } from "zod";

import { instant, money } from "../core";

export const pointsPerBatch = 100;

export const expenseTypes = ["toll", "fuel", "parking", "other"] as const;
export type ExpenseType = (typeof expenseTypes)[number];

export const tripExpense = z.object({
	id: z.string(),
	tripId: z.string(),
	type: z.enum(expenseTypes),
	amount: money,
	currency: z.string(),
	note: z.string().nullable(),
	receiptId: z.string().nullable(),
	receiptUrl: z.string().nullable(),
});
export type TripExpense = z.infer<typeof tripExpense>;

/** `endMissing`: the trip is over, but the phone that recorded it has not sent its End. */
const tripFlags = ["lowSignal", "gaps", "autoEnded", "endMissing"] as const;
export type TripFlag = (typeof tripFlags)[number];

/** Holds no coordinates, so an admin may see it on a voucher. */
export const tripSummary = z.object({
	id: z.string(),
	memberId: z.string(),
	status: z.enum(["active", "ended", "claimed"]),
	startAt: instant,
	endAt: instant.nullable(),
	distanceKm: z.number(),
	lowSignalPct: z.number(),
	pointCount: z.number(),
	purpose: z.string().nullable(),
	/** Empty until typed, unless a building or saved place is near. */
	startAddress: z.string(),
	endAddress: z.string(),
	flags: z.array(z.enum(tripFlags)),
	autoEnded: z.boolean(),
	gapCount: z.number(),
	/** The first 20, each with its length in a straight line. */
	gaps: z.array(z.object({ from: instant, to: instant, km: z.number() })),
});
export type TripSummary = z.infer<typeof tripSummary>;

export const voucherSummary = z.object({
	id: z.string(),
	tripId: z.string(),
	number: z.string(),
	createdAt: instant,
	memberName: z.string(),
	departmentName: z.string().nullable(),
	currency: z.string(),
	/** The sum of the expenses. */
	total: money,
	ratePerKm: z.string().nullable(),
	/** Distance times rate. It is not part of the total. */
	allowance: money.nullable(),
	/** Null until the driver's phone has printed and stored it. */
	pdfId: z.string().nullable(),
	pdfUrl: z.string().nullable(),
	trip: tripSummary,
});
export type VoucherSummary = z.infer<typeof voucherSummary>;

export const tripVoucher = voucherSummary.extend({ expenses: z.array(tripExpense) });
export type TripVoucher = z.infer<typeof tripVoucher>;

export const privateTrip = tripSummary.extend({
	expenses: z.array(tripExpense),
	expenseTotal: money,
	voucher: voucherSummary.nullable(),
});
export type PrivateTrip = z.infer<typeof privateTrip>;
