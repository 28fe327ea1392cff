import type { CarLeg, Ride, Vehicle } from "@purser/contract";
import type { Generated, JSONColumnType } from "kysely";

import type { Instant } from "../../platform";

declare module "../../platform/database" {
	interface Tables {
		vehicles: {
			id: Generated<string>;
			plate: string;
			model: string | null;
			seats: number;
			inMaintenance: Generated<boolean>;
			archived: Generated<boolean>;
		};
		/** A view of the vehicles, with the status that follows from their rides. */
		fleet: Vehicle & { archived: boolean; search: string };
		rides: {
			id: Generated<string>;
			vehicleId: string;
			driverId: string;
			status: Generated<Ride["status"]>;
			startsAt: Instant;
			endsAt: Instant;
		};
		carRequests: {
			orgId: Generated<string>;
			requestId: string;
			legs: JSONColumnType<CarLeg[]>;
			backBy: Instant;
			passengers: number;
			carpool: boolean;
			rideId: string | null;
		};
		coRiders: { requestId: string; memberId: string };
	}
}
