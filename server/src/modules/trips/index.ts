import "./tables";

import { conflict, type ServerModule } from "../../platform";
import { expenseHandlers, mayReadReceipt } from "./expenses";
import { endTripOf, forgetTripsOf } from "./leaving";
import { ownTrips, sweepOverdueTrips } from "./own-trips";
import { pointHandlers } from "./points";
import { tripHandlers } from "./trips";
import { monthHandlers } from "./voucher-months";
import { findVisibleVoucher, voucherHandlers } from "./vouchers";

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
	home: (context) =>
		ownTrips(context)
			.select((eb) => eb.fn.countAll<number>().as("tripsToClaim"))
			.where("status", "=", "ended")
			.executeTakeFirstOrThrow(),
	sweeps: [sweepOverdueTrips],
	fileReaders: {
		receipt: mayReadReceipt,
		voucher: async (context, id) => !!(await findVisibleVoucher(context, id)),
	},
	onMemberLeft: endTripOf,
	onAccountDeleted: forgetTripsOf,
	hasRecordedMoney: async ({ db }) =>
		!!(await db
			.selectFrom("tripExpenses")
			.select("id")
			.unionAll(db.selectFrom("vouchers").select("id"))
			.limit(1)
			.executeTakeFirst()),
};
