import "./tables";

import { routes } from "@purser/contract";

import { conflict, handle, type ServerModule, taken } from "../../platform";
import { type RequestKind, selectRequests } from "../requests";
import { takeStock } from "./approval";
import { catalogHandlers } from "./catalog";
import { handOver } from "./handover";
import { selectLines } from "./lines";
import { submitSupplyRequest } from "./submit";

const pickupsOnHome = 3;

const supplyKind: RequestKind<"supply"> = {
	name: "supply",
	async describe({ db }, request) {
		const lines = await selectLines(db, request.id)
			.innerJoin("supplyRequests as own", "own.requestId", "line.requestId")
			.select("own.reason")
			.orderBy("line.position")
			.execute();
		return { reason: lines[0]?.reason ?? "", lines };
	},
	effects: { approve: takeStock, complete: handOver },
};

export const suppliesModule: ServerModule = {
	name: "supplies",
	handlers: [
		...catalogHandlers,
		handle(routes.createSupplyRequest, (call) => submitSupplyRequest(call, call.body)),
	],
	requestKinds: [supplyKind],
	constraints: {
		item_code_taken: taken("code", "Another item has this code."),
		stock_not_negative: conflict("stock_dropped", "There isn't enough stock for that."),
	},
	home: async ({ db, actor }) => ({
		readyForPickup: await selectRequests(db)
			.where((eb) =>
				eb.and({ "r.requesterId": actor.id, "r.kind": "supply", "r.status": "approved" }),
			)
			.orderBy("r.createdAt")
			.limit(pickupsOnHome)
			.execute(),
	}),
};
