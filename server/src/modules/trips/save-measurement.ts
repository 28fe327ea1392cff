import { type Fix, kilometresOf, lowSignalPctOf, type Mileage, type Trace } from "@purser/contract";
import { sql } from "kysely";

import { found, type OrgDb, type Slots, statement } from "../../platform";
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

type MeasurementValues = ReturnType<typeof toMeasurementValues>;

function toMeasurementValues({ mileage, trace, ...tripAndPlaces }: Measurement) {
	const gaps = mileage.gaps.map(({ from, to, metres }) => ({
		from: new Date(from),
		to: new Date(to),
		km: kilometresOf(metres),
	}));
	return {
		...tripAndPlaces,
		mileageJson: JSON.stringify(mileage),
		traceJson: trace && JSON.stringify(trace),
		gapsJson: JSON.stringify(gaps),
		distanceKm: kilometresOf(mileage.metres),
		lowSignalPct: lowSignalPctOf(mileage),
		pointCount: mileage.points,
		gapCount: mileage.gapCount,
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
	where id = ${values.tripId}
	returning *`;

const writeMeasurement = statement<MeasurementValues, TripRow>(
	(_db, values) => sql`with mileage as (${buildMileageUpsert(values)}) ${buildTripUpdate(values)}`,
);

const writeBatchAndMeasurement = statement<BatchValues & MeasurementValues, TripRow>(
	(_db, values) => sql`
		with batch as (${buildBatchInsert(values)}), mileage as (${buildMileageUpsert(values)})
		${buildTripUpdate(values)}`,
);

/** Returns the updated trip. */
export async function saveMeasurement(db: OrgDb, measurement: Measurement): Promise<TripRow> {
	const [trip] = await writeMeasurement(db, toMeasurementValues(measurement));
	return found(trip, "trip");
}

/** Like `saveMeasurement`, and stores `points` as the trip's last batch in the same round trip. */
export async function appendBatch(
	db: OrgDb,
	points: Fix[],
	measurement: Measurement,
): Promise<TripRow> {
	const [trip] = await writeBatchAndMeasurement(db, {
		...toBatchValues(measurement.tripId, points),
		...toMeasurementValues(measurement),
	});
	return found(trip, "trip");
}
