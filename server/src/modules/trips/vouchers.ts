import {
	actsAs,
	Big,
	fileUrl,
	inCurrency,
	type Routes,
	routes,
	sumMoney,
	type TripVoucher,
	type VoucherSummary,
} from "@purser/contract";
import type { InferResult } from "kysely";

import { type Call, conflict, found, handle, type MemberContext, type OrgDb } from "../../platform";
import { attachPdf } from "../files";
import { readExpenses } from "./expenses";
import { lockOwnTrip } from "./own-trips";
import { summaryOf } from "./summary";

export const selectVouchers = (db: OrgDb) =>
	db
		.selectFrom("vouchers as v")
		.innerJoin("trips as t", "t.id", "v.tripId")
		.innerJoin("members as m", "m.id", "t.memberId")
		.selectAll("t")
		.select(["v.id as voucherId", "v.number", "v.createdAt", "v.pdfId", "m.name as memberName"])
		.select(["v.departmentName", "v.currency", "v.total", "v.ratePerKm", "v.allowance"]);

export const voucherOf = (
	row: InferResult<ReturnType<typeof selectVouchers>>[number],
): VoucherSummary => ({
	...row,
	id: row.voucherId,
	tripId: row.id,
	pdfUrl: row.pdfId && fileUrl(row.pdfId),
	trip: summaryOf(row),
});

export async function findVoucherOfTrip(db: OrgDb, tripId: string) {
	const row = await selectVouchers(db).where("v.tripId", "=", tripId).executeTakeFirst();
	return row && voucherOf(row);
}

/** A voucher is for its driver and for admins. */
export async function findVisibleVoucher({ db, actor }: MemberContext, id: string) {
	const row = await selectVouchers(db).where("v.id", "=", id).executeTakeFirst();
	return row && (row.memberId === actor.id || actsAs(actor, "admin")) ? voucherOf(row) : undefined;
}

async function readVoucher(context: MemberContext, id: string): Promise<TripVoucher> {
	const voucher = found(await findVisibleVoucher(context, id), "voucher");
	return { ...voucher, expenses: await readExpenses(context.db, voucher.tripId) };
}

async function claimTrip(call: Call<Routes["createVoucher"]>) {
	const { db, org, actor, now, body } = call;
	const trip = await lockOwnTrip(call, call.params.id);
	const earlier = await findVoucherOfTrip(db, trip.id);
	if (earlier) return readVoucher(call, earlier.id);
	if (trip.status === "active") throw conflict("trip_active", "End the trip first.");
	if (!trip.sealed && !body.confirmMissingEnd) {
		throw conflict(
			"end_missing",
			"The phone that recorded this trip hasn't finished uploading it.",
		);
	}

	const { currency, ratePerKm } = org;
	const amounts = (await readExpenses(db, trip.id)).map(({ amount }) => amount);
	await db.updateTable("trips").set({ status: "claimed" }).where("id", "=", trip.id).execute();
	const { id } = await db
		.insertInto("vouchers")
		.values({
			tripId: trip.id,
			departmentName: db
				.selectFrom("departments")
				.select("name")
				.where("id", "=", actor.departmentId),
			currency,
			total: sumMoney(amounts, currency),
			ratePerKm,
			allowance: ratePerKm && inCurrency(new Big(trip.distanceKm).times(ratePerKm), currency),
			createdAt: now,
		})
		.returning("id")
		.executeTakeFirstOrThrow();
	return readVoucher(call, id);
}

async function storePdf(call: Call<Routes["storeVoucherPdf"]>) {
	const { id, tripId } = await readVoucher(call, call.params.id);
	await lockOwnTrip(call, tripId);
	// Read again under the lock: what a finance office has been given must not change.
	if (!(await readVoucher(call, id)).pdfId) {
		const pdfId = await attachPdf(call, { kind: "voucher", id }, call.file);
		await call.db.updateTable("vouchers").set({ pdfId }).where("id", "=", id).execute();
	}
	return readVoucher(call, id);
}

export const voucherHandlers = [
	handle(routes.createVoucher, claimTrip),
	handle(routes.getVoucher, (call) => readVoucher(call, call.params.id)),
	handle(routes.storeVoucherPdf, storePdf),
];
