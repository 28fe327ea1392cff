import "./tables";

import { routes } from "@purser/contract";

import { conflict, handle, type ServerModule, taken } from "../../platform";
import { listFees, readFee, sumOutstanding } from "./fee-queries";
import { readDormitoryHome } from "./home";
import { importFees } from "./import-fees";
import { importRooms } from "./import-rooms";
import { issuingHandlers } from "./issuing";
import { roomHandlers } from "./rooms";
import { settlingHandlers } from "./settling";
import { freeBedsOf, stayHandlers } from "./stays";

export const dormitoryModule: ServerModule = {
	name: "dormitory",
	handlers: [
		...roomHandlers,
		...stayHandlers,
		...issuingHandlers,
		...settlingHandlers,
		handle(routes.importDormRooms, importRooms),
		handle(routes.importFees, importFees),
		handle(routes.listFees, (call) => listFees(call, call.query)),
		handle(routes.getFee, (call) => readFee(call, call.params.id)),
		handle(routes.getOutstandingFees, (call) => sumOutstanding(call)),
	],
	constraints: {
		dorm_room_number_taken: taken("number", "This building already has a room with this number."),
		one_room_per_person: conflict("already_housed", "That person has another room at that time."),
		one_bill_per_period: conflict(
			"already_billed",
			"This has already been billed for that room and month. Correct or void the earlier bill.",
		),
	},
	home: readDormitoryHome,
	onMemberLeft: freeBedsOf,
	hasUnsettledMoney: async (context, memberId) =>
		(await sumOutstanding(context, memberId)).count > 0,
	hasRecordedMoney: async ({ db }) =>
		(await db.selectFrom("feeBills").select("id").limit(1).executeTakeFirst()) !== undefined,
	async usesBuilding(db, buildingId) {
		const room = await db
			.selectFrom("dormRooms")
			.select("id")
			.where((eb) => eb.and({ buildingId, archived: false }))
			.limit(1)
			.executeTakeFirst();
		return room && "It still has dormitory rooms. Archive those first.";
	},
};
