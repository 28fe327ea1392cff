import "./tables";

import { actsAs, type Home, maxQuantity, routes } from "@purser/contract";
import { sql } from "kysely";

import {
	conflict,
	handle,
	type MemberContext,
	type OrgContext,
	type ServerModule,
	taken,
} from "../../platform";
import type { RequestKind } from "../requests";
import { takeStock } from "./approval";
import { catalogHandlers } from "./catalog";
import { countHandler } from "./counts";
import { deliveryHandlers } from "./deliveries";
import { describeSupplyRequest } from "./describe";
import { handOver, release, releasePickupsOf } from "./handover";
import { selectListedItems } from "./items";
import { labelHandler } from "./labels";
import { movementHandlers } from "./movements";
import { pickupHandlers, pickupsAtHome } from "./pickups";
import { takeReturn } from "./returns";
import { reversalHandler } from "./reversal";
import { submitSupplyRequest } from "./submit";

export { countMove, countProblem } from "./counts";
export { moveStock } from "./ledger";

const supplyKind: RequestKind<"supply"> = {
	name: "supply",
	describe: describeSupplyRequest,
	effects: { approve: takeStock, complete: handOver, release, return: takeReturn },
};

async function home(context: MemberContext): Promise<Home> {
	const pickups = await pickupsAtHome(context);
	if (!actsAs(context.actor, "admin")) return pickups;
	const anyItem = await selectListedItems(context.db).select("id").limit(1).executeTakeFirst();
	return { ...pickups, catalogIsEmpty: !anyItem };
}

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
		...movementHandlers,
		...deliveryHandlers,
		...pickupHandlers,
		countHandler,
		labelHandler,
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
	home,
	onMemberLeft: releasePickupsOf,
	hasRecordedMoney: hasRecordedCosts,
};
