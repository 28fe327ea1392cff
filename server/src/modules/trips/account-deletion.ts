import { sql } from "kysely";

import type { OrgContext } from "../../platform";
import { removeFiles } from "../files";
import { removeReceipts } from "./expenses";

/** Leaves only what the books need: claimed trips' figures and receipts, without trace or name. */
export async function forgetTripsOf(context: OrgContext, memberId: string): Promise<void> {
	const { db } = context;
	const trips = await db
		.selectFrom("trips")
		.select(["id", "status"])
		.where("memberId", "=", memberId)
		.forUpdate()
		.execute();
	const claimed = trips.filter(({ status }) => status === "claimed").map(({ id }) => id);
	const unclaimed = trips.filter(({ status }) => status !== "claimed").map(({ id }) => id);

	await removeReceipts(context, unclaimed);
	await db
		.deleteFrom("trips")
		.where(sql<boolean>`id = any (${unclaimed}::uuid[])`)
		.execute();

	const ofClaimedTrips = sql<boolean>`trip_id = any (${claimed}::uuid[])`;
	await db.deleteFrom("tripPointBatches").where(ofClaimedTrips).execute();
	await db.deleteFrom("tripMileages").where(ofClaimedTrips).execute();
	// A typed place may be the driver's home.
	await db
		.updateTable("trips")
		.set({ startAddress: null, endAddress: null })
		.where("memberId", "=", memberId)
		.execute();
	const vouchers = await db
		.updateTable("vouchers")
		.set({ pdfId: null })
		.where(ofClaimedTrips)
		.returning("id")
		.execute();
	const voucherIds = vouchers.map(({ id }) => id);
	await removeFiles(context, "voucher", voucherIds);
}
