import "./tables";

import { sql } from "kysely";

import type { ServerModule } from "../../platform";
import type { Ratable } from "../ratings";
import { readBoardingScan } from "./boarding";
import { readOwnBooking } from "./booking-records";
import { alreadyBooked, bookingHandlers, freeSeatsOf } from "./bookings";
import { readCommuteHome } from "./home";
import { deleteStalePositions, liveHandlers } from "./live";
import { routeHandlers } from "./route-admin";
import { notThisRoutesDriver } from "./route-records";
import { runHandlers } from "./run-actions";
import { timetableHandlers } from "./timetable";

const busRide: Ratable = {
	type: "bus",
	module: "commute",
	subjects: sql`select id, name from bus_routes`,
	async find(context, bookingId) {
		const { routeId, completed, driverId } = await readOwnBooking(context, bookingId);
		return { subjectId: routeId, completed, driverId };
	},
};

export const commuteModule: ServerModule = {
	name: "commute",
	handlers: [
		...routeHandlers,
		...timetableHandlers,
		...runHandlers,
		...bookingHandlers,
		...liveHandlers,
	],
	constraints: { one_seat_each: alreadyBooked(), position_by_route_driver: notThisRoutesDriver() },
	home: readCommuteHome,
	sweeps: [deleteStalePositions],
	readScan: readBoardingScan,
	ratables: [busRide],
	async onMemberLeft(context, memberId) {
		await freeSeatsOf(context, memberId);
		await context.db.deleteFrom("busDrivers").where("driverId", "=", memberId).execute();
	},
	async onAccountDeleted({ db }, memberId) {
		await db.deleteFrom("seatBookings").where("memberId", "=", memberId).execute();
	},
};
