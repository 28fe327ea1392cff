import { isAfter } from "date-fns";
import { sql } from "kysely";

import { conflict, inOrg, type OrgContext, type System } from "../../platform";
import { followWithStep, lockRequest } from "../requests";
import { selectCarRequests } from "./car-request";
import { lockFleet } from "./fleet-lock";
import { isOpenRide } from "./rides";

/** `cancelLapsedRequests` cancels a request after its `backBy`, but may not have run yet. */
export function refuseIfExpired({ now }: OrgContext, { backBy }: { backBy: string }): void {
	if (!isAfter(backBy, now)) throw conflict("too_late", "The time for this request has passed.");
}

/** Cancels requests whose whole time went by without a car, so they leave the To do lists. */
export async function cancelLapsedRequests(system: System) {
	const lapsed = await system.ownerDb
		.selectFrom("requests as r")
		.innerJoin("carRequests as car", (join) =>
			join.onRef("car.orgId", "=", "r.orgId").onRef("car.requestId", "=", "r.id"),
		)
		.select(["r.orgId", "r.id"])
		.where(sql<boolean>`r.waiting and r.kind = 'car' and car.back_by <= ${system.clock()}`)
		.execute();
	for (const { orgId, id } of lapsed) {
		await inOrg(system, orgId, async (context) => {
			await lockFleet(context);
			if ((await lockRequest(context, id)).status === "dispatched") return;
			await followWithStep(context, id, "cancel", { reason: "Its time passed without a car." });
		});
	}
}

/** A leaver's own requests are cancelled, and those they were to drive go back to the dispatcher. */
export async function freeRidesOf(context: OrgContext, memberId: string) {
	await lockFleet(context);
	const requests = selectCarRequests(context.db).select("r.id");
	const own = requests
		.where("r.requesterId", "=", memberId)
		.where("r.status", "in", ["submitted", "approved", "dispatched"]);
	for (const { id } of await own.execute()) {
		await followWithStep(context, id, "cancel", { reason: "The requester has left." });
	}
	const driven = requests
		.innerJoin("rides as ride", "ride.id", "car.rideId")
		.where("ride.driverId", "=", memberId)
		.where(isOpenRide);
	for (const { id } of await driven.execute()) {
		await followWithStep(context, id, "release", {
			reason: "The driver has left. A dispatcher will find another.",
		});
	}
}
