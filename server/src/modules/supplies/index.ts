import "./tables";

import { maxQuantity, routes } from "@purser/contract";
import { sql } from "kysely";

import { conflict, handle, type OrgContext, type ServerModule, taken } from "../../platform";
import type { RequestKind } from "../requests";
import { takeStock } from "./approval";
import { archivedItemHandlers } from "./archived-items";
import { catalogHandlers } from "./catalog";
import { countHandler } from "./counts";
import { deliveryHandlers } from "./deliveries";
import { describeSupplyRequest } from "./describe";
import { handOver, release, releasePickupsOf } from "./handover";
import { getSuppliesHome } from "./home";
import { movementHandlers } from "./movements";
import { pickupHandlers } from "./pickups";
import { takeReturn } from "./returns";
import { reversalHandler } from "./reversal";
import { shelfListHandler } from "./shelves";
import { submitSupplyRequest } from "./submit";

export { countMove, countProblem } from "./counts";
export { moveStock } from "./ledger";

const supplyKind: RequestKind<"supply"> = {
	name: "supply",
	describe: describeSupplyRequest,
	effects: { approve: takeStock, complete: handOver, release, return: takeReturn },
};

async function hasRecordedCosts({ db }: OrgContext) {
	const { rows } = await sql`
		select from supply_items where unit_cost is not null
		union all select from stock_movements where unit_cost is not null
		limit 1
	`.execute(db);
	return rows.length > 0;
}

export const suppliesModule: ServerModule = {
	name: "supplies",
	handlers: [
		...catalogHandlers,
		...archivedItemHandlers,
		...movementHandlers,
		...deliveryHandlers,
		...pickupHandlers,
		countHandler,
		shelfListHandler,
		reversalHandler,
		handle(routes.createSupplyRequest, (call) => submitSupplyRequest(call, call.body)),
	],
	requestKinds: [supplyKind],
	constraints: {
		item_code_taken: taken("code", "Another item has this code."),
		item_barcode_taken: taken("barcode", "Another item has this barcode."),
		stock_not_negative: conflict("stock_dropped", "There isn't enough stock for that."),
		shelf_within_limit: conflict(
			"too_many",
			`An item can't have more than ${maxQuantity.toLocaleString("en")} on the shelf.`,
		),
		pickup_code_taken: conflict("busy", "That didn't go through. Try again."),
	},
	fileReaders: { supplyItem: () => true },
	home: getSuppliesHome,
	onMemberLeft: releasePickupsOf,
	hasRecordedMoney: hasRecordedCosts,
};
