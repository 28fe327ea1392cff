import { sql } from "kysely";

import type { Ratable } from "../ratings";
import { isRider, selectCarRequests } from "./car-request";

const find: Ratable["find"] = ({ db, actor }, requestId) =>
	selectCarRequests(db)
		.leftJoin("rides as ride", "ride.id", "car.rideId")
		.select(["ride.vehicleId as subjectId", "ride.driverId"])
		.select(sql<boolean>`r.status = 'completed'`.as("completed"))
		.where("r.id", "=", requestId)
		.where(isRider(actor.id))
		// Nobody rates their own driving.
		.where("ride.driverId", "is distinct from", actor.id)
		.executeTakeFirst();

/** A rider rates a request once, as either type, and it counts for both vehicle and driver. */
export const carRatables: Ratable[] = [
	{ type: "car", module: "cars", subjects: sql`select id, plate as name from vehicles`, find },
	{ type: "driver", module: "cars", subjects: sql`select id, name from members`, find },
];
