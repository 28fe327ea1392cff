import "./tables";

import { sql } from "kysely";

import { conflict, type ServerModule, statement } from "../../platform";
import { forgetTripsOf } from "./account-deletion";
import { endActiveTrip, sweepOverdueTrips } from "./ending";
import { expenseHandlers, mayReadReceipt } from "./expenses";
import { pointHandlers } from "./points";
import { tripHandlers } from "./trips";
import { monthHandlers } from "./voucher-months";
import { findVisibleVoucher, voucherHandlers } from "./vouchers";

const countTripsToClaim = statement<{ memberId: string }, { tripsToClaim: number }>(
	(_db, { memberId }) =>
		sql`select count(*) as trips_to_claim from trips where member_id = ${memberId} and status = 'ended'`,
);

export const tripsModule: ServerModule = {
	name: "trips",
	handlers: [
		...tripHandlers,
		...pointHandlers,
		...expenseHandlers,
		...voucherHandlers,
		...monthHandlers,
	],
	constraints: {
		one_active_trip: conflict(
			"trip_active",
			"You already have a trip running. End that one first.",
		),
	},
	async home({ db, actor }) {
		const [counts = {}] = await countTripsToClaim(db, { memberId: actor.id });
		return counts;
	},
	sweeps: [sweepOverdueTrips],
	fileReaders: {
		receipt: mayReadReceipt,
		voucher: async (context, id) => !!(await findVisibleVoucher(context, id)),
	},
	onMemberLeft: endActiveTrip,
	onAccountDeleted: forgetTripsOf,
	hasRecordedMoney: async ({ db }) =>
		!!(await db
			.selectFrom("tripExpenses")
			.select("id")
			.unionAll(db.selectFrom("vouchers").select("id"))
			.limit(1)
			.executeTakeFirst()),
};
