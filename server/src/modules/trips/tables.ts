import type { ExpenseType, Mileage, Trace, TripSummary } from "@purser/contract";
import type { ColumnType, Generated, GeneratedAlways, Selectable } from "kysely";

import type { Instant } from "../../platform";

interface TripsTable {
	orgId: Generated<string>;
	id: string;
	memberId: string;
	status: TripSummary["status"];
	startAt: Instant;
	endAt: Instant | null;
	sealed: Generated<boolean>;
	purpose: string | null;
	startAddress: string | null;
	endAddress: string | null;
	startPlace: string | null;
	endPlace: string | null;
	distanceKm: ColumnType<string, never, number>;
	lowSignalPct: Generated<number>;
	pointCount: Generated<number>;
	gapCount: Generated<number>;
	gaps: ColumnType<TripSummary["gaps"], never, string>;
}

export type PackedPoint = [at: number, lat: number, lng: number, accuracyM: number | null];

export type TripRow = Selectable<TripsTable>;

declare module "../../platform/database" {
	interface Tables {
		trips: TripsTable;
		tripPointBatches: {
			tripId: string;
			firstAt: Instant;
			lastAt: Instant;
			pointCount: number;
			points: PackedPoint[];
		};
		/** A read-only view of `tripPointBatches`, with one row per point. */
		tripPoints: {
			tripId: string;
			batchLastAt: Instant;
			at: Instant;
			lat: number;
			lng: number;
			accuracyM: number | null;
		};
		tripMileages: { tripId: string; mileage: Mileage; trace: Trace | null };
		deletedTrips: { tripId: string; memberId: string };
		tripExpenses: {
			id: Generated<string>;
			tripId: string;
			position: GeneratedAlways<number>;
			type: ExpenseType;
			amount: string;
			currency: string;
			note: string | null;
			receiptId: string | null;
		};
		vouchers: {
			id: Generated<string>;
			tripId: string;
			number: Generated<string>;
			departmentName: string | null;
			currency: string;
			total: string;
			ratePerKm: string | null;
			allowance: string | null;
			pdfId: string | null;
			createdAt: Instant;
		};
	}
}
