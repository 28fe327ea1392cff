import { type Fix, kilometresOf, lowSignalPctOf, type Mileage, type Trace } from "@purser/contract";
import { sql } from "kysely";

import { found, type OrgDb, skipResult, type Slots, statement } from "../../platform";
import { type BatchValues, buildBatchInsert, toBatchValues } from "./point-batches";
import type { TripRow } from "./tables";

/** Everything that is derived from a trip's points. */
export interface Measurement {
	tripId: string;
	mileage: Mileage;
	trace: Trace | null;
	startPlace: string | null;
	endPlace: string | null;
}

/** The trip's columns as they read once `measurement` is saved. */
const toTripColumns = ({ mileage, startPlace, endPlace }: Measurement) =>
	({
		startPlace,
		endPlace,
		distanceKm: String(kilometresOf(mileage.metres)),
		lowSignalPct: lowSignalPctOf(mileage),
		pointCount: mileage.points,
		gapCount: mileage.gapCount,
		gaps: mileage.gaps.map(({ from, to, metres }) => ({
			from: new Date(from).toISOString(),
			to: new Date(to).toISOString(),
			km: kilometresOf(metres),
		})),
	}) satisfies Partial<TripRow>;

type MeasurementValues = ReturnType<typeof toMeasurementValues>;

function toMeasurementValues(measurement: Measurement) {
	const { tripId, mileage, trace } = measurement;
	const columns = toTripColumns(measurement);
	return {
		tripId,
		...columns,
		mileageJson: JSON.stringify(mileage),
		traceJson: trace && JSON.stringify(trace),
		gapsJson: JSON.stringify(columns.gaps),
	};
}

const buildMileageUpsert = (values: Slots<MeasurementValues>) => sql`
	insert into trip_mileages (trip_id, mileage, trace)
	values (${values.tripId}, ${values.mileageJson}, ${values.traceJson})
	on conflict (org_id, trip_id) do update set mileage = excluded.mileage, trace = excluded.trace`;

const buildTripUpdate = (values: Slots<MeasurementValues>) => sql`
	update trips set
		distance_km = ${values.distanceKm},
		low_signal_pct = ${values.lowSignalPct},
		point_count = ${values.pointCount},
		gap_count = ${values.gapCount},
		gaps = ${values.gapsJson},
		start_place = ${values.startPlace},
		end_place = ${values.endPlace}
	where id = ${values.tripId}`;

const writeMeasurement = statement<MeasurementValues, TripRow>(
	(_db, values) =>
		sql`with mileage as (${buildMileageUpsert(values)}) ${buildTripUpdate(values)} returning *`,
);

const writeBatchAndMeasurement = statement<BatchValues & MeasurementValues, unknown>(
	(_db, values) => sql`
		with batch as (${buildBatchInsert(values)}), mileage as (${buildMileageUpsert(values)})
		${buildTripUpdate(values)}`,
);

/** Returns the updated trip. */
export async function saveMeasurement(db: OrgDb, measurement: Measurement): Promise<TripRow> {
	const [trip] = await writeMeasurement(db, toMeasurementValues(measurement));
	return found(trip, "trip");
}

/** Like `saveMeasurement`, and stores `points` as the trip's last batch. It travels with the COMMIT. */
export function appendBatch(
	db: OrgDb,
	trip: TripRow,
	points: Fix[],
	measurement: Measurement,
): TripRow {
	const values = Object.assign(toBatchValues(trip.id, points), toMeasurementValues(measurement));
	skipResult(writeBatchAndMeasurement(db, values));
	return { ...trip, ...toTripColumns(measurement) };
}
