import { conflict, found, type OrgContext } from "../../platform";
import { followWithStep, type RequestRecord } from "../requests";
import { rideOf } from "./rides";

const statusAfter = { start: "inProgress", complete: "completed" } as const;

/** The effect of Start or End on one request: its ride and the ride's other requests move with it. */
export const moveRide =
	(action: keyof typeof statusAfter) => async (context: OrgContext, request: RequestRecord) => {
		const { db } = context;
		const status = statusAfter[action];
		const ride = found(await rideOf(db, request.id), "ride");
		// This request is following another, which has moved the ride already.
		if (ride.status === status) return;
		if (ride.hitch === "maintenance") {
			throw conflict(
				"not_free",
				`${ride.vehicle.plate} is in maintenance. Ask the dispatcher for another vehicle.`,
			);
		}

		await db.updateTable("rides").set({ status }).where("id", "=", ride.id).execute();
		for (const { id } of ride.requests) {
			if (id !== request.id) await followWithStep(context, id, action);
		}
	};
