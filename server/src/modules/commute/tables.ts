import type { BusStop, Position, RunKey, SeatBooking } from "@purser/contract";
import type { Generated, GeneratedAlways, JSONColumnType } from "kysely";

import type { Instant } from "../../platform";
import type { Progress } from "./progress";

declare module "../../platform/database" {
	interface Tables {
		busRoutes: {
			id: Generated<string>;
			name: string;
			stops: JSONColumnType<BusStop[]>;
			departures: string[];
			runningDays: Generated<number[]>;
			capacity: number;
			archived: Generated<boolean>;
			sortName: GeneratedAlways<string>;
			search: GeneratedAlways<string>;
		};
		busDrivers: { routeId: string; driverId: string };
		closedBusRuns: RunKey & { cancelReason: string | null; driverId: string | null };
		seatBookings: RunKey & {
			id: Generated<string>;
			memberId: string;
			departsLocally: GeneratedAlways<unknown>;
			status: Generated<Exclude<SeatBooking["status"], "noShow">>;
			boardedAt: Instant | null;
			boardMethod: SeatBooking["boardMethod"];
			cancelReason: string | null;
			codePrefix: string;
		};
		busPositions: Position &
			Progress & {
				routeId: string;
				driverId: string;
				at: Instant;
				date: string | null;
				departure: string | null;
			};
	}
}
